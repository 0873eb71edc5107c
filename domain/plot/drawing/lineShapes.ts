import clamp from 'lodash-es/clamp';
import times from 'lodash-es/times';
import type {CableType} from '../cableTypes';
import {getCenterline, getRunWidthUnits} from '../elementGeometry';
import type {CableElement, RunElement} from '../elements';
import {
  createOffsetPath,
  createPolylineCenterline,
  getPose,
  type Centerline,
} from '../geometry/centerline';
import {
  createPolygon,
  createPolyline,
  joinPaths,
  type Path,
} from '../geometry/path';
import {movePoint} from '../geometry/point';
import {RUN_PROFILES} from '../runProfiles';
import {createShape, type Shape} from './DrawList';
import type {Ink} from './pens';

/** Bounds the work for a run that a wrong scale has made kilometers long. */
const MAX_BAY_COUNT = 400;
const ARROW_LENGTH_METERS = 0.2;
const ARROW_HALF_ANGLE_DEG = 16;

const CABLE_INKS: Record<CableType, Ink> = {
  dmx: 'data',
  ethernet: 'network',
  fiber: 'network',
  power: 'power',
  multicable: 'power',
  feeder: 'power',
};

export function getCableInk(cableType: CableType): Ink {
  return CABLE_INKS[cableType];
}

export function createCableShape(cable: CableElement): Shape {
  return createShape(
    cable.cableType,
    getCableInk(cable.cableType),
    createOffsetPath(getCenterline(cable), 0),
  );
}

/** Returns the closed outline of a band of this width. */
function createOutline(centerline: Centerline, width: number): Path {
  const left = createOffsetPath(centerline, -width / 2);
  const right = createOffsetPath(centerline, width / 2);
  return {
    commands: `${left.commands}L${right.commands.slice(1)}Z`,
    points: [...left.points, ...right.points.reverse()],
  };
}

/** Returns the two chord points at each bay of one straight or curved section. */
function listBays(section: Centerline, width: number) {
  const bayCount = clamp(
    Math.round(section.length / (0.85 * width)),
    1,
    MAX_BAY_COUNT,
  );
  return times(bayCount + 1, index => {
    const pose = getPose(section, (section.length * index) / bayCount);
    return [-90, 90].map(turnDeg =>
      movePoint(pose, pose.directionDeg + turnDeg, width / 2),
    );
  });
}

function createLacing(
  centerline: Centerline,
  width: number,
  hasRungs: boolean,
): Path {
  const {arc, points} = centerline;
  const sections = arc
    ? [centerline]
    : points
        .slice(1)
        .map((point, index) =>
          createPolylineCenterline([points[index], point]),
        );
  const chords = [-width / 2, width / 2].map(distance =>
    createOffsetPath(centerline, distance),
  );
  const getJoint = (index: number) => chords.map(chord => chord.points[index]);
  return joinPaths(
    sections.flatMap((section, index) => {
      const squareBays = listBays(section, width);
      // A straight section ends on the mitered joint with its neighbor.
      const bays = arc
        ? squareBays
        : [getJoint(index), ...squareBays.slice(1, -1), getJoint(index + 1)];
      return hasRungs
        ? bays.map(createPolyline)
        : [
            createPolyline(bays[0]),
            createPolyline(bays.map((bay, bayIndex) => bay[bayIndex % 2])),
          ];
    }),
  );
}

function createArrowhead(
  centerline: Centerline,
  end: 'start' | 'end',
  metersPerUnit: number,
): Shape {
  const tip = getPose(centerline, end === 'start' ? 0 : centerline.length);
  const backDeg = tip.directionDeg + (end === 'start' ? 0 : 180);
  const corners = [-ARROW_HALF_ANGLE_DEG, ARROW_HALF_ANGLE_DEG].map(angleDeg =>
    movePoint(tip, backDeg + angleDeg, ARROW_LENGTH_METERS / metersPerUnit),
  );
  return createShape('solid', 'structure', createPolygon([tip, ...corners]));
}

/** Lengthens both ends of a straight wall, so that two walls close their corner. */
function extendEnds(centerline: Centerline, distance: number): Centerline {
  return centerline.arc
    ? centerline
    : createPolylineCenterline([
        getPose(centerline, -distance),
        ...centerline.points.slice(1, -1),
        getPose(centerline, centerline.length + distance),
      ]);
}

export function createRunShapes(
  run: RunElement,
  metersPerUnit: number,
): Shape[] {
  const {drawing} = RUN_PROFILES[run.profileId];
  const centerline = getCenterline(run);
  const width = getRunWidthUnits(run, metersPerUnit);
  const line = createOffsetPath(centerline, 0);
  switch (drawing) {
    case 'pipe':
      return [
        createShape('pipe', 'structure', createOutline(centerline, width)),
      ];
    case 'truss':
    case 'ladder':
      return [
        createShape('chord', 'structure', createOutline(centerline, width)),
        createShape(
          'lacing',
          'structure',
          createLacing(centerline, width, drawing === 'ladder'),
        ),
      ];
    case 'wall':
      return [
        createShape(
          'wall',
          'venue',
          createOutline(extendEnds(centerline, width / 2), width),
        ),
      ];
    case 'outline':
      return [createShape('chord', 'venue', line)];
    case 'centerLine':
    case 'plasterLine':
      return [createShape(drawing, 'venue', line)];
    case 'dimension':
      return [
        createShape('lacing', 'structure', line),
        createArrowhead(centerline, 'start', metersPerUnit),
        createArrowhead(centerline, 'end', metersPerUnit),
      ];
    case 'arrow':
      return [
        createShape('plasterLine', 'structure', line),
        createArrowhead(centerline, 'end', metersPerUnit),
      ];
  }
}
