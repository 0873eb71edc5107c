import sumBy from 'lodash-es/sumBy';
import {CABLE_DEFINITIONS} from './cableTypes';
import {getCenterline} from './elementGeometry';
import type {
  CableElement,
  PortReference,
  RunElement,
  SymbolElement,
} from './elements';
import {getDistance} from './geometry/point';
import type {PlotContext} from './PlotContext';
import {
  findElement,
  listAttachedSymbols,
  listConnectedCables,
} from './plotIndex';
import type {Plot} from './records';
import {RUN_PROFILES} from './runProfiles';
import {getMetersPerUnit} from './scale';
import {getSymbolProperties} from './symbolProperties';
import {getSymbolDefinition, isPowerSource} from './symbols/catalog';

/** Crews plan a continuous load at up to this fraction of the breaker. */
const CONTINUOUS_LOAD_FRACTION = 0.8;

export interface RunLoad {
  structureKg: number;
  attachedKg: number;
  attachedCount: number;
  /** The attached symbols that attachedKg leaves out. */
  unknownCount: number;
}

export interface PowerLoad {
  watts: number;
  consumerCount: number;
  /** The consumers that watts leaves out. */
  unknownCount: number;
  /** Per phase, for a balanced load with a power factor of 1. Null without a voltage. */
  amps: number | null;
  /** Null without a voltage or a breaker rating. */
  breakerFraction: number | null;
}

export function getRunLengthMeters(plot: Plot, run: RunElement): number {
  return getCenterline(run).length * getMetersPerUnit(plot);
}

/** The default curve of a cable is a drawing convention, so it adds no length. */
export function getCableLengthMeters(plot: Plot, cable: CableElement): number {
  const lengthUnits =
    cable.route === 'curved' && !cable.bendOffset
      ? getDistance(...cable.points)
      : getCenterline(cable).length;
  return lengthUnits * getMetersPerUnit(plot) + (cable.verticalMeters ?? 0);
}

export function getRunLoad(
  plot: Plot,
  run: RunElement,
  context: PlotContext,
): RunLoad {
  const weights = listAttachedSymbols(plot, run.id).map(
    symbol => getSymbolProperties(symbol, context).weightKg,
  );
  const kgPerMeter =
    run.kgPerMeter ?? RUN_PROFILES[run.profileId].kgPerMeter ?? 0;
  return {
    structureKg: kgPerMeter * getRunLengthMeters(plot, run),
    attachedKg: sumBy(weights, weightKg => weightKg ?? 0),
    attachedCount: weights.length,
    unknownCount: weights.filter(weightKg => weightKg === null).length,
  };
}

export function isOutlet(
  symbol: SymbolElement,
  {portId}: PortReference,
): boolean {
  return getSymbolDefinition(symbol.symbolId).ports.some(
    port => port.id === portId && port.isOutlet,
  );
}

/** Power leaves a source through its outlets, passes through a fixture, and never enters an outlet. */
function listFedSymbols(plot: Plot, symbol: SymbolElement): SymbolElement[] {
  return listConnectedCables(plot, symbol.id).flatMap(
    ({cableType, points: [start, end]}) => {
      const [nearPort, farPort] =
        start.port?.elementId === symbol.id
          ? [start.port, end.port]
          : [end.port, start.port];
      if (
        !nearPort ||
        !farPort ||
        CABLE_DEFINITIONS[cableType].signal !== 'power'
      ) {
        return [];
      }
      const other = findElement(plot, farPort.elementId);
      const isOutgoing =
        !isPowerSource(symbol.symbolId) || isOutlet(symbol, nearPort);
      return isOutgoing && other?.type === 'symbol' && !isOutlet(other, farPort)
        ? other
        : [];
    },
  );
}

/** Totals everything downstream of source, including what other sources pass on. */
export function getPowerLoad(
  plot: Plot,
  source: SymbolElement,
  context: PlotContext,
): PowerLoad {
  const visitedSymbols = new Set([source]);
  // A Set also visits the items that are added during the loop.
  visitedSymbols.forEach(symbol =>
    listFedSymbols(plot, symbol).forEach(other => visitedSymbols.add(other)),
  );
  const wattages = [...visitedSymbols]
    .filter(symbol => !isPowerSource(symbol.symbolId))
    .map(symbol => getSymbolProperties(symbol, context).powerWatts);
  const watts = sumBy(wattages, wattage => wattage ?? 0);
  const {volts, breakerAmps, isThreePhase} = source.supply ?? {};
  const amps = volts ? watts / volts / (isThreePhase ? Math.sqrt(3) : 1) : null;
  return {
    watts,
    consumerCount: wattages.length,
    unknownCount: wattages.filter(wattage => wattage === null).length,
    amps,
    breakerFraction: amps !== null && breakerAmps ? amps / breakerAmps : null,
  };
}

export function isOverloaded({breakerFraction}: PowerLoad): boolean {
  return breakerFraction !== null && breakerFraction > CONTINUOUS_LOAD_FRACTION;
}
