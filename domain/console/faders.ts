import uniqBy from 'lodash-es/uniqBy';
import type {ChannelRange} from '../fixtures/FixtureType';
import {splitAbsoluteAddress} from '../patch/address';
import type {EngineSnapshot} from './ConsoleEngine';
import type {ConsoleState} from './ConsoleState';
import type {FaderTarget} from './fixtureActions';
import {computeBaseLevels} from './levels';
import {DIMMER, findParameters, type Parameter} from './ModeLayout';
import {computeFaderLevels, getOutputBytes} from './rawLevels';
import {findPatchedChannel, type Rig, type RigFixture} from './Rig';

/** A fader for a selection. It shows parameter on fixture, the first that has the attribute. */
export interface AttributeFader extends FaderTarget {
  fixture: RigFixture;
  parameter: Parameter;
}

/** Lists one fader per attribute. With a cell chosen, the attributes of the whole fixture stay available. */
export function listFaders(
  fixtures: readonly RigFixture[],
  cellName: string | null,
): AttributeFader[] {
  const faders = uniqBy(fixtures, 'layout').flatMap(fixture =>
    [...fixture.layout.parametersByName].flatMap(([name, siblings]) => {
      const [parameter] = findParameters(fixture.layout, name, cellName);
      if (parameter) {
        return {fixtures, fixture, name, parameter, cellName};
      }
      return siblings.length === 1 || name === DIMMER
        ? {fixtures, fixture, name, parameter: siblings[0], cellName: null}
        : [];
    }),
  );
  return uniqBy(faders, 'name');
}

/** Lists one fader for each of fixtures that has a dimmer. */
export function listDimmerFaders(
  fixtures: readonly RigFixture[],
): AttributeFader[] {
  return fixtures.flatMap(fixture => {
    const [parameter] = findParameters(fixture.layout, DIMMER);
    return parameter
      ? {fixtures: [fixture], fixture, name: DIMMER, parameter, cellName: null}
      : [];
  });
}

export function getFaderLevel(
  {state, fadeProgress}: EngineSnapshot,
  {fixture, parameter}: AttributeFader,
): number {
  return computeFaderLevels(fixture, state, fadeProgress)[parameter.index];
}

/** Returns the narrowest named range that holds level. */
export function findRangeAt(
  {definition, maxValue}: Parameter,
  level: number,
): ChannelRange | undefined {
  const value = Math.round(level * maxValue);
  return definition.ranges
    .filter(({from, to}) => from <= value && value <= to)
    .sort((a, b) => a.to - a.from - (b.to - b.from))[0];
}

/** Returns a slot's value before effects and masters, so that a raw fader picks up where the fixture is. */
export function getSlotValue(
  {state, fadeProgress}: EngineSnapshot,
  rig: Rig,
  absoluteAddress: number,
): number {
  const rawValue = state.rawValues.get(absoluteAddress);
  const channel = findPatchedChannel(rig, absoluteAddress);
  if (
    rawValue !== undefined ||
    !channel ||
    !(channel.fixture.id in state.manualLevels)
  ) {
    return rawValue ?? 0;
  }
  const {fixture, parameter, slotIndexes} = channel;
  const levels = computeBaseLevels(fixture, state, fadeProgress);
  const byteIndex = slotIndexes.indexOf(
    splitAbsoluteAddress(absoluteAddress).address - 1,
  );
  return getOutputBytes(parameter, levels)[byteIndex];
}

/** True when a dimmer of the fixture is up, or is fading up. */
export function isLit(state: ConsoleState, fixture: RigFixture): boolean {
  const levels = computeBaseLevels(fixture, state, 1);
  return fixture.layout.masterDimmerIndexes.some(index => levels[index] > 0);
}
