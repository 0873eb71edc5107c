/** The numbers that a level of 0..1 is shown and typed as. */
export interface LevelScale {
  min: number;
  max: number;
  unit: string;
}

export const PERCENT_SCALE: LevelScale = {min: 0, max: 100, unit: '%'};

export function getScaleValue(level: number, {min, max}: LevelScale): number {
  return Math.round(min + level * (max - min));
}

export function getScaleLevel(value: number, {min, max}: LevelScale): number {
  return (value - min) / (max - min);
}

export function formatScaleValue(level: number, scale: LevelScale): string {
  return `${getScaleValue(level, scale)}${scale.unit}`;
}
