import type {ModeLayout, Parameter} from './ModeLayout';
import type {RigFixture} from './Rig';

/** Levels are fractions in 0..1. On Hermes, fields are several times faster to read than parallel arrays. */
export interface ChannelPlan {
  readonly parameter: Parameter;
  readonly fadeStartLevel: number;
  readonly fadeEndLevel: number;
  /** Working memory, which each frame overwrites. */
  level: number;
}

export interface FixturePlan {
  fixture: RigFixture;
  layout: ModeLayout;
  /** By parameter index. */
  channels: ChannelPlan[];
}

/** Both arrays are by parameter index. */
export function createFixturePlan(
  fixture: RigFixture,
  fadeStartLevels: readonly number[],
  fadeEndLevels: readonly number[],
): FixturePlan {
  const {layout} = fixture;
  const {parameters} = layout;
  const channels: ChannelPlan[] = [];
  for (let index = 0; index < parameters.length; index++) {
    channels[index] = {
      parameter: parameters[index],
      fadeStartLevel: fadeStartLevels[index],
      fadeEndLevel: fadeEndLevels[index],
      level: 0,
    };
  }
  return {fixture, layout, channels};
}
