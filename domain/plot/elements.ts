import {createId} from '../records/StoredRecord';
import type {CableType} from './cableTypes';
import type {Point} from './geometry/point';
import type {RunProfileId} from './runProfiles';

// Positions are in plot units, with y growing towards the audience.

interface ElementBase {
  /** Unique within its plot. */
  id: string;
  layerId: string;
  text: string;
  /** From the element's origin to a label that the user has moved. */
  labelOffset?: Point;
}

/** What a fixture symbol holds until it is linked to a patch entry. */
export interface UnpatchedFixture {
  fixtureTypeId?: string;
  modeName?: string;
  fixtureNumber?: string;
  unitNumber?: string;
  color?: string;
  circuit?: string;
}

/** The user's own figures for a power source. */
export interface PowerSupply {
  /** Between phases when isThreePhase is set. */
  volts?: number;
  breakerAmps?: number;
  isThreePhase?: boolean;
}

export interface SymbolElement extends ElementBase, Point {
  type: 'symbol';
  /** A built-in symbol, or the id of a CustomSymbol. */
  symbolId: string;
  /** Clockwise. At 0 the symbol faces down the page. */
  rotationDeg: number;
  /** These replace the size of the symbol's definition. */
  widthMeters?: number;
  lengthMeters?: number;
  attachedRunId?: string;
  /** The distance from the start of the attached run. */
  runOffsetUnits?: number;
  /** A linked symbol has no fixture field and an empty text. */
  patchEntryId?: string;
  fixture?: UnpatchedFixture;
  deviceId?: string;
  /** These replace the figures of the fixture type. */
  weightKg?: number;
  powerWatts?: number;
  supply?: PowerSupply;
}

export const RUN_SHAPES = ['straight', 'bent', 'curved'] as const;
export type RunShape = (typeof RUN_SHAPES)[number];

export interface RunElement extends ElementBase {
  type: 'run';
  profileId: RunProfileId;
  runShape: RunShape;
  /** At least two. A curved run has three: start, a point on the arc, end. */
  points: Point[];
  trimMeters?: number;
  /** Replaces the typical self-weight of the profile. */
  kgPerMeter?: number;
}

export interface PortReference {
  elementId: string;
  portId: string;
}

export const CABLE_ROUTES = ['curved', 'straight', 'elbow'] as const;
export type CableRoute = (typeof CABLE_ROUTES)[number];

export interface CableEnd extends Point {
  port?: PortReference;
}

export interface CableElement extends ElementBase {
  type: 'cable';
  cableType: CableType;
  route: CableRoute;
  points: [CableEnd, CableEnd];
  /** From the midpoint of the ends to a point that the user has routed it through. */
  bendOffset?: Point;
  /** Drops and risers, which a plan does not show. */
  verticalMeters?: number;
}

export const LABEL_SIZES = ['small', 'medium', 'large'] as const;
export type LabelSize = (typeof LABEL_SIZES)[number];

export interface LabelElement extends ElementBase, Point {
  type: 'label';
  size: LabelSize;
}

export type PlotElement =
  SymbolElement | RunElement | CableElement | LabelElement;

type Fields<Element, Key extends keyof Element> = Pick<Element, Key> &
  Partial<Element>;

/** addElements assigns a layer to an element whose layerId is empty. */
function createElementBase(): ElementBase {
  return {id: createId(), layerId: '', text: ''};
}

export function createSymbol(
  fields: Fields<SymbolElement, 'symbolId' | 'x' | 'y'>,
): SymbolElement {
  return {...createElementBase(), type: 'symbol', rotationDeg: 0, ...fields};
}

export function createRun(fields: Fields<RunElement, 'points'>): RunElement {
  return {
    ...createElementBase(),
    type: 'run',
    profileId: 'pipe',
    runShape: fields.points.length > 2 ? 'bent' : 'straight',
    ...fields,
  };
}

export function createCable(
  fields: Fields<CableElement, 'points'>,
): CableElement {
  return {
    ...createElementBase(),
    type: 'cable',
    cableType: 'dmx',
    route: 'curved',
    ...fields,
  };
}

export function createLabel(
  fields: Fields<LabelElement, 'text' | 'x' | 'y'>,
): LabelElement {
  return {...createElementBase(), type: 'label', size: 'medium', ...fields};
}

export function isSymbol(element: PlotElement): element is SymbolElement {
  return element.type === 'symbol';
}

export function isRun(element: PlotElement): element is RunElement {
  return element.type === 'run';
}

export function isCable(element: PlotElement): element is CableElement {
  return element.type === 'cable';
}

/** Returns the point that labelOffset is measured from. */
export function getElementOrigin(element: PlotElement): Point {
  return 'points' in element ? element.points[0] : element;
}
