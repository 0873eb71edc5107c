import times from 'lodash-es/times';
import {movePoint, ORIGIN} from '../geometry/point';

// Each function returns SVG path data for a shape centered on x, y.

export function drawBox(width: number, length: number, x = 0, y = 0): string {
  return `M${x - width / 2} ${y - length / 2}h${width}v${length}h${-width}z`;
}

export function drawRoundedBox(
  width: number,
  length: number,
  radius: number,
): string {
  const corner = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerLength = length - 2 * radius;
  return (
    `M${-innerWidth / 2} ${-length / 2}` +
    `h${innerWidth}${corner} ${radius} ${radius}` +
    `v${innerLength}${corner} ${-radius} ${radius}` +
    `h${-innerWidth}${corner} ${-radius} ${-radius}` +
    `v${-innerLength}${corner} ${radius} ${-radius}z`
  );
}

export function drawCircle(radius: number, x = 0, y = 0): string {
  const half = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
}

export function drawRays(
  count: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return times(count, index => {
    const start = movePoint(ORIGIN, (360 * index) / count, innerRadius);
    const end = movePoint(ORIGIN, (360 * index) / count, outerRadius);
    return `M${start.x} ${start.y}L${end.x} ${end.y}`;
  }).join('');
}

/** Repeats a shape at count positions that are centered on 0. */
export function drawRow(
  count: number,
  spacing: number,
  drawItem: (position: number) => string,
): string {
  return times(count, index =>
    drawItem((index - (count - 1) / 2) * spacing),
  ).join('');
}
