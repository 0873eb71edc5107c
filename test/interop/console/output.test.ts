import times from 'lodash-es/times';
import {setTimeout as sleep} from 'node:timers/promises';
import {locateFixtures} from '../../../domain/console/fixtureActions';
import {
  createLiveConsole,
  type LiveConsole,
} from '../../../domain/console/LiveConsole';
import {
  DEFAULT_OUTPUT_SETTINGS,
  type OutputSettings,
} from '../../../domain/console/output/OutputSettings';
import {setRawValue} from '../../../domain/console/rawActions';
import {DISCOVERY_GROUP} from '../../../domain/sacn/layout';
import {createTestRig, SPOT_TYPE} from '../../console/testRig';
import {
  createNamespacePair,
  PEER_ADDRESS,
  type NamespacePair,
} from '../network/namespaces';
import {startOla, type Ola} from '../network/startOla';
import {startPhone, type Phone} from '../network/startPhone';
import {waitUntil} from '../network/waitUntil';
import {startCapture, type Capture} from './startCapture';

const LOCATED_SPOT_VALUES = [255, 128, 0, 128, 32, 0, 0];
const EXPECTED_VALUES = times(
  512,
  index => LOCATED_SPOT_VALUES[index] ?? (index * 7) % 256,
);
const IDLE_DURATION_MS = 5000;
// tshark 4.0 has no dissector for sACN discovery.
const BAD_PACKET_FILTER = `_ws.malformed || !(acn || artnet || ip.dst == ${DISCOVERY_GROUP})`;

let namespaces: NamespacePair;
let ola: Ola;
let phone: Phone;
let capture: Capture;
let live: LiveConsole;

beforeEach(async () => {
  namespaces = createNamespacePair();
  [ola, phone, capture] = await Promise.all([
    startOla(namespaces.peer),
    startPhone(namespaces.phone),
    startCapture(namespaces.peer),
  ]);
  const rig = createTestRig({spot: [SPOT_TYPE, '1/1']});
  live = createLiveConsole(phone, {rig, effects: []});
  EXPECTED_VALUES.forEach((_value, index) =>
    live.engine.apply(setRawValue(index + 1, (index * 7) % 256)),
  );
  live.engine.apply(locateFixtures(rig.fixtures));
});

afterEach(async () => {
  live.output.stop();
  await Promise.all([ola.stop(), phone.stop(), capture.stop()]);
  namespaces.remove();
});

async function startOutput(settings: Partial<OutputSettings>) {
  live.output.start({
    ...DEFAULT_OUTPUT_SETTINGS,
    sourceName: 'Trimheight (Interop)',
    unicastAddress: PEER_ADDRESS,
    cid: new Uint8Array(16).fill(7),
    firstArtNetUniverse: 1,
    ...settings,
  });
  await waitUntil(() =>
    expect(live.output.status.getValue()).toMatchObject({
      phase: 'live',
      stopCause: null,
    }),
  );
}

test.each([
  {protocol: 'sacn', sacnDestination: 'multicast'},
  {protocol: 'sacn', sacnDestination: 'unicast'},
  {protocol: 'artnet', artNetDestination: 'nodes'},
  {protocol: 'artnet', artNetDestination: 'unicast'},
  {protocol: 'artnet', artNetDestination: 'broadcast'},
] as const)(
  'OLA reads all 512 levels from well-formed packets over %j',
  async settings => {
    await ola.patchInput(settings.protocol, 1);

    await startOutput(settings);

    await waitUntil(async () =>
      expect(await ola.readLevels(1)).toEqual(EXPECTED_VALUES),
    );
    await waitUntil(() =>
      expect(
        capture.readFields('udp.length > 512', 'frame.number'),
      ).not.toEqual([]),
    );
    expect(capture.readFields(BAD_PACKET_FILTER, 'frame.number')).toEqual([]);
  },
);

test.each([
  ['sacn', 'acn.dmx.start_code2 == 0'],
  ['artnet', 'artnet.header.opcode == 0x5000'],
] as const)(
  'an idle %s stream repeats every 800 to 1000 ms',
  async (protocol, displayFilter) => {
    await startOutput({protocol, artNetDestination: 'unicast'});

    await sleep(IDLE_DURATION_MS);

    // The first four packets repeat the change. The median ignores a stall of the test machine.
    const intervalsSeconds = capture
      .readFields(displayFilter, 'frame.time_delta_displayed')
      .slice(4)
      .map(Number)
      .sort();
    expect(
      intervalsSeconds[intervalsSeconds.length >> 1],
    ).toBeGreaterThanOrEqual(0.8);
    expect(intervalsSeconds[intervalsSeconds.length >> 1]).toBeLessThanOrEqual(
      1,
    );
  },
);

test('an sACN stream ends with three well-formed terminated packets, with no gap in the sequence', async () => {
  await startOutput({protocol: 'sacn'});

  live.output.stop();
  await sleep(2000);

  const rows = capture.readFields(
    'acn.dmx.universe == 1 && !_ws.malformed',
    'acn.dmx.seq_number',
    'acn.dmx.options',
  );
  expect(rows.map(row => row.map(Number))).toEqual(
    times(Math.max(5, rows.length), index => [
      index,
      index < rows.length - 3 ? 0 : 0x40,
    ]),
  );
});
