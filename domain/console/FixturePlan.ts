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
}

/** Both arrays are by parameter index. */
export function createFixturePlan(
  fixture: RigFixture,
  fadeStartLevels: readonly number[],
  fadeEndLevels: readonly number[],
): FixturePlan {
  const {layout, spans} = fixture;
  const channels = layout.parameters.map(({index, offsets}) => ({
    fadeEndLevel: fadeEndLevels[index],
    fadeDistance: fadeStartLevels[index] - fadeEndLevels[index],
    offset: offsets[0],
    level: 0,
  }));
  const breaks = spans.map(({universe, address, dmxBreak}) => {
    const plan: BreakPlan = {
      universe,
      address,
      byteChannels: [],
      wideIndexes: [],
    };
    layout.outputParameters.forEach(parameter => {
      if (parameter.dmxBreak !== dmxBreak) {
        return;
      }
      if (parameter.offsets.length === 1) {
        plan.byteChannels.push(channels[parameter.index]);
      } else {
        plan.wideIndexes.push(parameter.index);
      }
    });
    return plan;
  });
  return {fixture, layout, channels, breaks};
}
