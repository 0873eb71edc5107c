import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {Device} from '../../domain/network/records';
import {
  combineDevices,
  findDuplicatePair,
  type DuplicatePair,
} from '../../domain/network/survey/duplicateDevices';
import {useNavigation} from '../../helpers/navigation';
import {useShowToast} from '../../helpers/toast';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveCombinedDevice} from '../../store/network/saveCombinedDevice';
import {selectRecords} from '../../store/records/selectors';
import {describeAge} from './deviceText';
import {messages} from './messages';

/** Lets the user combine two records that the packets cannot prove to be one device. */
export function DuplicateBanner({device}: {device: Device}) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const devices = useAppSelector(state => selectRecords(state, 'devices'));
  const duplicatePair = findDuplicatePair(device, devices);

  function combinePair(pair: DuplicatePair) {
    const {name} = combineDevices(pair);
    showToast({
      message: formatMessage(messages.combined, {name}),
      onUndo: dispatch(saveCombinedDevice(pair)),
    });
    return closeScreen();
  }

  if (!duplicatePair) {
    return null;
  }
  const {older, newer} = duplicatePair;
  const other = device.id === older.id ? newer : older;
  return (
    <Banner
      tone="data"
      title={formatMessage(messages.duplicateTitle)}
      message={formatMessage(messages.duplicateMessage, {
        name: other.name,
        ip: other.ip,
        age: describeAge(other.lastSeen ?? 0, clock.getTimeMs()),
      })}
      action={{
        label: formatMessage(messages.combine),
        onPress: () => combinePair(duplicatePair),
      }}
    />
  );
}
