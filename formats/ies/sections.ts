import {interpolatePairs} from '../../domain/math/interpolate';
import type {IesFile} from './readIes';

export interface SectionPoint {
  /** From the fixture's axis. */
  angleDeg: number;
  candela: number;
}

/** Intensity in one plane through the axis, by ascending angle. */
export type Section = SectionPoint[];

function createSection(angles: number[], candelas: number[]): Section {
  return angles.map((angleDeg, index) => ({
    angleDeg,
    candela: candelas[index],
  }));
}

function reflectSection(section: Section, aboutAngleDeg = 0): Section {
  return section
    .map(({angleDeg, candela}) => ({
      angleDeg: 2 * aboutAngleDeg - angleDeg,
      candela,
    }))
    .reverse();
}

/** Interpolates between rows, and uses the nearest one outside them. */
function getCandelaRow(
  {horizontalAngles, candelaRows}: IesFile,
  angleDeg: number,
): number[] {
  const index = horizontalAngles.findIndex(angle => angle >= angleDeg);
  if (index <= 0) {
    return candelaRows[index === 0 ? 0 : candelaRows.length - 1];
  }
  const fraction =
    (angleDeg - horizontalAngles[index - 1]) /
    (horizontalAngles[index] - horizontalAngles[index - 1]);
  return candelaRows[index - 1].map(
    (candela, column) =>
      candela + fraction * (candelaRows[index][column] - candela),
  );
}

/** Maps a C-plane at 0, 90, 180 or 270 degrees into the range that the file's symmetry leaves. */
function foldPlaneAngle({horizontalAngles}: IesFile, planeDeg: number): number {
  const lastAngle = horizontalAngles.at(-1);
  if (lastAngle === 90) {
    return planeDeg % 180;
  }
  if (lastAngle === 180 && planeDeg === 270) {
    return 90;
  }
  return horizontalAngles[0] === 90 && planeDeg === 0 ? 180 : planeDeg;
}

function getTypeCSection(
  file: IesFile,
  planeDeg: number,
  isUplight: boolean,
): Section {
  function getHalfSection(halfPlaneDeg: number): Section {
    const section = createSection(
      file.verticalAngles,
      getCandelaRow(file, foldPlaneAngle(file, halfPlaneDeg)),
    );
    // Vertical angles count from straight down, and an uplight's axis is at 180 degrees.
    return isUplight ? reflectSection(section, 90) : section;
  }
  return [
    ...reflectSection(getHalfSection(planeDeg + 180)),
    ...getHalfSection(planeDeg),
  ];
}

/** In types A and B, angles that start at 0 describe one half of a symmetric beam. */
function completeSection(section: Section): Section {
  return section[0].angleDeg === 0
    ? [...reflectSection(section), ...section]
    : section;
}

export function getAxialCandela(section: Section): number {
  return interpolatePairs(
    section.map(({angleDeg, candela}) => [angleDeg, candela]),
    0,
  );
}

/** Returns C0-C180 and C90-C270 for type C, and otherwise the horizontal and vertical sections. */
export function getSections(
  file: IesFile,
  peakCandela: number,
): [Section, Section] {
  const {photometricType, verticalAngles, horizontalAngles, candelaRows} = file;
  if (photometricType === 'C') {
    const peakRow = candelaRows.find(row => row.includes(peakCandela))!;
    const isUplight = verticalAngles[peakRow.indexOf(peakCandela)] > 90;
    return [
      getTypeCSection(file, 0, isUplight),
      getTypeCSection(file, 90, isUplight),
    ];
  }
  const levelCandelas = candelaRows.map(row =>
    getAxialCandela(createSection(verticalAngles, row)),
  );
  return [
    completeSection(createSection(horizontalAngles, levelCandelas)),
    completeSection(createSection(verticalAngles, getCandelaRow(file, 0))),
  ];
}

function findFirstCrossing(
  section: Section,
  threshold: number,
): number | undefined {
  const index = section.findIndex(({candela}) => candela >= threshold);
  if (index <= 0) {
    return undefined;
  }
  const [below, above] = section.slice(index - 1);
  return (
    below.angleDeg +
    ((above.angleDeg - below.angleDeg) * (threshold - below.candela)) /
      (above.candela - below.candela)
  );
}

/** Returns the angle between the outermost crossings of threshold, if there is one on each side. */
export function measureWidthDeg(
  section: Section,
  threshold: number,
): number | undefined {
  const start = findFirstCrossing(section, threshold);
  const end = findFirstCrossing([...section].reverse(), threshold);
  return start === undefined || end === undefined ? undefined : end - start;
}
