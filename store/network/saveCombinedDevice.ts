import {
  combineDevices,
  type DuplicatePair,
} from '../../domain/network/survey/duplicateDevices';
import {isSymbol, type PlotElement} from '../../domain/plot/elements';
import {selectTable} from '../records/selectors';
import {saveRecords, type Undo} from '../records/thunks';
import type {AppThunk} from '../rootReducer';

/** Replaces pair with one record, and links the plot symbols of both to it. */
export function saveCombinedDevice(pair: DuplicatePair): AppThunk<Undo> {
  return (dispatch, getState, {clock}) => {
    const combined = combineDevices(pair);
    const deleted = {...pair.newer, deletedAt: clock.getTimeMs()};
    const refersToDeleted = (element: PlotElement) =>
      isSymbol(element) && element.deviceId === deleted.id;
    const plots = Object.values(selectTable(getState(), 'plots'))
      .filter(({elements}) => elements.some(refersToDeleted))
      .map(plot => ({
        ...plot,
        elements: plot.elements.map(element =>
          refersToDeleted(element)
            ? {...element, deviceId: combined.id}
            : element,
        ),
      }));
    return dispatch(saveRecords({devices: [combined, deleted], plots}));
  };
}
