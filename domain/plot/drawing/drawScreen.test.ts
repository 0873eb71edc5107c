import {buildContext, buildPlot, buildScene} from '../../../test/plotBuilders';
import {createPatchEntry} from '../../patch/records';
import {createRun, createSymbol} from '../elements';
import {IDENTITY_VIEWPORT} from '../geometry/viewport';
import {createScene} from '../Scene';
import {drawScreen} from './drawScreen';

const VIEW = {
  viewport: IDENTITY_VIEWPORT,
  visibleArea: {left: 0, top: 0, right: 400, bottom: 400},
  overscan: 0,
};

const patchEntries = ['1', '2'].map(fixtureNumber =>
  createPatchEntry({showId: 'show', fixtureNumber}),
);
const plot = buildPlot(
  patchEntries.map(({id}, index) =>
    createSymbol({symbolId: 'par', x: 100 * index, y: 100, patchEntryId: id}),
  ),
);
const context = buildContext({patchEntries});

describe('after a change to one patch entry', () => {
  const entry = {...patchEntries[0], fixtureNumber: '9'};
  const previous = drawScreen(createScene(plot, context), VIEW);
  const next = drawScreen(
    createScene(plot, {
      ...context,
      patchEntries: {...context.patchEntries, [entry.id]: entry},
    }),
    VIEW,
  );

  test('its label shows the change', () => {
    expect(next.drawList.texts.map(({text}) => text)).toEqual(['9', '2']);
  });

  test('the other label is reused', () => {
    expect(next.labels[1]).toBe(previous.labels[1]);
  });
});

test('the label of a run avoids fixtures that are too small to have labels', () => {
  const scene = buildScene([
    createRun({
      text: 'LX1',
      points: [
        {x: 0, y: 0},
        {x: 400, y: 0},
      ],
    }),
    createSymbol({symbolId: 'profile26', x: 50, y: 0}),
  ]);
  const zoom = 0.2;

  const [label] = drawScreen(scene, {
    ...VIEW,
    viewport: {...IDENTITY_VIEWPORT, zoom},
  }).labels;

  expect(label.lines[0].box.top).toBeGreaterThan(
    scene.figures[1].bounds.bottom * zoom,
  );
});
