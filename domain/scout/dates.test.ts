import {parseDate} from './dates';

const REFERENCE_TIME_MS = new Date(2027, 5, 1).getTime();

test.each([
  '9 Jan 2027',
  '9th January 2027',
  'Jan 9, 2027',
  '9/1/27',
  '09.01.2027',
  '2027-01-09',
  ' 9 jan ',
  '9/1',
  'Saturday 9 January 2027',
  'Sat, 9 Jan',
])('parses the date %j', text => {
  expect(parseDate(text, REFERENCE_TIME_MS)).toBe('2027-01-09');
});

test.each(['', 'soon', '31/2/2027', '1/13/2027', '9 Jan 202'])(
  'rejects the date %j',
  text => {
    expect(parseDate(text, REFERENCE_TIME_MS)).toBeNull();
  },
);
