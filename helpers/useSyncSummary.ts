import {useIntl} from 'react-intl';
import {useServices} from '../services/useServices';
import {useAppSelector} from '../store/hooks';
import {selectConflicts, selectPendingCount} from '../store/sync/selectors';
import {selectSyncState} from '../store/sync/slice';
import {defineScopedMessages} from './intl';

const messages = defineScopedMessages('syncSummary', {
  iCloud: 'iCloud',
  googleDrive: 'Google Drive',
  off: 'Off',
  running: 'Syncing…',
  pending: '{pendingCount, plural, one {# change} other {# changes}} waiting',
  upToDate: 'Up to date',
  signedOut: 'Not signed in to {provider}',
  storageFull: '{provider} storage is full',
  unreachable: 'Couldn’t reach {provider}',
  newerFormat: 'Update Trimheight',
  incomplete: 'Some changes haven’t arrived',
  failed: 'Sync didn’t finish',
});

export function useSyncSummary() {
  const {formatMessage} = useIntl();
  const {syncStore} = useServices();
  const syncState = useAppSelector(selectSyncState);
  const pendingCount = useAppSelector(state =>
    syncState.isEnabled ? selectPendingCount(state) : 0,
  );
  const conflictCount = useAppSelector(state => selectConflicts(state).length);
  const providerName = formatMessage(messages[syncStore.provider]);

  function getStatusKey(): keyof typeof messages {
    if (!syncState.isEnabled) {
      return 'off';
    }
    if (syncState.isRunning) {
      return 'running';
    }
    return (
      syncState.problem?.kind ?? (pendingCount > 0 ? 'pending' : 'upToDate')
    );
  }

  const formatStatus = (key: keyof typeof messages) =>
    formatMessage(messages[key], {pendingCount, provider: providerName});
  return {
    ...syncState,
    pendingCount,
    conflictCount,
    providerName,
    label: formatStatus(getStatusKey()),
    problemLabel: syncState.problem && formatStatus(syncState.problem.kind),
  };
}
