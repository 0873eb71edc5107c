import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ModeBar} from '../../components/ModeBar';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {PermissionGuard} from '../../components/states/PermissionGuard';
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
  const session = useNewSession();
  const route = useObservedRoute();
  const [mode, setMode] = useState<Mode>('generate');
  const [unconfirmedMode, setUnconfirmedMode] = useState<Mode | null>(null);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const exitFullScreen = () => setIsFullScreen(false);
  useKeepAwake();
  useTopBar({
    title: formatMessage(messages.title),
    isHidden: isFullScreen,
    onBack: isFullScreen ? exitFullScreen : undefined,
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
    const {isOutputOpen, localClock} = session.snapshot.getValue();
    if (isOutputOpen || (mode === 'jam' && localClock)) {
      setUnconfirmedMode(nextMode);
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
        {unconfirmedMode && (
          <ConfirmSheet
            isDestructive
            title={formatMessage(messages.leaveTitle)}
            message={formatMessage(messages.leaveMessage)}
            confirmLabel={formatMessage(messages.leaveConfirm)}
            onConfirm={() => changeMode(unconfirmedMode)}
            onClose={() => setUnconfirmedMode(null)}
          />
        )}
      </RouteContext>
    </SessionContext>
  );
}
