import {addPoints, type Point} from '../../domain/plot/geometry/point';
import {formatShortDate} from '../../domain/scout/dates';
import {formatPolyline} from '../../domain/scout/markup/drawList';
import type {Coordinates} from '../../domain/scout/sun/Coordinates';
import {calculateSunDay, type SunDay} from '../../domain/scout/sun/sunDay';
import {
  formatSunPosition,
  formatTimeZone,
  listSunEvents,
  SUN_EVENT_LABELS,
} from '../../domain/scout/sun/sunEvents';
import {layOutSunPath} from '../../domain/scout/sun/sunPath';
import {inks} from '../pdf/inks';
import {type PageFlow, type Printable} from './PageFlow';

const DIAGRAM_SIZE = 230;
const TABLE_GAP = 28;
const ROW_HEIGHT = 16;
const PATH_COLOR = '#E08F00';

function drawDiagram(flow: PageFlow, day: SunDay, origin: Point) {
  const diagram = layOutSunPath(day, DIAGRAM_SIZE);
  const labelStyle = {
    typeface: flow.pdf.regular,
    size: 8,
    align: 'center',
  } as const;
  const line = {color: PATH_COLOR, opacity: 1};
  for (const radius of diagram.ringRadii) {
    flow.drawCircle(addPoints(origin, diagram.center), radius, {
      borderColor: inks.rule,
    });
  }
  flow.drawPaths(
    [
      ...diagram.horizonPoints.map(point => ({
        ...line,
        width: 0.4,
        pathData: formatPolyline([diagram.center, point]),
      })),
      {...line, width: 1.5, pathData: formatPolyline(diagram.path)},
    ],
    origin,
  );
  for (const point of diagram.hourPoints) {
    flow.drawCircle(addPoints(origin, point), 3, {color: inks.accent});
  }
  for (const label of [...diagram.cardinalLabels, ...diagram.hourLabels]) {
    flow.drawLabel(label.text, {...labelStyle, ...addPoints(origin, label)});
  }
}

function printTable(flow: PageFlow, rows: string[][]) {
  const width = flow.width - DIAGRAM_SIZE - TABLE_GAP;
  rows.forEach(([first, second, third], index) => {
    const style = {
      typeface: index === 0 ? flow.pdf.bold : flow.pdf.regular,
      size: 9.5,
      y: flow.y + ROW_HEIGHT / 2,
    };
    flow.drawLabel(first, {...style, x: flow.left});
    flow.drawLabel(second, {
      ...style,
      x: flow.left + width * 0.68,
      align: 'right',
    });
    flow.drawLabel(third, {...style, x: flow.left + width, align: 'right'});
    flow.y += ROW_HEIGHT;
    flow.fillBox({x: flow.left, y: flow.y, width, height: 0.5}, inks.rule);
  });
  flow.y += ROW_HEIGHT;
}

export function prepareSunSection(
  flow: PageFlow,
  date: string,
  coordinates: Coordinates,
): Printable {
  const day = calculateSunDay(date, coordinates);
  const eventRows = [
    [formatShortDate(date), '', 'Time'],
    ...listSunEvents(day).map(({name, angle = '', time}) => [
      SUN_EVENT_LABELS[name],
      angle,
      time,
    ]),
  ];
  const hourRows = [
    ['Hour', 'Bearing', 'Elevation'],
    ...day.hours.map(position => formatSunPosition(position, day.timeZone)),
  ];
  return {
    minHeight:
      Math.max(
        DIAGRAM_SIZE,
        (eventRows.length + hourRows.length + 2) * ROW_HEIGHT,
      ) + ROW_HEIGHT,
    print() {
      const top = flow.y;
      printTable(flow, eventRows);
      if (day.hours.length > 0) {
        printTable(flow, hourRows);
        drawDiagram(flow, day, {
          x: flow.left + flow.width - DIAGRAM_SIZE,
          y: top,
        });
        flow.y = Math.max(flow.y, top + DIAGRAM_SIZE);
      }
      flow.printParagraph(
        `Local time in ${formatTimeZone(day.timeZone)}. Bearings are from true north.`,
        {typeface: flow.pdf.regular, size: 9, color: inks.muted},
      );
    },
  };
}
