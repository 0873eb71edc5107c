import {createSelector} from '@reduxjs/toolkit';
import {createFolderTree, listCategories} from '../../domain/files/FolderTree';
import {selectRecords, selectTable} from '../records/selectors';
import type {RootState} from '../rootReducer';

export const selectFolderTree = createSelector(
  [
    (state: RootState) => selectTable(state, 'folders'),
    (state: RootState) => selectRecords(state, 'fileItems'),
  ],
  createFolderTree,
);

export const selectCategories = createSelector([selectFolderTree], tree =>
  listCategories(tree, tree.get(null)!),
);
