import {getNumberError} from './schemas';

test.each([
  ['', 'Enter a number'],
  ['abc', 'Use a number, such as 12 or 3.5'],
  ['0', 'Use 0.1 to 100'],
  ['-3', 'Use 0.1 to 100'],
  ['101', 'Use 0.1 to 100'],
  ['3,5', undefined],
])('gives %p the error %p', (text, expectedError) => {
  expect(getNumberError(text, {min: 0.1, max: 100})).toBe(expectedError);
});

test('rejects a thousands separator in an integer', () => {
  expect(getNumberError('1,000', {min: 1, max: 5000, isInteger: true})).toBe(
    'Use a whole number, digits only',
  );
});

test('accepts an empty optional number', () => {
  expect(
    getNumberError(' ', {min: 1, max: 2, isOptional: true}),
  ).toBeUndefined();
});
