import ClusterOutlined from '@ant-design/icons-svg/es/asn/ClusterOutlined';
import SyncOutlined from '@ant-design/icons-svg/es/asn/SyncOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {StateView} from '../../components/states/StateView';
import type {Device} from '../../domain/network/records';
import {createNetworkPlot} from '../../domain/plot/createNetworkPlot';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {spacing} from '../../helpers/tokens';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {useAppDispatch} from '../../store/hooks';
import {saveRecords} from '../../store/records/thunks';
import {DeviceList} from './DeviceList';
import {messages} from './messages';
import {RigCheckCard} from './RigCheckCard';
import {ScanBanners} from './ScanBanners';
import {useScan} from './useScan';

interface DeviceBrowserProps {
  shownDevices: Device[];
  allDevices: Device[];
  onClearFilter: () => void;
}

export function DeviceBrowser({
  shownDevices,
  allDevices,
  onClearFilter,
}: DeviceBrowserProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const guardEntitlement = useEntitlementGuard();
  const scanControl = useScan();
  const {networkInterface, scan, findings, isScanning, setScanning} =
    scanControl;
  const isFiltered = shownDevices.length < allDevices.length;
  useKeepAwake();

  function sendToPlot() {
    const plot = createNetworkPlot(shownDevices);
    dispatch(saveRecords({plots: [plot]}));
    openScreen('PlotEditor', {plotId: plot.id});
  }

  const header = (
    <View style={styles.header}>
      {networkInterface ? (
        <RigCheckCard {...scanControl} />
      ) : (
        <Banner
          tone="data"
          title={formatMessage(messages.offlineTitle)}
          message={formatMessage(messages.offlineMessage)}
        />
      )}
      {scan && <ScanBanners scan={scan} />}
      {isFiltered && (
        <Banner
          tone="data"
          message={formatMessage(messages.filtered, {
            shownCount: shownDevices.length,
            totalCount: allDevices.length,
          })}
          action={{
            label: formatMessage(commonMessages.clearFilters),
            onPress: onClearFilter,
          }}
        />
      )}
    </View>
  );
  const unfilteredReason = findings ? 'nothing' : 'empty';
  const emptyReason = isFiltered ? 'noMatches' : unfilteredReason;

  return (
    <>
      {shownDevices.length > 0 ? (
        <DeviceList
          shownDevices={shownDevices}
          allDevices={allDevices}
          scan={scan}
          header={header}
        />
      ) : (
        <>
          {header}
          <StateView
            icon={ClusterOutlined}
            iconColor="data"
            title={formatMessage(messages[`${emptyReason}Title`])}
            message={formatMessage(messages[`${emptyReason}Message`])}
          />
        </>
      )}
      <BottomBar>
        <Button
          label={formatMessage(messages.sendToPlot)}
          isDisabled={shownDevices.length === 0}
          onPress={guardEntitlement(sendToPlot)}
        />
        <Button
          variant={isScanning ? 'secondary' : 'primary'}
          icon={isScanning ? undefined : SyncOutlined}
          label={formatMessage(isScanning ? messages.stopScan : messages.scan)}
          isDisabled={!networkInterface}
          onPress={() => setScanning(!isScanning)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
