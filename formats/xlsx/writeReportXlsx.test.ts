import {strFromU8, unzipSync} from 'fflate';
import type {ReportCell} from '../../domain/report/Report';
import {writeReportXlsx} from './writeReportXlsx';

function writeWorkbookParts(cell: ReportCell, title = 'Patch sheet') {
  const parts = unzipSync(
    writeReportXlsx({
      title,
      subject: '',
      columns: [{heading: 'Value'}],
      sections: [{rows: [{cells: [cell]}]}],
    }),
  );
  return {
    workbook: strFromU8(parts['xl/workbook.xml']),
    sheet: strFromU8(parts['xl/worksheets/sheet1.xml']),
    strings: strFromU8(parts['xl/sharedStrings.xml']),
  };
}

test('stores a number as a number', () => {
  expect(writeWorkbookParts(505).sheet).toContain('<c r="A2"><v>505</v></c>');
});

test.each(['=1+1', '1/5', '007', 'Łódź Ж'])('stores %p as a string', text => {
  const {sheet, strings} = writeWorkbookParts(text);

  expect(sheet).toContain('<c r="A2" t="s">');
  expect(strings).toContain(`<t>${text}</t>`);
});

test('makes a valid sheet name from any title', () => {
  expect(
    writeWorkbookParts(1, 'In/out: a title of more than 31 characters')
      .workbook,
  ).toContain('name="In out  a title of more than 31"');
});
