import pickBy from 'lodash-es/pickBy';
import {getAbsoluteAddress} from '../patch/address';
import type {ConsoleState} from './ConsoleState';
import {computeBaseLevels, getKeyName, mergeLevels, packLevels} from './levels';
import type {FixtureLevels, Look, LookLevels, PaletteKind} from './records';
import {
  findFixtures,
  findPatchedChannel,
  type Rig,
  type RigFixture,
} from './Rig';
import {isTypedFixture} from './typedFixture';

/** Returns the levels that give the output of a fixture that is not under control: 0 in every slot. */
function getUncontrolledLevels({layout}: RigFixture): FixtureLevels {
  return packLevels(
    layout,
    layout.parameters.map(({offsets}) => (offsets.length === 0 ? 1 : 0)),
  );
}

/**
 * Turns the raw values on patched slots into manual levels, so that a look can
 * store and fade them. Raw values on other slots stay.
 */
export function convertRawValues(state: ConsoleState, rig: Rig): ConsoleState {
  const manualLevels = {...state.manualLevels};
  const rawValues = new Map<number, number>();
  state.rawValues.forEach((rawValue, absoluteAddress) => {
    const channel = findPatchedChannel(rig, absoluteAddress);
    if (!channel) {
      rawValues.set(absoluteAddress, rawValue);
      return;
    }
    const {fixture, parameter, universe, slotIndexes} = channel;
    const value = slotIndexes
      .map(slotIndex => getAbsoluteAddress({universe, address: slotIndex + 1}))
      .reduce(
        (total, slot) => total * 256 + (state.rawValues.get(slot) ?? 0),
        0,
      );
    manualLevels[fixture.id] = mergeLevels(
      manualLevels[fixture.id] ?? getUncontrolledLevels(fixture),
      {[parameter.key]: value / parameter.maxValue},
    );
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
        packLevels(layout, computeBaseLevels(fixture, state, 1)),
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
