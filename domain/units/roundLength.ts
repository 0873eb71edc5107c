import {METERS_PER_FOOT, type LengthUnit} from './length';

const ROUND_LENGTHS_METERS: Record<LengthUnit, number[]> = {
  meters: [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100],
  feet: [1 / 12, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100].map(
    feet => feet * METERS_PER_FOOT,
  ),
};

/** Returns the smallest length of at least minMeters that is a round figure in unit. */
export function chooseRoundLength(minMeters: number, unit: LengthUnit): number {
  const lengths = ROUND_LENGTHS_METERS[unit];
  const longest = lengths[lengths.length - 1];
  return (
    lengths.find(meters => meters >= minMeters) ??
    longest * 10 ** Math.ceil(Math.log10(minMeters / longest))
  );
}
