import truncate from 'lodash-es/truncate';
import {formatAddresses} from '../../patch/PatchFixture';
import {
  createSymbolTransform,
  getRunWidthUnits,
  getSymbolSizeMeters,
} from '../elementGeometry';
import type {SymbolElement} from '../elements';
import {
  createCenteredBounds,
  mergeBounds,
  type Bounds,
} from '../geometry/bounds';
import type {Point} from '../geometry/point';
import {getPowerLoad, isOverloaded} from '../loads';
import {formatPowerLoad, formatWatts} from '../loadText';
import {findAttachedRun} from '../plotIndex';
import type {LabelField} from '../records';
import type {Scene} from '../Scene';
import {getSymbolProperties, type SymbolProperties} from '../symbolProperties';
import {getSymbolDefinition, isPowerSource} from '../symbols/catalog';
import {
  DOWN,
  getAxisDirection,
  type Container,
  type Label,
  type LabelLine,
} from './Label';

type FieldTexts = Partial<Record<LabelField, string>>;

// In the order of drafting practice, outwards from the body.
const FRONT_FIELDS: LabelField[] = ['color', 'purpose'];
const REAR_FIELDS: LabelField[] = [
  'circuit',
  'address',
  'fixtureNumber',
  'type',
  'mode',
  'power',
];
const EQUIPMENT_FIELDS: LabelField[] = ['ipAddress', 'power'];

export const FIELD_CONTAINERS: Partial<Record<LabelField, Container>> = {
  fixtureNumber: 'circle',
  address: 'box',
  circuit: 'hexagon',
};
const TRUNCATION = {length: 40, omission: '…'};
const MUTED_FIELDS: LabelField[] = ['type', 'mode', 'power', 'ipAddress'];

export function getFieldTexts(properties: SymbolProperties): FieldTexts {
  return {
    fixtureNumber: properties.fixtureNumber,
    address: properties.entry && formatAddresses(properties.entry),
    circuit: properties.circuit,
    unitNumber: properties.unitNumber,
    color: properties.color,
    purpose: properties.label,
    type: properties.typeName,
    mode: properties.modeName,
    power:
      properties.powerWatts === null ? '' : formatWatts(properties.powerWatts),
    ipAddress: properties.device?.ip,
  };
}

function createLine(field: LabelField, text: string): LabelLine {
  return {
    text: truncate(text, TRUNCATION),
    ink: MUTED_FIELDS.includes(field) ? 'structure' : 'primary',
    container: FIELD_CONTAINERS[field],
  };
}

function createLines(
  {plot}: Scene,
  fields: LabelField[],
  texts: FieldTexts,
): LabelLine[] {
  return fields
    .filter(field => texts[field] && plot.labelFields.includes(field))
    .map(field => createLine(field, texts[field]!));
}

/** An overload is shown whichever fields the plot has chosen. */
function createSupplyLines(
  {plot, context}: Scene,
  source: SymbolElement,
): LabelLine[] {
  const load = getPowerLoad(plot, source, context);
  const lines: LabelLine[] = [];
  if (load.consumerCount > 0 && plot.labelFields.includes('power')) {
    lines.push({text: formatPowerLoad(load), ink: 'structure'});
  }
  if (isOverloaded(load)) {
    const percent = Math.ceil(load.breakerFraction! * 100);
    lines.push({
      text: `${percent}% of ${source.supply?.breakerAmps} A breaker`,
      ink: 'warning',
      isBold: true,
    });
  }
  return lines;
}

/** Returns where a ray from origin along an axis direction leaves bounds. */
function getEdgePoint(bounds: Bounds, origin: Point, direction: Point): Point {
  return {
    x: [bounds.left, origin.x, bounds.right][direction.x + 1],
    y: [bounds.top, origin.y, bounds.bottom][direction.y + 1],
  };
}

export function createSymbolLabels(
  scene: Scene,
  symbol: SymbolElement,
  bounds: Bounds,
): Label[] {
  const {plot, context, metersPerUnit} = scene;
  const {isFixture, unitNumberY, category, ports} = getSymbolDefinition(
    symbol.symbolId,
  );
  const texts = getFieldTexts(getSymbolProperties(symbol, context));
  const run = findAttachedRun(plot, symbol);
  const runWidth = run ? getRunWidthUnits(run, metersPerUnit) : 0;
  const clearance = mergeBounds([
    bounds,
    createCenteredBounds(symbol, {width: runWidth, height: runWidth}),
  ]);
  const rear = getAxisDirection(symbol.rotationDeg - 90);

  const createStack = (direction: Point, lines: LabelLine[]): Label => ({
    elementId: symbol.id,
    lines,
    anchor: getEdgePoint(clearance, symbol, direction),
    direction,
    placement: 'adjacent',
  });

  if (!isFixture) {
    const supplyLines = isPowerSource(symbol.symbolId)
      ? createSupplyLines(scene, symbol)
      : [];
    // Equipment has no number, so its name shows whichever fields are chosen.
    const name = texts.purpose || (ports.length > 0 && texts.type);
    const nameLines = name ? [createLine('purpose', name)] : [];
    const lines = [
      ...nameLines,
      ...createLines(scene, EQUIPMENT_FIELDS, texts),
      ...supplyLines,
    ];
    return [createStack(category === 'grip' ? rear : DOWN, lines)];
  }
  const unitLines = createLines(scene, ['unitNumber'], texts);
  const frontLines = createLines(scene, FRONT_FIELDS, texts);
  const front = getAxisDirection(symbol.rotationDeg + 90);
  const rearStack = createStack(rear, createLines(scene, REAR_FIELDS, texts));
  if (unitNumberY === undefined) {
    return [
      rearStack,
      {...createStack(front, [...unitLines, ...frontLines]), part: 'front'},
    ];
  }
  return [
    rearStack,
    {...createStack(front, frontLines), part: 'front'},
    {
      ...createStack(DOWN, unitLines),
      part: 'body',
      anchor: createSymbolTransform(
        symbol,
        metersPerUnit,
      )({x: 0, y: unitNumberY}),
      placement: 'fixed',
      bodyWidth: getSymbolSizeMeters(symbol).width / metersPerUnit,
    },
  ];
}
