import clamp from 'lodash-es/clamp';
import type {ChannelRange} from '../fixtures/FixtureType';
import type {ConsoleAction} from './ConsoleState';
import {
  computeBaseLevels,
  getFadeProgress,
  mergeLevels,
  NO_LEVELS,
  packLevels,
} from './levels';
import {computeLocateLevels} from './locate';
import {findParameters, type ModeLayout, type Parameter} from './ModeLayout';
import {getSafeValue} from './protectedRanges';
import type {FixtureLevels, LookLevels} from './records';
import {findPatchedChannel, type RigFixture} from './Rig';

/** Most fixtures act on a reset or lamp value after it has been held for 3 to 5 s. */
export const COMMAND_HOLD_MS = 6000;

/** What one fader drives. */
export interface FaderTarget {
  fixtures: readonly RigFixture[];
  name: string;
  /** Null for every cell. */
  cellName: string | null;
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

/** Takes control of each fixture that getChanges has levels for, and drops the raw values on its slots. */
export function setFixtureLevels(
  fixtures: readonly RigFixture[],
  getChanges: (fixture: RigFixture) => FixtureLevels,
): ConsoleAction {
  return (state, {rig}) => {
    const manualLevels = {...state.manualLevels};
    const changedIds = new Set<string | undefined>();
    for (const fixture of fixtures) {
      const changes = getChanges(fixture);
      if (Object.keys(changes).length > 0) {
        const {id} = fixture;
        delete manualLevels[id];
        manualLevels[id] = mergeLevels(state.manualLevels[id], changes);
        changedIds.add(id);
      }
    }
    const rawValues = new Map(
      [...state.rawValues].filter(
        ([address]) =>
          !changedIds.has(findPatchedChannel(rig, address)?.fixture.id),
      ),
    );
    return {...state, manualLevels, rawValues};
  };
}

/** Like setFixtureLevels, for one cell. An attribute that the fixture has only once is set too. */
export function setCellLevels(
  fixtures: readonly RigFixture[],
  cellName: string | null,
  getLevels: (layout: ModeLayout) => FixtureLevels,
): ConsoleAction {
  return setFixtureLevels(fixtures, ({layout}) =>
    Object.fromEntries(
      Object.entries(getLevels(layout)).flatMap(([name, level]) =>
        cellName === null || findParameters(layout, name).length === 1
          ? [[name, level]]
          : findParameters(layout, name, cellName).map(({key}) => [key, level]),
      ),
    ),
  );
}

function setParameterLevels(
  {fixtures, name, cellName}: FaderTarget,
  getLevel: (parameter: Parameter, fixture: RigFixture) => number | undefined,
): ConsoleAction {
  return setFixtureLevels(fixtures, fixture => {
    const changes: Record<string, number> = {};
    for (const parameter of findParameters(fixture.layout, name, cellName)) {
      const level = getLevel(parameter, fixture);
      if (level !== undefined && level !== changes[name]) {
        const isShared = cellName === null && changes[name] === undefined;
        changes[isShared ? name : parameter.key] = level;
      }
    }
    return changes;
  });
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

/** Adds delta to the current level of each fixture, within 0..1. */
export function shiftFaderLevel(
  target: FaderTarget,
  delta: number,
): ConsoleAction {
  return (state, context) => {
    const fadeProgress = getFadeProgress(state.playback, context.timeMs);
    return setParameterLevels(target, ({index}, fixture) =>
      clamp(
        computeBaseLevels(fixture, state, fadeProgress)[index] + delta,
        0,
        1,
      ),
    )(state, context);
  };
}

/** Returns the middle of range, or of the range with its name on another fixture type. */
function findRangeValue({definition}: Parameter, range: ChannelRange) {
  const namesakes = definition.ranges.filter(
    ({name, isProtected}) =>
      name === range.name && isProtected === range.isProtected,
  );
  const match = namesakes.find(({from}) => from === range.from) ?? namesakes[0];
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
  return setFixtureLevels(fixtures, ({layout}) =>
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
