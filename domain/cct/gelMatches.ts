import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import {
  GELS,
  getTotalMiredShift,
  getTotalTransmission,
  type Gel,
} from '../gels/gels';
import {applyMiredShift, MAX_KELVIN, MIN_KELVIN} from './colorTemperature';

/** Half of the weakest gel's shift. */
export const NEGLIGIBLE_MIRED_SHIFT = 6;
const MAX_MATCH_COUNT = 3;

/** Gels with a published, non-zero shift. */
export function listCorrectionGels(): Gel[] {
  return GELS.filter(gel => gel.miredShift);
}

/** Returns the stacks nearest to miredShift, best first. A pair is offered only if it beats every single sheet. */
export function findGelMatches(
  miredShift: number,
  brand: Gel['brand'],
): {singles: Gel[][]; pairs: Gel[][]} {
  if (Math.abs(miredShift) < NEGLIGIBLE_MIRED_SHIFT) {
    return {singles: [], pairs: []};
  }
  const categories = miredShift < 0 ? ['blue'] : ['orange', 'straw'];
  const gels = GELS.filter(
    gel => gel.brand === brand && categories.includes(gel.category),
  );
  const getError = (stack: Gel[]) =>
    Math.abs(getTotalMiredShift(stack) - miredShift);

  function selectNearest(stacks: Gel[][]): Gel[][] {
    const ranked = sortBy(
      stacks,
      getError,
      stack => -getTotalTransmission(stack),
    );
    return uniqBy(
      ranked,
      stack => `${stack[0].category} ${getTotalMiredShift(stack)}`,
    ).slice(0, MAX_MATCH_COUNT);
  }

  const singles = selectNearest(gels.map(gel => [gel]));
  const pairs = gels.flatMap((first, index) =>
    gels
      .slice(index)
      .filter(second => second.category === first.category)
      .map(second => [first, second]),
  );
  return {
    singles,
    pairs: selectNearest(
      pairs.filter(pair => getError(pair) < getError(singles[0])),
    ),
  };
}

/** Returns whole kelvin, or null outside the calculator's range. */
export function getResultKelvin(
  sourceKelvin: number,
  gels: readonly Gel[],
): number | null {
  const kelvin = applyMiredShift(sourceKelvin, getTotalMiredShift(gels));
  return kelvin !== null && kelvin >= MIN_KELVIN && kelvin <= MAX_KELVIN
    ? Math.round(kelvin)
    : null;
}
