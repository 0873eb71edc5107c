import SyncOutlined from '@ant-design/icons-svg/es/asn/SyncOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {List} from '../../components/List';
import {LoadingState} from '../../components/states/LoadingState';
import {NetworkGuard} from '../../components/states/NetworkGuard';
import {useNavigation} from '../../helpers/navigation';
import {READABLE_WIDTH, spacing} from '../../helpers/tokens';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {useTopBar} from '../../helpers/useTopBar';
import {FindingRow} from './FindingRow';
import {rigCheckMessages as messages} from './messages';
import {RigCheckSummary} from './RigCheckSummary';
import {ScanBanners} from './ScanBanners';
import {useScan} from './useScan';

function RigCheckResult() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {patch} = useCurrentPatch();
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
      <View style={styles.content}>
        <List
          data={findings}
          renderItem={({item}) => <FindingRow finding={item} scan={scan} />}
          ListHeaderComponent={
            <View style={styles.header}>
              <RigCheckSummary scan={scan} findings={findings} />
              <ScanBanners scan={scan} />
              {patch.universes.length === 0 && (
                <Banner
                  tone="data"
                  message={formatMessage(messages.noShow)}
                  action={{
                    label: formatMessage(messages.chooseShow),
                    onPress: () => openScreen('Shows'),
                  }}
                />
              )}
            </View>
          }
        />
      </View>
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
      <RigCheckResult />
    </NetworkGuard>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH + 2 * spacing.lg,
    alignSelf: 'center',
  },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
