import {drawLabels} from '../drawing/drawLabels';
import type {LabelLine} from '../drawing/Label';
import {measureLine} from '../drawing/layoutLabels';
import {FIELD_CONTAINERS, getFieldTexts} from '../drawing/symbolLabels';
import {isSymbol} from '../elements';
import {
  createCenteredBounds,
  getCenter,
  getSize,
  type Bounds,
} from '../geometry/bounds';
import type {LabelField} from '../records';
import type {Scene} from '../Scene';
import {getSymbolProperties} from '../symbolProperties';
import {createRow, createSection, type Block, type Column} from './Block';

const FIELD_EXPLANATIONS: [LabelField, string][] = [
  ['fixtureNumber', 'Channel'],
  ['address', 'Universe / address'],
  ['circuit', 'Circuit'],
  ['unitNumber', 'Unit number, in the body'],
  ['color', 'Colour, at the lens'],
];
const KEY_ICON_HEIGHT = 1.8;

function drawLine(line: LabelLine, frame: Bounds, maxFontSize: number) {
  const fontSize = Math.min(
    maxFontSize,
    getSize(frame).width / measureLine(line, 1).width,
  );
  const box = createCenteredBounds(
    getCenter(frame),
    measureLine(line, fontSize),
  );
  return drawLabels(
    [{elementId: '', isInsideBody: false, lines: [{...line, fontSize, box}]}],
    0.8,
  );
}

/** Explains each fixture field that the plot prints, with a value from the plot. */
export function createLabelKey(
  {plot, context, figures}: Scene,
  column: Column,
): Block[] {
  const symbolTexts = figures
    .map(figure => figure.element)
    .filter(isSymbol)
    .map(symbol => getFieldTexts(getSymbolProperties(symbol, context)));
  const rows = FIELD_EXPLANATIONS.flatMap(([field, explanation]) => {
    const text =
      plot.labelFields.includes(field) &&
      symbolTexts.find(texts => texts[field])?.[field];
    return text
      ? createRow(column, {
          paragraphs: [{text: explanation}],
          iconHeight: KEY_ICON_HEIGHT,
          drawIcon: frame =>
            drawLine(
              {text, ink: 'primary', container: FIELD_CONTAINERS[field]},
              frame,
              column.fontSize * 0.9,
            ),
        })
      : [];
  });
  return createSection(column, 'Key', rows);
}
