import {useEffect, useEffectEvent, useState} from 'react';
import {useIntl} from 'react-intl';
import {TaskSheet} from '../../components/sheets/TaskSheet';
import {getMimeType, getSharedFileName} from '../../domain/files/fileKinds';
import {
  isFileItem,
  splitEntries,
  type LibraryEntry,
} from '../../domain/files/listEntries';
import type {Task} from '../../domain/tasks/Task';
import {describeImportError} from '../../helpers/describeImportError';
import {useTask} from '../../helpers/useTask';
import type {NamedFile} from '../../services/FileStore';
import {useServices} from '../../services/useServices';
import {selectFolderTree} from '../../store/files/selectors';
import {exportBundle} from '../../store/files/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';

interface ShareRequest {
  entries: LibraryEntry[];
}

/** One file is shared as it is, and anything else as a bundle. The caller renders shareSheet. */
export function useShareEntries() {
  const [request, setRequest] = useState<ShareRequest>();
  return {
    shareEntries: (entries: LibraryEntry[]) => setRequest({entries}),
    shareSheet: request && <ShareTaskSheet request={request} />,
  };
}

/** Runs each new request. It holds the progress, so that the caller's list does not render for every percent. */
function ShareTaskSheet({request}: {request: ShareRequest}) {
  const {formatMessage} = useIntl();
  const {sharing} = useServices();
  const dispatch = useAppDispatch();
  const tree = useAppSelector(selectFolderTree);
  const runner = useTask();

  async function prepareFile(
    entries: LibraryEntry[],
    task: Task,
  ): Promise<NamedFile> {
    const [first] = entries;
    if (entries.length > 1) {
      return dispatch(
        exportBundle(
          formatMessage(messages.sharedFiles),
          splitEntries(entries),
          task,
        ),
      );
    }
    if (isFileItem(first) && first.filePath) {
      return {path: first.filePath, name: getSharedFileName(first)};
    }
    return dispatch(
      exportBundle(
        first.name,
        tree.get(first.id) ?? splitEntries(entries),
        task,
      ),
    );
  }

  const shareEntries = useEffectEvent((entries: LibraryEntry[]) =>
    runner.run(async task => {
      const file = await prepareFile(entries, task);
      task.reportProgress(1);
      await task.yieldIfDue();
      await sharing.shareFile(file, getMimeType(file.name));
    }),
  );
  useEffect(() => {
    shareEntries(request.entries);
  }, [request]);

  return (
    <TaskSheet
      runner={runner}
      title={formatMessage(messages.sharing)}
      failureTitle={formatMessage(messages.shareFailed)}
      describeError={describeImportError}
    />
  );
}
