import catalog from './catalog.json';

export type GelCategory =
  | 'blue'
  | 'orange'
  | 'straw'
  | 'orangeNeutral'
  | 'plusGreen'
  | 'minusGreen'
  | 'neutral'
  | 'diffusion'
  | 'scrim'
  | 'custom';

/** Anything in front of a light: a color filter, diffusion or a scrim. */
export interface Gel {
  /** For a branded gel, its catalog number with the brand's initial, such as L201. */
  id: string;
  brand: 'LEE' | 'Rosco' | null;
  name: string;
  category: GelCategory;
  /** The fraction of light that passes. */
  transmission: number;
  /** Positive is warmer. Null when the gel shifts color by an unpublished amount. */
  miredShift: number | null;
}

export const GELS = catalog as Gel[];

/** Keeps the order and repeats of ids, and leaves out any that is not in gels. */
export function findGels(
  ids: readonly string[],
  gels: readonly Gel[] = GELS,
): Gel[] {
  return ids.flatMap(id => gels.find(gel => gel.id === id) ?? []);
}

export function getGelTitle({id, brand, name}: Gel): string {
  return brand ? `${id} ${name}` : name;
}

export function getTotalTransmission(gels: readonly Gel[]): number {
  return gels.reduce((total, gel) => total * gel.transmission, 1);
}

/** An unpublished shift is left out. */
export function getTotalMiredShift(gels: readonly Gel[]): number {
  return gels.reduce((total, gel) => total + (gel.miredShift ?? 0), 0);
}

export function getStopLoss(transmission: number): number {
  return Math.log2(1 / transmission);
}
