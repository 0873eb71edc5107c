import {ChannelGrid} from './ChannelGrid';
import {FixtureList} from './FixtureList';
import {FlickerList} from './FlickerList';
import {SilenceHelp} from './SilenceHelp';
import {useViewerState} from './useViewerState';
import type {SlotSelection, ViewerControls} from './ViewerControls';

export function ViewerBody({
  mode,
  onChangeUniverse,
  viewer,
  selectedIndex,
  onSelectSlot,
}: ViewerControls & SlotSelection) {
  const flicker = useViewerState(viewer, 'flicker');
  const isSilent = useViewerState(viewer, 'isSilent');
  const failure = useViewerState(viewer, 'failure');
  const selection = {viewer, selectedIndex, onSelectSlot};

  if (mode === 'flicker' && flicker && !isSilent) {
    return <FlickerList {...selection} flicker={flicker} />;
  }
  // A failed socket already explains the silence.
  if (isSilent && !failure) {
    return <SilenceHelp viewer={viewer} onChangeUniverse={onChangeUniverse} />;
  }
  return mode === 'fixtures' ? (
    <FixtureList {...selection} />
  ) : (
    <ChannelGrid {...selection} />
  );
}
