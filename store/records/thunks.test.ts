import {createShow} from '../../domain/patch/records';
import {openTestStore} from '../../test/openTestStore';
import {selectRecord, selectRecords, selectTable} from './selectors';
import {deleteRecords, saveRecords, updateRecord} from './thunks';

const show = createShow({id: 'tour', name: 'Winter Tour'});

async function openStoreWithShow() {
  const {store, services} = await openTestStore();
  const undoCreation = store.dispatch(saveRecords({shows: [show]}));
  const getShow = () => selectRecord(store.getState(), 'shows', show.id);
  return {store, services, undoCreation, getShow};
}

test('gives an edit a later updatedAt when the clock has gone back', async () => {
  const {store, services, getShow} = await openStoreWithShow();
  const firstUpdatedAt = getShow()!.updatedAt;
  jest.spyOn(services.clock, 'getTimeMs').mockReturnValue(1000);

  store.dispatch(updateRecord('shows', show.id, {name: 'Spring Tour'}));

  expect(getShow()?.updatedAt).toBe(firstUpdatedAt + 1);
});

test('hides a deleted record but keeps it in its table', async () => {
  const {store} = await openStoreWithShow();

  store.dispatch(deleteRecords({shows: [show]}));

  expect(selectRecords(store.getState(), 'shows')).toEqual([]);
  expect(selectTable(store.getState(), 'shows').tour.name).toBe('Winter Tour');
});

test('undoes a deletion', async () => {
  const {store, getShow} = await openStoreWithShow();
  const undo = store.dispatch(deleteRecords({shows: [show]}));

  undo();

  expect(getShow()?.name).toBe('Winter Tour');
});

test('leaves only a tombstone when a creation is undone', async () => {
  const {store, undoCreation} = await openStoreWithShow();

  undoCreation();

  expect(selectTable(store.getState(), 'shows')).toEqual({});
  expect(Object.keys(store.getState().records.tombstones)).toEqual([
    'shows/tour',
  ]);
});

test('removes the tombstone of a record that is saved again', async () => {
  const {store, undoCreation} = await openStoreWithShow();
  undoCreation();

  store.dispatch(saveRecords({shows: [show]}));

  expect(store.getState().records.tombstones).toEqual({});
});

test('keeps a later change to another field when an edit is undone', async () => {
  const {store, getShow} = await openStoreWithShow();
  const undo = store.dispatch(updateRecord('shows', show.id, {name: 'Gala'}));
  store.dispatch(updateRecord('shows', show.id, {venue: 'Arena'}));

  undo();

  expect(getShow()).toMatchObject({name: 'Winter Tour', venue: 'Arena'});
});

test('removes an added field when an edit is undone', async () => {
  const {store, getShow} = await openStoreWithShow();
  const extendedShow = {...show, addedField: 1};
  const undo = store.dispatch(saveRecords({shows: [extendedShow]}));

  undo();

  expect(getShow()).not.toHaveProperty('addedField');
});

test('keeps the stored content when a stale copy is deleted', async () => {
  const {store} = await openStoreWithShow();
  store.dispatch(updateRecord('shows', show.id, {venue: 'Arena'}));

  store.dispatch(deleteRecords({shows: [show]}));

  expect(selectTable(store.getState(), 'shows').tour.venue).toBe('Arena');
});
