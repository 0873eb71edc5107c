import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {describeInterface} from '../../components/network/networkText';
import {NetworkGuard} from '../../components/states/NetworkGuard';
import {commonMessages} from '../../helpers/messages';
import {useObservable} from '../../helpers/useObservable';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectRecords} from '../../store/records/selectors';
import {DeviceBrowser} from './DeviceBrowser';
import {DeviceFilterSheet} from './DeviceFilterSheet';
import {filterDevices, NO_FILTER} from './deviceGroups';
import {DeviceMenu} from './DeviceMenu';
import {messages} from './messages';

export function NetworkDevices() {
  const {formatMessage} = useIntl();
  const networkInterface = useObservable(
    useServices().showNetwork.activeInterface,
  );
  const allDevices = useAppSelector(state => selectRecords(state, 'devices'));
  const [filter, setFilter] = useState(NO_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const shownDevices = useMemo(
    () => filterDevices(allDevices, filter),
    [allDevices, filter],
  );

  useTopBar({
    title: formatMessage(messages.title),
    subtitle: networkInterface
      ? describeInterface(networkInterface)
      : undefined,
    rightButtons: [
      {
        icon: 'filter',
        label: formatMessage(messages.filter),
        isDisabled: allDevices.length === 0,
        onPress: () => setIsFilterOpen(true),
      },
      {
        icon: 'more',
        label: formatMessage(commonMessages.more),
        onPress: () => setIsMenuOpen(true),
      },
    ],
  });

  const browser = (
    <DeviceBrowser
      shownDevices={shownDevices}
      allDevices={allDevices}
      onClearFilter={() => setFilter(NO_FILTER)}
    />
  );
  // Saved devices stay available offline, to edit, export and plot.
  const isBrowsingOffline = !networkInterface && allDevices.length > 0;
  return (
    <>
      {isBrowsingOffline ? (
        browser
      ) : (
        <NetworkGuard outcome={formatMessage(messages.offlineOutcome)}>
          {browser}
        </NetworkGuard>
      )}
      {isFilterOpen && (
        <DeviceFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
      <DeviceMenu
        devices={shownDevices}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
