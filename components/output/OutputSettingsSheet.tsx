import {useFormikContext} from 'formik';
import isEqual from 'lodash-es/isEqual';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import type {Output} from '../../domain/console/output/Output';
import type {OutputSettings} from '../../domain/console/output/OutputSettings';
import {parseIpAddress} from '../../domain/network/ipv4';
import {PROTOCOL_NAMES} from '../../domain/network/universes';
import {MAX_PRIORITY, NAME_FIELD} from '../../domain/sacn/layout';
import {intl} from '../../helpers/intl';
import {selectOutputSettings} from '../../store/console/selectors';
import {consolePreferencesChanged} from '../../store/console/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {Banner} from '../Banner';
import {RowGroup} from '../Card';
import {
  FormSegmentedField,
  FormSwitchRow,
  FormTextField,
} from '../forms/formFields';
import {FormSheet} from '../forms/FormSheet';
import {createNumberSchema} from '../forms/schemas';
import {messages} from './messages';
import {useIsOutputOn} from './outputGuards';
import {useDefaultSourceName, useStartOutput} from './useStartOutput';

type FormValues = Omit<OutputSettings, 'priority'> & {priority: string};

function isUnicast({protocol, sacnDestination, artNetDestination}: FormValues) {
  const destination = protocol === 'sacn' ? sacnDestination : artNetDestination;
  return destination === 'unicast';
}

// A hidden field is not validated, and keeps its stored value.
const schema = object({
  priority: string().when('protocol', {
    is: 'sacn',
    then: () =>
      createNumberSchema({min: 0, max: MAX_PRIORITY, isInteger: true}),
  }),
  unicastAddress: string().test(
    'address',
    intl.formatMessage(messages.addressInvalid),
    (text, {parent}) =>
      !isUnicast(parent) || parseIpAddress(text ?? '') !== null,
  ),
});

interface OutputSettingsSheetProps {
  output: Output;
  onClose: () => void;
}

export function OutputSettingsSheet({
  output,
  onClose,
}: OutputSettingsSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectOutputSettings);
  const isOn = useIsOutputOn(output);
  const startOutput = useStartOutput(output);

  function saveSettings(values: FormValues) {
    const outputSettings = {
      ...values,
      priority:
        values.protocol === 'sacn'
          ? Number(values.priority)
          : settings.priority,
      unicastAddress:
        parseIpAddress(values.unicastAddress) ?? settings.unicastAddress,
      sourceName: values.sourceName.trim(),
    };
    onClose();
    if (!isEqual(outputSettings, settings)) {
      dispatch(consolePreferencesChanged({outputSettings}));
      if (output.status.getValue().phase !== 'off') {
        startOutput();
      }
    }
  }

  return (
    <FormSheet
      title={formatMessage(messages.settings)}
      initialValues={{...settings, priority: String(settings.priority)}}
      schema={schema}
      onSubmit={saveSettings}
      onClose={onClose}>
      {isOn && (
        <Banner tone="warning" message={formatMessage(messages.restartNote)} />
      )}
      <SettingsFields />
    </FormSheet>
  );
}

function SettingsFields() {
  const {formatMessage} = useIntl();
  const {values} = useFormikContext<FormValues>();
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  const unicastOption = {
    value: 'unicast',
    label: formatMessage(messages.unicast),
  };
  return (
    <>
      <FormSegmentedField
        name="protocol"
        label={formatMessage(messages.protocol)}
        options={Object.entries(PROTOCOL_NAMES).map(([value, label]) => ({
          value,
          label,
        }))}
      />
      {values.protocol === 'sacn' ? (
        <FormSegmentedField
          name="sacnDestination"
          label={formatMessage(messages.sendTo)}
          options={[
            {value: 'multicast', label: formatMessage(messages.multicast)},
            unicastOption,
          ]}
        />
      ) : (
        <FormSegmentedField
          name="artNetDestination"
          label={formatMessage(messages.sendTo)}
          hint={formatMessage(messages.artNetHint, {
            firstUniverse: firstArtNetUniverse,
          })}
          options={[
            {value: 'nodes', label: formatMessage(messages.nodes)},
            unicastOption,
            {value: 'broadcast', label: formatMessage(messages.toBroadcast)},
          ]}
        />
      )}
      {isUnicast(values) && (
        <FormTextField
          name="unicastAddress"
          label={formatMessage(messages.address)}
          keyboardType="numbers-and-punctuation"
        />
      )}
      {values.protocol === 'sacn' && <SacnFields />}
    </>
  );
}

function SacnFields() {
  const {formatMessage} = useIntl();
  return (
    <>
      <FormTextField
        name="priority"
        label={formatMessage(messages.priorityLabel)}
        hint={formatMessage(messages.priorityHint)}
        inputMode="numeric"
      />
      <RowGroup>
        <FormSwitchRow
          name="usesSlotPriority"
          label={formatMessage(messages.slotPriority)}
          description={formatMessage(messages.slotPriorityHint)}
        />
      </RowGroup>
      <FormTextField
        name="sourceName"
        label={formatMessage(messages.sourceName)}
        placeholder={useDefaultSourceName()}
        maxLength={NAME_FIELD.size - 1}
      />
    </>
  );
}
