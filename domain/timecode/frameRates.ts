export const FRAME_RATE_NAMES = [
  '23.976',
  '24',
  '25',
  '29.97DF',
  '29.97',
  '30',
] as const;

export type FrameRateName = (typeof FRAME_RATE_NAMES)[number];

export interface FrameRate {
  name: FrameRateName;
  /** Frame labels run from 0 to labelCount - 1. */
  labelCount: number;
  /** Frames per second as an exact ratio. */
  numerator: number;
  denominator: number;
  isDropFrame: boolean;
}

function defineFrameRate(
  name: FrameRateName,
  labelCount: number,
  denominator: 1000 | 1001,
): FrameRate {
  return {
    name,
    labelCount,
    numerator: labelCount * 1000,
    denominator,
    isDropFrame: name === '29.97DF',
  };
}

export const FRAME_RATES: Record<FrameRateName, FrameRate> = {
  '23.976': defineFrameRate('23.976', 24, 1001),
  '24': defineFrameRate('24', 24, 1000),
  '25': defineFrameRate('25', 25, 1000),
  '29.97DF': defineFrameRate('29.97DF', 30, 1001),
  '29.97': defineFrameRate('29.97', 30, 1001),
  '30': defineFrameRate('30', 30, 1000),
};

export function getFramesPerSecond({
  numerator,
  denominator,
}: FrameRate): number {
  return numerator / denominator;
}
