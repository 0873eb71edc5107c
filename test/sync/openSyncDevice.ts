import {createTask} from '../../domain/tasks/Task';
import {runSyncSession} from '../../store/sync/runSyncSession';
import {createFakeServices} from '../fakes/createFakeServices';
import {openTestStore} from '../openTestStore';

/** Opens a store with no screens that syncs through cloudDirectory. */
export async function openSyncDevice(
  cloudDirectory: string,
  timeMs = Date.now(),
  services = createFakeServices(),
) {
  services.syncStore.cloud.directory = cloudDirectory;
  services.clock.getTimeMs = () => timeMs;
  const context = await openTestStore(services);
  return {
    services,
    dispatch: context.store.dispatch,
    getState: context.store.getState,
    getTables: () => context.store.getState().records.tables,
    getConflicts: () => context.store.getState().syncIndex.conflicts,
    runSession: () => runSyncSession(context, createTask()),
  };
}
