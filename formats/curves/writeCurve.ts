import round from 'lodash-es/round';
import {analyzeCurve} from '../../domain/curves/correction';
import {MAX_DMX, type Curve} from '../../domain/curves/records';
import {writeCsv} from '../csv/writeCsv';
import {createElement, formatXml} from '../xml/writeXml';

const QLC_ROOT_NAME = 'ChannelModifier';

function convertDmxToPercent(dmx: number): number {
  return round((100 * dmx) / MAX_DMX, 1);
}

export function writeReadingsCsv(curve: Curve): string {
  const {wrongWayPoints} = analyzeCurve(curve);
  return writeCsv([
    ['DMX', 'Percent', `Reading (${curve.unit})`, 'Note'],
    ...curve.points.map(point => [
      point.dmx,
      convertDmxToPercent(point.dmx),
      point.reading,
      wrongWayPoints.includes(point) ? 'Goes the wrong way' : null,
    ]),
  ]);
}

export function writeCorrectionCsv(curve: Curve): string {
  const {unit} = curve;
  return writeCsv([
    [
      'Input DMX',
      'Output DMX',
      'Input percent',
      'Output percent',
      `Target (${unit})`,
      `Corrected (${unit})`,
    ],
    ...analyzeCurve(curve).steps.map(step => [
      step.inputDmx,
      step.outputDmx,
      convertDmxToPercent(step.inputDmx),
      convertDmxToPercent(step.outputDmx),
      round(step.targetReading, 3),
      round(step.correctedReading, 3),
    ]),
  ]);
}

/** Returns a QLC+ channel modifier (.qxmt). QLC+ refuses one without the DOCTYPE. */
export function writeQlcModifier(curve: Curve): string {
  const root = createElement(QLC_ROOT_NAME, {}, [
    createElement('Name', {}, curve.name),
    ...analyzeCurve(curve).steps.map(({inputDmx, outputDmx}) =>
      createElement('Handler', {Original: inputDmx, Modified: outputDmx}),
    ),
  ]);
  return formatXml(root).replace(
    `<${QLC_ROOT_NAME}>`,
    `<!DOCTYPE ${QLC_ROOT_NAME}>\n$&`,
  );
}
