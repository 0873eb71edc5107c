import {useState, useSyncExternalStore} from 'react';
import {useIntl} from 'react-intl';
import {ModeBar} from '../../components/ModeBar';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {PermissionGuard} from '../../components/states/PermissionGuard';
import {useNavigation} from '../../helpers/navigation';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {useTopBar} from '../../helpers/useTopBar';
import {FullScreenReadout} from './FullScreenReadout';
import {GeneratePanel} from './GeneratePanel';
import {JamPanel} from './JamPanel';
import {messages} from './messages';
import {ReceivePanel} from './ReceivePanel';
import {SessionContext, useNewSession} from './sessionContext';
import {RouteContext, useObservedRoute} from './useAudioRoute';
import {MODES, type Mode} from './useReadout';

export function Timecode() {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const session = useNewSession();
  const route = useObservedRoute();
  const [mode, setMode] = useState<Mode>('generate');
  const [pendingExit, setPendingExit] = useState<Mode | 'back' | null>(null);
  const isRunning = useSyncExternalStore(session.snapshot.subscribe, () => {
    const {isOutputOpen, localClock} = session.snapshot.getValue();
    return isOutputOpen || (mode === 'jam' && localClock !== null);
  });
  const requestBack = isRunning ? () => setPendingExit('back') : undefined;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const exitFullScreen = () => setIsFullScreen(false);
  useKeepAwake();
  useTopBar({
    title: formatMessage(messages.title),
    isHidden: isFullScreen,
    onBack: isFullScreen ? exitFullScreen : requestBack,
    rightButtons: [
      {
        icon: 'fullscreen',
        label: formatMessage(messages.fullScreen),
        onPress: () => setIsFullScreen(true),
      },
    ],
  });

  function changeMode(nextMode: Mode) {
    session.suspend();
    session.dismissNotice();
    setMode(nextMode);
  }

  function requestMode(nextMode: Mode) {
    if (nextMode === mode) {
      return;
    }
    if (isRunning) {
      setPendingExit(nextMode);
    } else {
      changeMode(nextMode);
    }
  }

  return (
    <SessionContext value={session}>
      <RouteContext value={route}>
        <ModeBar
          label={formatMessage(messages.mode)}
          options={MODES.map(value => ({
            value,
            label: formatMessage(messages[value]),
          }))}
          value={mode}
          onChange={requestMode}
        />
        {mode === 'generate' ? (
          <GeneratePanel />
        ) : (
          <PermissionGuard permission="microphone">
            {mode === 'receive' ? <ReceivePanel /> : <JamPanel />}
          </PermissionGuard>
        )}
        {isFullScreen && (
          <FullScreenReadout mode={mode} onClose={exitFullScreen} />
        )}
        {pendingExit && (
          <ConfirmSheet
            isDestructive
            title={formatMessage(messages.leaveTitle)}
            message={formatMessage(messages.leaveMessage)}
            confirmLabel={formatMessage(messages.leaveConfirm)}
            onConfirm={() =>
              pendingExit === 'back' ? closeScreen() : changeMode(pendingExit)
            }
            onClose={() => setPendingExit(null)}
          />
        )}
      </RouteContext>
    </SessionContext>
  );
}
