import {
  decodePDFRawStream,
  PDFDocument,
  PDFName,
  type PDFArray,
  type PDFRawStream,
} from '@cantoo/pdf-lib';
import {strFromU8} from 'fflate';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {setBackground} from '../../domain/plot/edits/background';
import {createLabel, createRun} from '../../domain/plot/elements';
import {createScene, type Scene} from '../../domain/plot/Scene';
import {createTask} from '../../domain/tasks/Task';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {buildContext, buildPlot, buildScene} from '../../test/plotBuilders';
import type {SheetRequest} from './sheetOptions';
import {writePlotPdf} from './writePlotPdf';

const fileStore = createMemoryFileStore();

function createTruss(lengthMeters: number) {
  return createRun({
    profileId: 'box30',
    points: [
      {x: 0, y: 0},
      {x: lengthMeters * 100, y: 0},
    ],
  });
}

function writePdf(scene: Scene, request: SheetRequest = {}) {
  return writePlotPdf(scene, request, {fileStore, task: createTask()});
}

/** Returns the page width, in points, of the first paths that the PDF paints. */
async function measureFirstPaths(bytes: Uint8Array): Promise<number> {
  const {node} = (await PDFDocument.load(bytes)).getPage(0);
  const readStream = (stream: unknown) =>
    strFromU8(decodePDFRawStream(stream as PDFRawStream).decode());
  const pageContent = readStream((node.Contents() as PDFArray).lookup(0));
  const [, scale, formName] = /(\S+) 0 0 \S+ \S+ \S+ cm[^/]+\/(\S+) Do/.exec(
    pageContent,
  )!;
  const formContent = readStream(
    node.normalizedEntries().XObject.lookup(PDFName.of(formName)),
  );
  const xValues = [...formContent.matchAll(/(\S+) \S+ [ml]$/gm)].map(match =>
    Number(match[1]),
  );
  return (Math.max(...xValues) - Math.min(...xValues)) * Number(scale);
}

test.each(['landscape', 'portrait'] as const)(
  'a 10 m truss at 1:50 measures 566.93 pt in %s',
  async orientation => {
    const {bytes} = await writePdf(buildScene([createTruss(10)]), {
      orientation,
      denominator: 50,
    });

    expect(await measureFirstPaths(bytes)).toBeCloseTo(566.93, 2);
  },
);

test('a 40 ft truss at half an inch to the foot measures 1440 pt', async () => {
  const scene = createScene(buildPlot([createTruss(12.192)]), {
    ...buildContext(),
    lengthUnit: 'feet',
  });

  expect(
    await measureFirstPaths(
      (await writePdf(scene, {paperName: 'Arch D'})).bytes,
    ),
  ).toBeCloseTo(1440, 2);
});

test('a portrait A4 page is 210 by 297 mm', async () => {
  const {bytes} = await writePdf(buildScene([]), {
    paperName: 'A4',
    orientation: 'portrait',
  });

  expect((await PDFDocument.load(bytes)).getPage(0).getSize()).toEqual({
    width: 595.28,
    height: 841.89,
  });
});

test('embeds the background image', async () => {
  const photo = createTestPhoto();
  await fileStore.writeFile('plan.jpg', photo);
  const plot = setBackground(
    buildPlot([]),
    {filePath: 'plan.jpg', width: 4, height: 3},
    {left: 0, top: 0, right: 400, bottom: 400},
  );

  const {bytes} = await writePdf(createScene(plot, buildContext()));

  expect(Buffer.from(bytes).includes(Buffer.from(photo))).toBe(true);
});

test('reports characters that the font lacks', async () => {
  const {missingCharacters} = await writePdf(
    buildScene([createLabel({text: 'Łódź 舞', x: 0, y: 0})]),
  );

  expect(missingCharacters).toEqual(['舞']);
});
