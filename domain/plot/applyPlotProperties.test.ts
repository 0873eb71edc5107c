import {buildEntries, TEST_TYPES} from '../../test/patchBuilders';
import {buildContext, buildPlot} from '../../test/plotBuilders';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import {createPatch} from '../patch/Patch';
import {applyPlotProperties} from './applyPlotProperties';
import {createSymbol} from './elements';

test.each([
  ['a dimmer takes the name of its symbol', GENERIC_FIXTURES.dimmer, 'PAR 64'],
  ['another fixture keeps its name', TEST_TYPES.spot, 'Spot 500'],
])('%s, and takes the typed watts', (_title, fixtureType, expectedName) => {
  const patchEntries = buildEntries([['1/1', {fixtureTypeId: fixtureType.id}]]);
  const context = buildContext({patchEntries, fixtureTypes: [fixtureType]});
  const plot = buildPlot([
    createSymbol({
      symbolId: 'par',
      x: 0,
      y: 0,
      patchEntryId: patchEntries[0].id,
      powerWatts: 1000,
    }),
  ]);

  const {fixtures} = applyPlotProperties(
    createPatch(patchEntries, context.fixtureTypes),
    [plot],
    context,
  );

  expect(fixtures[0].fixtureType).toMatchObject({
    name: expectedName,
    powerWatts: 1000,
  });
});
