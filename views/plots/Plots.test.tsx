import {isRun} from '../../domain/plot/elements';
import {getRunLengthMeters} from '../../domain/plot/loads';
import {createPlot} from '../../domain/plot/records';
import {selectListedPlots} from '../../store/plots/selectors';
import {
  fillField,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
  selectTab,
} from '../../test/launchApp';

async function openPlots(options?: Parameters<typeof launchApp>[0]) {
  const app = await launchApp(options);
  await selectTab('Plots');
  return {...app, listPlots: () => selectListedPlots(app.store.getState())};
}

const records = {
  plots: [
    createPlot({name: 'Stage'}),
    createPlot({name: 'Racks', kind: 'network'}),
  ],
};

test('starts a plot from typed room dimensions', async () => {
  const {listPlots} = await openPlots();
  await press('New plot');
  await fillField('Room width', '8');
  await fillField('Room depth', "10'");

  await press('Create');

  const [plot] = listPlots();
  expect(
    plot.elements.filter(isRun).map(wall => getRunLengthMeters(plot, wall)),
  ).toEqual([8, 3.048, 8, 3.048].map(meters => expect.closeTo(meters, 3)));
});

test('asks for the second side of a room', async () => {
  await openPlots();
  await press('New plot');
  await fillField('Room width', '8');

  await press('Create');

  expect(getVisibleScreen().getByText('Enter a length')).toBeOnTheScreen();
});

test('filters the list by kind', async () => {
  await openPlots({records});

  await press('Network');

  expect(getVisibleScreen().getByText('Racks')).toBeOnTheScreen();
  expect(getVisibleScreen().queryByText('Stage')).toBeNull();
});

test('a new plot has the kind that the list is filtered by', async () => {
  const {listPlots} = await openPlots({records});
  await press('Power');
  await press('New plot');

  await press('Create');

  expect(listPlots().map(({kind}) => kind)).toContain('power');
});

test('restores a deleted plot with Undo', async () => {
  const {listPlots} = await openPlots({records});
  await press(/actions.*Stage/i);
  await press('Delete');
  expect(listPlots()).toHaveLength(1);

  await press('Undo');

  expect(listPlots()).toHaveLength(2);
});

test('turns a captured room into a plot with real units', async () => {
  const {listPlots} = await openPlots();
  await press('Room scan');
  await press(/^Scan this room/);

  await press('Create plot');

  expect(listPlots()).toMatchObject([
    {name: 'Scanned room', hasRealUnits: true},
  ]);
});

test('asks before Back discards a captured room', async () => {
  await openPlots();
  await press('Room scan');
  await press(/^Scan this room/);

  await pressBack();

  expect(getVisibleScreen().getByText('Discard this scan?')).toBeOnTheScreen();
});

test('names a truncated scan file and the cause', async () => {
  const {services, openScreen} = await launchApp();
  await services.fileStore.writeText(
    'tmp/scan.json',
    '{"walls": [{"dimensions"',
  );

  await openScreen('RoomScanImport', {
    file: {path: 'tmp/scan.json', name: 'Loft.json'},
  });

  expect(
    await getVisibleScreen().findByText('Couldn’t import “Loft.json”'),
  ).toBeOnTheScreen();
  expect(
    getVisibleScreen().getByText(/isn’t a complete RoomPlan scan/),
  ).toBeOnTheScreen();
});
