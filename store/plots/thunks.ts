import type {Patch} from '../../domain/patch/Patch';
import {createShow, type PatchEntry} from '../../domain/patch/records';
import {listPlotDependencies} from '../../domain/plot/copyPlots';
import {
  listRepositionedEntries,
  patchSymbols,
  type SymbolPatchRequest,
} from '../../domain/plot/patchSymbols';
import type {PlotContext} from '../../domain/plot/PlotContext';
import type {CustomSymbol, Plot} from '../../domain/plot/records';
import type {RecordBatch} from '../../domain/records/tables';
import {selectPatch} from '../patch/selectors';
import {selectRecord, selectRecords} from '../records/selectors';
import {deleteRecords, saveRecords, type Undo} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import type {EditHistory} from './editHistory';
import {selectPlotContext} from './selectors';

/** Saves the records that createBatch derives from the stored plot, as one undo step. */
export function commitPlotBatch(
  history: EditHistory,
  plotId: string,
  createBatch: (plot: Plot, context: PlotContext) => RecordBatch,
): AppThunk {
  return (_dispatch, getState) => {
    const plot = selectRecord(getState(), 'plots', plotId);
    if (plot) {
      history.commit(createBatch(plot, selectPlotContext(getState())));
    }
  };
}

/** The same step updates the position of each patched fixture that the change hangs on a named run. */
export function editPlot(
  history: EditHistory,
  plotId: string,
  change: (plot: Plot) => Plot,
): AppThunk {
  return commitPlotBatch(history, plotId, (plot, context) => {
    const nextPlot = change(plot);
    return nextPlot === plot
      ? {}
      : {
          plots: [nextPlot],
          patchEntries: listRepositionedEntries(plot, nextPlot, context),
        };
  });
}

/** Adds symbols to a show's patch as one undo step. A null showId creates a show named after the plot. */
export function patchPlotSymbols(
  history: EditHistory,
  plot: Plot,
  request: Omit<SymbolPatchRequest, 'showId'> & {showId: string | null},
): AppThunk<{patch: Patch; entries: PatchEntry[]}> {
  return (dispatch, getState) => {
    const shows =
      request.showId === null ? [createShow({name: plot.name})] : [];
    const showId = request.showId ?? shows[0].id;
    const {plot: linkedPlot, entries} = patchSymbols(
      plot,
      {...request, showId},
      {
        patch: selectPatch(getState(), showId),
        context: selectPlotContext(getState()),
      },
    );
    // Undo keeps a new show, which may hold cues or other fixtures by then.
    dispatch(saveRecords({shows}));
    history.commit({plots: [linkedPlot], patchEntries: entries});
    return {patch: selectPatch(getState(), showId), entries};
  };
}

/** Deletes nothing, and returns undefined, while any plot uses the symbol. */
export function deleteUnusedSymbol(
  symbol: CustomSymbol,
): AppThunk<Undo | undefined> {
  return (dispatch, getState) =>
    listPlotDependencies(
      selectRecords(getState(), 'plots'),
    ).customSymbolIds.has(symbol.id)
      ? undefined
      : dispatch(deleteRecords({customSymbols: [symbol]}));
}
