import {parse as parseUuid} from 'uuid';
import type {OutputConfig} from '../../domain/console/output/OutputSettings';
import type {Cue} from '../../domain/console/records';
import {createId} from '../../domain/records/StoredRecord';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {selectConsoleRecords, selectOutputSettings} from './selectors';
import {consolePreferencesChanged} from './slice';

/** Returns the configuration for a run. The first call creates the installation's CID. */
export function prepareOutputConfig(
  defaultSourceName: string,
): AppThunk<OutputConfig> {
  return (dispatch, getState) => {
    const state = getState();
    const cid = state.console.cid ?? createId();
    if (cid !== state.console.cid) {
      dispatch(consolePreferencesChanged({cid}));
    }
    const settings = selectOutputSettings(state);
    return {
      ...settings,
      sourceName: settings.sourceName || defaultSourceName,
      cid: parseUuid(cid),
      firstArtNetUniverse: state.settings.firstArtNetUniverse,
    };
  };
}

/** Moves cue to toIndex of its show's list, and rewrites only the cues whose index changes. */
export function moveCue(cue: Cue, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    const cues = selectConsoleRecords(getState(), 'cues', cue.showId);
    const reordered = cues.filter(({id}) => id !== cue.id);
    reordered.splice(toIndex, 0, ...cues.filter(({id}) => id === cue.id));
    const changed = reordered.flatMap((other, sortIndex) =>
      other.sortIndex === sortIndex ? [] : {...other, sortIndex},
    );
    dispatch(saveRecords({cues: changed}));
  };
}
