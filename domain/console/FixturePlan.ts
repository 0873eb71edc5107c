import {resolveLevels, type ResolvedLevels} from './levels';
import type {ModeLayout} from './ModeLayout';
import type {RigFixture} from './Rig';

/** Levels are fractions in 0..1. On Hermes, a field is faster to read than an element of a parallel array. */
export interface ChannelPlan {
  readonly fadeEndLevel: number;
  /** The level at the start of the fade, less fadeEndLevel. */
  readonly fadeDistance: number;
  /** The first of the parameter's offsets. */
  readonly offset: number;
  /** Working memory, which each frame overwrites. */
  level: number;
}

/** The channels of one DMX break. */
export interface BreakPlan {
  universe: number;
  address: number;
  /** The 8-bit channels, which a frame writes with no call or inner loop. */
  byteChannels: ChannelPlan[];
  /** The parameter indexes of the channels with several slots. */
  wideIndexes: number[];
}

export interface FixturePlan {
  fixture: RigFixture;
  layout: ModeLayout;
  /** By parameter index. */
  channels: ChannelPlan[];
  breaks: BreakPlan[];
  /** It overrides the fade. A fader move replaces only this field. */
  manual: ResolvedLevels;
}

/** Both arrays are by parameter index. A cue calls it for every fixture, so its loops are indexed. */
export function createFixturePlan(
  fixture: RigFixture,
  fadeStartLevels: readonly number[],
  fadeEndLevels: readonly number[],
): FixturePlan {
  const {layout, spans} = fixture;
  const {parameters} = layout;
  const channels = new Array<ChannelPlan>(parameters.length);
  for (let index = 0; index < parameters.length; index++) {
    const fadeEndLevel = fadeEndLevels[index];
    channels[index] = {
      fadeEndLevel,
      fadeDistance: fadeStartLevels[index] - fadeEndLevel,
      offset: parameters[index].offsets[0],
      level: fadeEndLevel,
    };
  }
  const breaks = spans.map(({universe, address, dmxBreak}) => {
    const {byteIndexes, wideIndexes} = layout.getBreakIndexes(dmxBreak);
    const byteChannels = new Array<ChannelPlan>(byteIndexes.length);
    for (let position = 0; position < byteIndexes.length; position++) {
      byteChannels[position] = channels[byteIndexes[position]];
    }
    return {universe, address, byteChannels, wideIndexes};
  });
  return {fixture, layout, channels, breaks, manual: resolveLevels(layout)};
}
