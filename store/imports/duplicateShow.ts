import cloneDeep from 'lodash-es/cloneDeep';
import {copyShow} from '../../domain/imports/copyShow';
import type {OwnedRecords} from '../../domain/imports/ShowContents';
import type {Show} from '../../domain/patch/records';
import type {Plot} from '../../domain/plot/records';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {selectOwnedRecords} from './selectShowContents';

/** The share of the progress bar for cloning. Remapping takes the rest. */
const CLONE_FRACTION = 0.7;

async function cloneRecords(
  records: OwnedRecords,
  task: Task,
): Promise<OwnedRecords> {
  const cloneItems = <Item>(items: readonly Item[]) =>
    mapInSteps(items, task, item => cloneDeep(item));
  const plots: Plot[] = [];
  for (const {elements, ...plot} of records.plots) {
    plots.push({...cloneDeep(plot), elements: await cloneItems(elements)});
  }
  return {
    show: records.show,
    patchEntries: await cloneItems(records.patchEntries),
    palettes: await cloneItems(records.palettes),
    presets: await cloneItems(records.presets),
    effects: await cloneItems(records.effects),
    cues: await cloneItems(records.cues),
    plots,
  };
}

/** Stores and returns an independent copy. It shares only fixture types, symbols and immutable files. */
export function duplicateShow(
  showId: string,
  name: string,
  task: Task,
): AppThunk<Promise<Show>> {
  return async (dispatch, getState, {clock}) => {
    const records = await cloneRecords(
      selectOwnedRecords(getState(), showId),
      task,
    );
    task.reportProgress(CLONE_FRACTION);
    const {show, ...tables} = await copyShow(records, task);
    const copy = {...show, name, createdAt: clock.getTimeMs()};
    await task.yieldIfDue();
    dispatch(saveRecords({...tables, shows: [copy]}));
    return copy;
  };
}
