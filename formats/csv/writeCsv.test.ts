import {writeCsv} from './writeCsv';

test('writes a byte order mark and CRLF line ends', () => {
  expect(
    writeCsv([
      ['Name', 'Level'],
      ['Łódź', 5],
    ]),
  ).toBe('\ufeffName,Level\r\nŁódź,5\r\n');
});

test('quotes separators, quotation marks and line breaks', () => {
  expect(writeCsv([['a,b', '6" fresnel', 'one\ntwo', null]])).toBe(
    '\ufeff"a,b","6"" fresnel","one\ntwo",\r\n',
  );
});

test.each(['=1+1', '+1', '-A1', '@SUM(A1)', '\t=1', '  =1', '=1\n+2'])(
  'keeps %j from being evaluated',
  text => {
    expect(writeCsv([[text]])).toBe(`\ufeff"'${text}"\r\n`);
  },
);

test('leaves a negative number a number', () => {
  expect(writeCsv([[-3]])).toBe('\ufeff-3\r\n');
});
