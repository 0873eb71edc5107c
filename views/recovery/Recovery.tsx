import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {ButtonProps} from '../../components/Button';
import {ErrorState} from '../../components/states/ErrorState';
import {Text} from '../../components/Text';
import {createTemporaryPath} from '../../domain/files/paths';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {commonMessages} from '../../helpers/messages';
import {useShowToast} from '../../helpers/toast';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {NewerFormatError} from '../../store/persistence/migrations';
import type {Persistence} from '../../store/persistence/Persistence';
import {readAllRows} from '../../store/persistence/rows';
import {DamagedRowsError} from '../../store/persistence/valueStore';
import {messages} from './messages';

export function Recovery({
  error,
  persistence,
}: {
  error: unknown;
  persistence: Persistence;
}) {
  const {formatMessage} = useIntl();
  const {fileStore, sharing, stateStorage} = useServices();
  const showToast = useShowToast();
  useTopBar({title: formatMessage(commonMessages.appName)});

  async function shareStoredRows() {
    try {
      const path = createTemporaryPath('json');
      await fileStore.writeText(
        path,
        JSON.stringify(await readAllRows(stateStorage)),
      );
      await sharing.shareFile(
        {path, name: formatMessage(messages.copyFileName)},
        'application/json',
      );
    } catch (shareError) {
      showToast({
        message: formatMessage(messages.shareFailed, {
          reason: getErrorMessage(shareError),
        }),
        isError: true,
      });
    }
  }

  const actions: ButtonProps[] = [
    {label: formatMessage(messages.shareCopy), onPress: shareStoredRows},
  ];
  let message = formatMessage(
    error instanceof NewerFormatError
      ? messages.newerFormat
      : messages.unreadable,
  );
  if (error instanceof DamagedRowsError) {
    message = formatMessage(messages.damaged, {count: error.keys.length});
    actions.push({
      label: formatMessage(messages.openUndamaged),
      variant: 'primary',
      onPress: persistence.quarantineDamagedRows,
    });
  }

  return (
    <ErrorState
      title={formatMessage(messages.title)}
      message={message}
      onRetry={persistence.retry}
      actions={actions}>
      <Text
        selectable
        variant="caption"
        color="textMuted"
        numberOfLines={4}
        style={styles.detail}>
        {getErrorMessage(error)}
      </Text>
    </ErrorState>
  );
}

const styles = StyleSheet.create({detail: {textAlign: 'center'}});
