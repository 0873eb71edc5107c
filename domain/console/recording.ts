import pickBy from 'lodash-es/pickBy';
import type {ConsoleState} from './ConsoleState';
import {isVirtual} from './dimmers';
import {computeBaseLevels, getKeyName, mergeLevels, packLevels} from './levels';
import {computeFaderLevels, computeRawLevels} from './rawLevels';
import type {FixtureLevels, Look, LookLevels, PaletteKind} from './records';
import {
  findFixtures,
  findPatchedChannel,
  type Rig,
  type RigFixture,
} from './Rig';
import {isTypedFixture} from './typedFixture';

/** Returns the manual levels that reproduce a fixture's output with the raw values on its slots. */
function mergeRawValues(
  fixture: RigFixture,
  state: ConsoleState,
  fadeProgress: number,
): FixtureLevels {
  const {id, layout} = fixture;
  // A fixture that is not under control has 0 in every other slot.
  const levels =
    id in state.manualLevels
      ? computeBaseLevels(fixture, state, fadeProgress)
      : layout.parameters.map(parameter =>
          isVirtual(parameter) ? layout.defaultLevels[parameter.index] : 0,
        );
  return mergeLevels(
    state.manualLevels[id] ?? packLevels(layout, levels),
    computeRawLevels(fixture, levels, address => state.rawValues.get(address)),
  );
}

/**
 * Turns the raw values on patched slots into manual levels, so that a look can
 * store and fade them. Raw values on other slots stay.
 */
export function convertRawValues(
  state: ConsoleState,
  rig: Rig,
  fadeProgress = 1,
): ConsoleState {
  const fixtures = new Set<RigFixture>();
  const rawValues = new Map<number, number>();
  state.rawValues.forEach((rawValue, absoluteAddress) => {
    const channel = findPatchedChannel(rig, absoluteAddress);
    if (channel) {
      fixtures.add(channel.fixture);
    } else {
      rawValues.set(absoluteAddress, rawValue);
    }
  });
  const manualLevels = {...state.manualLevels};
  fixtures.forEach(fixture => {
    manualLevels[fixture.id] = mergeRawValues(fixture, state, fadeProgress);
  });
  return {...state, manualLevels, rawValues};
}

/** Returns the stage as it will be once any fade ends, before effects, the grand master and blackout. */
export function recordLook(state: ConsoleState, rig: Rig): Look {
  const {manualLevels, playback} = convertRawValues(state, rig);
  return {
    levels: Object.fromEntries(
      findFixtures(rig, Object.keys(manualLevels))
        .filter(fixture => !isTypedFixture(fixture))
        .map(({id}) => [
          id,
          {...mergeLevels(playback.toLevels[id], manualLevels[id])},
        ]),
    ),
    effectIds: [...state.effectStartTimesMs.keys()],
  };
}

/** Returns every level of one group, for each of fixtures that has the group. */
export function recordPalette(
  state: ConsoleState,
  fixtures: readonly RigFixture[],
  kind: PaletteKind,
): LookLevels {
  const entries = fixtures
    .filter(fixture => !isTypedFixture(fixture))
    .map(fixture => {
      const {layout} = fixture;
      const levels = pickBy(
        packLevels(layout, computeFaderLevels(fixture, state, 1)),
        (_level, key) =>
          layout.parametersByName.get(getKeyName(key))?.[0].group === kind,
      );
      return [fixture.id, levels] as const;
    });
  return Object.fromEntries(
    entries.filter(([, levels]) => Object.keys(levels).length > 0),
  );
}

/** True when recordLook leaves out something that the operator has set. */
export function hasUnpatchedLevels(state: ConsoleState, rig: Rig): boolean {
  const {manualLevels, rawValues} = convertRawValues(state, rig);
  return (
    [...rawValues.values()].some(value => value > 0) ||
    findFixtures(rig, Object.keys(manualLevels)).some(isTypedFixture)
  );
}
