import {useIntl} from 'react-intl';
import {TaskSheet} from '../../components/sheets/TaskSheet';
import {useShowToast} from '../../helpers/toast';
import {useTask} from '../../helpers/useTask';
import type {NamedFile} from '../../services/FileStore';
import {saveToFiles} from '../../store/files/saveToFiles';
import {useAppDispatch} from '../../store/hooks';
import {getSubject} from './describeEntry';
import {messages} from './messages';

/** The caller renders saveSheet. saveFiles resolves false after a failure or a cancellation. */
export function useSaveFiles() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const runner = useTask();

  async function saveFiles(
    files: NamedFile[],
    options: {folderId: string | null; category?: string},
  ) {
    const items = await runner.run(task =>
      dispatch(saveToFiles(files, {...options, task})),
    );
    if (items) {
      showToast({message: formatMessage(messages.imported, getSubject(items))});
    }
    return items !== undefined;
  }

  const saveSheet = (
    <TaskSheet
      runner={runner}
      title={formatMessage(messages.importing)}
      failureTitle={formatMessage(messages.importFailed)}
    />
  );
  return {saveFiles, saveSheet};
}
