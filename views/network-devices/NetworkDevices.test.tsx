import {act} from '@testing-library/react-native';
import {SAMPLE_DEVICES} from '../../dev/samples/devices.sample';
import {createSample} from '../../dev/samples/show.sample';
import {
  ETHERNET_INTERFACE,
  WIFI_INTERFACE,
} from '../../dev/stand-ins/network/interfaces';
import {SCENARIOS} from '../../dev/stand-ins/network/rig/scenarios';
import {applyReport} from '../../domain/network/survey/matchDevices';
import {selectRecords} from '../../store/records/selectors';
import {saveRecords} from '../../store/records/thunks';
import {settingsChanged} from '../../store/settings';
import {
  fillField,
  getVisibleScreen,
  press,
  pressBack,
} from '../../test/launchApp';
import {createDeviceReport} from '../../test/network/createDeviceReport';
import {
  advanceTime,
  expectText,
  openTool,
  SCAN_DURATION_MS,
} from '../../test/network/openTool';

// The Toolbox stays covered, and rendering it is a third of each test's time.
jest.mock('../toolbox/Toolbox', () => ({Toolbox: () => null}));

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

function pickDevice(name: string) {
  return {devices: SAMPLE_DEVICES.filter(device => device.name === name)};
}

describe('Network Devices', () => {
  const records = {devices: SAMPLE_DEVICES};

  test('sends nothing until Scan is pressed', async () => {
    const {transport} = await openTool('NetworkDevices');

    await advanceTime(SCAN_DURATION_MS);

    expect(transport.sentPackets).toEqual([]);
  });

  test('lists offline devices as not answering', async () => {
    const {scanRig} = await openTool('NetworkDevices', {records});

    await scanRig(SCENARIOS.healthyUnicast);

    expectText('Online · 5');
    expectText('Not answering · 2');
  });

  test('opens the port of a Rig Check finding in the viewer', async () => {
    const {scanRig} = await openTool('NetworkDevices', {
      records: createSample(),
    });
    await scanRig(SCENARIOS.noData);

    await press(/^1 thing to check/);
    await press(/^Truss 2 SL has no data on universe 5/);
    await press(/^Port 3/);

    expectText('0:0:4 · Universe 5');
  });

  test('opens an active universe of a healthy rig in the viewer', async () => {
    const {scanRig} = await openTool('NetworkDevices');
    await scanRig(SCENARIOS.healthyUnicast);

    await press(/^No problems found/);
    await press(/^sACN universe 2/);

    expectText('Universe 2');
  });

  test('checks again when a universe is patched after the scan', async () => {
    const {scanRig, store} = await openTool('NetworkDevices');
    await scanRig(SCENARIOS.healthyUnicast);
    const sample = createSample();

    act(() => {
      store.dispatch(saveRecords(sample));
      store.dispatch(settingsChanged({currentShowId: sample.shows![0].id}));
    });
    await press(/^Rig Check/);

    expectText(/^Checking the rig/);
  });

  test('combines the two rows of a node that has no MAC and a new address', async () => {
    const [older, newer] = [1, 2].map(host =>
      applyReport(
        undefined,
        createDeviceReport({mac: null, ip: `10.0.0.${host}`}),
        host * 60_000,
      ),
    );
    const {store} = await openTool('NetworkDevices', {
      records: {devices: [{...older, name: 'Truss 1'}, newer]},
    });

    await press('Truss 1');
    await press('Combine');

    expect(selectRecords(store.getState(), 'devices')).toMatchObject([
      {name: 'Truss 1', ip: '10.0.0.2'},
    ]);
  });

  test('reports a partial check when the sACN port cannot be bound', async () => {
    const {scanRig} = await openTool('NetworkDevices', {
      prepare: ({transport}) => transport.setFailure(5568, 'bind'),
    });

    await scanRig(SCENARIOS.unchecked);

    expectText('Only partly checked');
  });

  test('adds a switch manually and exports it in the schedule', async () => {
    const {shareCsv} = await openTool('NetworkDevices');

    await press('More');
    await press(/^Add device/);
    await fillField('Name', 'Stage switch');
    await fillField('IP address', '10,101,1,3');
    await press('Save');
    await press('More');
    await press('Export network schedule');

    expect(await shareCsv()).toContain('Stage switch,Switch,10.101.1.3');
  });

  test('renames a device from its detail', async () => {
    await openTool('NetworkDevices', {records: pickDevice('Truss 1 SL')});

    await press('Truss 1 SL');
    await press('Edit');
    await fillField('Name', 'LX1 node');
    await press('Save');
    await pressBack();

    expectText('LX1 node');
  });

  test('deletes a device', async () => {
    await openTool('NetworkDevices', {records: pickDevice('Spare Node')});

    await press('Actions for Spare Node');
    await press('Forget');

    expect(getVisibleScreen().queryByText('Spare Node')).toBeNull();
  });

  test('sends one symbol per device to a network plot', async () => {
    const {store} = await openTool('NetworkDevices', {records});

    await press('Send to Quick Plot');

    const [{kind, elements}] = selectRecords(store.getState(), 'plots');
    expect(kind).toBe('network');
    expect(elements.filter(({type}) => type === 'symbol')).toHaveLength(
      SAMPLE_DEVICES.length,
    );
  });

  test('switches from Ethernet to Wi-Fi', async () => {
    const {services} = await openTool('NetworkDevices', {
      prepare: ({showNetwork}) =>
        showNetwork.setInterfaces([WIFI_INTERFACE, ETHERNET_INTERFACE]),
    });

    await press('More');
    await press(/^This phone’s connection/);
    await press('en0 · 10.101.50.12 · mask 255.255.0.0');

    expect(services.showNetwork.activeInterface.getValue()).toEqual(
      WIFI_INTERFACE,
    );
  });
});
