import times from 'lodash-es/times';
import {buildContext, buildPlot, buildScene} from '../../../test/plotBuilders';
import {createPatchEntry, createShow} from '../../patch/records';
import {updateLayer} from '../edits/layers';
import {createLabel, createSymbol} from '../elements';
import {createScene, type Scene} from '../Scene';
import {BUILT_IN_SYMBOLS} from '../symbols/catalog';
import {drawSheets} from './drawSheets';
import {listLegendEntries} from './legend';

const A3 = {
  paperName: 'A3',
  pageSize: {width: 1190.55, height: 841.89},
  denominator: 50,
};

function listTexts(scene: Scene): string[] {
  return drawSheets(scene, A3).flatMap(sheet =>
    sheet.texts.map(({text}) => text),
  );
}

test('prints the show, the scale and a scale bar', () => {
  const show = createShow({name: 'Tour', venue: 'Hall', revision: 'C'});
  const scene = createScene(
    buildPlot([], {showId: show.id}),
    buildContext({shows: [show]}),
  );

  expect(listTexts(scene)).toEqual(
    expect.arrayContaining([
      'Tour',
      'Hall',
      'C',
      'Test plot',
      '1:50',
      '1 of 1',
      '2 m',
    ]),
  );
});

test('labels a linked symbol with the number and address of its patch entry', () => {
  const entry = createPatchEntry({
    showId: 'show',
    fixtureNumber: '107',
    addresses: [{dmxBreak: 1, universe: 2, address: 5}],
  });
  const plot = buildPlot(
    [createSymbol({symbolId: 'par', x: 0, y: 0, patchEntryId: entry.id})],
    {labelFields: ['fixtureNumber', 'address']},
  );

  expect(
    listTexts(createScene(plot, buildContext({patchEntries: [entry]}))),
  ).toEqual(expect.arrayContaining(['107', '2/5']));
});

test('counts each type in the legend', () => {
  const scene = buildScene(
    ['par', 'fresnel', 'par'].map(symbolId =>
      createSymbol({symbolId, x: 0, y: 0}),
    ),
  );

  expect(listLegendEntries(scene)).toMatchObject([
    {name: 'Fresnel', count: 1},
    {name: 'PAR 64', count: 2},
  ]);
});

test('leaves a hidden layer out of the drawing and the legend', () => {
  const plot = buildPlot([
    createSymbol({symbolId: 'par', text: 'Cut', x: 0, y: 0}),
    createLabel({text: 'Kept', x: 0, y: 0}),
  ]);

  const texts = listTexts(
    createScene(
      updateLayer(plot, plot.elements[0].layerId, {isHidden: true}),
      buildContext(),
    ),
  );

  expect(
    texts.filter(text => ['Kept', 'Cut', 'PAR 64'].includes(text)),
  ).toEqual(['Kept']);
});

test('staggers labels that would overlap', () => {
  const scene = buildScene(
    times(2, index =>
      createSymbol({
        symbolId: 'par',
        text: 'Downstage warm',
        x: index * 45,
        y: 0,
      }),
    ),
  );

  const [first, second] = drawSheets(scene, A3)[0].texts.filter(
    ({text}) => text === 'Downstage warm',
  );

  expect(second.y - first.y).toBeGreaterThan(first.fontSize);
});

test('continues a long legend on another sheet', () => {
  const definitions = BUILT_IN_SYMBOLS.filter(
    ({category}) => category !== 'set',
  );

  const texts = listTexts(
    buildScene(
      definitions.map(({id}) => createSymbol({symbolId: id, x: 0, y: 0})),
    ),
  );

  expect(texts).toEqual(
    expect.arrayContaining([...definitions.map(({name}) => name), '2 of 2']),
  );
});
