import DateTimePicker from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {Platform, StyleSheet} from 'react-native';
import {formatIsoDate} from '../../domain/scout/dates';
import type {
  DatePicker,
  DatePickerProps,
} from '../../services/media/DatePicker';

function InlineDatePicker({
  date,
  theme,
  accentColor,
  onChange,
}: DatePickerProps) {
  return (
    <DateTimePicker
      display="inline"
      value={parseISO(date)}
      themeVariant={theme}
      accentColor={accentColor}
      onValueChange={(_event, value) => onChange(formatIsoDate(value))}
      style={styles.inline}
    />
  );
}

function DatePickerDialog({date, onChange, onClose}: DatePickerProps) {
  return (
    <DateTimePicker
      value={parseISO(date)}
      onValueChange={(_event, value) => {
        onClose();
        onChange(formatIsoDate(value));
      }}
      onDismiss={onClose}
    />
  );
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? {isDialog: true, View: DatePickerDialog}
    : {isDialog: false, View: InlineDatePicker};
}

const styles = StyleSheet.create({inline: {alignSelf: 'center'}});
