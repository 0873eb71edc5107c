import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Separator} from '../../components/Card';
import {List} from '../../components/List';
import {ListHeader} from '../../components/Section';
import {Text} from '../../components/Text';
import type {Device} from '../../domain/network/records';
import {findAddressWarning, groupDevices, type GroupName} from './deviceGroups';
import {DeviceRow} from './DeviceRow';
import {messages} from './messages';
import type {TimedScan} from './useScan';

type Item = {groupName: GroupName} & (
  {kind: 'heading'; count: number} | {kind: 'device'; device: Device}
);

interface DeviceListProps {
  shownDevices: Device[];
  allDevices: Device[];
  scan: TimedScan | null;
  header: ReactElement;
}

export function DeviceList({
  shownDevices,
  allDevices,
  scan,
  header,
}: DeviceListProps) {
  const {formatMessage} = useIntl();
  const items = groupDevices(shownDevices, allDevices, scan).flatMap(
    ({name: groupName, devices}): Item[] => [
      {kind: 'heading', groupName, count: devices.length},
      ...devices.map(device => ({kind: 'device' as const, groupName, device})),
    ],
  );

  function renderItem({item}: {item: Item}) {
    const onlineScan = item.groupName === 'online' ? scan : null;
    if (item.kind === 'device') {
      return (
        <>
          <DeviceRow
            device={item.device}
            isOnline={onlineScan !== null}
            warning={onlineScan && findAddressWarning(item.device, onlineScan)}
          />
          <Separator />
        </>
      );
    }
    return (
      <ListHeader
        title={formatMessage(messages[`group.${item.groupName}`], {
          count: item.count,
        })}
        trailing={
          onlineScan?.isComplete && (
            <Text variant="caption" color="textMuted">
              {formatMessage(messages.scannedAt, {time: onlineScan.timeMs})}
            </Text>
          )
        }
      />
    );
  }

  return (
    <List
      data={items}
      keyExtractor={item =>
        item.kind === 'device' ? item.device.id : item.groupName
      }
      getItemType={({kind}) => kind}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
    />
  );
}
