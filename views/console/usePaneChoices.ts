import {useState} from 'react';
import type {LookKind} from '../../components/console/useLooks';
import type {AttributeGroup} from '../../domain/console/attributeGroups';

export const CHANNEL_TOOLS = ['faders', 'keypad', 'channelCheck'] as const;

export type PaneName = 'fixtures' | 'channels' | 'looks' | 'cues';

interface PaneChoices {
  /** Latest first. Each column shows the first that it holds. */
  recentPanes: PaneName[];
  attributeGroup: AttributeGroup;
  channelTool: (typeof CHANNEL_TOOLS)[number];
  lookKind: LookKind;
  /** The cue that Go runs in place of the next one. */
  standbyCueId: string | null;
}

/** What each pane shows. A pane unmounts when another is chosen, so the screen holds this. */
export function usePaneChoices(initialPane: PaneName = 'fixtures') {
  const [choices, setChoices] = useState<PaneChoices>({
    recentPanes: [initialPane],
    attributeGroup: 'color',
    channelTool: 'faders',
    lookKind: 'presets',
    standbyCueId: null,
  });
  return {
    choices,
    updateChoices: (changes: Partial<PaneChoices>) =>
      setChoices(current => ({...current, ...changes})),
  };
}
