import {
  INITIAL_CONSOLE_STATE,
  type ConsoleAction,
} from '../../domain/console/ConsoleState';
import {setFaderLevel} from '../../domain/console/fixtureActions';
import {runCue} from '../../domain/console/playbackActions';
import type {Cue, Effect, LookLevels} from '../../domain/console/records';
import {renderFrame} from '../../domain/console/renderFrame';
import {buildRig, findFixtures} from '../../domain/console/Rig';
import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {parseAddress} from '../../domain/patch/address';
import {resolveFixture} from '../../domain/patch/PatchFixture';
import {createPatchEntry, type PatchEntry} from '../../domain/patch/records';
import {createRecordFields} from '../../domain/records/StoredRecord';

export const TEST_SHOW_ID = 'show';
export const RESET_RANGE = {
  name: 'Reset',
  from: 100,
  to: 149,
  isProtected: true,
} as const;

/** Slots: 1 dimmer, 2-3 pan, 4 tilt, 5 shutter, 6 gobo, 7 control. */
export const SPOT_TYPE = buildFixtureType({
  name: 'Spot',
  modes: [
    {
      name: 'Standard',
      channels: [
        {attribute: 'Dimmer', defaultValue: 255},
        {attribute: 'Pan', byteCount: 2},
        'Tilt',
        {attribute: 'Shutter1', defaultValue: 32},
        {
          attribute: 'Gobo1',
          ranges: [
            {name: 'Open', from: 0, to: 9},
            {name: 'Stars', from: 10, to: 20},
          ],
        },
        {
          attribute: 'Control1',
          ranges: [
            {name: 'Idle', from: 0, to: 99},
            RESET_RANGE,
            {name: 'Lamp off', from: 250, to: 255, isProtected: true},
          ],
        },
      ],
    },
  ],
});

/** Patches the first mode of type at an address such as "1/17". */
export function createTestEntry(
  type: FixtureType,
  address: string,
  fields?: Partial<PatchEntry>,
): PatchEntry {
  return createPatchEntry({
    showId: TEST_SHOW_ID,
    fixtureTypeId: type.id,
    modeName: type.modes[0].name,
    addresses: [{dmxBreak: 1, ...parseAddress(address)!}],
    ...fields,
  });
}

/** A fixture type and an address by patch entry id. */
export type TestPatch = Record<string, [FixtureType, string]>;

export function createTestRig(patch: TestPatch) {
  return buildRig(
    Object.entries(patch).map(([id, [type, address]]) =>
      resolveFixture(createTestEntry(type, address, {id}), {[type.id]: type}),
    ),
  );
}

function createShowRecordFields(name: string) {
  return {...createRecordFields(), showId: TEST_SHOW_ID, name, sortIndex: 0};
}

export function createTestCue(fields: Partial<Cue>): Cue {
  return {
    ...createShowRecordFields('Cue'),
    levels: {},
    effectIds: [],
    fadeSeconds: 0,
    ...fields,
  };
}

/** One cycle per second at full size. */
export function createTestEffect(fields: Partial<Effect>): Effect {
  return {
    ...createShowRecordFields('Effect'),
    waveform: 'sine',
    target: 'intensity',
    cyclesPerMinute: 60,
    size: 1,
    spread: 0,
    patchEntryIds: [],
    ...fields,
  };
}

/** Drives the pure engine with explicit times. */
export function createTestEngine(patch: TestPatch, effects: Effect[] = []) {
  const rig = createTestRig(patch);
  const show = {rig, effects};
  const engine = {
    rig,
    state: INITIAL_CONSOLE_STATE,
    apply(action: ConsoleAction, timeMs = 0) {
      engine.state = action(engine.state, {rig, timeMs});
    },
    getTarget: (id: string, name: string, cellName: string | null = null) => ({
      fixtures: findFixtures(rig, [id]),
      name,
      cellName,
    }),
    setLevel: (id: string, name: string, level: number) =>
      engine.apply(setFaderLevel(engine.getTarget(id, name), level)),
    renderFrame: (timeMs = 0) => renderFrame(show, engine.state, timeMs),
    /** Returns the first slotCount values of universe 1. */
    renderSlots: (slotCount: number, timeMs = 0) => [
      ...engine.renderFrame(timeMs).get(1)!.values.subarray(0, slotCount),
    ],
  };
  return engine;
}

/** Runs a cue with a 10 s fade. */
export function fadeToLevels(levels: LookLevels, effectIds: string[] = []) {
  return runCue(createTestCue({levels, effectIds, fadeSeconds: 10}));
}
