import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FileSortOrder} from '../../domain/files/listEntries';

interface FilesState {
  sortOrder: FileSortOrder;
  /** Stored files that nothing referred to at the last launch. */
  unreferencedPaths: string[];
  /** Files of purged records, to delete once the purge is durable. */
  releasedPaths: string[];
}

const initialState: FilesState = {
  sortOrder: 'name',
  unreferencedPaths: [],
  releasedPaths: [],
};

export const filesSlice = createSlice({
  name: 'files',
  initialState,
  reducers: {
    filesStateChanged: (
      state,
      {payload}: PayloadAction<Partial<FilesState>>,
    ) => ({...state, ...payload}),
  },
});

export const {filesStateChanged} = filesSlice.actions;
