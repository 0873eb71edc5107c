import times from 'lodash-es/times';
import type {Point} from '../../domain/plot/geometry/point';
import {createPlot} from '../../domain/plot/records';
import type {Stroke} from '../../domain/scout/markup/Mark';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import {saveRecords, updateRecord} from '../../store/records/thunks';
import {exportScoutPdf} from '../../store/scouts/exportScoutPdf';
import {addMedia} from '../../store/scouts/mediaThunks';
import {writePhoto} from '../../test/fakes/media/images';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {openTestStore} from '../../test/openTestStore';
import {readPdfPages} from '../../test/readPdfPages';
import {
  buildMemo,
  buildPhoto,
  buildScout,
  buildText,
  PHOTO_PATH,
} from '../../test/scouts/buildScout';
import {
  readPdfDrawings,
  readPdfPictures,
} from '../../test/scouts/readPdfPictures';
import {FOOTER_TOP, PAGE_MARGIN} from '../pdf/footer';

const PDF_PATH = 'tmp/report.pdf';
const A4_HEIGHT = 841.89;
const RED = [255, 0, 0];

function createLine(
  points: Point[],
  anchorIndex: number | null = null,
): Stroke {
  return {kind: 'pen', color: '#FF0000', width: 0.01, anchorIndex, points};
}

async function openScout(...args: Parameters<typeof buildScout>) {
  const {store, services} = await openTestStore();
  const {scout, tabs, records} = buildScout(...args);
  store.dispatch(saveRecords(records));
  await services.fileStore.writeFile(PHOTO_PATH, createTestPhoto());

  async function exportPdf({
    tabIds = tabs.map(tab => tab.tabId),
    task = createTask(),
  } = {}) {
    await store.dispatch(
      exportScoutPdf({scout, tabIds, includesSun: true}, PDF_PATH, task),
    );
    return services.fileStore.readFile(PDF_PATH);
  }
  return {store, services, tabs, exportPdf};
}

describe('a report with a marked photo in each EXIF orientation', () => {
  // What the EXIF specification makes of the stored quadrants RGBW.
  const UPRIGHT_QUADRANTS = [
    [1, 'RGBW'],
    [2, 'GRWB'],
    [3, 'WBGR'],
    [4, 'BWRG'],
    [5, 'RBGW'],
    [6, 'BRWG'],
    [7, 'WGBR'],
    [8, 'GWRB'],
  ] as const;
  let pictures: ReturnType<typeof readPdfPictures>;

  beforeAll(async () => {
    const {store, services, tabs, exportPdf} = await openScout({Kitchen: []});
    for (const [orientation] of UPRIGHT_QUADRANTS) {
      const {id} = await store.dispatch(
        addMedia(
          tabs[0],
          await writePhoto(services.fileStore, createTestPhoto(orientation)),
        ),
      );
      store.dispatch(
        updateRecord('scoutBlocks', id, {
          markup: [
            createLine([
              {x: 0.1, y: 0.1},
              {x: 0.7, y: 0.4},
            ]),
          ],
        }),
      );
    }
    pictures = readPdfPictures(await exportPdf());
  });

  test.each(UPRIGHT_QUADRANTS)(
    'draws orientation %i upright as %s, beneath its stroke',
    (orientation, quadrants) => {
      const aspectRatio = orientation < 5 ? 2 : 0.5;

      expect(pictures[orientation - 1]).toMatchObject({
        quadrants,
        aspectRatio,
        strokes: [
          [
            [0.1, 0.1 * aspectRatio],
            [0.7, 0.4 * aspectRatio],
          ],
        ],
      });
    },
  );

  test('keeps every photo whole, between the top margin and the footer', () => {
    expect(
      pictures.filter(
        ({bottom, top}) =>
          bottom >= FOOTER_TOP && top <= A4_HEIGHT - PAGE_MARGIN + 0.01,
      ),
    ).toHaveLength(8);
  });
});

describe('a full report', () => {
  let pageTexts: string[];

  beforeAll(async () => {
    const plot = createPlot({name: 'Overhead'});
    const {store, tabs, exportPdf} = await openScout(
      {
        Kitchen: [
          buildText('# Łódź tie-in\n• 200 A\n[x] Keys'),
          buildPhoto('South wall'),
          {...buildPhoto('Agent photo'), isFromLibrary: true},
          {...buildPhoto('Walk-through'), kind: 'video', durationMs: 12_000},
          {...buildPhoto(), thumbnailFilePath: 'files/unsynced.jpg'},
          buildMemo('Panel is in the basement'),
          {
            kind: 'file',
            body: 'Permit.pdf',
            filePath: 'files/permit.pdf',
            sizeBytes: 1,
          },
          {kind: 'plot', plotId: plot.id},
          {kind: 'plot', plotId: 'purged', body: 'Old layout'},
        ],
        Private: [buildText('Owner is difficult')],
      },
      {
        location: 'Bermondsey',
        coordinates: {latitudeDeg: 51.5, longitudeDeg: -0.07},
      },
    );
    store.dispatch(saveRecords({plots: [plot]}));
    pageTexts = readPdfPages(await exportPdf({tabIds: [tabs[0].tabId]})).map(
      page => page.text,
    );
  });

  test('starts with a title page and its contents', () => {
    expect(pageTexts[0]).toContain(
      'Mill Street Loft Bermondsey Saturday 9 January 2027 · 51.5, -0.07 Kitchen 2 Sun',
    );
  });

  test.each([
    'Łódź tie-in 200 A Keys',
    'South wall · 10:42',
    'Video still (0:12) · Walk-through',
    'Picture not available',
    'Voice memo (0:48) · 10:42 Panel is in the basement',
    'Attachment Permit.pdf',
    'Plot · Overhead',
    'Deleted plot Old layout',
    'Local time in Europe/London',
  ])('prints "%s"', expected => {
    expect(pageTexts.join(' ')).toContain(expected);
  });

  test('prints no capture time for a library pick', () => {
    expect(pageTexts.join(' ')).toMatch(/Agent photo(?! ·)/);
  });

  test('leaves out a tab that was not chosen', () => {
    expect(pageTexts.join(' ')).not.toMatch(/Private|difficult/);
  });

  test('numbers every page', () => {
    expect(pageTexts).toEqual(
      pageTexts.map((_text, index) =>
        expect.stringContaining(`Page ${index + 1} of ${pageTexts.length}`),
      ),
    );
  });
});

test('draws a stroke on the page that its word flows onto', async () => {
  const body = `${'Line\n'.repeat(70)}camlocks`;
  const underline = createLine(
    [
      {x: -0.1, y: 0.03},
      {x: 0.1, y: 0.03},
    ],
    body.indexOf('camlocks'),
  );
  const {exportPdf} = await openScout({
    Kitchen: [buildText(body, [underline])],
  });

  const {strokes} = readPdfDrawings(await exportPdf());

  expect(strokes).toMatchObject([{color: RED, pageNumber: 3}]);
});

test('reduces large photos so that 50 stay under 20 MB', async () => {
  const photos = times(50, index => ({
    ...buildPhoto(),
    thumbnailFilePath: `files/${index}.jpg`,
  }));
  const {services, exportPdf} = await openScout({Kitchen: photos});
  const largeJpeg = new Uint8Array(600_000);
  largeJpeg.set(createTestPhoto());
  await Promise.all(
    photos.map(photo =>
      services.fileStore.writeFile(photo.thumbnailFilePath, largeJpeg),
    ),
  );

  expect((await exportPdf()).length).toBeLessThan(20e6);
});

test('stops at the next photo once canceled', async () => {
  const {exportPdf} = await openScout({Kitchen: times(10, () => buildPhoto())});
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    exportPdf({task: createTask({signal: controller.signal, onProgress})}),
  ).rejects.toThrow(CanceledError);

  expect(onProgress).toHaveBeenCalledTimes(1);
});
