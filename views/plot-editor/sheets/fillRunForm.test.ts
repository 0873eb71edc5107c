import {createPatchEntry} from '../../../domain/patch/records';
import {createRun, createSymbol} from '../../../domain/plot/elements';
import {attachToRun, buildScene} from '../../../test/plotBuilders';
import {applyEntries, createInitialValues} from './fillRunForm';

const points = [
  {x: 0, y: 0},
  {x: 1000, y: 0},
];
const emptyRun = createRun({points});

function createValuesAfter(previousName: string) {
  const previousRun = createRun({text: previousName, points});
  const symbol = createSymbol({
    symbolId: 'movingWash',
    x: 500,
    y: 0,
    fixture: {fixtureTypeId: 'wash', modeName: 'Basic', color: 'R02'},
  });
  const scene = buildScene([
    previousRun,
    attachToRun(symbol, previousRun),
    emptyRun,
  ]);
  return createInitialValues(scene, emptyRun, {groups: [], nextPatchNumber: 1});
}

test('repeats the fixture type and mode of the previous run', () => {
  expect(createValuesAfter('LX1').template.fixture).toEqual({
    fixtureTypeId: 'wash',
    modeName: 'Basic',
  });
});

test.each([
  ['LX1', 'LX2'],
  ['FOH', ''],
])('the position after %j defaults to %j', (previousName, expectedName) => {
  expect(createValuesAfter(previousName).positionName).toBe(expectedName);
});

test('the position of chosen entries replaces the default name', () => {
  const entries = [createPatchEntry({showId: 'show', positionName: 'Boom'})];

  expect(
    applyEntries(createValuesAfter('LX1'), entries, emptyRun).positionName,
  ).toBe('Boom');
});

test('entries without a position keep the default name', () => {
  const entries = [createPatchEntry({showId: 'show'})];

  expect(
    applyEntries(createValuesAfter('LX1'), entries, emptyRun).positionName,
  ).toBe('LX2');
});
