import type {Effect, LookLevels} from './records';
import type {Rig} from './Rig';

export const MAX_SLOT_VALUE = 255;

/** The stored input of the engine. */
export interface ConsoleShow {
  rig: Rig;
  effects: readonly Effect[];
}

/** A crossfade. It has finished once durationMs has passed. */
export interface Playback {
  fromLevels: LookLevels;
  toLevels: LookLevels;
  startTimeMs: number;
  durationMs: number;
  /** The preset or cue that toLevels came from. */
  lookId: string | null;
}

/** An effect that the playback's fade brings in or takes out. */
export interface EffectFade {
  /** When the effect's first cycle began. */
  startTimeMs: number;
  /** The fraction of the effect's size at the start of the fade. */
  fromScale: number;
}

/** A confirmed reset or lamp value: the only way into a protected range. */
export interface FixtureCommand {
  name: string;
  targets: {fixtureId: string; parameterKey: string; value: number}[];
  endTimeMs: number;
}

/** Everything that the operator has done. It is immutable and never persisted. Times are monotonic. */
export interface ConsoleState {
  /**
   * They override the playback. Every fixture under control has an entry, even
   * an empty one. The latest change is the last key, and wins where fixtures overlap.
   */
  manualLevels: LookLevels;
  /** Values in 0..MAX_SLOT_VALUE by absolute address. They override the fixtures. */
  rawValues: ReadonlyMap<number, number>;
  playback: Playback;
  /** The position in the cue list. A preset does not move it. */
  cueId: string | null;
  /** The start times of the running effects, by effect id. */
  effectStartTimesMs: ReadonlyMap<string, number>;
  /** By effect id. An effect that is not running fades out. */
  effectFades: ReadonlyMap<string, EffectFade>;
  /** The fixture that the fixture check shows alone. */
  soloFixtureId: string | null;
  /** The slot that the channel check is on. value is null on a slot that it must not raise. */
  checkedSlot: {absoluteAddress: number; value: number | null} | null;
  command: FixtureCommand | null;
  /** 0..1 */
  grandMaster: number;
  isBlackout: boolean;
}

export const INITIAL_CONSOLE_STATE: ConsoleState = {
  manualLevels: {},
  rawValues: new Map(),
  playback: {
    fromLevels: {},
    toLevels: {},
    startTimeMs: 0,
    durationMs: 0,
    lookId: null,
  },
  cueId: null,
  effectStartTimesMs: new Map(),
  effectFades: new Map(),
  soloFixtureId: null,
  checkedSlot: null,
  command: null,
  grandMaster: 1,
  isBlackout: false,
};

/** One thing that the operator does, as a pure function. */
export type ConsoleAction = (
  state: ConsoleState,
  context: {rig: Rig; timeMs: number},
) => ConsoleState;
