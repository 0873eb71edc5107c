import {createPatchEntry} from '../../domain/patch/records';
import {openTestStore} from '../../test/openTestStore';
import {buildShowRecords, TEST_SHOW} from '../../test/patchBuilders';
import {saveRecords, updateRecord} from '../records/thunks';
import {selectPatch} from './selectors';

async function openStoreWithShow() {
  const {store} = await openTestStore();
  store.dispatch(saveRecords(buildShowRecords('1/1')));
  return {store, getPatch: () => selectPatch(store.getState(), TEST_SHOW.id)};
}

test('an edit to another show keeps the patch', async () => {
  const {store, getPatch} = await openStoreWithShow();
  const patch = getPatch();

  store.dispatch(
    saveRecords({patchEntries: [createPatchEntry({showId: 'other'})]}),
  );

  expect(getPatch()).toBe(patch);
});

test('an edit to the show rebuilds the patch', async () => {
  const {store, getPatch} = await openStoreWithShow();
  const [{entry}] = getPatch().fixtures;

  store.dispatch(updateRecord('patchEntries', entry.id, {label: 'Key'}));

  expect(getPatch().fixtures[0].entry.label).toBe('Key');
});
