import range from 'lodash-es/range';
import {getSentSlots, startOtherSource} from '../../test/console/packets';
import {createConsole, startConsole} from '../../test/console/testConsole';
import {getAbsoluteAddress} from '../patch/address';
import {getMergeOutcome, type OtherSource} from './output/otherSources';
import {FRAME_INTERVAL_MS} from './output/Output';
import {DEFAULT_OUTPUT_SETTINGS} from './output/OutputSettings';
import {setRawValue} from './rawActions';

const UNIVERSE_2_SLOT_1 = 513;

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

async function startBeside(fields?: Parameters<typeof startOtherSource>[1]) {
  const live = createConsole();
  startOtherSource(live.transport, fields);
  await live.startOutput();
  return live;
}

test('names another source and sends nothing', async () => {
  const {transport, getStatus} = await startBeside();

  expect(getStatus().conflicts).toMatchObject([
    {name: 'FOH Console', universe: 1},
  ]);
  expect(transport.sentPackets).toEqual([]);
});

test('starts once the conflict is accepted', async () => {
  const {output, transport} = await startBeside();

  output.acceptConflicts();
  await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

  expect(getSentSlots(transport, 1)).toEqual([200]);
});

test('sends nothing at all when the conflict is declined', async () => {
  const {output, transport} = await startBeside();

  output.declineConflicts();
  await jest.advanceTimersByTimeAsync(5000);

  expect(transport.sentPackets).toEqual([]);
});

test('ignores a preview source', async () => {
  const {getStatus} = await startBeside({isPreview: true});

  expect(getStatus().phase).toBe('live');
});

test('reads the per-address priorities of another source', async () => {
  const {getStatus} = await startBeside({
    startCode: 0xdd,
    slots: [0, 50, 150],
  });

  expect(getStatus().conflicts[0].priorities).toEqual({min: 50, max: 150});
});

test('holds back an occupied universe that is touched while live', async () => {
  const {engine, getStatus} = await startBeside({universe: 2});

  engine.apply(setRawValue(UNIVERSE_2_SLOT_1, 255));
  await jest.advanceTimersByTimeAsync(5000);

  expect(getStatus()).toMatchObject({
    liveUniverses: [1],
    conflicts: [{universe: 2}],
  });
});

test('sends an expected universe in the frame after it is touched', async () => {
  const {engine, output, startOutput, getStatus} = createConsole();
  output.setExpectedUniverses([2]);
  await startOutput();

  engine.apply(setRawValue(UNIVERSE_2_SLOT_1, 255));
  await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

  expect(getStatus().liveUniverses).toEqual([1, 2]);
});

test('sends the last of 64 expected universes in the frame after it is touched', async () => {
  const {engine, output, startOutput, getStatus} = createConsole();
  output.setExpectedUniverses(range(1, 65));
  await startOutput();

  engine.apply(
    setRawValue(getAbsoluteAddress({universe: 64, address: 1}), 255),
  );
  await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

  expect(getStatus().liveUniverses).toEqual([1, 64]);
});

test('holds back an occupied universe that it had stopped listening to', async () => {
  const {engine, output, startOutput, transport, getStatus} = createConsole();
  output.setExpectedUniverses(range(1, 65));
  startOtherSource(transport, {universe: 64});
  await startOutput();

  engine.apply(
    setRawValue(getAbsoluteAddress({universe: 64, address: 1}), 255),
  );
  await jest.advanceTimersByTimeAsync(2000);

  expect(getStatus()).toMatchObject({
    liveUniverses: [1],
    conflicts: [{universe: 64}],
  });
});

test('listens again after a socket failure before it sends a new universe', async () => {
  const {engine, transport, getStatus} = await startConsole();
  transport.setFailure(5568, 'join');
  engine.apply(setRawValue(UNIVERSE_2_SLOT_1, 255));
  await jest.advanceTimersByTimeAsync(1600);

  transport.setFailure(5568, null);
  await jest.advanceTimersByTimeAsync(500);

  expect(getStatus().pendingUniverses).toEqual([2]);
});

test('reports a source that arrives later, and keeps sending', async () => {
  const {transport, getStatus} = await startConsole();

  startOtherSource(transport);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getStatus()).toMatchObject({
    liveUniverses: [1],
    sharedSources: [{name: 'FOH Console'}],
  });
});

function createOtherSource(min: number, max = min): OtherSource {
  return {
    universe: 1,
    protocol: 'sacn',
    name: '',
    address: '',
    priorities: {min, max},
    hasSlotPriorities: min < max,
  };
}

test('does not promise to take over from a backup that the main console outranks', () => {
  const [main, backup] = [createOtherSource(150), createOtherSource(90)];

  expect(getMergeOutcome(DEFAULT_OUTPUT_SETTINGS, backup, [main, backup])).toBe(
    'otherIsOutranked',
  );
});

test.each([
  [{priority: 101}, 100, 100, 'overridesControlledSlots'],
  [{priority: 101, usesSlotPriority: false}, 100, 100, 'overridesUniverse'],
  [{priority: 100}, 100, 100, 'highestLevelWins'],
  [{priority: 99}, 100, 100, 'isOverridden'],
  [{priority: 100}, 50, 150, 'dependsOnSlot'],
  [{protocol: 'artnet'}, 100, 100, 'dependsOnNode'],
] as const)(
  '%j beside priorities %i to %i %s',
  (settings, min, max, expected) => {
    const outcome = getMergeOutcome(
      {...DEFAULT_OUTPUT_SETTINGS, ...settings},
      createOtherSource(min, max),
      [],
    );

    expect(outcome).toBe(expected);
  },
);
