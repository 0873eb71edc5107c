import {attachSymbol} from '../../../domain/plot/edits/attachments';
import {
  getCenterline,
  getPortPosition,
} from '../../../domain/plot/elementGeometry';
import {
  createCable,
  type CableElement,
  type CableEnd,
  type RunElement,
  type SymbolElement,
} from '../../../domain/plot/elements';
import {projectPoint} from '../../../domain/plot/geometry/centerline';
import type {Point} from '../../../domain/plot/geometry/point';
import {DEFAULT_METERS_PER_UNIT} from '../../../domain/plot/scale';
import {getSymbolDefinition} from '../../../domain/plot/symbols/catalog';

type SymbolPort = [symbol: SymbolElement, portId: string];

/** Converts meters towards stage left and upstage to plot units. */
export function toUnits(xMeters: number, yMeters: number): Point {
  return {
    x: xMeters / DEFAULT_METERS_PER_UNIT,
    y: -yMeters / DEFAULT_METERS_PER_UNIT,
  };
}

export function attachToRun(
  symbol: SymbolElement,
  run: RunElement,
): SymbolElement {
  return attachSymbol(
    symbol,
    run,
    projectPoint(getCenterline(run), symbol).offset,
  );
}

function createCableEnd([symbol, portId]: SymbolPort): CableEnd {
  const port = getSymbolDefinition(symbol.symbolId).ports.find(
    ({id}) => id === portId,
  )!;
  return {
    ...getPortPosition(symbol, port, DEFAULT_METERS_PER_UNIT),
    port: {elementId: symbol.id, portId},
  };
}

export function connectPorts(
  from: SymbolPort,
  to: SymbolPort,
  fields: Partial<CableElement> = {},
): CableElement {
  return createCable({
    points: [createCableEnd(from), createCableEnd(to)],
    ...fields,
  });
}

/** Daisy-chains fixtures with DMX, in the given order. */
export function chainFixtures(fixtures: SymbolElement[]): CableElement[] {
  return fixtures
    .slice(1)
    .map((fixture, index) =>
      connectPorts([fixtures[index], 'dataOut'], [fixture, 'dataIn']),
    );
}
