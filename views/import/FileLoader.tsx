import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {ImportError} from '../../domain/imports/ImportError';
import type {Task} from '../../domain/tasks/Task';
import {describeImportError} from '../../helpers/describeImportError';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {usePickFiles} from '../../helpers/usePickFiles';
import type {TaskState} from '../../helpers/useTask';
import {useTopBar} from '../../helpers/useTopBar';
import type {NamedFile} from '../../services/FileStore';
import {messages} from './messages';

interface FileLoaderProps<Value> {
  file: NamedFile;
  /** Memoized. Leaving the screen cancels it. */
  load: (task: Task) => Promise<Value>;
  children: (value: Value) => ReactNode;
}

/** Shows the progress or the failure of one step of an import, and then its result. */
export function FileLoader<Value>({
  file,
  load,
  children,
}: FileLoaderProps<Value>) {
  const {value, state, reload} = useLoadedValue(load);
  return value === undefined ? (
    <LoadStatus file={file} state={state} onRetry={reload} />
  ) : (
    children(value)
  );
}

interface LoadStatusProps {
  file: NamedFile;
  state: TaskState;
  onRetry: () => void;
}

function LoadStatus({file, state, onRetry}: LoadStatusProps) {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const pickFiles = usePickFiles();
  useTopBar({title: formatMessage(commonMessages.import)});

  async function pickOtherFile() {
    const [otherFile] = await pickFiles();
    if (otherFile) {
      await replaceScreen('Import', {file: otherFile});
    }
  }

  if (state.kind !== 'failed') {
    return (
      <LoadingState
        message={formatMessage(messages.reading, {name: file.name})}
        fraction={state.kind === 'running' ? state.fraction : 0}
        onCancel={closeScreen}
      />
    );
  }
  return (
    <ErrorState
      title={formatMessage(messages.failedTitle, {name: file.name})}
      message={formatMessage(messages.failedMessage, {
        reason: describeImportError(state.error).replace(/\.?$/, '.'),
      })}
      // A bad file stays bad, but a full disk can be cleared.
      onRetry={state.error instanceof ImportError ? undefined : onRetry}
      actions={[
        {
          label: formatMessage(messages.chooseAnother),
          variant: 'primary',
          onPress: pickOtherFile,
        },
        {
          label: formatMessage(messages.keepInFiles),
          variant: 'plain',
          onPress: () => replaceScreen('FileImport', {file}),
        },
      ]}
    />
  );
}
