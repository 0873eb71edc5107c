import {sanitizeFileName} from './fileNames';

test.each([
  ['AC/DC: Live?.csv', 'AC-DC- Live-.csv'],
  ['../../patch.csv', '-..-patch.csv'],
  ['Łódź Ж.pdf', 'Łódź Ж.pdf'],
  [' .csv', 'Untitled.csv'],
  ['..', 'Untitled'],
])('turns %p into %p', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('keeps the extension of a shortened name', () => {
  expect(sanitizeFileName(`${'a'.repeat(300)}.stshow`)).toBe(
    `${'a'.repeat(60)}.stshow`,
  );
});
