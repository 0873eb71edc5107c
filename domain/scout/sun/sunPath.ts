import sortBy from 'lodash-es/sortBy';
import {
  getDirectionDeg,
  getDistance,
  movePoint,
  type Point,
} from '../../plot/geometry/point';
import type {SunDay, SunPosition} from './sunDay';
import {formatLocalTime} from './timeZones';

const RING_ELEVATIONS_DEG = [0, 30, 60];
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
/** These are fractions of the diagram's size. */
const HORIZON_RADIUS = 0.42;
const CARDINAL_LABEL_OFFSET = 0.045;
const HOUR_LABEL_OFFSET = 0.045;
const MIN_LABEL_DISTANCE = 0.06;

/** A plan view of the sky, north up: the horizon is the rim and the zenith the center. y points down. */
export interface SunPathDiagram {
  center: Point;
  ringRadii: number[];
  cardinalLabels: (Point & {text: string})[];
  /** From sunrise to sunset. */
  path: Point[];
  /** Where the sun rises and sets. */
  horizonPoints: Point[];
  hourPoints: Point[];
  hourLabels: (Point & {text: string})[];
}

/** Lays out the diagram in a square of size, for the screen and the PDF. */
export function layOutSunPath(day: SunDay, size: number): SunPathDiagram {
  const center = {x: size / 2, y: size / 2};
  const getRadius = (elevationDeg: number) =>
    size * HORIZON_RADIUS * (1 - Math.max(0, elevationDeg) / 90);

  const getPoint = (bearingDeg: number, radius: number) =>
    movePoint(center, bearingDeg - 90, radius);
  const projectSun = ({bearingDeg, elevationDeg}: SunPosition) =>
    getPoint(bearingDeg, getRadius(elevationDeg));

  // Labels go on the side of the path that faces the pole, where the sky is empty.
  const pole = {x: center.x, y: projectSun(day.noon).y > center.y ? 0 : size};
  const hourLabels: SunPathDiagram['hourLabels'] = [];
  for (const position of day.hours) {
    const point = projectSun(position);
    const label = movePoint(
      point,
      getDirectionDeg(point, pole),
      size * HOUR_LABEL_OFFSET,
    );
    if (
      hourLabels.every(
        other => getDistance(other, label) >= size * MIN_LABEL_DISTANCE,
      )
    ) {
      hourLabels.push({
        ...label,
        text: formatLocalTime(position.timeMs, day.timeZone).slice(0, 2),
      });
    }
  }

  const horizonPositions = [day.sunrise, day.sunset].filter(
    position => position !== null,
  );
  return {
    center,
    ringRadii: RING_ELEVATIONS_DEG.map(getRadius),
    cardinalLabels: CARDINAL_POINTS.map((text, index) => ({
      ...getPoint(index * 90, size * (HORIZON_RADIUS + CARDINAL_LABEL_OFFSET)),
      text,
    })),
    path: sortBy([...horizonPositions, ...day.hours], 'timeMs').map(projectSun),
    horizonPoints: horizonPositions.map(projectSun),
    hourPoints: day.hours.map(projectSun),
    hourLabels,
  };
}
