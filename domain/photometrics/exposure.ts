/** The marked apertures, one stop apart. */
const STOP_MARKS = [0.7, 1, 1.4, 2, 2.8, 4, 5.6, 8, 11, 16, 22, 32, 45, 64, 90];

/** Incident meter calibration constants, in lux seconds. */
export const METER_CONSTANTS = {flat: 250, footCandleTable: 269.1, dome: 340};

export interface Exposure {
  iso: number;
  framesPerSecond: number;
  shutterAngleDeg: number;
  meterConstant: number;
}

export function getExposureSeconds({
  shutterAngleDeg,
  framesPerSecond,
}: Exposure): number {
  return shutterAngleDeg / (360 * framesPerSecond);
}

export function getFNumber(lux: number, exposure: Exposure): number {
  return Math.sqrt(
    (lux * exposure.iso * getExposureSeconds(exposure)) /
      exposure.meterConstant,
  );
}

export function getRequiredLux(fNumber: number, exposure: Exposure): number {
  return (
    (exposure.meterConstant * fNumber ** 2) /
    (exposure.iso * getExposureSeconds(exposure))
  );
}

/** Returns the f-number that a mark stands for: 5.6 is 4√2. */
export function getExactFNumber(mark: number): number {
  return Math.SQRT2 ** (STOP_MARKS.indexOf(mark) - 1);
}

/** Returns the mark below fNumber and the tenths of a stop above it, as a meter shows them. Null off the scale. */
export function getMeterStop(
  fNumber: number,
): {mark: number; tenths: number} | null {
  const tenthsAboveFirstMark = Math.round(20 * Math.log2(fNumber)) + 10;
  const mark = STOP_MARKS[Math.floor(tenthsAboveFirstMark / 10)];
  return mark ? {mark, tenths: tenthsAboveFirstMark % 10} : null;
}
