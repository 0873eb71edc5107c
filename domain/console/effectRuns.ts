import union from 'lodash-es/union';
import type {ConsoleState, EffectFade} from './ConsoleState';
import {getFadeProgress} from './levels';

/** An effect that is running or fading out. */
export interface EffectRun extends EffectFade {
  /** The fraction of the effect's size at the end of the playback's fade. */
  toScale: number;
}

export function getEffectRun(
  {effectStartTimesMs, effectFades}: ConsoleState,
  effectId: string,
): EffectRun | undefined {
  const startTimeMs = effectStartTimesMs.get(effectId);
  const fade = effectFades.get(effectId);
  return startTimeMs === undefined
    ? fade && {...fade, toScale: 0}
    : {startTimeMs, fromScale: fade?.fromScale ?? 1, toScale: 1};
}

/** Returns the fraction of the effect's size that applies, in 0..1. */
export function getEffectScale(
  {fromScale, toScale}: EffectRun,
  fadeProgress: number,
): number {
  return fromScale + (toScale - fromScale) * fadeProgress;
}

/** Returns the effect fields for a fade that starts at timeMs. An effect that is visible keeps its phase. */
export function crossfadeEffects(
  state: ConsoleState,
  effectIds: readonly string[],
  timeMs: number,
): Pick<ConsoleState, 'effectStartTimesMs' | 'effectFades'> {
  const fadeProgress = getFadeProgress(state.playback, timeMs);
  const effectStartTimesMs = new Map<string, number>();
  const effectFades = new Map<string, EffectFade>();
  for (const id of union(
    effectIds,
    [...state.effectStartTimesMs.keys()],
    [...state.effectFades.keys()],
  )) {
    const run = getEffectRun(state, id);
    const fromScale = run ? getEffectScale(run, fadeProgress) : 0;
    const startTimeMs = run && fromScale > 0 ? run.startTimeMs : timeMs;
    const isRunning = effectIds.includes(id);
    if (isRunning) {
      effectStartTimesMs.set(id, startTimeMs);
    }
    if (isRunning || fromScale > 0) {
      effectFades.set(id, {startTimeMs, fromScale});
    }
  }
  return {effectStartTimesMs, effectFades};
}
