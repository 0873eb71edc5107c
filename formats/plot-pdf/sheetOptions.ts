import minBy from 'lodash-es/minBy';
import type {SheetOptions} from '../../domain/plot/sheet/drawSheets';
import type {Plan} from '../../domain/plot/sheet/Plan';
import {
  layOutSheet,
  listFittingDenominators,
} from '../../domain/plot/sheet/sheetLayout';
import type {LengthUnit} from '../../domain/units/length';
import {getPageSize, type Orientation, type PaperName} from '../pdf/paperSizes';

/** From smallest to largest. */
export const PAPER_SERIES: Record<LengthUnit, PaperName[]> = {
  meters: ['A4', 'A3', 'A2', 'A1', 'A0'],
  feet: ['Letter', 'Tabloid', 'Arch C', 'Arch D', 'Arch E'],
};

/** In order of preference. */
export const ORIENTATIONS: Orientation[] = ['landscape', 'portrait'];

/** At a smaller scale, a unit number no longer fits its symbol at a readable size. */
const MAX_READABLE_DENOMINATOR = 50;

export interface SheetChoice extends SheetOptions {
  paperName: PaperName;
  orientation: Orientation;
  /** The standard scales that fit this sheet, largest first. */
  denominators: number[];
}

export type SheetRequest = Partial<
  Pick<SheetChoice, 'paperName' | 'orientation' | 'denominator'>
>;

/** Uses the largest standard scale that fits. */
function fitSheet(
  plan: Plan,
  paperName: PaperName,
  orientation: Orientation,
): SheetChoice {
  const [width, height] = getPageSize(paperName, orientation);
  const pageSize = {width, height};
  const denominators = listFittingDenominators(
    plan.scene,
    layOutSheet(plan, pageSize),
  );
  return {
    paperName,
    orientation,
    pageSize,
    denominators,
    denominator: denominators[0] ?? null,
  };
}

/**
 * Completes request with the smallest sheet, from A3 or Tabloid upwards, that
 * holds the plan at a readable scale, or else at the largest scale.
 */
export function chooseSheet(
  plan: Plan,
  {paperName, orientation, denominator}: SheetRequest = {},
): SheetChoice {
  const paperNames = paperName
    ? [paperName]
    : PAPER_SERIES[plan.scene.context.lengthUnit].slice(1);
  const orientations = orientation ? [orientation] : ORIENTATIONS;
  const sheet = minBy(
    paperNames.flatMap(name =>
      orientations.map(other => fitSheet(plan, name, other)),
    ),
    candidate =>
      Math.max(candidate.denominator ?? Infinity, MAX_READABLE_DENOMINATOR),
  )!;
  return denominator === undefined ? sheet : {...sheet, denominator};
}
