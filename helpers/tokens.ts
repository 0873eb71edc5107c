const fixedColors = {
  /** A filled control, and the text on it. */
  accentFill: '#FFB020',
  onAccentFill: '#1A1200',
  /** Swipe actions, and the text on them. */
  dangerFill: '#C93028',
  dataFill: '#0065A3',
  onFill: '#FFFFFF',
  /** The top bar, tab bar and tool bars are black in every theme. */
  bar: '#000000',
  barText: '#FFFFFF',
  barTextMuted: '#9BA1AC',
  scrim: '#000000A6',
};

export const darkColors = {
  ...fixedColors,
  background: '#0B0C0E',
  surface: '#16181C',
  surfaceRaised: '#22252C',
  border: '#2C3038',
  text: '#F3F4F6',
  textMuted: '#9BA1AC',
  accent: '#FFB020',
  data: '#4CC2FF',
  success: '#3DDC84',
  warning: '#FF8F4D',
  danger: '#FF6259',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
export type Tone = 'accent' | 'data' | 'success' | 'warning' | 'danger';

export const lightColors: Colors = {
  ...fixedColors,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E8EAEE',
  border: '#D8DBE1',
  text: '#14161A',
  textMuted: '#596070',
  accent: '#8F5600',
  data: '#0065A3',
  success: '#0A7339',
  warning: '#A84300',
  danger: '#BF261E',
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const CORNER_RADIUS = 12;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
/** Forms and text stop growing at this width on a tablet. */
export const READABLE_WIDTH = 640;

/** Returns a #RRGGBB color with an opacity in 0..1. The default keeps text of that color readable on it. */
export function applyOpacity(color: string, opacity = 0.12): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
