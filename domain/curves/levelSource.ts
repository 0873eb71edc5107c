import times from 'lodash-es/times';
import type {ConsoleAction, ConsoleShow} from '../console/ConsoleState';
import {setFixtureLevels} from '../console/fixtureActions';
import {packLevels} from '../console/levels';
import {computeLocateLevels} from '../console/locate';
import {
  findParameters,
  type ModeLayout,
  type Parameter,
} from '../console/ModeLayout';
import {getSafeValue} from '../console/protectedRanges';
import {setRawValue} from '../console/rawActions';
import {buildRig, findProtectedChannel} from '../console/Rig';
import {createTypedFixture} from '../console/typedFixture';
import {findMode, type FixtureType} from '../fixtures/FixtureType';
import {getAbsoluteAddress} from '../patch/address';
import type {PatchFixture} from '../patch/PatchFixture';
import {MAX_DMX, type Curve} from './records';

/** Sends the levels of a curve through the console's engine. */
export interface LevelSource {
  show: ConsoleShow;
  setLevel(dmx: number): ConsoleAction;
  /** True when dmx is in a reset or lamp range, and so cannot be measured. */
  isProtected(dmx: number): boolean;
}

type CurveChannel = Pick<
  Curve,
  'fixtureTypeId' | 'modeName' | 'parameter' | 'address'
>;

/** Returns levelCount evenly spaced levels from 0 to MAX_DMX. */
export function listGuideLevels(levelCount: number): number[] {
  return times(levelCount, index =>
    Math.round((index * MAX_DMX) / (levelCount - 1)),
  );
}

function isProtectedLevel(
  parameter: Parameter | undefined,
  dmx: number,
): boolean {
  if (!parameter) {
    return false;
  }
  const value = Math.round((dmx / MAX_DMX) * parameter.maxValue);
  return getSafeValue(parameter, value) !== value;
}

/** The fixture is located, so that it gives light. An emitter is measured alone. */
function getMeasuringLevels(
  layout: ModeLayout,
  measured: Parameter,
  dmx: number,
) {
  const levels = computeLocateLevels(layout);
  for (const {index, name, isEmitter} of layout.parameters) {
    if (name === measured.name) {
      levels[index] = dmx / MAX_DMX;
    } else if (isEmitter && measured.isEmitter) {
      levels[index] = 0;
    }
  }
  return packLevels(layout, levels);
}

/**
 * Returns null when the curve has no address, or its mode or parameter no
 * longer exists. showFixtures protect their reset and lamp ranges.
 */
export function createLevelSource(
  {fixtureTypeId, modeName, parameter: name, address}: CurveChannel,
  fixtureType: FixtureType | undefined,
  showFixtures: readonly PatchFixture[],
): LevelSource | null {
  if (!address) {
    return null;
  }
  if (fixtureTypeId === null) {
    const rig = buildRig(showFixtures);
    const absoluteAddress = getAbsoluteAddress(address);
    return {
      show: {rig, effects: []},
      setLevel: dmx => setRawValue(absoluteAddress, dmx),
      isProtected: dmx =>
        isProtectedLevel(
          findProtectedChannel(rig, absoluteAddress)?.parameter,
          dmx,
        ),
    };
  }
  const mode = findMode(fixtureType, modeName);
  if (!fixtureType || !mode) {
    return null;
  }
  const typedFixture = createTypedFixture(fixtureType, mode, address);
  const rig = buildRig([typedFixture, ...showFixtures]);
  const fixture = rig.fixturesById.get(typedFixture.entry.id);
  const parameter = fixture && findParameters(fixture.layout, name)[0];
  if (!parameter) {
    return null;
  }
  return {
    show: {rig, effects: []},
    setLevel: dmx =>
      setFixtureLevels([fixture], ({layout}) =>
        getMeasuringLevels(layout, parameter, dmx),
      ),
    isProtected: dmx => isProtectedLevel(parameter, dmx),
  };
}
