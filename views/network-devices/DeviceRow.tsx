import compact from 'lodash-es/compact';
import truncate from 'lodash-es/truncate';
import uniqBy from 'lodash-es/uniqBy';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import type {RowProps} from '../../components/Row';
import {SwipeRow} from '../../components/SwipeRow';
import {Text} from '../../components/Text';
import type {Device} from '../../domain/network/records';
import {intl} from '../../helpers/intl';
import {useNavigation} from '../../helpers/navigation';
import {useIsLargeText, useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {useServices} from '../../services/useServices';
import type {AddressWarning} from './deviceGroups';
import {
  describeAge,
  describeUniversesByProtocol,
  DEVICE_ICONS,
  getTypeLabel,
} from './deviceText';
import {messages} from './messages';
import {useDeviceActions} from './useDeviceActions';

const MAX_TRAFFIC_LENGTH = 60;
/** A longer detail starts a line of its own, below the address. */
const MAX_INLINE_LENGTH = 20;

interface DeviceRowProps {
  device: Device;
  isOnline: boolean;
  warning: AddressWarning | null;
}

function describeTraffic({protocols, report}: Device): string {
  const count = uniqBy(report?.ports, 'portNumber').length;
  const parts = [
    describeUniversesByProtocol(report?.sentUniverses ?? []) ||
      protocols.join(', '),
    count > 0 && intl.formatMessage(messages.portCount, {count}),
  ];
  return truncate(compact(parts).join(' · '), {
    length: MAX_TRAFFIC_LENGTH,
    separator: ',',
    omission: '…',
  });
}

/** Omits empty parts and lines. */
function joinLines(...lines: string[][]): string {
  return compact(lines.map(parts => compact(parts).join(' · '))).join('\n');
}

function TableCell({text, detail}: {text: string; detail: string | null}) {
  return (
    <View style={styles.cell}>
      <Text>{text}</Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export const DeviceRow = memo(({device, isOnline, warning}: DeviceRowProps) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {clock} = useServices();
  const isWide = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const actions = useDeviceActions(device, isOnline);
  const {ip, mac, lastSeen} = device;
  const traffic = describeTraffic(device);
  const age =
    isOnline || lastSeen === null
      ? ''
      : formatMessage(messages.lastSeenAgo, {
          age: describeAge(lastSeen, clock.getTimeMs()),
        });
  const label = warning
    ? formatMessage(messages[warning])
    : getTypeLabel(device.type);
  const tone = warning ? 'warning' : undefined;

  function getLayoutProps(): Partial<RowProps> {
    const badge = <Badge tone={tone} label={label} />;
    if (isWide) {
      return {
        trailing: (
          <View style={styles.cells}>
            <TableCell text={ip} detail={mac} />
            <TableCell text={traffic} detail={age} />
            <View style={styles.badgeCell}>{badge}</View>
          </View>
        ),
      };
    }
    const detail = age ? device.protocols.join(', ') : traffic;
    if (isLargeText) {
      return {
        subtitle: joinLines([label, ip], [detail], [age]),
        subtitleColor: tone,
      };
    }
    const subtitle =
      detail.length > MAX_INLINE_LENGTH
        ? joinLines([ip], [detail], [age])
        : joinLines([ip, detail], [age]);
    return {subtitle, trailing: badge};
  }

  return (
    <SwipeRow
      {...getLayoutProps()}
      icon={DEVICE_ICONS[device.type]}
      iconColor={isOnline ? 'data' : 'textMuted'}
      title={device.name}
      actions={actions}
      onPress={() => openScreen('NetworkDevice', {deviceId: device.id})}
    />
  );
});

const styles = StyleSheet.create({
  cells: {
    flex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  cell: {flex: 1, gap: 2},
  badgeCell: {flex: 0.7, alignItems: 'flex-end'},
});
