import SyncOutlined from '@ant-design/icons-svg/es/asn/SyncOutlined';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {LoadingState} from '../../components/states/LoadingState';
import {NetworkGuard} from '../../components/states/NetworkGuard';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {useTopBar} from '../../helpers/useTopBar';
import {rigCheckMessages as messages} from './messages';
import {RigCheckResult} from './RigCheckResult';
import {useScan} from './useScan';

function LiveRigCheck() {
  const {formatMessage} = useIntl();
  const {scan, findings, progress, setScanning} = useScan({
    startsIfMissing: true,
  });
  useKeepAwake();

  if (!scan || !findings) {
    return (
      <LoadingState
        message={formatMessage(messages.checking)}
        fraction={progress}
      />
    );
  }
  return (
    <>
      <RigCheckResult scan={scan} findings={findings} />
      <BottomBar>
        <Button
          variant="primary"
          icon={SyncOutlined}
          label={formatMessage(messages.checkAgain)}
          onPress={() => setScanning(true)}
        />
      </BottomBar>
    </>
  );
}

export function RigCheck() {
  const {formatMessage} = useIntl();
  useTopBar({
    title: formatMessage(messages.title),
    subtitle: useCurrentPatch().show?.name,
  });
  return (
    <NetworkGuard outcome={formatMessage(messages.offlineOutcome)}>
      <LiveRigCheck />
    </NetworkGuard>
  );
}
