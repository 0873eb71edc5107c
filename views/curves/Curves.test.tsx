import {createCurve, type Curve} from '../../domain/curves/records';
import {selectRecords} from '../../store/records/selectors';
import {listSentData} from '../../test/console/packets';
import {
  advanceTime,
  pressEach,
  readNextFrame,
  turnOutputOn,
} from '../../test/console/screenActions';
import {
  fillField,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
} from '../../test/launchApp';

beforeEach(() => jest.useFakeTimers());

async function openCurveScreen(
  screenName: 'Curve' | 'CurveReadings',
  fields: Partial<Curve> = {},
) {
  const curve = createCurve({
    name: 'Key',
    address: {universe: 1, address: 2},
    ...fields,
  });
  const app = await launchApp({records: {curves: [curve]}});
  await app.openScreen(screenName, {curveId: curve.id});
  return app.services;
}

test('builds a curve from guided readings while offline', async () => {
  const {store} = await launchApp({
    prepare: ({showNetwork}) => showNetwork.setInterfaces([]),
  });
  await pressEach(/^Curve Builder/, 'New curve');
  await fillField('Name', 'Key');
  await pressEach('Save', 'Take readings', '5 levels');

  await fillField('Meter reading', '0,5');
  await press('Next');
  await fillField('Meter reading', '120');

  expect(selectRecords(store.getState(), 'curves')[0].points).toEqual([
    {dmx: 0, reading: 0.5},
    {dmx: 64, reading: 120},
  ]);
});

test('explains a negative reading', async () => {
  await openCurveScreen('CurveReadings');

  await fillField('Meter reading', '-3');

  expect(getVisibleScreen().getByText(/^Use 0 to/)).toBeOnTheScreen();
});

test('sends no level before the toggle', async () => {
  const {transport} = await openCurveScreen('CurveReadings');

  await press('Next');
  await advanceTime(3000);

  expect(transport.sentPackets).toEqual([]);
});

test('sends the level of each step', async () => {
  const {transport} = await openCurveScreen('CurveReadings');
  await turnOutputOn();

  await pressEach('Next', 'Next');

  expect(await readNextFrame(transport, 2)).toEqual([0, 51]);
});

test('asks before Back, and then ends the stream', async () => {
  const {transport} = await openCurveScreen('CurveReadings');
  await turnOutputOn();

  await pressBack();
  await press('Stop and leave');

  expect(
    listSentData(transport).filter(packet => packet.isTerminated),
  ).toHaveLength(3);
});

test('flags an added reading that goes the wrong way', async () => {
  await openCurveScreen('Curve', {
    points: [
      {dmx: 0, reading: 0},
      {dmx: 255, reading: 100},
    ],
  });
  await press('Add reading');
  await fillField('DMX level', '128');
  await fillField('Meter reading', '500');

  await press('Save');

  expect(
    getVisibleScreen().getByText(/Measure DMX 128 again/),
  ).toBeOnTheScreen();
});
