import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {
  FormSegmentedField,
  FormTextField,
} from '../../components/forms/formFields';
import {FormScreen} from '../../components/forms/FormScreen';
import {createNameSchema} from '../../components/forms/schemas';
import {parseIpAddress} from '../../domain/network/ipv4';
import {createDevice, parseMacAddress} from '../../domain/network/records';
import {useNavigation} from '../../helpers/navigation';
import type {ScreenProps} from '../../services/screens';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRecord} from '../../store/records/selectors';
import {saveRecords, updateRecord} from '../../store/records/thunks';
import {listTypeOptions} from './deviceText';
import {messages} from './messages';

function createOptionalSchema(
  parse: (text: string) => string | null,
  message: string,
) {
  return string().test(
    'format',
    message,
    text => !text?.trim() || parse(text) !== null,
  );
}

export function DeviceForm({deviceId}: ScreenProps['DeviceForm']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const device = useAppSelector(state =>
    selectRecord(state, 'devices', deviceId),
  );
  // A device that answers scans states its own addresses.
  const hasTypedAddresses = !device?.report;
  const initialValues = {
    name: device?.name ?? '',
    type: device?.type ?? 'switch',
    ip: device?.ip ?? '',
    mac: device?.mac ?? '',
    notes: device?.notes ?? '',
  };

  function saveDevice({name, type, ip, mac, notes}: typeof initialValues) {
    const fields = {
      name: name.trim(),
      type,
      notes: notes.trim(),
      ...(hasTypedAddresses && {
        ip: parseIpAddress(ip) ?? '',
        mac: parseMacAddress(mac),
      }),
    };
    dispatch(
      device
        ? updateRecord('devices', device.id, fields)
        : saveRecords({devices: [createDevice(fields)]}),
    );
    return closeScreen();
  }

  return (
    <FormScreen
      title={formatMessage(device ? messages.editDevice : messages.addDevice)}
      initialValues={initialValues}
      schema={object({
        name: createNameSchema(),
        ip: createOptionalSchema(
          parseIpAddress,
          formatMessage(messages.ipError),
        ),
        mac: createOptionalSchema(
          parseMacAddress,
          formatMessage(messages.macError),
        ),
      })}
      onSubmit={saveDevice}>
      <FormTextField
        name="name"
        label={formatMessage(messages.name)}
        autoFocus={!device}
      />
      <FormSegmentedField
        name="type"
        label={formatMessage(messages.type)}
        options={listTypeOptions()}
      />
      {hasTypedAddresses && (
        <>
          <FormTextField
            name="ip"
            label={formatMessage(messages.ip)}
            placeholder={formatMessage(messages.optional)}
            keyboardType="decimal-pad"
          />
          <FormTextField
            name="mac"
            label={formatMessage(messages.mac)}
            placeholder={formatMessage(messages.optional)}
            autoCapitalize="none"
          />
        </>
      )}
      <FormTextField
        name="notes"
        label={formatMessage(messages.notes)}
        multiline
      />
    </FormScreen>
  );
}
