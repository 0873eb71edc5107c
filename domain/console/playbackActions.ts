import type {ConsoleAction} from './ConsoleState';
import {crossfadeEffects} from './effectRuns';
import {addControlledFixtures, setFixtureLevels} from './fixtureActions';
import {
  computeBaseLevels,
  getFadeProgress,
  NO_LEVELS,
  packLevels,
} from './levels';
import {convertRawValues} from './recording';
import type {Cue, Effect, FixtureLevels, Look, Palette} from './records';
import {findFixtures, type RigFixture} from './Rig';

/**
 * Crossfades the whole stage from where it is, manual levels included, to look.
 * A fixture that look omits fades out and keeps its other attributes. One with
 * no dimmer, such as a hazer, returns to its defaults.
 */
export function recallLook(
  look: Look & {id: string | null},
  fadeSeconds = 0,
): ConsoleAction {
  return (previousState, {rig, timeMs}) => {
    const fadeProgress = getFadeProgress(previousState.playback, timeMs);
    const state = convertRawValues(previousState, rig, fadeProgress);
    const controlledIds = Object.keys(state.manualLevels);
    const fromLevels: Record<string, FixtureLevels> = {};
    const toLevels = {...look.levels};
    for (const fixture of findFixtures(rig, controlledIds)) {
      const {id, layout} = fixture;
      const levels = computeBaseLevels(fixture, state, fadeProgress);
      fromLevels[id] = packLevels(layout, levels);
      layout.masterDimmerIndexes.forEach(index => (levels[index] = 0));
      const hasDimmer = layout.masterDimmerIndexes.length > 0;
      toLevels[id] ??= hasDimmer ? packLevels(layout, levels) : NO_LEVELS;
    }
    return {
      ...state,
      manualLevels: addControlledFixtures({}, Object.keys(toLevels)),
      playback: {
        fromLevels,
        toLevels,
        startTimeMs: timeMs,
        durationMs: fadeSeconds * 1000,
        lookId: look.id,
      },
      ...crossfadeEffects(state, look.effectIds, timeMs),
    };
  };
}

/** A blackout that also stops fixtures with no dimmer, such as hazers. It claims no further slot. */
export const clearStage: ConsoleAction = (state, context) => ({
  ...recallLook({id: null, levels: {}, effectIds: []})(
    {...state, rawValues: new Map()},
    context,
  ),
  rawValues: state.rawValues,
  isBlackout: true,
});

export function runCue(cue: Cue, fadeSeconds = cue.fadeSeconds): ConsoleAction {
  return (state, context) => ({
    ...recallLook(cue, fadeSeconds)(state, context),
    cueId: cue.id,
  });
}

/** cues is in list order. A current cue that has been deleted still marks the position. */
export function findAdjacentCues(
  cues: readonly Cue[],
  current: Cue | undefined,
): {previous?: Cue; next?: Cue} {
  if (!current) {
    return {next: cues[0]};
  }
  const index = cues.findIndex(({id}) => id === current.id);
  if (index >= 0) {
    return {previous: cues[index - 1], next: cues[index + 1]};
  }
  const {length} = cues.filter(cue => cue.sortIndex < current.sortIndex);
  return {previous: cues[length - 1], next: cues[length]};
}

/**
 * Returns the levels that palette gives each of fixtures, by id. A fixture that
 * it was not recorded from takes the levels of another in the same mode.
 */
export function matchPalette(
  palette: Palette,
  recordedFixtures: readonly RigFixture[],
  fixtures: readonly RigFixture[],
): Map<string, FixtureLevels> {
  const levelsByLayout = new Map(
    recordedFixtures.map(({id, layout}) => [layout, palette.levels[id]]),
  );
  return new Map(
    fixtures.flatMap(({id, layout}) => {
      // A position depends on where the fixture hangs.
      const sharedLevels =
        palette.kind === 'position' ? undefined : levelsByLayout.get(layout);
      const levels = palette.levels[id] ?? sharedLevels;
      return levels ? [[id, levels]] : [];
    }),
  );
}

export function applyPaletteLevels(
  levelsById: ReadonlyMap<string, FixtureLevels>,
): ConsoleAction {
  return (state, context) =>
    setFixtureLevels(
      findFixtures(context.rig, [...levelsById.keys()]),
      ({id}) => levelsById.get(id) ?? NO_LEVELS,
    )(state, context);
}

/** Acts at once, also during a fade. */
export function setEffectRunning(
  effect: Effect,
  isRunning: boolean,
): ConsoleAction {
  return (state, {timeMs}) => {
    const effectStartTimesMs = new Map(state.effectStartTimesMs);
    if (isRunning) {
      effectStartTimesMs.set(effect.id, timeMs);
    } else {
      effectStartTimesMs.delete(effect.id);
    }
    const effectFades = new Map(state.effectFades);
    effectFades.delete(effect.id);
    return {...state, effectStartTimesMs, effectFades};
  };
}
