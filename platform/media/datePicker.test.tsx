import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createDatePicker} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const LATE_EVENING = new Date(2027, 5, 21, 23, 30);
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  openDialog.mockClear();
  const {View} = createDatePicker();
  const props = {
    date: '2027-01-09',
    theme: 'dark',
    accentColor: 'orange',
    onChange: jest.fn(),
    onClose: jest.fn(),
  } as const;
  render(<View {...props} />);
  return {View, props};
}

test('reports the picked local day on iOS, and stays open', () => {
  const {props} = renderPicker('ios');

  fireEvent(screen.root, 'valueChange', {}, LATE_EVENING);

  expect(props.onChange).toHaveBeenCalledWith('2027-06-21');
  expect(props.onClose).not.toHaveBeenCalled();
});

test('reports the picked local day on Android, and closes', () => {
  const {props} = renderPicker('android');

  openDialog.mock.lastCall![0].onValueChange!(
    {nativeEvent: {timestamp: LATE_EVENING.getTime(), utcOffset: 0}},
    LATE_EVENING,
  );

  expect(props.onChange).toHaveBeenCalledWith('2027-06-21');
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('does not reopen the Android dialog when its screen renders again', () => {
  const {View, props} = renderPicker('android');

  screen.rerender(<View {...props} onChange={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
