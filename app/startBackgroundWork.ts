import differenceBy from 'lodash-es/differenceBy';
import {TEMPORARY_DIRECTORY} from '../domain/files/paths';
import {defineScopedMessages, intl} from '../helpers/intl';
import type {Toast} from '../helpers/toast';
import {bindCidToDevice} from '../store/console/bindCidToDevice';
import {startFileCleanup} from '../store/files/startFileCleanup';
import {watchState, type StoreContext} from '../store/StoreContext';
import {watchEntitlement} from '../store/subscription/thunks';
import {selectConflicts} from '../store/sync/selectors';
import {startSyncScheduler} from '../store/sync/startSyncScheduler';
import {openIncomingFiles} from './openIncomingFiles';

const messages = defineScopedMessages('background', {
  conflictsFound:
    '{count, plural, one {# item was} other {# items were}} changed on two devices. Both versions are kept in Settings, under Sync.',
});

interface BackgroundContext extends StoreContext {
  showToast: (toast: Toast) => void;
}

function announceConflicts({store, showToast}: BackgroundContext) {
  watchState(store, selectConflicts, (conflicts, previous) => {
    const count = differenceBy(conflicts, previous, 'id').length;
    if (count > 0 && store.getState().sync.isRunning) {
      showToast({
        message: intl.formatMessage(messages.conflictsFound, {count}),
      });
    }
  });
}

/** Starts the work that belongs to no screen. It runs once, after the stored state has loaded. */
export async function startBackgroundWork(
  context: BackgroundContext,
): Promise<void> {
  const {store, services, showToast} = context;
  store.dispatch(watchEntitlement());
  // An unreadable keychain leaves the CID as it is.
  Promise.allSettled([bindCidToDevice(context)]);

  // The inbox and sync write temporary files, so this comes first. What stays goes at the next launch.
  await Promise.allSettled([
    services.fileStore.deletePath(TEMPORARY_DIRECTORY),
  ]);
  openIncomingFiles(services, showToast);

  await startFileCleanup(context);
  announceConflicts(context);
  startSyncScheduler(context);
}
