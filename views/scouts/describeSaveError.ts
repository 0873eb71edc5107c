import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

/** The wordings of Android, iOS and CameraX. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space|enough (free )?(space|storage)|out of space|disk (is )?full|insufficient.storage/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(getErrorMessage(error));
}

export function describeSaveError(error: unknown): string {
  return isStorageFullError(error)
    ? intl.formatMessage(messages.storageFull)
    : getErrorMessage(error);
}
