import memoize from 'lodash-es/memoize';
import type {FixtureType} from '../fixtures/FixtureType';
import type {PatchEntry, Show} from '../patch/records';
import {createSymbol, type SymbolElement} from './elements';
import {normalizeAngle} from './geometry/point';
import {createLayer, createPlot, type Layer, type Plot} from './records';
import {DEFAULT_METERS_PER_UNIT} from './scale';
import {chooseSymbolId} from './symbols/chooseSymbolId';

/** A console exports every fixture at one point when nobody has positioned them. */
function hasLayout([first, ...others]: SymbolElement[]): boolean {
  return others.length === 0
    ? first !== undefined
    : others.some(({x, y}) => x !== first.x || y !== first.y);
}

/** Draws the entries that have a placement. Returns null when they hold no layout. */
export function createPlotFromPatch(
  show: Pick<Show, 'id' | 'name'>,
  patchEntries: readonly PatchEntry[],
  fixtureTypes: readonly FixtureType[],
): Plot | null {
  const symbolIds = new Map(
    fixtureTypes.map(type => [type.id, chooseSymbolId(type)]),
  );
  const layers: Layer[] = [];
  const getLayerId = memoize((name: string) => {
    layers.push(createLayer(name));
    return layers[layers.length - 1].id;
  });

  const elements = patchEntries.flatMap(
    ({id, placement, fixtureTypeId, missingTypeName}) =>
      placement
        ? createSymbol({
            symbolId:
              symbolIds.get(fixtureTypeId ?? '') ??
              chooseSymbolId({name: missingTypeName, channelDefinitions: []}),
            patchEntryId: id,
            layerId: getLayerId(placement.layerName || 'Fixtures'),
            // MVR's y axis points upstage, which is up the page.
            x: placement.xMeters / DEFAULT_METERS_PER_UNIT,
            y: -placement.yMeters / DEFAULT_METERS_PER_UNIT,
            rotationDeg: normalizeAngle(-placement.rotationDeg),
          })
        : [],
  );
  if (!hasLayout(elements)) {
    return null;
  }
  return createPlot({
    name: show.name,
    showId: show.id,
    scaleMetersPerUnit: DEFAULT_METERS_PER_UNIT,
    hasRealUnits: true,
    labelFields: ['fixtureNumber', 'address', 'runLength'],
    layers,
    elements,
  });
}
