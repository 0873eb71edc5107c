import SafetyOutlined from '@ant-design/icons-svg/es/asn/SafetyOutlined';
import SyncOutlined from '@ant-design/icons-svg/es/asn/SyncOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {NetworkGuard} from '../../components/states/NetworkGuard';
import {StateView} from '../../components/states/StateView';
import {spacing} from '../../helpers/tokens';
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
      <StateView
        icon={SafetyOutlined}
        iconColor="data"
        title={formatMessage(messages.checking)}
        message={formatMessage(messages.checkingMessage)}>
        <View style={styles.progress}>
          <ProgressBar
            label={formatMessage(messages.checking)}
            fraction={progress}
          />
        </View>
      </StateView>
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

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', marginTop: spacing.sm},
});
