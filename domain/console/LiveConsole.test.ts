import {
  getSentSlots,
  listSentData,
  listSentLevels,
} from '../../test/console/packets';
import {
  createConsole,
  OUTPUT_CONFIG,
  startConsole,
} from '../../test/console/testConsole';
import {createTestCue, RESET_RANGE} from '../../test/console/testRig';
import {decodeArtNetPacket} from '../artnet/decode';
import {encodeArtDmx, encodeArtPollReply} from '../artnet/encode';
import {decodeSacnPacket} from '../sacn/decode';
import {startCommand, toggleBlackout} from './fixtureActions';
import {FRAME_INTERVAL_MS} from './output/Output';
import {type OutputConfig} from './output/OutputSettings';
import {runCue} from './playbackActions';
import {setRawValue} from './rawActions';

const BROADCAST_ADDRESS = '10.101.255.255';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

describe('sACN', () => {
  test('sends a change four times, then a keep-alive every 850 ms', async () => {
    const {transport} = await startConsole();

    const timesMs = listSentLevels(transport).map(packet => packet.timeMs);
    expect(timesMs).toEqual([1500, 1525, 1550, 1575, 2425, 3275, 4125, 4975]);
  });

  test('does not count a stalled timer as listening', async () => {
    const {output, transport} = createConsole();
    output.start(OUTPUT_CONFIG);

    jest.setSystemTime(2000);
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

    expect(transport.sentPackets).toEqual([]);
  });

  test('sends a new level in the next frame', async () => {
    const {engine, transport} = await startConsole();

    engine.apply(setRawValue(1, 7));
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

    expect(getSentSlots(transport, 1)).toEqual([7]);
  });

  test('claims only controlled slots, before it sends any level', async () => {
    const {transport} = await startConsole({priority: 120});

    const [{startCode, slots}] = listSentData(transport);
    expect([startCode, ...slots]).toEqual([0xdd, 120, ...Array(511).fill(0)]);
  });

  test('still claims its slots at priority 0', async () => {
    const {transport} = await startConsole({priority: 0});

    expect(listSentData(transport)[0].slots[0]).toBe(1);
  });

  test('sends no per-address priority when it is turned off', async () => {
    const {transport} = await startConsole({usesSlotPriority: false});

    expect(listSentData(transport)).toEqual(listSentLevels(transport));
  });

  test('unicasts to a typed address', async () => {
    const {transport} = await startConsole({
      sacnDestination: 'unicast',
      unicastAddress: '10.101.1.5',
    });

    expect(transport.sentPackets[0].destinationAddress).toBe('10.101.1.5');
  });

  test('announces its universes every 10 s', async () => {
    const {transport} = await startConsole();

    await jest.advanceTimersByTimeAsync(20_000);

    const timesMs = transport.sentPackets
      .filter(({bytes}) => decodeSacnPacket(bytes)?.kind === 'discovery')
      .map(packet => packet.timeMs);
    expect(timesMs).toEqual([1500, 11_500, 21_500]);
  });

  test('keeps sending zeros in a blackout', async () => {
    const {engine, transport} = await startConsole();

    engine.apply(toggleBlackout);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSentSlots(transport, 1)).toEqual([0]);
    expect(listSentLevels(transport).at(-1)!.timeMs).toBeGreaterThan(9000);
  });

  test('a stalled timer does not stretch a fade', async () => {
    const {engine, transport} = await startConsole();
    engine.apply(
      runCue(createTestCue({levels: {spot: {Dimmer: 1}}, fadeSeconds: 5})),
    );

    jest.setSystemTime(Date.now() + 4000 - FRAME_INTERVAL_MS);
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

    expect(getSentSlots(transport, 11)[10]).toBe(204);
  });
});

describe('stopping', () => {
  test('ends with three terminated packets in sequence', async () => {
    const {output, transport} = await startConsole();
    const {sequence} = listSentData(transport).at(-1)!;

    output.stop();
    await jest.advanceTimersByTimeAsync(5000);

    expect(listSentData(transport).slice(-3)).toMatchObject(
      [1, 2, 3].map(step => ({isTerminated: true, sequence: sequence + step})),
    );
  });

  test('releases its sockets and timer', async () => {
    const {output, transport} = await startConsole();

    output.stop();

    expect(transport.listOpenPorts()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('release leaves a dark frame and no levels', async () => {
    const {release, engine, transport} = await startConsole();

    release();

    expect(getSentSlots(transport, 1)).toEqual([0]);
    expect(engine.renderFrame().size).toBe(0);
  });

  test('release repeats the dark frame, in case a packet is lost', async () => {
    const {release, transport} = await startConsole();

    release();

    const values = listSentLevels(transport).map(({slots}) => slots[0]);
    expect(values.slice(-4)).toEqual([200, 0, 0, 0]);
  });

  test('never leaves a reset value as the last frame', async () => {
    const {engine, output, rig, transport} = await startConsole();
    const target = {fixtures: rig.fixtures, name: 'Control1', cellName: null};
    engine.apply(startCommand(target, RESET_RANGE));
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

    output.stop();

    const controlValues = listSentLevels(transport).map(({slots}) => slots[16]);
    expect(controlValues.slice(-4)).toEqual([124, 0, 0, 0]);
  });

  test('stays off after the network is lost and returns', async () => {
    const {showNetwork, getStatus} = await startConsole();
    const interfaces = showNetwork.interfaces.getValue();

    showNetwork.setInterfaces([]);
    showNetwork.setInterfaces(interfaces);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getStatus()).toMatchObject({
      phase: 'off',
      stopCause: {kind: 'networkLost'},
    });
  });

  test('sends no level onto another network', async () => {
    const {showNetwork, transport} = await startConsole();
    const [wifi] = showNetwork.interfaces.getValue();
    transport.sentPackets.length = 0;

    showNetwork.setInterfaces([{...wifi, address: '192.168.1.4'}]);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listSentLevels(transport)).toEqual([]);
  });

  test('does not start when it cannot listen', async () => {
    const {startOutput, transport, getStatus} = createConsole();
    transport.setFailure(5568, 'join');

    await startOutput();

    expect(getStatus().stopCause?.kind).toBe('failed');
    expect(transport.sentPackets).toEqual([]);
  });
});

describe('Art-Net', () => {
  async function startArtNet(
    settings: Partial<OutputConfig>,
    received: Uint8Array[] = [],
  ) {
    const live = createConsole();
    live.transport.replay(
      received.map((bytes, index) => ({
        bytes,
        port: 6454,
        sourceAddress: `10.101.1.${index + 1}`,
        destinationAddress: BROADCAST_ADDRESS,
        timeMs: 4000,
      })),
    );
    await live.startOutput({protocol: 'artnet', ...settings});
    const sentDmx = live.transport.sentPackets.flatMap(
      ({bytes, destinationAddress}) => {
        const packet = decodeArtNetPacket(bytes);
        return packet?.kind === 'dmx' ? {...packet, destinationAddress} : [];
      },
    );
    return {...live, sentDmx};
  }

  test('unicasts only to the nodes that output the universe', async () => {
    const replies = [5, 0].map(portAddress =>
      encodeArtPollReply({address: '0.0.0.0', ports: [{portAddress}]}),
    );

    const {sentDmx} = await startArtNet({}, replies);

    expect(new Set(sentDmx.map(packet => packet.destinationAddress))).toEqual(
      new Set(['10.101.1.2']),
    );
  });

  test('reports a universe that no node outputs', async () => {
    const {getStatus} = await startArtNet({});

    expect(getStatus().unreachableUniverses).toEqual([1]);
  });

  test('broadcasts with the configured universe numbering', async () => {
    const {sentDmx} = await startArtNet({
      artNetDestination: 'broadcast',
      firstArtNetUniverse: 1,
    });

    expect(sentDmx[0]).toMatchObject({
      destinationAddress: BROADCAST_ADDRESS,
      portAddress: 1,
      sequence: 1,
    });
  });

  test('hears a source that repeats only every 4 s', async () => {
    const idlePacket = encodeArtDmx({portAddress: 0, sequence: 1, slots: [1]});

    const {sentDmx, getStatus} = await startArtNet(
      {artNetDestination: 'broadcast'},
      [idlePacket],
    );

    expect(getStatus().conflicts).toMatchObject([{address: '10.101.1.1'}]);
    expect(sentDmx).toEqual([]);
  });
});
