import {useState} from 'react';
import type {LookKind} from '../../components/console/useLooks';
import type {AttributeGroup} from '../../domain/console/attributeGroups';

export const CHANNEL_TOOLS = ['faders', 'keypad', 'channelCheck'] as const;

interface PaneChoices {
  attributeGroup: AttributeGroup;
  channelTool: (typeof CHANNEL_TOOLS)[number];
  lookKind: LookKind;
  /** The cue that Go runs in place of the next one. */
  standbyCueId: string | null;
}

/** What each pane shows. A pane unmounts when another is chosen, so the screen holds this. */
export function usePaneChoices() {
  const [choices, setChoices] = useState<PaneChoices>({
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
