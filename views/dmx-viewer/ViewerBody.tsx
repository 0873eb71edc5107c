import {ChannelGrid} from './ChannelGrid';
import {FixtureList} from './FixtureList';
import {FlickerList} from './FlickerList';
import {NoSourceHelp} from './NoSourceHelp';
import {useViewerState} from './useViewerState';
import type {SlotSelection, ViewerControls} from './ViewerControls';

export function ViewerBody({
  mode,
  onChangeMode,
  onChangeUniverse,
  viewer,
  selectedIndex,
  onSelectSlot,
}: ViewerControls & SlotSelection) {
  const hasNoSource = useViewerState(viewer, 'hasNoSource');
  const failure = useViewerState(viewer, 'failure');
  const selection = {viewer, selectedIndex, onSelectSlot};

  if (mode === 'flicker' && !hasNoSource) {
    return <FlickerList {...selection} />;
  }
  // The socket failure's banner already gives the cause.
  if (hasNoSource && !failure) {
    return <NoSourceHelp viewer={viewer} onChangeUniverse={onChangeUniverse} />;
  }
  return mode === 'fixtures' ? (
    <FixtureList {...selection} onChangeMode={onChangeMode} />
  ) : (
    <ChannelGrid {...selection} />
  );
}
