export const MIN_KELVIN = 1000;
export const MAX_KELVIN = 20000;

export function convertKelvinToMired(kelvin: number): number {
  return 1e6 / kelvin;
}

export function convertMiredToKelvin(mired: number): number {
  return 1e6 / mired;
}

/** Positive is warmer. */
export function getMiredShift(
  sourceKelvin: number,
  targetKelvin: number,
): number {
  return (
    convertKelvinToMired(targetKelvin) - convertKelvinToMired(sourceKelvin)
  );
}

/** Returns null when the shift reaches zero mired, which is bluer than any color temperature. */
export function applyMiredShift(
  sourceKelvin: number,
  miredShift: number,
): number | null {
  const mired = convertKelvinToMired(sourceKelvin) + miredShift;
  return mired > 0 ? convertMiredToKelvin(mired) : null;
}
