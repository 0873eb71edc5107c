import {parseNumberRanges} from './parseNumberRanges';

test.each(['1-12, 20', '1 – 12 20', '1 THRU 12 + 20', '12 to 1; 20-'])(
  'reads %j as 1 to 12 and 20',
  text => {
    expect(parseNumberRanges(text)).toEqual([
      [1, 12],
      [20, 20],
    ]);
  },
);

test.each(['', 'LX1', '1/12', '12 spot', '-3', '1-2-3'])('rejects %j', text => {
  expect(parseNumberRanges(text)).toBeNull();
});
