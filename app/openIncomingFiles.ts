import {getErrorMessage} from '../domain/text/getErrorMessage';
import {defineScopedMessages, intl} from '../helpers/intl';
import {commonMessages} from '../helpers/messages';
import type {Toast} from '../helpers/toast';
import type {NamedFile} from '../services/FileStore';
import type {Navigator} from '../services/Navigator';
import type {Services} from '../services/Services';

const messages = defineScopedMessages('inbox', {
  copyFailed:
    'Couldn’t receive “{name}”. Check that it is downloaded and that this device has space, then share it again.',
});

/** No screen is visible during a cold start or a transition. */
function waitForVisibleScreen({visibleScreenId}: Navigator): Promise<string> {
  return new Promise(resolve => {
    const unsubscribe = visibleScreenId.subscribe(resolveIfVisible);
    function resolveIfVisible(screenId: string | null) {
      if (screenId !== null) {
        unsubscribe();
        resolve(screenId);
      }
    }
    resolveIfVisible(visibleScreenId.getValue());
  });
}

/** Opens the files that are waiting in the inbox, and then each later arrival. */
export function openIncomingFiles(
  {inbox, navigator}: Services,
  showToast: (toast: Toast) => void,
): void {
  let queue = Promise.resolve();

  async function drainInbox() {
    const files: NamedFile[] = [];
    for (
      let next = await inbox.takeFile();
      next;
      next = await inbox.takeFile()
    ) {
      const {name, path} = next;
      if (path === null) {
        showToast({
          message: intl.formatMessage(messages.copyFailed, {name}),
          isError: true,
        });
      } else {
        files.push({name, path});
      }
    }
    const [file, ...moreFiles] = files;
    if (file) {
      // Several files at once go to Files, where each one still offers its import.
      await navigator.openScreen(
        await waitForVisibleScreen(navigator),
        moreFiles.length === 0
          ? {name: 'Import', props: {file}}
          : {name: 'FileImport', props: {file, moreFiles}},
      );
    }
  }

  function enqueueDrain() {
    queue = queue.then(drainInbox).catch(error =>
      showToast({
        message: intl.formatMessage(commonMessages.pickFailed, {
          reason: getErrorMessage(error),
        }),
        isError: true,
      }),
    );
  }

  inbox.onArrival(enqueueDrain);
  enqueueDrain();
}
