import {MAX_KELVIN, MIN_KELVIN} from '../../domain/cct/colorTemperature';

/** An impression of each temperature on a screen whose white is about 6500 K. */
export const KELVIN_COLORS = {
  1000: '#FF3800',
  1900: '#FF8300',
  2700: '#FFA957',
  3200: '#FFBB78',
  4300: '#FFD7B1',
  5600: '#FFEEE3',
  6500: '#FFF9FD',
  10000: '#CCDBFF',
  20000: '#9DBDFF',
};

/** Returns a position in 0..1 on the logarithmic scale. */
export function getScaleFraction(kelvin: number): number {
  return Math.log(kelvin / MIN_KELVIN) / Math.log(MAX_KELVIN / MIN_KELVIN);
}

export function getScaleKelvin(fraction: number): number {
  return MIN_KELVIN * (MAX_KELVIN / MIN_KELVIN) ** fraction;
}
