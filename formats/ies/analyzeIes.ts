import max from 'lodash-es/max';
import type {LightOutput} from '../../domain/photometrics/LightOutput';
import {IesError, type IesFile} from './readIes';
import {
  getAxialCandela,
  getSections,
  measureWidthDeg,
  type Section,
} from './sections';

const BEAM_FRACTION = 0.5;
const FIELD_FRACTION = 0.1;

export interface IesAnalysis {
  /** Empty when the file has no keywords. */
  name: string;
  detail: string;
  output: LightOutput & {candela: number};
  sections: [Section, Section];
}

/** Returns the diameter of a round opening, or the diagonal of a rectangular one. */
function getSizeMeters(dimensionsMeters: number[]): number | undefined {
  const isRound = dimensionsMeters.some(dimension => dimension < 0);
  return (
    (isRound
      ? Math.max(...dimensionsMeters.map(Math.abs))
      : Math.hypot(...dimensionsMeters)) || undefined
  );
}

export function analyzeIes(file: IesFile): IesAnalysis {
  const candela = max(file.candelaRows.map(row => max(row))) ?? 0;
  if (candela <= 0 || !Number.isFinite(candela)) {
    throw new IesError(
      'noLight',
      `peak intensity must be positive, got ${candela}`,
    );
  }
  const sections = getSections(file, candela);
  const [mainSection, crossSection] = sections;
  const listKeywords = (...names: string[]) =>
    names.map(name => file.keywords.get(name)).filter(Boolean);
  return {
    name: listKeywords('LUMCAT', 'LUMINAIRE').join(' '),
    detail: listKeywords('MANUFAC', 'LAMP').join(', '),
    sections,
    output: {
      candela,
      beamAngleDeg: measureWidthDeg(mainSection, BEAM_FRACTION * candela),
      fieldAngleDeg: measureWidthDeg(mainSection, FIELD_FRACTION * candela),
      crossBeamAngleDeg: measureWidthDeg(crossSection, BEAM_FRACTION * candela),
      crossFieldAngleDeg: measureWidthDeg(
        crossSection,
        FIELD_FRACTION * candela,
      ),
      sizeMeters: getSizeMeters(file.dimensionsMeters),
      isPeakOffAxis: getAxialCandela(mainSection) < BEAM_FRACTION * candela,
    },
  };
}
