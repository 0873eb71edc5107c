import clamp from 'lodash-es/clamp';
import {getCenterline} from '../elementGeometry';
import type {RunElement, SymbolElement} from '../elements';
import {getPose} from '../geometry/centerline';
import {normalizeAngle, roundToStep} from '../geometry/point';
import {getSymbolDefinition} from '../symbols/catalog';

/** Puts symbol on run at offsetUnits. A door or window also turns to lie in its wall. */
export function attachSymbol(
  symbol: SymbolElement,
  run: RunElement,
  offsetUnits: number,
): SymbolElement {
  const centerline = getCenterline(run);
  const runOffsetUnits = clamp(offsetUnits, 0, centerline.length);
  const {x, y, directionDeg} = getPose(centerline, runOffsetUnits);
  const rotationDeg =
    getSymbolDefinition(symbol.symbolId).mount === 'wall'
      ? normalizeAngle(
          directionDeg + roundToStep(symbol.rotationDeg - directionDeg, 180),
        )
      : symbol.rotationDeg;
  return {...symbol, x, y, rotationDeg, attachedRunId: run.id, runOffsetUnits};
}

export function detachSymbol(symbol: SymbolElement): SymbolElement {
  return {...symbol, attachedRunId: undefined, runOffsetUnits: undefined};
}
