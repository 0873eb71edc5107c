import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ErrorState} from '../../../components/states/ErrorState';
import {LoadingState} from '../../../components/states/LoadingState';
import {LockedState} from '../../../components/states/LockedState';
import {getErrorMessage} from '../../../domain/text/getErrorMessage';
import {analyzeIes} from '../../../formats/ies/analyzeIes';
import {IesError, MAX_IES_BYTES, readIes} from '../../../formats/ies/readIes';
import {intl} from '../../../helpers/intl';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useLoadedValue} from '../../../helpers/useLoadedValue';
import type {TaskState} from '../../../helpers/useTask';
import {useTopBar} from '../../../helpers/useTopBar';
import type {ScreenProps} from '../../../services/screens';
import {useServices} from '../../../services/useServices';
import {useAppSelector} from '../../../store/hooks';
import {selectIsLocked} from '../../../store/subscription/slice';
import {messages} from '../messages';
import {IesProfileForm} from './IesProfileForm';

function describeError(error: unknown): string {
  return error instanceof IesError
    ? intl.formatMessage(messages[`ies.${error.problem}`], {
        detail: error.detail,
        maxMegabytes: MAX_IES_BYTES / 1e6,
      })
    : getErrorMessage(error);
}

function ImportStatus({
  name,
  state,
  isLocked,
}: {
  name: string;
  state: TaskState;
  isLocked: boolean;
}) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const closeAction = {
    label: formatMessage(commonMessages.close),
    onPress: closeScreen,
  };
  useTopBar({
    title: formatMessage(messages.iesTitle),
    leftButton: {icon: 'close', ...closeAction},
  });

  if (isLocked) {
    return <LockedState />;
  }
  return state.kind === 'failed' ? (
    <ErrorState
      title={formatMessage(messages.iesFailed, {name})}
      message={describeError(state.error)}
      actions={[closeAction]}
    />
  ) : (
    <LoadingState
      message={formatMessage(messages.iesReading, {name})}
      onCancel={closeScreen}
    />
  );
}

export function IesImport({file}: ScreenProps['IesImport']) {
  const {fileStore} = useServices();
  const isLocked = useAppSelector(selectIsLocked);
  const {value: analysis, state} = useLoadedValue(
    useCallback(
      // One byte past the limit is enough for readIes to refuse a larger file.
      async () =>
        analyzeIes(
          readIes(
            await fileStore.readRange(file.path, {
              offset: 0,
              length: MAX_IES_BYTES + 1,
            }),
          ),
        ),
      [file.path, fileStore],
    ),
  );
  return analysis && !isLocked ? (
    <IesProfileForm analysis={analysis} fileName={file.name} />
  ) : (
    <ImportStatus name={file.name} state={state} isLocked={isLocked} />
  );
}
