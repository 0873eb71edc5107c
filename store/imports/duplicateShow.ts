import cloneDeep from 'lodash-es/cloneDeep';
import {copyShow} from '../../domain/imports/copyShow';
import type {Show} from '../../domain/patch/records';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {selectOwnedRecords} from './selectShowContents';

/** Stores and returns an independent copy. It shares only fixture types, symbols and immutable files. */
export function duplicateShow(showId: string, name: string): AppThunk<Show> {
  return (dispatch, getState, {clock}) => {
    const {show, ...tables} = copyShow(
      cloneDeep(selectOwnedRecords(getState(), showId)),
    );
    const copy = {...show, name, createdAt: clock.getTimeMs()};
    dispatch(saveRecords({...tables, shows: [copy]}));
    return copy;
  };
}
