import type {Parameter} from '../../../domain/console/ModeLayout';
import type {Colors} from '../../../helpers/tokens';

const LIGHT_COLORS: [RegExp, string][] = [
  [/_(R|DR|Red)$/, '#FF6259'],
  [/_(G|Green)$/, '#3DDC84'],
  [/_(B|Blue)$/, '#4C8DFF'],
  [/_(C|Cyan)$/, '#2BD2E6'],
  [/_(M|Magenta)$/, '#F05CE0'],
  [/_(Y|Yellow)$/, '#F2D630'],
  [/_(RY|WW)$|^CTO$/, '#FFA24D'],
  [/_GY$/, '#B4E33D'],
  [/_(UV|I|BM)$/, '#9A6BFF'],
];

/** Returns the color of the light that a parameter mixes, or a theme color for any other. */
export function getFaderColor(
  parameter: Parameter | undefined,
  colors: Colors,
): string {
  if (parameter?.group === 'intensity') {
    return colors.accentFill;
  }
  if (parameter?.group !== 'color') {
    return colors.data;
  }
  const match = LIGHT_COLORS.find(([pattern]) => pattern.test(parameter.name));
  return match?.[1] ?? (parameter.isEmitter ? colors.text : colors.data);
}
