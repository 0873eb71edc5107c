import clamp from 'lodash-es/clamp';
import {interpolatePairs} from '../math/interpolate';
import type {ModeLayout, Parameter} from './ModeLayout';
import type {FixtureLevels} from './records';

/** Red, green and blue, each in 0..1. */
export type Rgb = readonly [number, number, number];

export const MIN_WHITE_KELVIN = 2700;
export const MAX_WHITE_KELVIN = 6500;
const WARMEST_WHITE: Rgb = [1, 0.66, 0.34];
const KELVIN_NAME_PATTERN = /(\d{4,5}) ?K\b/i;

/** The attributes that carry one component of an RGB color. */
export const PRIMARY_ATTRIBUTES = new Map([
  ['ColorAdd_R', {componentIndex: 0, isSubtractive: false}],
  ['ColorAdd_G', {componentIndex: 1, isSubtractive: false}],
  ['ColorAdd_B', {componentIndex: 2, isSubtractive: false}],
  ['ColorRGB_Red', {componentIndex: 0, isSubtractive: false}],
  ['ColorRGB_Green', {componentIndex: 1, isSubtractive: false}],
  ['ColorRGB_Blue', {componentIndex: 2, isSubtractive: false}],
  ['ColorSub_C', {componentIndex: 0, isSubtractive: true}],
  ['ColorSub_M', {componentIndex: 1, isSubtractive: true}],
  ['ColorSub_Y', {componentIndex: 2, isSubtractive: true}],
]);
const WHITE_ATTRIBUTES = ['ColorAdd_W', 'ColorAdd_WW', 'ColorAdd_CW'];
const TEMPERATURE_ATTRIBUTES = ['CTC', 'CCT', 'CTO'];

export function canMixColor({parametersByName}: ModeLayout): boolean {
  return [...PRIMARY_ATTRIBUTES.keys()].some(name =>
    parametersByName.has(name),
  );
}

function hasWarmAndCool({parametersByName}: ModeLayout): boolean {
  return (
    parametersByName.has('ColorAdd_WW') && parametersByName.has('ColorAdd_CW')
  );
}

function findTemperatureParameter(layout: ModeLayout): Parameter | undefined {
  return TEMPERATURE_ATTRIBUTES.flatMap(
    name => layout.parametersByName.get(name) ?? [],
  )[0];
}

export function canMixWhite(layout: ModeLayout): boolean {
  return (
    canMixColor(layout) ||
    hasWarmAndCool(layout) ||
    findTemperatureParameter(layout) !== undefined
  );
}

/** Returns the color at full brightness. hue and saturation are in 0..1. */
export function convertHueToRgb(hue: number, saturation: number): Rgb {
  function getComponent(sectorOffset: number) {
    const sector = (sectorOffset + hue * 6) % 6;
    return 1 - saturation * clamp(Math.min(sector, 4 - sector), 0, 1);
  }
  return [getComponent(5), getComponent(3), getComponent(1)];
}

/** The inverse of convertHueToRgb, whatever the brightness. */
export function convertRgbToHue([red, green, blue]: Rgb) {
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (chroma === 0) {
    return {hue: 0, saturation: 0};
  }
  let sector = (red - green) / chroma + 4;
  if (max === red) {
    sector = ((green - blue) / chroma + 6) % 6;
  } else if (max === green) {
    sector = (blue - red) / chroma + 2;
  }
  return {hue: sector / 6, saturation: chroma / max};
}

/** Reads the color of the first cell from levels, which are by parameter index. */
export function getMixedColor(layout: ModeLayout, levels: number[]): Rgb {
  const color: [number, number, number] = [1, 1, 1];
  PRIMARY_ATTRIBUTES.forEach(({componentIndex, isSubtractive}, name) => {
    const parameter = layout.parametersByName.get(name)?.[0];
    if (parameter) {
      const level = levels[parameter.index];
      color[componentIndex] = isSubtractive ? 1 - level : level;
    }
  });
  return color;
}

/** White emitters add the unsaturated part of color, and other emitters go out. */
export function getColorLevels(layout: ModeLayout, color: Rgb): FixtureLevels {
  const levels: Record<string, number> = {};
  if (!canMixColor(layout)) {
    return levels;
  }
  layout.parametersByName.forEach(([{isEmitter}], name) => {
    const primary = PRIMARY_ATTRIBUTES.get(name);
    if (primary) {
      const component = color[primary.componentIndex];
      levels[name] = primary.isSubtractive ? 1 - component : component;
    } else if (isEmitter) {
      levels[name] = WHITE_ATTRIBUTES.includes(name) ? Math.min(...color) : 0;
    }
  });
  return levels;
}

/** Interpolates between ranges named like "3200K". Returns null with fewer than two. */
function findCalibratedLevel(parameter: Parameter, kelvin: number) {
  const pairs = parameter.definition.ranges
    .flatMap(({name, from}): [number, number][] => {
      const match = KELVIN_NAME_PATTERN.exec(name);
      return match ? [[Number(match[1]), from / parameter.maxValue]] : [];
    })
    .sort(([firstKelvin], [secondKelvin]) => firstKelvin - secondKelvin);
  return pairs.length < 2 ? null : interpolatePairs(pairs, kelvin);
}

/** Returns 0 at MIN_WHITE_KELVIN and 1 at MAX_WHITE_KELVIN. */
function getCoolness(kelvin: number): number {
  return (kelvin - MIN_WHITE_KELVIN) / (MAX_WHITE_KELVIN - MIN_WHITE_KELVIN);
}

/** Returns an uncalibrated mix for a white in MIN_WHITE_KELVIN..MAX_WHITE_KELVIN. */
export function getWhiteColor(kelvin: number): Rgb {
  const [red, green, blue] = WARMEST_WHITE.map(
    component => component + (1 - component) * getCoolness(kelvin),
  );
  return [red, green, blue];
}

/** Uses the fixture's temperature control or white emitters if it has them, and otherwise mixes the white. */
export function getWhiteLevels(
  layout: ModeLayout,
  kelvin: number,
): FixtureLevels {
  const coolness = getCoolness(kelvin);
  const temperature = findTemperatureParameter(layout);
  if (temperature) {
    return {
      ...getColorLevels(layout, [1, 1, 1]),
      [temperature.name]:
        findCalibratedLevel(temperature, kelvin) ??
        (temperature.name === 'CTO' ? 1 - coolness : coolness),
    };
  }
  if (hasWarmAndCool(layout)) {
    return {
      ...getColorLevels(layout, [0, 0, 0]),
      ColorAdd_WW: Math.min(1, 2 * (1 - coolness)),
      ColorAdd_CW: Math.min(1, 2 * coolness),
    };
  }
  return getColorLevels(layout, getWhiteColor(kelvin));
}

export function formatRgb(color: Rgb): string {
  return `rgb(${color.map(component => Math.round(component * 255)).join(', ')})`;
}
