import {useIntl} from 'react-intl';
import {SegmentedControl} from '../../components/SegmentedControl';
import {messages} from './messages';
import {useIsFinderRunning} from './useViewerState';
import type {ViewerControls, ViewerMode} from './ViewerControls';

const LEVEL_MODES: ViewerMode[] = ['channels', 'fixtures'];
const FINDER_MODES: ViewerMode[] = ['flicker', ...LEVEL_MODES];

export function ModeSelector({viewer, mode, onChangeMode}: ViewerControls) {
  const {formatMessage} = useIntl();
  const modes = useIsFinderRunning(viewer) ? FINDER_MODES : LEVEL_MODES;
  return (
    <SegmentedControl
      label={formatMessage(messages.view)}
      options={modes.map(value => ({
        value,
        label: formatMessage(messages[value]),
      }))}
      value={mode}
      onChange={onChangeMode}
    />
  );
}
