import {isToScale} from '../../domain/plot/scale';
import type {Scene} from '../../domain/plot/Scene';
import type {SheetOptions} from '../../domain/plot/sheet/drawSheets';
import {
  layOutSheet,
  listFittingDenominators,
} from '../../domain/plot/sheet/sheetLayout';
import type {LengthUnit} from '../../domain/units/length';
import {getPageSize, type PaperName} from '../pdf/paperSizes';

/** From smallest to largest. */
export const PAPER_SERIES: Record<LengthUnit, PaperName[]> = {
  meters: ['A4', 'A3', 'A2', 'A1', 'A0'],
  feet: ['Letter', 'Tabloid', 'Arch C', 'Arch D', 'Arch E'],
};
/** At a smaller scale, a unit number no longer fits its symbol at a readable size. */
const MAX_READABLE_DENOMINATOR = 50;

export interface PaperChoice extends SheetOptions {
  paperName: PaperName;
  /** The standard scales that fit this paper, largest first. */
  denominators: number[];
}

/** Uses the largest standard scale that fits the paper. */
export function choosePaper(scene: Scene, paperName: PaperName): PaperChoice {
  const [width, height] = getPageSize(paperName, 'landscape');
  const pageSize = {width, height};
  const denominators = listFittingDenominators(
    scene,
    layOutSheet(scene, pageSize),
  );
  return {
    paperName,
    pageSize,
    denominators,
    denominator: denominators[0] ?? null,
  };
}

/** Picks the smallest sheet, from crew size upwards, that holds the plot at a readable scale. */
export function chooseDefaultPaper(scene: Scene): PaperChoice {
  const [, crewPaper, ...largerPapers] = PAPER_SERIES[scene.context.lengthUnit];
  let choice = choosePaper(scene, crewPaper);
  for (const paperName of isToScale(scene.plot) ? largerPapers : []) {
    const denominator = choice.denominator ?? Infinity;
    if (denominator <= MAX_READABLE_DENOMINATOR) {
      break;
    }
    const largerChoice = choosePaper(scene, paperName);
    if ((largerChoice.denominator ?? Infinity) < denominator) {
      choice = largerChoice;
    }
  }
  return choice;
}
