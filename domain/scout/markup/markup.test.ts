import fc from 'fast-check';
import {buildScene} from '../../../test/plotBuilders';
import {getLabeledViewport} from '../../plot/drawing/drawThumbnail';
import {createSymbol} from '../../plot/elements';
import {toOutputPoint} from '../../plot/geometry/viewport';
import {splitWords} from '../text/lines';
import {createStrokePaths, formatPolyline, splitByHighlight} from './drawList';
import type {Mark, TextHighlight} from './Mark';
import {createPlotSurface} from './plotSurface';
import {remapMarkup} from './remapMarkup';
import {
  createPictureSurface,
  createTextSurface,
  type MarkupSurface,
} from './surface';
import {extendGesture, startGesture, type MarkupTool} from './tools';

const BODY = 'lift needs a street permit';
const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;

/** Wraps BODY in a fixed-width font. */
function layOutBody(rowLength: number): MarkupSurface {
  let rowStart = 0;
  let y = 0;
  const words = splitWords({text: BODY, start: 0, end: BODY.length}).map(
    word => {
      if (word.end - rowStart > rowLength) {
        rowStart = word.start;
        y += LINE_HEIGHT;
      }
      return {
        ...word,
        x: (word.start - rowStart) * CHARACTER_WIDTH,
        y,
        width: word.text.length * CHARACTER_WIDTH,
        height: LINE_HEIGHT,
      };
    },
  );
  return createTextSurface(words, LINE_HEIGHT);
}

function applyTool(
  kind: MarkupTool['kind'],
  surface: MarkupSurface,
  coordinates: number[][],
  markup: Mark[] = [],
): Mark[] {
  const [firstPoint, ...points] = coordinates.map(([x, y]) => ({x, y}));
  const tool = {kind, color: '#FF0000', width: 0.01};
  return points.reduce(
    extendGesture,
    startGesture({tool, surface, markup}, firstPoint),
  ).markup;
}

function createHighlight(text: string): TextHighlight {
  const start = BODY.indexOf(text);
  return {
    kind: 'textHighlight',
    color: '#FF0000',
    start,
    end: start + text.length,
  };
}

function listHighlightedTexts(body: string, markup: Mark[]): string[] {
  return splitByHighlight({text: body, start: 0, end: body.length}, markup)
    .filter(run => run.color)
    .map(run => run.text);
}

test('scales a stroke and its width with the picture', () => {
  const markup = applyTool('pen', createPictureSurface(400), [
    [100, 50],
    [200, 100],
  ]);

  expect(createStrokePaths(markup, createPictureSurface(1000))).toMatchObject([
    {pathData: 'M250 125L500 250', width: 10},
  ]);
});

test('keeps only the ends of an arrow', () => {
  const markup = applyTool('arrow', createPictureSurface(100), [
    [10, 10],
    [90, 20],
    [50, 50],
  ]);

  expect(markup).toMatchObject([
    {
      points: [
        {x: 0.1, y: 0.1},
        {x: 0.5, y: 0.5},
      ],
    },
  ]);
});

test('keeps a stroke between the same fixtures after a linked plot grows', () => {
  const [first, second, added] = [
    {x: 0, y: 0},
    {x: 300, y: 100},
    {x: -2000, y: 900},
  ].map(position => createSymbol({symbolId: 'fresnel', ...position}));
  const scene = buildScene([first, second]);
  const grownScene = buildScene([first, second, added]);
  const locateFixtures = (shownScene: typeof scene) =>
    [first, second].map(symbol =>
      toOutputPoint(
        getLabeledViewport(shownScene, {width: 320, height: 200})!,
        symbol,
      ),
    );

  const markup = applyTool(
    'pen',
    createPlotSurface(scene, 320)!,
    locateFixtures(scene).map(({x, y}) => [x, y]),
  );

  expect(
    createStrokePaths(markup, createPlotSurface(grownScene, 320)!),
  ).toMatchObject([
    {pathData: formatPolyline(locateFixtures(grownScene)), width: 3.2},
  ]);
});

test('draws a dot for a tap with the pen', () => {
  const surface = createPictureSurface(400);

  expect(
    createStrokePaths(applyTool('pen', surface, [[10, 20]]), surface),
  ).toMatchObject([{pathData: 'M10 20L10.1 20'}]);
});

test.each(['arrow', 'highlighter'] as const)(
  'leaves no mark on a picture after a tap with the %s',
  kind => {
    expect(applyTool(kind, createPictureSurface(400), [[10, 10]])).toEqual([]);
  },
);

test('highlights the whole words between the ends of a drag', () => {
  const markup = applyTool('highlighter', layOutBody(40), [
    [150, 10],
    [70, 12],
  ]);

  expect(listHighlightedTexts(BODY, markup)).toEqual(['needs a street']);
});

test('keeps an underline beneath its word when the text reflows', () => {
  const markup = applyTool('pen', layOutBody(40), [
    [200, 20],
    [260, 20],
  ]);

  expect(createStrokePaths(markup, layOutBody(20))[0].pathData).toBe(
    'M0 40L60 40',
  );
});

test('erases only the stroke that a quick swipe crosses', () => {
  const surface = createPictureSurface(400);
  const [crossed] = applyTool('pen', surface, [
    [200, 0],
    [200, 100],
  ]);
  const [untouched] = applyTool('pen', surface, [
    [0, 200],
    [400, 200],
  ]);

  expect(
    applyTool(
      'eraser',
      surface,
      [
        [0, 50],
        [400, 50],
      ],
      [crossed, untouched],
    ),
  ).toEqual([untouched]);
});

test('erases a highlight by a tap on one of its words', () => {
  expect(
    applyTool(
      'eraser',
      layOutBody(40),
      [[150, 10]],
      [createHighlight('street permit')],
    ),
  ).toEqual([]);
});

test.each([
  ['text is typed before it', `the ${BODY}`, ['street']],
  ['text is typed after it', 'lift needs a street-side permit', ['street']],
  ['text is typed inside it', 'lift needs a strxeet permit', ['strxeet']],
  ['its start is deleted', 'lift eet permit', ['eet']],
  ['its word is deleted', 'lift needs a permit', []],
])('adjusts a highlight when %s', (_description, newBody, expected) => {
  expect(
    listHighlightedTexts(
      newBody,
      remapMarkup([createHighlight('street')], BODY, newBody),
    ),
  ).toEqual(expected);
});

test('moves the anchor of a stroke with its word', () => {
  const markup = applyTool('pen', layOutBody(40), [
    [200, 20],
    [260, 20],
  ]);
  const newBody = `the ${BODY}`;

  expect(remapMarkup(markup, BODY, newBody)).toMatchObject([
    {anchorIndex: newBody.indexOf('permit')},
  ]);
});

test('keeps a highlight inside the text after any edit', () => {
  fc.assert(
    fc.property(
      fc.nat(BODY.length),
      fc.nat(10),
      fc.string(),
      (index, deletedCount, insertedText) => {
        const newBody =
          BODY.slice(0, index) +
          insertedText +
          BODY.slice(index + deletedCount);
        const highlights = remapMarkup(
          [createHighlight('a street')],
          BODY,
          newBody,
        ) as TextHighlight[];

        expect(
          highlights.filter(
            ({start, end}) => start < 0 || start >= end || end > newBody.length,
          ),
        ).toEqual([]);
      },
    ),
    {seed: 7},
  );
});
