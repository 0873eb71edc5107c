import {splitAbsoluteAddress} from '../patch/address';
import type {ConsoleShow, ConsoleState, FixtureCommand} from './ConsoleState';
import {applyEffect} from './effects';
import {
  ensureUniverse,
  readChannel,
  writeChannel,
  writeFixture,
  type Frame,
} from './Frame';
import {computeBaseLevels, getFadeProgress} from './levels';
import {computeLocateLevels} from './locate';
import type {ModeLayout} from './ModeLayout';
import {getSafeValue} from './protectedRanges';
import type {Rig, RigFixture} from './Rig';

// Loops that run per channel are indexed, because an iterator costs several times more on Hermes.

interface LiveFixture {
  fixture: RigFixture;
  layout: ModeLayout;
  /** Fractions in 0..1, by parameter index. */
  levels: number[];
}

function computeLiveFixtures(
  {rig, effects}: ConsoleShow,
  state: ConsoleState,
  timeMs: number,
): Map<string, LiveFixture> {
  const fadeProgress = getFadeProgress(state.playback, timeMs);
  const liveFixtures = new Map<string, LiveFixture>();
  Object.keys(state.manualLevels).forEach(id => {
    const fixture = rig.fixturesById.get(id);
    if (fixture) {
      const levels = computeBaseLevels(fixture, state, fadeProgress);
      liveFixtures.set(id, {fixture, layout: fixture.layout, levels});
    }
  });
  for (const effect of effects) {
    const startTimeMs = state.effectStartTimesMs.get(effect.id);
    if (startTimeMs !== undefined) {
      applyEffect(effect, timeMs - startTimeMs, liveFixtures);
    }
  }
  const solo = liveFixtures.get(state.soloFixtureId ?? '');
  if (solo) {
    // It moves to the end, so that no overlapping fixture overwrites it.
    liveFixtures.delete(solo.fixture.id);
    liveFixtures.set(solo.fixture.id, {
      ...solo,
      levels: computeLocateLevels(solo.layout),
    });
  }
  return liveFixtures;
}

/** Cell dimmers go to zero with their master, in case the fixture does not link them. */
function scaleIntensity({layout, levels}: LiveFixture, factor: number): void {
  const {masterDimmerIndexes, cellDimmerIndexes} = layout;
  let total = 0;
  for (let position = 0; position < masterDimmerIndexes.length; position++) {
    const index = masterDimmerIndexes[position];
    levels[index] *= factor;
    total += levels[index];
  }
  if (total === 0) {
    cellDimmerIndexes.forEach(index => (levels[index] = 0));
  }
}

/** The grand master scales a raw slot unless the patch says that it is not an intensity. */
function writeRawValues(frame: Frame, rig: Rig, state: ConsoleState): void {
  const {checkedSlot, soloFixtureId} = state;
  const isDark = state.isBlackout || soloFixtureId !== null;

  function writeSlot(rawValue: number, absoluteAddress: number) {
    const {universe, address} = splitAbsoluteAddress(absoluteAddress);
    const channel = rig.getUniversePatch(universe).channels[address - 1];
    if (channel?.fixture.id === soloFixtureId) {
      return;
    }
    let value = rawValue;
    if (isDark) {
      value = 0;
    } else if (
      !channel ||
      channel.parameter.group === 'intensity' ||
      channel.parameter.multiplierIndexes.length > 0
    ) {
      value = Math.round(value * state.grandMaster);
    }
    const {values, controlledFlags} = ensureUniverse(frame, universe);
    values[address - 1] = value;
    controlledFlags[address - 1] = 1;
  }

  state.rawValues.forEach(writeSlot);
  if (checkedSlot && checkedSlot.value !== null) {
    writeSlot(checkedSlot.value, checkedSlot.absoluteAddress);
  }
}

/** Runs on the finished slots, so it holds whichever control or overlapping fixture wrote them. */
function excludeProtectedValues(frame: Frame, rig: Rig): void {
  frame.forEach((universeFrame, universe) => {
    const {protectedChannels} = rig.getUniversePatch(universe);
    protectedChannels.forEach(({parameter, address}) => {
      const value = readChannel(universeFrame, address, parameter.offsets);
      const safeValue = getSafeValue(parameter, value);
      if (safeValue !== value) {
        writeChannel(universeFrame, address, parameter.offsets, safeValue);
      }
    });
  });
}

function writeCommand(frame: Frame, rig: Rig, command: FixtureCommand): void {
  for (const {fixtureId, parameterKey, value} of command.targets) {
    const fixture = rig.fixturesById.get(fixtureId);
    const parameter = fixture?.layout.outputParameters.find(
      ({key}) => key === parameterKey,
    );
    const start = fixture?.entry.addresses.find(
      ({dmxBreak}) => dmxBreak === parameter?.dmxBreak,
    );
    if (parameter && start) {
      const universeFrame = ensureUniverse(frame, start.universe);
      writeChannel(universeFrame, start.address, parameter.offsets, value);
    }
  }
}

/** Returns the DMX values at timeMs. It is pure, so a late call never slows a fade or an effect. */
export function renderFrame(
  show: ConsoleShow,
  state: ConsoleState,
  timeMs: number,
): Frame {
  const {soloFixtureId, command} = state;
  const frame: Frame = new Map();
  const masterLevel = state.isBlackout ? 0 : state.grandMaster;
  computeLiveFixtures(show, state, timeMs).forEach((liveFixture, id) => {
    const isMuted = soloFixtureId !== null && id !== soloFixtureId;
    scaleIntensity(liveFixture, isMuted ? 0 : masterLevel);
    writeFixture(frame, liveFixture.fixture, liveFixture.levels);
  });
  writeRawValues(frame, show.rig, state);
  excludeProtectedValues(frame, show.rig);
  if (command && timeMs < command.endTimeMs) {
    writeCommand(frame, show.rig, command);
  }
  return frame;
}
