import {
  createId,
  createRecordFields,
  type StoredRecord,
} from '../records/StoredRecord';
import type {PlotElement} from './elements';

export const PLOT_KINDS = ['lighting', 'network', 'power'] as const;
export type PlotKind = (typeof PLOT_KINDS)[number];

export const LABEL_FIELDS = [
  'fixtureNumber',
  'address',
  'circuit',
  'unitNumber',
  'color',
  'purpose',
  'type',
  'mode',
  'power',
  'ipAddress',
  'runLength',
  'runWeight',
  'cableLength',
] as const;
export type LabelField = (typeof LABEL_FIELDS)[number];

export interface Layer {
  id: string;
  name: string;
  isHidden: boolean;
  isLocked: boolean;
}

/** Where the background image lies, in plot units. */
export interface Background {
  x: number;
  y: number;
  width: number;
  height: number;
  /** 0..1 */
  opacity: number;
  isLocked: boolean;
}

export interface Plot extends StoredRecord {
  name: string;
  kind: PlotKind;
  showId: string | null;
  /** Null until a scale is set. Read it with getMetersPerUnit. */
  scaleMetersPerUnit: number | null;
  /** True when the plot came from a scan or an MVR file, which fixes its scale. */
  hasRealUnits: boolean;
  /** True when the elements were traced over a background that was removed before a scale was set. */
  isUnscaledTracing?: boolean;
  /** From back to front. Never empty. */
  layers: Layer[];
  elements: PlotElement[];
  labelFields: LabelField[];
  /** A JPEG file. Null exactly when background is null. */
  backgroundFilePath: string | null;
  background: Background | null;
  /** Printed in the title block. */
  drafter: string;
  contact: string;
  notes: string;
}

export interface CustomSymbol extends StoredRecord {
  name: string;
  /** SVG path data that spans -500..500 on both axes. */
  svg: string;
  widthMeters: number;
  lengthMeters: number;
}

const DEFAULT_LAYER_NAMES: Record<PlotKind, string[]> = {
  lighting: ['Venue', 'Rigging', 'Cables', 'Fixtures', 'Notes'],
  network: ['Cables', 'Devices', 'Notes'],
  power: ['Venue', 'Cables', 'Devices', 'Fixtures', 'Notes'],
};

export const LABEL_PRESETS = {
  theatre: ['fixtureNumber', 'unitNumber', 'color', 'purpose', 'runLength'],
  touring: ['fixtureNumber', 'address', 'runLength', 'runWeight'],
  film: ['fixtureNumber', 'address', 'type', 'purpose'],
  power: ['fixtureNumber', 'purpose', 'circuit', 'power', 'cableLength'],
} satisfies Record<string, LabelField[]>;

const DEFAULT_LABEL_FIELDS: Record<PlotKind, LabelField[]> = {
  lighting: LABEL_PRESETS.theatre,
  network: ['fixtureNumber', 'purpose', 'ipAddress'],
  power: LABEL_PRESETS.power,
};

export function createLayer(name: string): Layer {
  return {id: createId(), name, isHidden: false, isLocked: false};
}

export function createPlot(fields: Pick<Plot, 'name'> & Partial<Plot>): Plot {
  const kind = fields.kind ?? 'lighting';
  return {
    ...createRecordFields(),
    kind,
    showId: null,
    scaleMetersPerUnit: null,
    hasRealUnits: false,
    layers: DEFAULT_LAYER_NAMES[kind].map(createLayer),
    elements: [],
    labelFields: DEFAULT_LABEL_FIELDS[kind],
    backgroundFilePath: null,
    background: null,
    drafter: '',
    contact: '',
    notes: '',
    ...fields,
  };
}
