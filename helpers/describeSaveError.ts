import {getErrorMessage} from '../domain/text/getErrorMessage';
import {defineScopedMessages, intl} from './intl';

const messages = defineScopedMessages('saveError', {
  storageFull:
    'This device is out of storage. Free some space and try again. Everything already saved is safe.',
});

/** The wordings of Android, iOS and CameraX. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space|enough (free )?(space|storage)|out of space|disk (is )?full|insufficient.storage/i;

export function describeSaveError(error: unknown): string {
  const message = getErrorMessage(error);
  return STORAGE_FULL_PATTERN.test(message)
    ? intl.formatMessage(messages.storageFull)
    : message;
}
