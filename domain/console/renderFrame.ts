import {splitAbsoluteAddress} from '../patch/address';
import {isUnnamed} from './attributeGroups';
import type {ConsoleShow, ConsoleState, FixtureCommand} from './ConsoleState';
import {getEffectScale} from './effectRuns';
import {applyEffect} from './effects';
import type {FixturePlan} from './FixturePlan';
import {
  createUniverseFrame,
  ensureUniverse,
  readChannel,
  writeChannel,
  writeFixture,
  type Frame,
} from './Frame';
import {getFadeProgress} from './levels';
import type {Parameter} from './ModeLayout';
import {getSafeValue} from './protectedRanges';
import {getRenderPlan} from './RenderPlan';
import type {Rig} from './Rig';

// Loops that run per channel are indexed, because an iterator costs several times more on Hermes.

function interpolateLevels(
  {channels, manual: {setIndexes, levels}}: FixturePlan,
  fadeProgress: number,
): void {
  const remainingFraction = 1 - fadeProgress;
  for (let index = channels.length - 1; index >= 0; index--) {
    const channel = channels[index];
    channel.level =
      channel.fadeEndLevel + channel.fadeDistance * remainingFraction;
  }
  for (let position = setIndexes.length - 1; position >= 0; position--) {
    const index = setIndexes[position];
    channels[index].level = levels[index];
  }
}

/** Cell dimmers go to zero with their master, in case the fixture does not link them. */
function scaleIntensity({layout, channels}: FixturePlan, factor: number): void {
  const {masterDimmerIndexes, cellDimmerIndexes, unnamedIndexes} = layout;
  let total = 0;
  for (let position = 0; position < masterDimmerIndexes.length; position++) {
    const dimmer = channels[masterDimmerIndexes[position]];
    dimmer.level *= factor;
    total += dimmer.level;
  }
  for (let position = 0; position < unnamedIndexes.length; position++) {
    channels[unnamedIndexes[position]].level *= factor;
  }
  if (total === 0) {
    for (let position = 0; position < cellDimmerIndexes.length; position++) {
      channels[cellDimmerIndexes[position]].level = 0;
    }
  }
}

function applyVirtualChannels({layout, channels}: FixturePlan): void {
  const {multipliedParameters} = layout;
  for (let position = 0; position < multipliedParameters.length; position++) {
    const {index, multiplierIndexes} = multipliedParameters[position];
    for (let depth = 0; depth < multiplierIndexes.length; depth++) {
      channels[index].level *= channels[multiplierIndexes[depth]].level;
    }
  }
}

function mayBeIntensity({group, name, multiplierIndexes}: Parameter): boolean {
  return (
    group === 'intensity' || multiplierIndexes.length > 0 || isUnnamed(name)
  );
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
    } else if (!channel || mayBeIntensity(channel.parameter)) {
      value = Math.round(value * state.grandMaster);
    }
    ensureUniverse(frame, universe).values[address - 1] = value;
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
  const masterLevel = state.isBlackout ? 0 : state.grandMaster;
  const {fixtures, effects, controlledFlags} = getRenderPlan(show, state);
  const frame: Frame = new Map();
  controlledFlags.forEach((flags, universe) =>
    frame.set(universe, createUniverseFrame(flags)),
  );
  const fadeProgress = getFadeProgress(state.playback, timeMs);
  fixtures.forEach(plan => interpolateLevels(plan, fadeProgress));
  for (const {effect, run, members} of effects) {
    const size = effect.size * getEffectScale(run, fadeProgress);
    if (size > 0) {
      applyEffect({...effect, size}, timeMs - run.startTimeMs, members);
    }
  }
  fixtures.forEach(plan => {
    const isMuted = soloFixtureId !== null && plan.fixture.id !== soloFixtureId;
    scaleIntensity(plan, isMuted ? 0 : masterLevel);
    applyVirtualChannels(plan);
    writeFixture(frame, plan);
  });
  writeRawValues(frame, show.rig, state);
  excludeProtectedValues(frame, show.rig);
  if (command && timeMs < command.endTimeMs) {
    writeCommand(frame, show.rig, command);
  }
  return frame;
}
