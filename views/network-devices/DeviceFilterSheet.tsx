import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Field} from '../../components/forms/Field';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/sheets/Sheet';
import {PROTOCOL_NAMES} from '../../domain/network/universes';
import {commonMessages} from '../../helpers/messages';
import {NO_FILTER, type DeviceFilter} from './deviceGroups';
import {listTypeOptions} from './deviceText';
import {messages} from './messages';

interface DeviceFilterSheetProps {
  filter: DeviceFilter;
  onChange: (filter: DeviceFilter) => void;
  onClose: () => void;
}

export function DeviceFilterSheet({
  filter,
  onChange,
  onClose,
}: DeviceFilterSheetProps) {
  const {formatMessage} = useIntl();
  const allOption = {value: null, label: formatMessage(messages.all)};
  const protocolOptions = Object.values(PROTOCOL_NAMES).map(name => ({
    value: name,
    label: name,
  }));
  return (
    <Sheet
      title={formatMessage(messages.filter)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={formatMessage(messages.clearFilter)}
            onPress={() => onChange(NO_FILTER)}
          />
          <Button
            variant="primary"
            label={formatMessage(commonMessages.done)}
            onPress={onClose}
          />
        </ButtonRow>
      }>
      <SearchField
        label={formatMessage(messages.searchLabel)}
        value={filter.query}
        onChangeText={query => onChange({...filter, query})}
      />
      <Field label={formatMessage(messages.type)}>
        <SegmentedControl
          label={formatMessage(messages.type)}
          options={[allOption, ...listTypeOptions()]}
          value={filter.type}
          onChange={type => onChange({...filter, type})}
        />
      </Field>
      <Field label={formatMessage(messages.protocol)}>
        <SegmentedControl
          label={formatMessage(messages.protocol)}
          options={[allOption, ...protocolOptions]}
          value={filter.protocol}
          onChange={protocol => onChange({...filter, protocol})}
        />
      </Field>
    </Sheet>
  );
}
