import type {DmxAddress} from '../patch/address';
import {createRecordFields, type StoredRecord} from '../records/StoredRecord';

export const MAX_DMX = 255;
export const MAX_READING = 10_000_000;

export const CURVE_TARGETS = ['linear', 'squareLaw', 'sCurve'] as const;
export type CurveTarget = (typeof CURVE_TARGETS)[number];

export const READING_UNITS = ['lx', 'fc', 'cd/m²', 'K', '%'] as const;

export interface CurvePoint {
  /** An integer in 0..MAX_DMX. */
  dmx: number;
  /** 0..MAX_READING, in the curve's unit. */
  reading: number;
}

export interface Curve extends StoredRecord {
  name: string;
  /** Null when the curve is for a plain channel. */
  fixtureTypeId: string | null;
  modeName: string;
  /** The attribute that was measured, such as Dimmer. */
  parameter: string;
  unit: string;
  target: CurveTarget;
  /** The start address that levels are sent to. Null when another console sets them. */
  address: DmxAddress | null;
  /** Ascending by dmx, with each level at most once. */
  points: CurvePoint[];
}

export function createCurve(
  fields: Pick<Curve, 'name'> & Partial<Curve>,
): Curve {
  return {
    ...createRecordFields(),
    fixtureTypeId: null,
    modeName: '',
    parameter: 'Dimmer',
    unit: READING_UNITS[0],
    target: 'linear',
    address: null,
    points: [],
    ...fields,
  };
}

/** Replaces the reading at dmx. Null removes it. */
export function setReading(
  points: readonly CurvePoint[],
  dmx: number,
  reading: number | null,
): CurvePoint[] {
  const others = points.filter(point => point.dmx !== dmx);
  return reading === null
    ? others
    : [...others, {dmx, reading}].sort((a, b) => a.dmx - b.dmx);
}
