import {readNumberField} from './readNumberField';

const RULE = {min: 1, max: 100000};

test.each([
  ['1535', 1535],
  ['15,35', 15.35],
  ['1.535', 1.535],
])('reads %p as %d', (text, expectedValue) => {
  expect(readNumberField(text, RULE)).toEqual({value: expectedValue});
});

test.each(['', '0', '-5', '100001', 'abc', '1e3'])(
  'explains %p and gives no value',
  text => {
    expect(readNumberField(text, RULE)).toEqual({
      value: null,
      error: expect.any(String),
    });
  },
);

test('does not guess whether a comma groups thousands', () => {
  expect(readNumberField('13,815', RULE)).toEqual({
    value: null,
    error: 'For 13815, leave out the comma',
  });
});

test('reads the comma as decimal when thousands would be out of range', () => {
  expect(readNumberField('23,976', {min: 1, max: 10000}).value).toBe(23.976);
});
