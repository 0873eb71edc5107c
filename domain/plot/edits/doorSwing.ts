import type {SymbolElement} from '../elements';
import {normalizeAngle} from '../geometry/point';

export function isDoor({symbolId}: SymbolElement): boolean {
  return symbolId === 'door' || symbolId === 'mirroredDoor';
}

/** Returns the next of the four swings: two hinge sides on each face of the wall. */
export function cycleDoorSwing(door: SymbolElement): SymbolElement {
  return door.symbolId === 'door'
    ? {...door, symbolId: 'mirroredDoor'}
    : {
        ...door,
        symbolId: 'door',
        rotationDeg: normalizeAngle(door.rotationDeg + 180),
      };
}
