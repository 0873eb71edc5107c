import {useIntl} from 'react-intl';
import {getErrorMessage} from '../domain/text/getErrorMessage';
import type {NamedFile} from '../services/FileStore';
import {useServices} from '../services/useServices';
import {commonMessages} from './messages';
import {useNavigation} from './navigation';
import {useShowToast} from './toast';

/** The returned function resolves to no files after a cancellation, or a failure that it has shown. */
export function usePickFiles() {
  const {filePicker} = useServices();
  const {formatMessage} = useIntl();
  const showToast = useShowToast();

  return async function pickFiles({allowMultiple = false} = {}): Promise<
    NamedFile[]
  > {
    try {
      return await filePicker.pickFiles({allowMultiple});
    } catch (error) {
      showToast({
        message: formatMessage(commonMessages.pickFailed, {
          reason: getErrorMessage(error),
        }),
        isError: true,
      });
      return [];
    }
  };
}

/** The returned function picks one file and hands it to the import screen. */
export function useImportFile() {
  const pickFiles = usePickFiles();
  const {openScreen} = useNavigation();

  return async function importFile() {
    const [file] = await pickFiles();
    if (file) {
      await openScreen('Import', {file});
    }
  };
}
