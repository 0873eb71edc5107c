import truncate from 'lodash-es/truncate';
import uniqBy from 'lodash-es/uniqBy';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {SwipeRow} from '../../components/SwipeRow';
import {Text} from '../../components/Text';
import type {Device} from '../../domain/network/records';
import {intl} from '../../helpers/intl';
import {useNavigation} from '../../helpers/navigation';
import {useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {useServices} from '../../services/useServices';
import type {AddressWarning} from './deviceGroups';
import {
  describeAge,
  describeUniverses,
  DEVICE_ICONS,
  getTypeLabel,
} from './deviceText';
import {messages} from './messages';
import {useDeviceActions} from './useDeviceActions';

const MAX_TRAFFIC_LENGTH = 60;

interface DeviceRowProps {
  device: Device;
  isOnline: boolean;
  warning: AddressWarning | null;
}

function describeTraffic({protocols, report}: Device): string {
  const count = uniqBy(report?.ports, 'portNumber').length;
  const parts = [
    describeUniverses(report?.sentUniverses ?? []) || protocols.join(', '),
    count > 0 && intl.formatMessage(messages.portCount, {count}),
  ];
  return truncate(parts.filter(Boolean).join(' · '), {
    length: MAX_TRAFFIC_LENGTH,
    separator: ',',
    omission: '…',
  });
}

export const DeviceRow = memo(({device, isOnline, warning}: DeviceRowProps) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {clock} = useServices();
  const isWide = useIsWideLayout();
  const actions = useDeviceActions(device, isOnline);
  const detail =
    isOnline || device.lastSeen === null
      ? describeTraffic(device)
      : formatMessage(messages.lastSeenAgo, {
          age: describeAge(device.lastSeen, clock.getTimeMs()),
        });
  const badge = warning ? (
    <Badge tone="warning" label={formatMessage(messages[warning])} />
  ) : (
    <Badge label={getTypeLabel(device.type)} />
  );

  return (
    <SwipeRow
      icon={DEVICE_ICONS[device.type]}
      iconColor={isOnline ? 'data' : 'textMuted'}
      title={device.name}
      subtitle={
        isWide ? undefined : [device.ip, detail].filter(Boolean).join(' · ')
      }
      trailing={
        isWide ? (
          <View style={styles.cells}>
            <Text style={styles.cell}>{device.ip}</Text>
            <Text color="textMuted" style={styles.wideCell}>
              {device.mac}
            </Text>
            <Text color="textMuted" style={styles.wideCell}>
              {detail}
            </Text>
            <View style={styles.badgeCell}>{badge}</View>
          </View>
        ) : (
          badge
        )
      }
      actions={actions}
      onPress={() => openScreen('NetworkDevice', {deviceId: device.id})}
    />
  );
});

const styles = StyleSheet.create({
  cells: {
    flex: 2.5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  cell: {flex: 1},
  wideCell: {flex: 1.3},
  badgeCell: {flex: 0.8, alignItems: 'flex-end'},
});
