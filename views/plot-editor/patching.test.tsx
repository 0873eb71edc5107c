import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {createRun, createSymbol, isSymbol} from '../../domain/plot/elements';
import {fillField, press} from '../../test/launchApp';
import {commitField, openPlotEditor, tapCanvas} from '../../test/plotCanvas';

const show = createShow({name: 'Tour'});
const {dimmer} = GENERIC_FIXTURES;
const entry = createPatchEntry({
  showId: show.id,
  fixtureTypeId: dimmer.id,
  modeName: dimmer.modes[0].name,
  fixtureNumber: '7',
  label: 'Key',
  addresses: [{dmxBreak: 1, universe: 1, address: 1}],
});
const showRecords = {
  shows: [show],
  fixtureTypes: [dimmer],
  patchEntries: [entry],
};
const pipe = createRun({
  text: 'LX1',
  points: [
    {x: -128, y: -100},
    {x: 128, y: -100},
  ],
});
const fixture = createSymbol({symbolId: 'par', x: 0, y: 0});

test('writes an address typed on the plot to the patch entry', async () => {
  const {getTables} = await openPlotEditor(
    [{...fixture, patchEntryId: entry.id}],
    showRecords,
  );
  await tapCanvas([0, 0]);
  await press('Show details');

  await commitField('Address', '517');

  expect(getTables().patchEntries[entry.id].addresses).toEqual([
    {dmxBreak: 1, universe: 2, address: 5},
  ]);
});

test('sets the color of linked and unlinked fixtures together', async () => {
  const {getPlot, getTables} = await openPlotEditor(
    [
      fixture,
      createSymbol({symbolId: 'par', x: 60, y: 0, patchEntryId: entry.id}),
    ],
    showRecords,
  );
  await press('Select several');
  await press('Select all');
  await press('Show details');

  await commitField('Colour', 'L201');

  expect(getPlot().elements[0]).toMatchObject({fixture: {color: 'L201'}});
  expect(getTables().patchEntries[entry.id].color).toBe('L201');
});

test('gives a fixture from the tray the position of the pipe that it is placed on', async () => {
  const {getTables} = await openPlotEditor([pipe], showRecords);
  await press('1 to place');
  await press('7 Key');

  await tapCanvas([20, -95]);

  expect(getTables().patchEntries[entry.id].positionName).toBe('LX1');
});

test('patches the fixtures added to a run at the next free numbers and addresses', async () => {
  const {getPlot, getTables} = await openPlotEditor([pipe], showRecords);
  await tapCanvas([0, -100]);
  await press('Add fixtures');
  await press('Fixtures');
  await press('New symbols');
  await fillField('How many', '2');
  await press('Place');

  await press('Patch 2 fixtures');
  await press('Patch');

  const entries = getPlot()
    .elements.filter(isSymbol)
    .map(symbol => getTables().patchEntries[symbol.patchEntryId!]);
  expect(entries).toMatchObject([
    {
      fixtureNumber: '8',
      unitNumber: '1',
      positionName: 'LX1',
      addresses: [{universe: 1, address: 2}],
    },
    {
      fixtureNumber: '9',
      unitNumber: '2',
      positionName: 'LX1',
      addresses: [{universe: 1, address: 3}],
    },
  ]);
});

test('places a tray fixture once when Redo has already restored it', async () => {
  const {getPlot} = await openPlotEditor([], showRecords);
  await press('1 to place');
  await press('7 Key');
  await tapCanvas([0, 0]);
  await press('Undo');
  await press('Choose a symbol');
  await press('7 Key');
  await press('Redo');

  await tapCanvas([50, 50]);

  expect(getPlot().elements).toHaveLength(1);
});
