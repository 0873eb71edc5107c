import compact from 'lodash-es/compact';
import memoize from 'lodash-es/memoize';
import type {FixtureType} from '../fixtures/FixtureType';
import type {PatchEntry, Show} from '../patch/records';
import {mapInSteps} from '../tasks/mapInSteps';
import type {Task} from '../tasks/Task';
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
export async function createPlotFromPatch(
  show: Pick<Show, 'id' | 'name'>,
  patchEntries: readonly PatchEntry[],
  fixtureTypes: readonly FixtureType[],
  task: Task,
): Promise<Plot | null> {
  const symbolIds = new Map(
    fixtureTypes.map(type => [type.id, chooseSymbolId(type)]),
  );
  const layers: Layer[] = [];
  const getLayerId = memoize((name: string) => {
    layers.push(createLayer(name));
    return layers[layers.length - 1].id;
  });

  const chooseSymbolIdByName = memoize((name: string) =>
    chooseSymbolId({name, channelDefinitions: []}),
  );

  function drawEntry({
    id,
    placement,
    fixtureTypeId,
    missingTypeName,
  }: PatchEntry) {
    return (
      placement &&
      createSymbol({
        symbolId:
          symbolIds.get(fixtureTypeId ?? '') ??
          chooseSymbolIdByName(missingTypeName),
        patchEntryId: id,
        layerId: getLayerId(placement.layerName || 'Fixtures'),
        // MVR's y axis points upstage, which is up the page.
        x: placement.xMeters / DEFAULT_METERS_PER_UNIT,
        y: -placement.yMeters / DEFAULT_METERS_PER_UNIT,
        rotationDeg: normalizeAngle(-placement.rotationDeg),
      })
    );
  }

  const elements = compact(await mapInSteps(patchEntries, task, drawEntry));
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
