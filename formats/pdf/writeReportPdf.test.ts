import times from 'lodash-es/times';
import {
  createInstrumentSchedule,
  createPatchSheet,
} from '../../domain/report/patch/fixtureReports';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import {buildPatch, TEST_SHOW, type EntrySpec} from '../../test/patchBuilders';
import {readPdfPages} from '../../test/readPdfPages';
import {createPdf, savePdf} from './Pdf';
import {fitColumnWidths} from './tableLayout';
import {measureText, truncateText, wrapText} from './text';
import {writeReportPdf} from './writeReportPdf';

const PRINT_TIME_MS = new Date(2026, 2, 5, 19, 30).getTime();

async function writePdf(
  specs: EntrySpec[],
  {createReport = createPatchSheet, task = createTask()} = {},
) {
  const report = await createReport(
    {
      show: TEST_SHOW,
      patch: buildPatch(...specs),
      weightUnit: 'kg',
    },
    task,
  );
  return writeReportPdf(report, {
    paperName: 'Letter',
    timeMs: PRINT_TIME_MS,
    task,
  });
}

describe('a patch sheet of two pages', () => {
  let pages: ReturnType<typeof readPdfPages>;

  beforeAll(async () => {
    const {bytes} = await writePdf([
      ['1/1', {label: 'Ł Ж 26° 12′'}],
      '1/13',
      ...times(58, index => String(513 + index * 16)),
    ]);
    pages = readPdfPages(bytes);
  });

  test('uses the chosen paper', () => {
    expect(pages).toMatchObject(times(2, () => ({width: 612, height: 792})));
  });

  test.each([
    'Gala',
    'Revision B',
    'No. Address End Slots Label Type Mode',
    '5 Mar 2026, 19:30',
  ])('repeats %p on each page', expected => {
    expect(pages.filter(({text}) => text.includes(expected))).toHaveLength(2);
  });

  test('numbers the pages', () => {
    expect(pages[1].text).toContain('Page 2 of 2');
  });

  test('prints every fixture', () => {
    expect(
      pages.flatMap(({text}) => text.match(/Acme Spot 500/g)),
    ).toHaveLength(60);
  });

  test('prints characters outside Latin-1', () => {
    expect(pages[0].text).toContain('Ł Ж 26° 12′');
  });

  test('marks a conflict in words', () => {
    expect(pages[0].text).toContain('Overlaps 2 Light 2 on 1/13–16');
  });
});

test('continues a cell that is taller than a page', async () => {
  const {bytes} = await writePdf([['1/1', {notes: 'rehang\n'.repeat(120)}]], {
    createReport: createInstrumentSchedule,
  });

  expect(
    readPdfPages(bytes).flatMap(({text}) => text.match(/rehang/g) ?? []),
  ).toHaveLength(120);
});

test('reports each character that the font lacks once', async () => {
  const {missingCharacters} = await writePdf([
    ['1/1', {label: '舞台 舞 💡\ufe0f e\u0301\u202f\t'}],
  ]);

  expect(missingCharacters).toEqual(['舞', '台', '💡']);
});

test('stops when the task is canceled', async () => {
  await expect(
    writePdf(['1/1'], {task: createTask({signal: {aborted: true}})}),
  ).rejects.toThrow(CanceledError);
});

test('shrinks only the widest columns', () => {
  expect(fitColumnWidths([20, 500, 40, 300], 400)).toEqual([20, 170, 40, 170]);
});

describe('text in a box five digits wide', () => {
  async function createBox() {
    const style = {typeface: (await createPdf('')).regular, size: 10};
    return [style, measureText('00000', style)] as const;
  }

  test.each([
    ['12 34 567', ['12 34', '567']],
    ['12345678', ['12345', '678']],
    ['1\n\n2', ['1', '', '2']],
  ])('wraps %j', async (text, expected) => {
    expect(wrapText(text, ...(await createBox()))).toEqual(expected);
  });

  test('truncates with an ellipsis', async () => {
    expect(truncateText('12345678', ...(await createBox()))).toBe('123…');
  });
});

test('a full stop stays searchable after an earlier PDF used it only inside a colon', async () => {
  const earlierPdf = await createPdf('');
  earlierPdf.regular.encodeText(':');
  await savePdf(earlierPdf);

  const {bytes} = await writePdf([['1/1', {label: 'No. 5'}]]);

  expect(readPdfPages(bytes)[0].text).toContain('No. 5');
});
