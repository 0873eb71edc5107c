import {buildContext, buildPlot} from '../../../test/plotBuilders';
import {GENERIC_FIXTURES} from '../../fixtures/genericFixtures';
import {createPatchEntry, type PatchEntry} from '../../patch/records';
import {createRun, isSymbol} from '../elements';
import {ORIGIN} from '../geometry/point';
import {createScene} from '../Scene';
import {hangFixtures} from './hangFixtures';

const run = createRun({points: [ORIGIN, {x: 1000, y: 0}]});

function hangEntries(...fieldsList: Partial<PatchEntry>[]) {
  const entries = fieldsList.map(fields =>
    createPatchEntry({showId: 'show', ...fields}),
  );
  return hangFixtures(
    createScene(buildPlot([run]), buildContext({patchEntries: entries})),
    {
      run,
      positionName: 'LX1',
      offsets: [100, 200],
      entries,
      template: {symbolId: 'profile19'},
      firstChannel: '',
      rotationDeg: 0,
    },
  );
}

test('gives only the placed entries a position and a unit number', () => {
  expect(hangEntries({}, {}, {}).patchEntries).toMatchObject([
    {positionName: 'LX1', unitNumber: '1'},
    {positionName: 'LX1', unitNumber: '2'},
  ]);
});

test('never repeats a unit number that an entry already has', () => {
  expect(hangEntries({}, {unitNumber: '1'}).patchEntries).toMatchObject([
    {unitNumber: '2'},
    {unitNumber: '1'},
  ]);
});

test('draws a dimmer as the chosen symbol, and another fixture as its type', () => {
  const {plot} = hangEntries(
    {fixtureTypeId: GENERIC_FIXTURES.dimmer.id},
    {missingTypeName: 'Hazer'},
  );

  expect(plot.elements.filter(isSymbol)).toMatchObject([
    {symbolId: 'profile19'},
    {symbolId: 'hazer'},
  ]);
});
