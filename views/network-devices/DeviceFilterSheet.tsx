import {useIntl} from 'react-intl';
import {Field} from '../../components/forms/Field';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {FilterSheet} from '../../components/sheets/FilterSheet';
import {PROTOCOL_NAMES} from '../../domain/network/universes';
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
    <FilterSheet
      title={formatMessage(messages.filter)}
      onClose={onClose}
      onClear={() => onChange(NO_FILTER)}>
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
    </FilterSheet>
  );
}
