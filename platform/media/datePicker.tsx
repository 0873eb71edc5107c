import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState} from 'react';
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

/** The library's component would open again on each render, which resets the selected day. */
function DatePickerDialog({date, onChange, onClose}: DatePickerProps) {
  const [initialDate] = useState(date);
  const closeDialog = useEffectEvent((selectedDay?: Date) => {
    onClose();
    if (selectedDay) {
      onChange(formatIsoDate(selectedDay));
    }
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseISO(initialDate),
      onValueChange: (_event, value) => closeDialog(value),
      onDismiss: () => closeDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate]);
  return null;
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? {isDialog: true, View: DatePickerDialog}
    : {isDialog: false, View: InlineDatePicker};
}

const styles = StyleSheet.create({inline: {alignSelf: 'center'}});
