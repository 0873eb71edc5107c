import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {TaskSheet} from '../../components/sheets/TaskSheet';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import type {Task} from '../../domain/tasks/Task';
import {readBundle, type Bundle} from '../../formats/bundle/readBundle';
import {describeImportError} from '../../helpers/describeImportError';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useShowToast} from '../../helpers/toast';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {useTask} from '../../helpers/useTask';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {useServices} from '../../services/useServices';
import {importBundle} from '../../store/files/thunks';
import {useAppDispatch} from '../../store/hooks';
import {BundleContents} from './BundleContents';
import {getSubject} from './describeEntry';
import {messages} from './messages';

export function BundleImport({
  file: {path, name},
}: ScreenProps['BundleImport']) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const dispatch = useAppDispatch();
  const {closeScreen, replaceScreen} = useNavigation();
  const guardAction = useEntitlementGuard();
  const showToast = useShowToast();
  const runner = useTask();
  const {value: bundle, state} = useLoadedValue(
    useCallback(
      (task: Task) => readBundle(fileStore, path, task),
      [fileStore, path],
    ),
  );
  useTopBar({title: formatMessage(messages.bundleTitle), subtitle: name});

  async function addBundle(source: Bundle) {
    const folder = await runner.run(task =>
      dispatch(importBundle(source, task)),
    );
    if (folder) {
      showToast({
        message: formatMessage(messages.imported, getSubject([folder])),
      });
      await replaceScreen('Files', {folderId: folder.id});
    }
  }

  if (state.kind === 'failed') {
    return (
      <ErrorState
        title={formatMessage(messages.bundleFailed, {name})}
        message={describeImportError(state.error)}
        actions={[
          {label: formatMessage(commonMessages.close), onPress: closeScreen},
        ]}
      />
    );
  }
  if (!bundle) {
    return (
      <LoadingState
        message={formatMessage(messages.readingBundle, {name})}
        onCancel={closeScreen}
      />
    );
  }
  return (
    <>
      <BundleContents bundle={bundle} />
      <BottomBar>
        <Button
          label={formatMessage(commonMessages.cancel)}
          onPress={closeScreen}
        />
        <Button
          variant="primary"
          label={formatMessage(messages.addToFiles)}
          onPress={guardAction(() => addBundle(bundle))}
        />
      </BottomBar>
      <TaskSheet
        runner={runner}
        title={formatMessage(messages.importing)}
        failureTitle={formatMessage(messages.importFailed)}
        describeError={describeImportError}
      />
    </>
  );
}
