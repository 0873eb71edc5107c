import {parse as parseUuid} from 'uuid';
import type {OutputConfig} from '../../domain/console/output/OutputSettings';
import type {Cue} from '../../domain/console/records';
import type {PatchEntry} from '../../domain/patch/records';
import {createId} from '../../domain/records/StoredRecord';
import {selectShowRecords} from '../records/selectors';
import {saveRecords, type Undo} from '../records/thunks';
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

/** Saves cue at index of its show's list. Other cues are rewritten only when they move. */
export function saveCue(cue: Cue, index: number): AppThunk<Undo> {
  return (dispatch, getState) => {
    const cues = selectConsoleRecords(getState(), 'cues', cue.showId).filter(
      ({id}) => id !== cue.id,
    );
    cues.splice(index, 0, cue);
    const changedCues = cues.flatMap((other, sortIndex) =>
      other === cue || other.sortIndex !== sortIndex
        ? {...other, sortIndex}
        : [],
    );
    return dispatch(saveRecords({cues: changedCues}));
  };
}

export function clearFixtureChecks(showId: string): AppThunk<Undo> {
  return (dispatch, getState) => {
    const patchEntries = selectShowRecords(getState(), 'patchEntries', showId)
      .filter(entry => entry.fixtureCheckStatus !== 'unchecked')
      .map((entry): PatchEntry => ({
        ...entry,
        fixtureCheckStatus: 'unchecked',
        fixtureCheckNote: '',
      }));
    return dispatch(saveRecords({patchEntries}));
  };
}
