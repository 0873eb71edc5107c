import clamp from 'lodash-es/clamp';
import max from 'lodash-es/max';
import round from 'lodash-es/round';
import times from 'lodash-es/times';

export const STORED_WAVEFORM_LENGTH = 96;
const SILENCE_DBFS = -50;

/** Maps the peak of samples from SILENCE_DBFS..0 dBFS onto 0..1. */
export function measureLevel(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return round(clamp(1 - (20 * Math.log10(peak)) / SILENCE_DBFS, 0, 1), 2);
}

/** Returns barCount levels, each the peak of its bucket of levels. */
export function resampleWaveform(
  levels: readonly number[],
  barCount: number,
): number[] {
  const levelsPerBar = levels.length / barCount;
  return times(barCount, index => {
    const start = Math.floor(index * levelsPerBar);
    const end = Math.max(start + 1, Math.floor((index + 1) * levelsPerBar));
    return max(levels.slice(start, end)) ?? 0;
  });
}
