import svgPath from 'svgpath';
import type {Path} from './path';

/** Parses any SVG path data. As in a browser, an error ends the path. */
export function parsePath(pathData: string, transform = ''): Path {
  const path: Path = {commands: '', points: []};

  function addCommand(command: string, ...coordinates: number[]) {
    path.commands += command;
    for (let index = 0; index < coordinates.length; index += 2) {
      path.points.push({x: coordinates[index], y: coordinates[index + 1]});
    }
  }

  svgPath(pathData)
    .abs()
    .unarc()
    .unshort()
    .transform(transform)
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'H') {
        addCommand('L', segment[1], y);
      } else if (segment[0] === 'V') {
        addCommand('L', x, segment[1]);
      } else if (segment[0] === 'Q') {
        const [, controlX, controlY, endX, endY] = segment;
        addCommand(
          'C',
          (x + 2 * controlX) / 3,
          (y + 2 * controlY) / 3,
          (endX + 2 * controlX) / 3,
          (endY + 2 * controlY) / 3,
          endX,
          endY,
        );
      } else {
        const [command, ...coordinates] = segment;
        addCommand(command.toUpperCase(), ...coordinates);
      }
    });
  return path;
}
