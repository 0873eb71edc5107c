import times from 'lodash-es/times';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import type {Report, ReportCell} from '../../domain/report/Report';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import {readZipText} from '../../test/builders/archives';
import {writeReportXlsx} from './writeReportXlsx';

const PATH = 'tmp/report.xlsx';

function buildReport(cells: ReportCell[], title = 'Patch sheet'): Report {
  return {
    title,
    subject: '',
    columns: [{heading: 'Value'}],
    sections: [{rows: cells.map(cell => ({cells: [cell]}))}],
  };
}

async function writeWorkbookParts(cell: ReportCell, title?: string) {
  const fileStore = createMemoryFileStore();
  await writeReportXlsx(
    fileStore,
    PATH,
    buildReport([cell], title),
    createTask(),
  );
  const bytes = await fileStore.readFile(PATH);
  return {
    relationships: readZipText(bytes, 'xl/_rels/workbook.xml.rels'),
    workbook: readZipText(bytes, 'xl/workbook.xml'),
    sheet: readZipText(bytes, 'xl/worksheets/sheet1.xml'),
    strings: readZipText(bytes, 'xl/sharedStrings.xml'),
  };
}

test('stores a number as a number', async () => {
  const {sheet} = await writeWorkbookParts(505);

  expect(sheet).toContain('<c r="A2"><v>505</v></c>');
});

test.each([
  ['=1+1', '<t>=1+1</t>'],
  ['1/5', '<t>1/5</t>'],
  ['007', '<t>007</t>'],
  ['Łódź Ж', '<t>Łódź Ж</t>'],
  ['L<&>R', '<t>L&lt;&amp;&gt;R</t>'],
  ['a_x0041_', '<t>a_x005F_x0041_</t>'],
  ['Mode 1 ', '<t xml:space="preserve">Mode 1 </t>'],
])('stores %p as a string', async (text, expected) => {
  const {sheet, strings} = await writeWorkbookParts(text);

  expect(sheet).toContain('<c r="A2" t="s"><v>1</v></c>');
  expect(strings).toContain(expected);
});

test('links the workbook to its shared strings', async () => {
  const {relationships} = await writeWorkbookParts('Spot');

  expect(relationships).toContain('Target="sharedStrings.xml"');
});

test('makes a valid sheet name from any title', async () => {
  const {workbook} = await writeWorkbookParts(
    1,
    'In/out: a title of more than 31 characters',
  );

  expect(workbook).toContain('name="In out  a title of more than 31"');
});

test('leaves no file when it is canceled part of the way', async () => {
  const fileStore = createMemoryFileStore();
  const signal = {aborted: false};
  const task = createTask({
    signal,
    onProgress: fraction => (signal.aborted = fraction > 0.2),
  });

  await expect(
    writeReportXlsx(fileStore, PATH, buildReport(times(200)), task),
  ).rejects.toThrow(CanceledError);
  expect(await fileStore.hasFile(PATH)).toBe(false);
});
