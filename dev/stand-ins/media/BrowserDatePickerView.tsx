import type {DatePickerProps} from '../../../services/media/DatePicker';

const INPUT_STYLE = {
  height: 48,
  padding: '0 12px',
  border: 0,
  borderRadius: 12,
  font: '16px system-ui',
};

export function BrowserDatePickerView({
  date,
  theme,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      value={date}
      onChange={({target}) => target.value && onChange(target.value)}
      style={{...INPUT_STYLE, colorScheme: theme}}
    />
  );
}
