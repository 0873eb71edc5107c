import {useIntl} from 'react-intl';
import {TaskSheet} from '../../../components/sheets/TaskSheet';
import type {ScoutBlock} from '../../../domain/scout/records';
import type {TabReference} from '../../../domain/scout/scouts';
import type {Task} from '../../../domain/tasks/Task';
import {describeSaveError} from '../../../helpers/describeSaveError';
import {useShowToast} from '../../../helpers/toast';
import {usePickFiles} from '../../../helpers/usePickFiles';
import {useTask} from '../../../helpers/useTask';
import {useServices} from '../../../services/useServices';
import {useAppDispatch} from '../../../store/hooks';
import type {AppThunk} from '../../../store/rootReducer';
import {addFile, addMedia} from '../../../store/scouts/mediaThunks';
import {messages} from './messages';

/** Adds library picks and files to a tab, with progress. Render sheet. */
export function useAttachments(tab: TabReference) {
  const {formatMessage} = useIntl();
  const {mediaPicker} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const pickFiles = usePickFiles();
  const runner = useTask();

  /** One unreadable item does not stop the others. */
  async function addAll(
    additions: AppThunk<Promise<ScoutBlock>>[],
    task: Task,
  ) {
    const errors: unknown[] = [];
    for (const [index, addition] of additions.entries()) {
      await task.yieldIfDue();
      await dispatch(addition).catch(error => errors.push(error));
      task.reportProgress((index + 1) / additions.length);
    }
    if (errors.length > 0) {
      throw new Error(
        formatMessage(messages.addFailedDetail, {
          addedCount: additions.length - errors.length,
          totalCount: additions.length,
          reason: describeSaveError(errors[errors.length - 1]),
        }),
      );
    }
  }

  async function addFromLibrary() {
    try {
      const additions = (await mediaPicker.pickMedia()).map(media =>
        addMedia(tab, {...media, isFromLibrary: true}),
      );
      await runner.run(task => addAll(additions, task));
    } catch (error) {
      showToast({
        message: formatMessage(messages.libraryFailed, {
          reason: describeSaveError(error),
        }),
        isError: true,
      });
    }
  }

  async function addFiles() {
    const additions = (await pickFiles({allowMultiple: true})).map(file =>
      addFile(tab, file),
    );
    await runner.run(task => addAll(additions, task));
  }

  const sheet = (
    <TaskSheet
      runner={runner}
      title={formatMessage(messages.adding)}
      failureTitle={formatMessage(messages.addFailed)}
    />
  );
  return {addFromLibrary, addFiles, sheet};
}
