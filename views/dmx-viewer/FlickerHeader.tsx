import CloseOutlined from '@ant-design/icons-svg/es/asn/CloseOutlined';
import ReloadOutlined from '@ant-design/icons-svg/es/asn/ReloadOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {useDescribeUniverse} from '../../components/network/networkText';
import {Row} from '../../components/Row';
import {DiscardLogSheet, type DiscardAction} from './DiscardLogSheet';
import {messages} from './messages';
import {formatTimeWithSeconds} from './timeText';
import {useViewerState} from './useViewerState';
import type {ViewerControls} from './ViewerControls';

const BUTTONS = [
  {action: 'restart', icon: ReloadOutlined},
  {action: 'close', icon: CloseOutlined},
] as const;

/** Replaces the universe selector while the flicker finder runs. */
export function FlickerHeader({
  viewer,
  startedAtMs,
  onChangeMode,
}: ViewerControls & {startedAtMs: number}) {
  const {formatMessage} = useIntl();
  const describeUniverse = useDescribeUniverse();
  const hasFlickerLog = useViewerState(viewer, 'hasFlickerLog');
  const [pendingAction, setPendingAction] = useState<DiscardAction | null>(
    null,
  );
  const actions = {
    restart: viewer.startFlickerFinder,
    close() {
      viewer.stopFlickerFinder();
      onChangeMode('channels');
    },
  };

  return (
    <>
      <RowGroup>
        <Row
          titleColor="accent"
          title={formatMessage(messages.flickerFinder)}
          subtitle={formatMessage(messages.watchingSince, {
            universe: describeUniverse(viewer.target),
            time: formatTimeWithSeconds(startedAtMs),
          })}
          accessory={BUTTONS.map(({action, icon}) => (
            <IconButton
              key={action}
              icon={icon}
              label={formatMessage(messages[`${action}Finder`])}
              onPress={
                hasFlickerLog ? () => setPendingAction(action) : actions[action]
              }
            />
          ))}
        />
      </RowGroup>
      {pendingAction && (
        <DiscardLogSheet
          action={pendingAction}
          onDiscard={actions[pendingAction]}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
