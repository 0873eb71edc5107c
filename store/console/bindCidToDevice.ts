import {watchState, type StoreContext} from '../StoreContext';
import {consolePreferencesChanged} from './slice';

const CID_KEY = 'sacnCid';

/**
 * Discards a CID that came from another device's backup, since receivers would
 * take the two devices for one source. The keychain is not part of a backup.
 */
export async function bindCidToDevice({
  store,
  services: {secretStore},
}: StoreContext): Promise<void> {
  watchState(
    store,
    state => state.console.cid,
    cid => cid && Promise.allSettled([secretStore.setSecret(CID_KEY, cid)]),
  );
  const storedCid = store.getState().console.cid;
  if (storedCid && storedCid !== (await secretStore.getSecret(CID_KEY))) {
    store.dispatch(consolePreferencesChanged({cid: null}));
  }
}
