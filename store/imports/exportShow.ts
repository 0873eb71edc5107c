import type {Task} from '../../domain/tasks/Task';
import {writeMvr} from '../../formats/mvr/writeMvr';
import {writeShowfile} from '../../formats/showfile/writeShowfile';
import type {AppThunk} from '../rootReducer';
import {selectShowContents} from './selectShowContents';

export function exportShowfile(
  showId: string,
  path: string,
  task: Task,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, {fileStore}) =>
    writeShowfile(
      fileStore,
      path,
      selectShowContents(getState(), showId),
      task,
    );
}

export function exportMvr(
  showId: string,
  path: string,
  task: Task,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, {deviceInfo, fileStore}) => {
    const contents = selectShowContents(getState(), showId);
    return writeMvr(
      fileStore,
      path,
      {contents, appVersion: deviceInfo.getAppVersion()},
      task,
    );
  };
}
