import type {SyncStore} from './SyncStore';

export interface SyncServices {
  syncStore: SyncStore;
}
