import {
  createDevice,
  type Device,
  type DeviceReport,
} from '../../domain/network/records';
import {createDeviceReport} from '../../test/network/createDeviceReport';
import {openTestStore} from '../../test/openTestStore';
import {selectRecords} from '../records/selectors';
import {saveRecords, updateRecord} from '../records/thunks';
import {saveDeviceReports} from './saveDeviceReports';

const EDITS = {
  name: 'Truss 1',
  type: 'other',
  notes: 'Behind the video wall',
} as const;
const NODE = createDeviceReport();
const CONSOLE = {...NODE, mac: null, name: 'Desk', cids: ['a1'.repeat(16)]};
const ZERO_CID_CONSOLE = {...CONSOLE, cids: ['00'.repeat(16)]};
const ZERO_MAC_NODE = {...NODE, mac: null};

async function openStore() {
  const {store} = await openTestStore();
  const listDevices = () => selectRecords(store.getState(), 'devices');

  function saveScan(...reports: DeviceReport[]) {
    store.dispatch(saveDeviceReports(reports));
    return listDevices();
  }

  function addEditedDevice(
    report: DeviceReport,
    edits: Partial<Device> = EDITS,
  ) {
    store.dispatch(updateRecord('devices', saveScan(report)[0].id, edits));
    return listDevices()[0];
  }

  return {store, saveScan, addEditedDevice};
}

test.each([
  ['a node is scanned again', NODE, {}],
  ['a node gets another address', NODE, {ip: '10.0.0.2'}],
  ['a node is renamed on its own panel', NODE, {name: 'Panel name'}],
  ['a node with a zero MAC is scanned again', ZERO_MAC_NODE, {}],
  ['a console gets another address', CONSOLE, {ip: '10.0.0.2'}],
  ['a console restarts with a new CID', CONSOLE, {cids: ['b2'.repeat(16)]}],
])('keeps the edits when %s', async (_, report, changes) => {
  const {saveScan, addEditedDevice} = await openStore();
  const {id} = addEditedDevice(report);
  const nextReport = {...report, ...changes};

  expect(saveScan(nextReport)).toMatchObject([
    {...EDITS, id, ip: nextReport.ip},
  ]);
});

test.each([
  [
    'another node of that model takes the address',
    NODE,
    {...NODE, mac: '02:00:00:00:00:02'},
  ],
  ['a console takes the address of a node', NODE, CONSOLE],
  [
    'another node also has a zero MAC',
    ZERO_MAC_NODE,
    {...ZERO_MAC_NODE, ip: '10.0.0.2'},
  ],
  [
    'another console also has a zero CID',
    ZERO_CID_CONSOLE,
    {...ZERO_CID_CONSOLE, ip: '10.0.0.2'},
  ],
])('moves no edits when %s', async (_, report, otherReport) => {
  const {saveScan, addEditedDevice} = await openStore();
  const edited = addEditedDevice(report);

  expect(saveScan(otherReport)).toMatchObject([
    edited,
    {name: otherReport.name, notes: ''},
  ]);
});

test('Botex, DMXcat: keeps the type that the user gave a node that reports as a controller', async () => {
  const {saveScan, addEditedDevice} = await openStore();
  const report = {...NODE, type: 'console', style: 'controller'} as const;
  addEditedDevice(report, {type: 'node'});

  expect(saveScan({...report, nodeReport: 'changed'})).toMatchObject([
    {type: 'node'},
  ]);
});

test('keeps edits that equal what a scan without the ArtPollReply reports', async () => {
  const {saveScan, addEditedDevice} = await openStore();
  const edits = {name: 'FOH', type: 'console'} as const;
  const report = {...NODE, cids: CONSOLE.cids};
  addEditedDevice(report, edits);

  saveScan({...report, ...edits, mac: null, style: null, usesDhcp: null});

  expect(saveScan(report)).toMatchObject([edits]);
});

test("follows the device's own name until the user sets one", async () => {
  const {saveScan} = await openStore();
  saveScan(NODE);

  expect(saveScan({...NODE, name: 'Panel name'})).toMatchObject([
    {name: 'Panel name'},
  ]);
});

test('keeps updatedAt, so that a scan cannot win a sync conflict', async () => {
  const {saveScan, addEditedDevice} = await openStore();
  const {updatedAt} = addEditedDevice(NODE);

  expect(saveScan({...NODE, ip: '10.0.0.2'})).toMatchObject([{updatedAt}]);
});

test.each([
  ['node', 1],
  ['switch', 2],
] as const)(
  'lists a manually added %s and a reply from its address as %d devices',
  async (type, expectedCount) => {
    const {store, saveScan} = await openStore();
    store.dispatch(
      saveRecords({
        devices: [createDevice({name: 'Typed', type, ip: NODE.ip})],
      }),
    );

    expect(saveScan(NODE)).toHaveLength(expectedCount);
  },
);
