import {isAdditiveColor} from '../fixtures/attributes';
import type {PaletteKind} from './records';

export type AttributeGroup = 'intensity' | PaletteKind | 'control';

// Some exporters number their dimmers.
const DIMMER_PATTERN = /^Dimmer ?\d*$/i;
const INDIRECT_EMITTER_PATTERN =
  /^(ColorRGB_(Red|Green|Blue)|(HSB|CIE)_Brightness)$/;
const UNNAMED_PATTERN = /^Channel\d+$/;
// Many files leave Snap unset on channels that select one of several things.
const SELECTOR_PATTERN =
  /^(Color|Gobo|Prism|AnimationWheel|Effects)\d*$|Shutter|Strobe|Macro|Mode|Select|Control|Function|Spin|Rotate/i;

/** The first match decides. */
const GROUP_PATTERNS: [AttributeGroup, RegExp][] = [
  ['intensity', DIMMER_PATTERN],
  ['control', /Reset|Control|Mode|MSpeed|Curve/i],
  ['position', /^(Pan|Tilt|XYZ_|Rot_)/i],
  ['color', /^(Colou?r|CT[OCB]|CCT|Tint|HSB_|CIE_|Gel)/i],
  [
    'beam',
    /^(Shutter|Strobe|Gobo|Animation|Prism|Effects|Zoom|Focus|Iris|Frost|Blade|Shaper|Beam|Pattern)/i,
  ],
];

export function getAttributeGroup(attribute: string): AttributeGroup {
  const match = GROUP_PATTERNS.find(([, pattern]) => pattern.test(attribute));
  return match?.[0] ?? 'control';
}

/** True when the attribute gives light by itself on a fixture with no dimmer. */
export function isEmitter(attribute: string): boolean {
  return isAdditiveColor(attribute) || INDIRECT_EMITTER_PATTERN.test(attribute);
}

/** True for a channel that is known only by its number, and so may be an intensity. */
export function isUnnamed(attribute: string): boolean {
  return UNNAMED_PATTERN.test(attribute);
}

export function isSelector(attribute: string): boolean {
  return SELECTOR_PATTERN.test(attribute);
}
