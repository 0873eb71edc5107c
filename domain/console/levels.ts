import type {ConsoleState, Playback} from './ConsoleState';
import type {ModeLayout} from './ModeLayout';
import type {FixtureLevels} from './records';
import type {RigFixture} from './Rig';

export const NO_LEVELS: FixtureLevels = {};

export interface ResolvedLevels {
  layout: ModeLayout;
  /** By parameter index, with the default where no key applies. */
  levels: number[];
  /** The parameters that a key applies to. */
  setIndexes: number[];
}

// FixtureLevels are immutable, so a frame looks up no attribute by name.
const resolvedCache = new WeakMap<FixtureLevels, ResolvedLevels>();

export function resolveLevels(
  layout: ModeLayout,
  fixtureLevels: FixtureLevels = NO_LEVELS,
): ResolvedLevels {
  if (fixtureLevels === NO_LEVELS) {
    return {layout, levels: layout.defaultLevels, setIndexes: []};
  }
  const cached = resolvedCache.get(fixtureLevels);
  if (cached?.layout === layout) {
    return cached;
  }
  const setIndexes: number[] = [];
  const levels = layout.parameters.map(({key, name, index}) => {
    const level = fixtureLevels[key] ?? fixtureLevels[name];
    if (typeof level !== 'number') {
      return layout.defaultLevels[index];
    }
    setIndexes.push(index);
    return level;
  });
  const resolved = {layout, levels, setIndexes};
  resolvedCache.set(fixtureLevels, resolved);
  return resolved;
}

/** The inverse of resolveLevels. Cells that agree share one key. */
export function packLevels(
  layout: ModeLayout,
  levels: readonly number[],
): FixtureLevels {
  const packed: Record<string, number> = {};
  layout.parametersByName.forEach((siblings, name) => {
    packed[name] = levels[siblings[0].index];
    for (let position = 1; position < siblings.length; position++) {
      const {key, index} = siblings[position];
      if (levels[index] !== packed[name]) {
        packed[key] = levels[index];
      }
    }
  });
  return packed;
}

/** Returns `Pan` for both `Pan` and `Pan#2`. */
export function getKeyName(key: string): string {
  return key.replace(/#\d+$/, '');
}

/** A change to every cell of an attribute replaces the levels of its single cells. */
export function mergeLevels(
  base: FixtureLevels = NO_LEVELS,
  changes: FixtureLevels = NO_LEVELS,
): FixtureLevels {
  if (changes === NO_LEVELS) {
    return base;
  }
  const merged: Record<string, number> = {};
  for (const key in base) {
    if (!key.includes('#') || changes[getKeyName(key)] === undefined) {
      merged[key] = base[key];
    }
  }
  return Object.assign(merged, changes);
}

/** Returns the completed fraction of the fade, in 0..1. */
export function getFadeProgress(
  {startTimeMs, durationMs}: Playback,
  timeMs: number,
): number {
  return durationMs > 0
    ? Math.min(1, Math.max(0, (timeMs - startTimeMs) / durationMs))
    : 1;
}

/** True when the fixture has dimmers and levels puts all of them at zero. */
function isDark({masterDimmerIndexes}: ModeLayout, levels: readonly number[]) {
  return (
    masterDimmerIndexes.length > 0 &&
    masterDimmerIndexes.every(index => levels[index] === 0)
  );
}

/** Returns a new array of the levels that the playback gives a fixture, by parameter index. */
export function computePlaybackLevels(
  {id, layout}: RigFixture,
  playback: Playback,
  fadeProgress: number,
): number[] {
  // On Hermes, concat copies an array faster than slice.
  const levels = resolveLevels(layout, playback.toLevels[id]).levels.concat();
  if (fadeProgress < 1) {
    const {parameters} = layout;
    const fromLevels = resolveLevels(layout, playback.fromLevels[id]).levels;
    // A dark fixture fades up in its new color, and not through the one that it last had.
    const snapsColor = isDark(layout, fromLevels);
    for (let index = 0; index < levels.length; index++) {
      const {isSnap, group} = parameters[index];
      if (!isSnap && !(snapsColor && group === 'color')) {
        const fromLevel = fromLevels[index];
        levels[index] = fromLevel + (levels[index] - fromLevel) * fadeProgress;
      }
    }
  }
  return levels;
}

/** Writes fixtureLevels into levels, which is by parameter index, and returns it. */
export function overrideLevels(
  layout: ModeLayout,
  levels: number[],
  fixtureLevels: FixtureLevels | undefined,
): number[] {
  const overrides = resolveLevels(layout, fixtureLevels);
  for (let position = 0; position < overrides.setIndexes.length; position++) {
    const index = overrides.setIndexes[position];
    levels[index] = overrides.levels[index];
  }
  return levels;
}

/**
 * Returns a new array of a fixture's levels by parameter index: the playback
 * under the manual levels, before raw values, effects and masters.
 */
export function computeBaseLevels(
  fixture: RigFixture,
  {playback, manualLevels}: ConsoleState,
  fadeProgress: number,
): number[] {
  return overrideLevels(
    fixture.layout,
    computePlaybackLevels(fixture, playback, fadeProgress),
    manualLevels[fixture.id],
  );
}
