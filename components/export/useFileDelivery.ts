import {useIntl, type MessageDescriptor} from 'react-intl';
import {describeSaveError} from '../../helpers/describeSaveError';
import {useShowToast} from '../../helpers/toast';
import type {NamedFile} from '../../services/FileStore';
import {useServices} from '../../services/useServices';
import {saveToFiles} from '../../store/files/saveToFiles';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

/** Each function shows its own failure, and resolves true when the file was delivered. */
export function useFileDelivery() {
  const {formatMessage} = useIntl();
  const {sharing} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function showFailure(message: MessageDescriptor, error: unknown) {
    showToast({
      message: formatMessage(message, {reason: describeSaveError(error)}),
      isError: true,
    });
  }

  return {
    async shareFile(file: NamedFile, mimeType: string): Promise<boolean> {
      try {
        return await sharing.shareFile(file, mimeType);
      } catch (error) {
        showFailure(messages.shareFailed, error);
        return false;
      }
    },
    async saveFile(file: NamedFile, category?: string): Promise<boolean> {
      try {
        const [{name}] = await dispatch(saveToFiles([file], {category}));
        showToast({message: formatMessage(messages.saved, {name})});
        return true;
      } catch (error) {
        showFailure(messages.saveFailed, error);
        return false;
      }
    },
  };
}
