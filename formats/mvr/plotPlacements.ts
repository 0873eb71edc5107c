import maxBy from 'lodash-es/maxBy';
import orderBy from 'lodash-es/orderBy';
import type {FixturePlacement, PatchEntry} from '../../domain/patch/records';
import {isRun, isSymbol, type SymbolElement} from '../../domain/plot/elements';
import type {Plot} from '../../domain/plot/records';
import {getMetersPerUnit, isToScale} from '../../domain/plot/scale';

export const DEFAULT_LAYER_NAME = 'Fixtures';

function listLinkedSymbols(plot: Plot): SymbolElement[] {
  return plot.elements.filter(isSymbol).filter(symbol => symbol.patchEntryId);
}

/** Each plot has its own origin, so a scene takes its positions from only one. */
function findScenePlot(
  plots: readonly Plot[],
  entries: readonly PatchEntry[],
): Plot | undefined {
  const plot = maxBy(
    orderBy(plots, 'updatedAt', 'desc').filter(
      other => other.kind === 'lighting' && isToScale(other),
    ),
    other => listLinkedSymbols(other).length,
  );
  const importedCount = entries.filter(
    ({placement}) => placement?.xMeters || placement?.yMeters,
  ).length;
  // A detail drawing must not move a few fixtures out of an imported rig.
  return plot && listLinkedSymbols(plot).length > importedCount / 2
    ? plot
    : undefined;
}

/** Returns a function that gives an entry's placement as the show's main plot draws it, or else as imported. */
export function createPlacementFinder(
  plots: readonly Plot[],
  entries: readonly PatchEntry[],
): (entry: PatchEntry) => FixturePlacement | null {
  const plot = findScenePlot(plots, entries);
  if (!plot) {
    return entry => entry.placement;
  }
  const metersPerUnit = getMetersPerUnit(plot);
  const symbolsByEntryId = new Map(
    listLinkedSymbols(plot).map(symbol => [symbol.patchEntryId, symbol]),
  );
  const trimsByRunId = new Map(
    plot.elements.filter(isRun).map(run => [run.id, run.trimMeters]),
  );

  return ({id, placement}) => {
    const symbol = symbolsByEntryId.get(id);
    if (!symbol) {
      return placement;
    }
    return {
      layerName: DEFAULT_LAYER_NAME,
      ...placement,
      // A plot's y axis points down the page, and its angles are clockwise.
      xMeters: symbol.x * metersPerUnit,
      yMeters: -symbol.y * metersPerUnit,
      zMeters:
        trimsByRunId.get(symbol.attachedRunId ?? '') ?? placement?.zMeters ?? 0,
      rotationDeg: -symbol.rotationDeg,
    };
  };
}
