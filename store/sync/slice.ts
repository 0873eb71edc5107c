import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SyncProblemKind =
  | 'signedOut'
  | 'storageFull'
  | 'unreachable'
  | 'newerFormat'
  | 'incomplete'
  | 'failed';

export interface SyncProblem {
  kind: SyncProblemKind;
  /** The technical cause. */
  detail?: string;
}

interface SyncState {
  isEnabled: boolean;
  isRunning: boolean;
  lastSyncedAt: number | null;
  problem: SyncProblem | null;
  /** The scheduler starts a session whenever this changes. */
  requestCount: number;
}

const initialState: SyncState = {
  isEnabled: false,
  isRunning: false,
  lastSyncedAt: null,
  problem: null,
  requestCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateChanged(state, {payload}: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
    syncRequested(state) {
      state.requestCount += 1;
    },
  },
  selectors: {selectSyncState: state => state},
});

export const {syncStateChanged, syncRequested} = syncSlice.actions;
export const {selectSyncState} = syncSlice.selectors;
