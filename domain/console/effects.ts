import {canMixColor, PRIMARY_ATTRIBUTES} from './colorMix';
import type {FixturePlan} from './FixturePlan';
import type {ModeLayout} from './ModeLayout';
import type {Effect, EffectTarget, Waveform} from './records';

const MS_PER_MINUTE = 60_000;
const RADIANS_PER_CYCLE = 2 * Math.PI;
/** Tilt lags pan by this fraction of a cycle, so that a sine draws a circle. */
const TILT_PHASE_LAG = 0.25;

/** Each maps a phase in cycles to 0..1. */
const WAVES: Record<Waveform, (phase: number) => number> = {
  sine: phase => 0.5 + 0.5 * Math.sin(RADIANS_PER_CYCLE * phase),
  ramp: phase => phase - Math.floor(phase),
  step: phase => (phase - Math.floor(phase) < 0.5 ? 1 : 0),
};

/** Each combines a level with a wave value in 0..1 and the effect's size. */
const MODULATORS: Record<
  EffectTarget,
  (level: number, wave: number, size: number) => number
> = {
  // It only dims, so a dark fixture stays dark and a cue fades the effect out.
  intensity: (level, wave, size) => level * (1 - size * (1 - wave)),
  color: (level, wave, size) => level + (wave - level) * size,
  position: (level, wave, size) =>
    Math.min(1, Math.max(0, level + (wave - 0.5) * size)),
};

/** The parameter at index receives `offset + gain * wave(phase - phaseLag)`. */
interface EffectChannel {
  index: number;
  phaseLag: number;
  gain: number;
  offset: number;
}

function createChannel(index: number, phaseLag = 0): EffectChannel {
  return {index, phaseLag, gain: 1, offset: 0};
}

/** The primaries run a third of a cycle apart, and other emitters give way to them. */
function listColorChannels(layout: ModeLayout): EffectChannel[] {
  return layout.parameters.flatMap(({index, name, isEmitter}) => {
    const primary = PRIMARY_ATTRIBUTES.get(name);
    if (!primary) {
      return isEmitter ? {...createChannel(index), gain: 0} : [];
    }
    const channel = createChannel(index, primary.componentIndex / 3);
    return primary.isSubtractive ? {...channel, gain: -1, offset: 1} : channel;
  });
}

function listPositionChannels(layout: ModeLayout): EffectChannel[] {
  return layout.parameters
    .filter(({name}) => name === 'Pan' || name === 'Tilt')
    .map(({index, name}) =>
      createChannel(index, name === 'Tilt' ? TILT_PHASE_LAG : 0),
    );
}

type ChannelsByTarget = Record<EffectTarget, EffectChannel[]>;

const channelCache = new WeakMap<ModeLayout, ChannelsByTarget>();

function getEffectChannels(layout: ModeLayout): ChannelsByTarget {
  let channels = channelCache.get(layout);
  if (!channels) {
    channels = {
      intensity: layout.masterDimmerIndexes.map(index => createChannel(index)),
      color: canMixColor(layout) ? listColorChannels(layout) : [],
      position: listPositionChannels(layout),
    };
    channelCache.set(layout, channels);
  }
  return channels;
}

export function supportsEffectTarget(
  layout: ModeLayout,
  target: EffectTarget,
): boolean {
  return getEffectChannels(layout)[target].length > 0;
}

/** Modulates, in place, the levels of members, which are in phase order. */
export function applyEffect(
  effect: Effect,
  elapsedMs: number,
  members: readonly (FixturePlan | undefined)[],
): void {
  const {target, size} = effect;
  const getWave = WAVES[effect.waveform];
  const modulate = MODULATORS[target];
  const firstPhase = (elapsedMs * effect.cyclesPerMinute) / MS_PER_MINUTE;
  const phaseStep = effect.spread / members.length;

  members.forEach((fixture, fixtureIndex) => {
    if (!fixture) {
      return;
    }
    const phase = firstPhase - fixtureIndex * phaseStep;
    const effectChannels = getEffectChannels(fixture.layout)[target];
    for (let position = effectChannels.length - 1; position >= 0; position--) {
      const {index, phaseLag, gain, offset} = effectChannels[position];
      const channel = fixture.channels[index];
      const wave = offset + gain * getWave(phase - phaseLag);
      channel.level = modulate(channel.level, wave, size);
    }
  });
}
