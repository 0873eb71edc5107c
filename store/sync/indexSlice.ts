import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_SYNC_INDEX, type SyncIndex} from '../../domain/sync/Replica';

/** Apart from the sync slice, so that a change of status does not rewrite the whole index. */
export const syncIndexSlice = createSlice({
  name: 'syncIndex',
  initialState: EMPTY_SYNC_INDEX,
  reducers: {
    syncIndexChanged(state, {payload}: PayloadAction<Partial<SyncIndex>>) {
      // Immer does not walk a frozen value.
      Object.values(payload).forEach(value => Object.freeze(value));
      Object.assign(state, payload);
    },
  },
});

export const {syncIndexChanged} = syncIndexSlice.actions;
