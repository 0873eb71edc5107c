import {useState} from 'react';
import {useIntl} from 'react-intl';
import {sanitizeFileName} from '../../domain/files/fileNames';
import {createTemporaryPath, getExtension} from '../../domain/files/paths';
import type {Task} from '../../domain/tasks/Task';
import {useTask} from '../../helpers/useTask';
import type {NamedFile} from '../../services/FileStore';
import {useServices} from '../../services/useServices';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {TaskSheet} from '../sheets/TaskSheet';
import type {ExportFormat, ExportResult} from './ExportFormat';
import {messages} from './messages';

const MAX_LISTED_CHARACTER_COUNT = 12;

/** Writes an export and hands it on. Render sheets, which show its progress, failure and missing characters. */
export function useExport(describeError?: (error: unknown) => string) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const runner = useTask();
  const [pendingExport, setPendingExport] = useState<
    (ExportResult & {deliver: () => void}) | null
  >(null);

  async function writeFile(format: ExportFormat, task: Task) {
    const path = createTemporaryPath(getExtension(format.fileName));
    try {
      const result = await format.write(path, task);
      return {
        file: {path, name: sanitizeFileName(format.fileName)},
        missingCharacters: result?.missingCharacters ?? [],
      };
    } catch (error) {
      await fileStore.deletePath(path);
      throw error;
    }
  }

  async function runExport(
    format: ExportFormat,
    deliverFile: (file: NamedFile) => unknown,
  ) {
    const output = await runner.run(task => writeFile(format, task));
    if (output?.missingCharacters.length) {
      setPendingExport({...output, deliver: () => deliverFile(output.file)});
    } else if (output) {
      await deliverFile(output.file);
    }
  }

  const sheets = (
    <>
      <TaskSheet
        runner={runner}
        title={formatMessage(messages.writing)}
        failureTitle={formatMessage(messages.failed)}
        describeError={describeError}
      />
      {pendingExport && (
        <ConfirmSheet
          title={formatMessage(messages.missingTitle)}
          message={formatMessage(messages.missingMessage, {
            characters: pendingExport.missingCharacters
              .slice(0, MAX_LISTED_CHARACTER_COUNT)
              .join(' '),
            otherCount: Math.max(
              0,
              pendingExport.missingCharacters.length -
                MAX_LISTED_CHARACTER_COUNT,
            ),
          })}
          confirmLabel={formatMessage(messages.continue)}
          onConfirm={pendingExport.deliver}
          onClose={() => setPendingExport(null)}
        />
      )}
    </>
  );
  return {runExport, sheets};
}
