import {PRIMARY_ATTRIBUTES} from './colorMix';
import type {ModeLayout, Parameter} from './ModeLayout';

const OPEN_SHUTTER_PATTERN = /^(shutter |led )?(open|on)\b/i;

function getLocateLevel(parameter: Parameter, defaultLevel: number): number {
  const {name, definition, maxValue} = parameter;
  if (parameter.group === 'intensity') {
    return 1;
  }
  if (parameter.group === 'control') {
    return defaultLevel;
  }
  if (name === 'Pan' || name === 'Tilt') {
    return 0.5;
  }
  const primary = PRIMARY_ATTRIBUTES.get(name);
  if (primary) {
    return primary.isSubtractive ? 0 : 1;
  }
  if (definition.highlightValue !== null) {
    return definition.highlightValue / maxValue;
  }
  if (name.startsWith('Shutter')) {
    const openRange = definition.ranges.find(range =>
      OPEN_SHUTTER_PATTERN.test(range.name),
    );
    return openRange ? openRange.from / maxValue : defaultLevel;
  }
  return parameter.isEmitter && name !== 'ColorAdd_UV' ? 1 : defaultLevel;
}

/** Returns levels by parameter index for open white at full, centered. */
export function computeLocateLevels(layout: ModeLayout): number[] {
  return layout.parameters.map(parameter =>
    getLocateLevel(parameter, layout.defaultLevels[parameter.index]),
  );
}
