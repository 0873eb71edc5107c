import times from 'lodash-es/times';
import {buildContext, buildPlot, buildScene} from '../../../test/plotBuilders';
import {createPatchEntry, createShow} from '../../patch/records';
import {CanceledError, createTask} from '../../tasks/Task';
import {updateLayer} from '../edits/layers';
import {createLabel, createSymbol} from '../elements';
import {createScene, type Scene} from '../Scene';
import {BUILT_IN_SYMBOLS} from '../symbols/catalog';
import {drawSheets, drawSingleSheet} from './drawSheets';
import {listLegendEntries} from './legend';

const A3 = {
  paperName: 'A3',
  pageSize: {width: 1190.55, height: 841.89},
  denominator: 50,
};

async function listTexts(scene: Scene): Promise<string[]> {
  const sheets = await drawSheets(scene, A3, createTask());
  return sheets.flatMap(sheet => sheet.texts.map(({text}) => text));
}

test('prints the show, the scale and a scale bar', async () => {
  const show = createShow({name: 'Tour', venue: 'Hall', revision: 'C'});
  const scene = createScene(
    buildPlot([], {showId: show.id}),
    buildContext({shows: [show]}),
  );

  expect(await listTexts(scene)).toEqual(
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

test('labels a linked symbol with the number and address of its patch entry', async () => {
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
    await listTexts(createScene(plot, buildContext({patchEntries: [entry]}))),
  ).toEqual(expect.arrayContaining(['107', '2/5']));
});

test('dates the sheet by a linked patch entry that changed after the plot', async () => {
  const entry = createPatchEntry({
    showId: 'show',
    updatedAt: new Date(2026, 2, 9).getTime(),
  });
  const plot = buildPlot(
    [createSymbol({symbolId: 'par', x: 0, y: 0, patchEntryId: entry.id})],
    {updatedAt: new Date(2026, 2, 1).getTime()},
  );

  expect(
    await listTexts(createScene(plot, buildContext({patchEntries: [entry]}))),
  ).toContain('9 Mar 2026');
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

test('leaves a hidden layer out of the drawing and the legend', async () => {
  const plot = buildPlot([
    createSymbol({symbolId: 'par', text: 'Cut', x: 0, y: 0}),
    createLabel({text: 'Kept', x: 0, y: 0}),
  ]);

  const texts = await listTexts(
    createScene(
      updateLayer(plot, plot.elements[0].layerId, {isHidden: true}),
      buildContext(),
    ),
  );

  expect(
    texts.filter(text => ['Kept', 'Cut', 'PAR 64'].includes(text)),
  ).toEqual(['Kept']);
});

test('staggers labels that would overlap', async () => {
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

  const [sheet] = await drawSheets(scene, A3, createTask());
  const [first, second] = sheet.texts.filter(
    ({text}) => text === 'Downstage warm',
  );

  expect(second.y - first.y).toBeGreaterThan(first.fontSize);
});

test.each([
  [300, 1.8],
  [40, 0.9],
])(
  'fixtures %d cm apart at 1:200 have labels %d mm high',
  async (spacing, expectedHeightMm) => {
    const scene = buildScene(
      times(400, index =>
        createSymbol({
          symbolId: 'par',
          text: 'Wash',
          x: (index % 20) * spacing,
          y: Math.floor(index / 20) * spacing,
        }),
      ),
    );

    const [sheet] = await drawSheets(
      scene,
      {...A3, denominator: 200},
      createTask(),
    );

    expect((sheet.texts[0].fontSize / 72) * 25.4).toBeCloseTo(expectedHeightMm);
  },
);

test('reports progress during layout, and stops there when canceled', async () => {
  const scene = buildScene(
    times(100, x => createSymbol({symbolId: 'par', x, y: 0})),
  );
  const controller = new AbortController();
  const task = createTask({
    signal: controller.signal,
    onProgress: fraction => fraction > 0 && controller.abort(),
  });

  await expect(drawSheets(scene, A3, task)).rejects.toThrow(CanceledError);
});

describe('a legend longer than its column', () => {
  const definitions = BUILT_IN_SYMBOLS.filter(
    ({category}) => category !== 'set',
  );
  const names = definitions.map(({name}) => name);
  const scene = buildScene(
    definitions.map(({id}) => createSymbol({symbolId: id, x: 0, y: 0})),
  );

  test('continues on another sheet', async () => {
    expect(await listTexts(scene)).toEqual(
      expect.arrayContaining([...names, '2 of 2']),
    );
  });

  test('lies wholly inside a single sheet', async () => {
    const {drawList, pageSize} = await drawSingleSheet(scene, A3, createTask());

    expect(
      drawList.texts.filter(({x}) => x < pageSize.width).map(({text}) => text),
    ).toEqual(expect.arrayContaining([...names, '1 of 1']));
  });
});
