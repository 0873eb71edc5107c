import keyBy from 'lodash-es/keyBy';
import type {Patch} from '../patch/Patch';
import {isSymbol} from './elements';
import type {PlotContext} from './PlotContext';
import type {Plot} from './records';
import {getSymbolProperties, isConventional} from './symbolProperties';

/**
 * Returns patch for paperwork, with what only a plot holds: the fixture on each
 * dimmer, and typed weights and watts. The last of plots that has a fixture wins.
 */
export function applyPlotProperties(
  patch: Patch,
  plots: readonly Plot[],
  context: PlotContext,
): Patch {
  const symbolsByEntryId = keyBy(
    plots.flatMap(plot => plot.elements.filter(isSymbol)),
    symbol => symbol.patchEntryId ?? '',
  );
  const fixtures = patch.fixtures.map(fixture => {
    const symbol = symbolsByEntryId[fixture.entry.id];
    if (!symbol || !fixture.fixtureType) {
      return fixture;
    }
    const {typeName, weightKg, powerWatts} = getSymbolProperties(
      symbol,
      context,
    );
    const names = isConventional(fixture.entry) && {
      manufacturer: '',
      name: typeName,
    };
    return {
      ...fixture,
      fixtureType: {...fixture.fixtureType, ...names, weightKg, powerWatts},
    };
  });
  return {...patch, fixtures};
}
