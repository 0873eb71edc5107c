import type {StoredRecord} from '../records/StoredRecord';

/**
 * The levels of one fixture, each a fraction in 0..1 of its channel's range.
 * The key `Pan` sets every channel of that attribute, and `Pan#2` overrides the
 * second. No key refers to a slot, so levels survive a new address or mode.
 */
export type FixtureLevels = Readonly<Record<string, number>>;

/** Levels by patch entry id. */
export type LookLevels = Readonly<Record<string, FixtureLevels>>;

interface ShowRecord extends StoredRecord {
  showId: string;
  name: string;
  /** Order within the show's list of this kind. */
  sortIndex: number;
}

export const PALETTE_KINDS = ['color', 'position', 'beam'] as const;
export type PaletteKind = (typeof PALETTE_KINDS)[number];

/** The levels of one attribute group. */
export interface Palette extends ShowRecord {
  kind: PaletteKind;
  levels: LookLevels;
}

/** The whole stage: a fixture that is absent from levels is dark. */
export interface Look {
  levels: LookLevels;
  /** The effects that run with the look. */
  effectIds: string[];
}

export interface Preset extends ShowRecord, Look {}

export const MAX_FADE_SECONDS = 3600;

export interface Cue extends ShowRecord, Look {
  /** 0..MAX_FADE_SECONDS */
  fadeSeconds: number;
}

export const WAVEFORMS = ['sine', 'ramp', 'step'] as const;
export type Waveform = (typeof WAVEFORMS)[number];

export const EFFECT_TARGETS = ['intensity', 'color', 'position'] as const;
export type EffectTarget = (typeof EFFECT_TARGETS)[number];

export const MIN_CYCLES_PER_MINUTE = 1;
export const MAX_CYCLES_PER_MINUTE = 300;

export interface Effect extends ShowRecord {
  waveform: Waveform;
  target: EffectTarget;
  /** MIN_CYCLES_PER_MINUTE..MAX_CYCLES_PER_MINUTE */
  cyclesPerMinute: number;
  /** The depth of the modulation, in 0..1. */
  size: number;
  /** The fraction of a cycle, in 0..1, over which the fixtures are staggered. */
  spread: number;
  /** In phase order. */
  patchEntryIds: string[];
}

/** Everything that the console stores in a show. */
export interface ConsoleRecords {
  palettes: readonly Palette[];
  presets: readonly Preset[];
  effects: readonly Effect[];
  cues: readonly Cue[];
}

export function getNextSortIndex(
  records: readonly {sortIndex: number}[],
): number {
  return records.reduce(
    (next, {sortIndex}) => Math.max(next, sortIndex + 1),
    0,
  );
}
