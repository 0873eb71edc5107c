import clamp from 'lodash-es/clamp';
import type {ChannelRange} from '../fixtures/FixtureType';
import type {ConsoleAction} from './ConsoleState';
import {getFadeProgress, mergeLevels, NO_LEVELS, packLevels} from './levels';
import {computeLocateLevels} from './locate';
import {findParameters, type ModeLayout, type Parameter} from './ModeLayout';
import {getSafeValue} from './protectedRanges';
import {
  computeFaderLevels,
  getInheritedLevels,
  hasRawValue,
  listFixtureAddresses,
} from './rawLevels';
import type {FixtureLevels, LookLevels} from './records';
import type {RigFixture} from './Rig';

/** Most fixtures act on a reset or lamp value after it has been held for 3 to 5 s. */
export const COMMAND_HOLD_MS = 6000;

interface CellAttribute {
  name: string;
  /** Null for every cell. */
  cellName: string | null;
}

/** What one fader drives. */
export interface FaderTarget extends CellAttribute {
  fixtures: readonly RigFixture[];
}

export function addControlledFixtures(
  manualLevels: LookLevels,
  fixtureIds: readonly string[],
): LookLevels {
  const nextLevels = {...manualLevels};
  for (const id of fixtureIds) {
    nextLevels[id] ??= NO_LEVELS;
  }
  return nextLevels;
}

/**
 * Returns a mergeLevels that repeats its last result for a layout. Fixtures
 * that are set together then share one object, which a frame resolves once.
 */
function createLevelMerger() {
  const lastMerges = new Map<
    ModeLayout,
    Record<'base' | 'changes' | 'merged', FixtureLevels>
  >();
  return (layout: ModeLayout, base: FixtureLevels, changes: FixtureLevels) => {
    const last = lastMerges.get(layout);
    if (last?.base === base && last.changes === changes) {
      return last.merged;
    }
    const merged = mergeLevels(base, changes);
    lastMerges.set(layout, {base, changes, merged});
    return merged;
  };
}

/** Returns levels with the fixtures of changes moved to the end. On Hermes, deleting keys is slower than copying. */
function appendLevels(levels: LookLevels, changes: LookLevels): LookLevels {
  const result: Record<string, FixtureLevels> = {};
  Object.keys(levels).forEach(id => {
    if (changes[id] === undefined) {
      result[id] = levels[id];
    }
  });
  return Object.assign(result, changes);
}

/** Takes control of each fixture that getChanges has levels for. The raw values on its slots become its levels. */
export function setFixtureLevels(
  fixtures: readonly RigFixture[],
  getChanges: (fixture: RigFixture) => FixtureLevels,
): ConsoleAction {
  return (state, {timeMs}) => {
    const fadeProgress = getFadeProgress(state.playback, timeMs);
    const changedLevels: Record<string, FixtureLevels> = {};
    const rawValues = new Map(state.rawValues);
    const mergeChanges = createLevelMerger();
    fixtures.forEach(fixture => {
      const {id, layout} = fixture;
      const changes = getChanges(fixture);
      if (Object.keys(changes).length === 0) {
        return;
      }
      let base = state.manualLevels[id] ?? NO_LEVELS;
      if (hasRawValue(fixture, state)) {
        base = mergeLevels(
          base,
          getInheritedLevels(fixture, state, fadeProgress),
        );
        listFixtureAddresses(fixture).forEach(address =>
          rawValues.delete(address),
        );
      }
      changedLevels[id] = mergeChanges(layout, base, changes);
    });
    const manualLevels = appendLevels(state.manualLevels, changedLevels);
    return {...state, manualLevels, rawValues};
  };
}

/** Like setFixtureLevels, for changes that are the same on every fixture of a mode. */
function setLayoutLevels(
  fixtures: readonly RigFixture[],
  getChanges: (layout: ModeLayout) => FixtureLevels,
): ConsoleAction {
  const changesByLayout = new Map<ModeLayout, FixtureLevels>();
  return setFixtureLevels(fixtures, ({layout}) => {
    const changes = changesByLayout.get(layout) ?? getChanges(layout);
    changesByLayout.set(layout, changes);
    return changes;
  });
}

/** Like setLayoutLevels, for one cell. An attribute that the fixture has only once is set too. */
export function setCellLevels(
  fixtures: readonly RigFixture[],
  cellName: string | null,
  getLevels: (layout: ModeLayout) => FixtureLevels,
): ConsoleAction {
  return setLayoutLevels(fixtures, layout =>
    Object.fromEntries(
      Object.entries(getLevels(layout)).flatMap(([name, level]) =>
        cellName === null || findParameters(layout, name).length === 1
          ? [[name, level]]
          : findParameters(layout, name, cellName).map(({key}) => [key, level]),
      ),
    ),
  );
}

/** Leaves out a parameter for which getLevel returns undefined. */
function getAttributeChanges(
  layout: ModeLayout,
  {name, cellName}: CellAttribute,
  getLevel: (parameter: Parameter) => number | undefined,
): FixtureLevels {
  const changes: Record<string, number> = {};
  findParameters(layout, name, cellName).forEach(parameter => {
    const level = getLevel(parameter);
    if (level !== undefined && level !== changes[name]) {
      const isShared = cellName === null && changes[name] === undefined;
      changes[isShared ? name : parameter.key] = level;
    }
  });
  return changes;
}

function setParameterLevels(
  target: FaderTarget,
  getLevel: (parameter: Parameter) => number | undefined,
): ConsoleAction {
  return setLayoutLevels(target.fixtures, layout =>
    getAttributeChanges(layout, target, getLevel),
  );
}

/** level is in 0..1. Inside a protected range it stops at the nearer edge. */
export function setFaderLevel(
  target: FaderTarget,
  level: number,
): ConsoleAction {
  return setParameterLevels(target, parameter => {
    const value = Math.round(level * parameter.maxValue);
    const safeValue = getSafeValue(parameter, value);
    return safeValue === value ? level : safeValue / parameter.maxValue;
  });
}

/** Adds each delta to the current level of its attribute on each fixture, within 0..1. */
export function shiftLevels(
  fixtures: readonly RigFixture[],
  shifts: readonly (CellAttribute & {delta: number})[],
): ConsoleAction {
  return (state, context) => {
    const fadeProgress = getFadeProgress(state.playback, context.timeMs);
    return setFixtureLevels(fixtures, fixture => {
      const levels = computeFaderLevels(fixture, state, fadeProgress);
      const changes = {};
      shifts.forEach(shift =>
        Object.assign(
          changes,
          getAttributeChanges(fixture.layout, shift, ({index}) =>
            clamp(levels[index] + shift.delta, 0, 1),
          ),
        ),
      );
      return changes;
    })(state, context);
  };
}

/** Returns the middle of range, or of the range with its name on another fixture type. */
function findRangeValue({definition}: Parameter, range: ChannelRange) {
  const sameNameRanges = definition.ranges.filter(
    ({name, isProtected}) =>
      name === range.name && isProtected === range.isProtected,
  );
  const match =
    sameNameRanges.find(({from}) => from === range.from) ?? sameNameRanges[0];
  return match ? Math.floor((match.from + match.to) / 2) : undefined;
}

export function selectRange(
  target: FaderTarget,
  range: ChannelRange,
): ConsoleAction {
  return setParameterLevels(target, parameter => {
    const value = findRangeValue(parameter, range);
    return value === undefined ? undefined : value / parameter.maxValue;
  });
}

export function listCommandTargets(
  {fixtures, name, cellName}: FaderTarget,
  range: ChannelRange,
) {
  return fixtures.flatMap(({id, layout}) =>
    findParameters(layout, name, cellName).flatMap(parameter => {
      const value = findRangeValue(parameter, range);
      return value === undefined
        ? []
        : {fixtureId: id, parameterKey: parameter.key, value};
    }),
  );
}

/** Holds a protected range for COMMAND_HOLD_MS. Call it only after the operator confirms. */
export function startCommand(
  target: FaderTarget,
  range: ChannelRange,
): ConsoleAction {
  const targets = listCommandTargets(target, range);
  return (state, {timeMs}) => ({
    ...state,
    manualLevels: addControlledFixtures(
      state.manualLevels,
      targets.map(({fixtureId}) => fixtureId),
    ),
    command: {name: range.name, targets, endTimeMs: timeMs + COMMAND_HOLD_MS},
  });
}

export const cancelCommand: ConsoleAction = state =>
  state.command ? {...state, command: null} : state;

export function locateFixtures(fixtures: readonly RigFixture[]): ConsoleAction {
  return setLayoutLevels(fixtures, layout =>
    packLevels(layout, computeLocateLevels(layout)),
  );
}

/** A fixture stays under control after its turn, so it goes dark without moving. */
export function setSoloFixture(fixtureId: string | null): ConsoleAction {
  return state => ({
    ...state,
    soloFixtureId: fixtureId,
    manualLevels: addControlledFixtures(
      state.manualLevels,
      fixtureId === null ? [] : [fixtureId],
    ),
  });
}

export function setGrandMaster(grandMaster: number): ConsoleAction {
  return state => ({...state, grandMaster});
}

export const toggleBlackout: ConsoleAction = state => ({
  ...state,
  isBlackout: !state.isBlackout,
});
