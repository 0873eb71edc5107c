export const POINTS_PER_MILLIMETER = 72 / 25.4;

interface Pen {
  /** The printed width. 0 draws no outline. */
  widthMm: number;
  dashMm?: number[];
  fill?: 'paper' | 'ink';
}

/** In drawing order, from back to front within a layer. */
const pens = {
  grid: {widthMm: 0.25},
  wall: {widthMm: 0.35, fill: 'ink'},
  mask: {widthMm: 0, fill: 'paper'},
  centerLine: {widthMm: 0.25, dashMm: [6, 1.5, 1.5, 1.5]},
  plasterLine: {widthMm: 0.25, dashMm: [2.5, 1.5]},
  lacing: {widthMm: 0.18},
  chord: {widthMm: 0.35},
  pipe: {widthMm: 0.35, fill: 'ink'},
  dmx: {widthMm: 0.35},
  ethernet: {widthMm: 0.3, dashMm: [3, 1]},
  fiber: {widthMm: 0.3, dashMm: [0.4, 0.9]},
  power: {widthMm: 0.3, dashMm: [4, 1, 0.4, 1]},
  multicable: {widthMm: 0.5, dashMm: [4, 1.2, 0.3, 1.2, 0.3, 1.2]},
  feeder: {widthMm: 0.8},
  dashed: {widthMm: 0.22, dashMm: [1, 0.9]},
  body: {widthMm: 0.5, fill: 'paper'},
  detail: {widthMm: 0.25},
  solid: {widthMm: 0.1, fill: 'ink'},
  container: {widthMm: 0.25, fill: 'paper'},
  border: {widthMm: 0.7},
} satisfies Record<string, Pen>;

export type PenName = keyof typeof pens;
export const PENS: Record<PenName, Pen> = pens;
export const PEN_NAMES = Object.keys(pens) as PenName[];

export const INKS = [
  'grid',
  'venue',
  'structure',
  'data',
  'network',
  'power',
  'primary',
  'warning',
  'selected',
] as const;
export type Ink = (typeof INKS)[number];

/** #RRGGBB colors. */
export type Palette = Record<Ink | 'paper', string>;

/** Every export is dark on white, whatever the theme. */
export const PRINT_PALETTE: Palette = {
  paper: '#FFFFFF',
  grid: '#E4E4E4',
  venue: '#9A9A9A',
  structure: '#484848',
  data: '#0057A8',
  network: '#00703C',
  power: '#B34700',
  primary: '#000000',
  warning: '#C00000',
  selected: '#000000',
};
