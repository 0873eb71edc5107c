import fc from 'fast-check';
import {createObservable} from '../../domain/events/Observable';
import {createShow} from '../../domain/patch/records';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {openTestStore} from '../../test/openTestStore';
import {createAppStore} from '../createAppStore';
import {selectRecord, selectRecords} from '../records/selectors';
import {purgeRecords, saveRecords, updateRecord} from '../records/thunks';
import {settingsChanged} from '../settings';
import {NewerFormatError, type Migration} from './migrations';
import type {StorageStatus} from './Persistence';
import {decodeValue, encodeValue} from './rows';
import {createStorageAdapter, WRITE_RETRY_DELAY_MS} from './storageAdapter';

const tour = createShow({id: 'tour', name: 'Winter Tour'});
const gala = createShow({id: 'gala', name: 'Gala'});

let services: FakeServices;
let rows: Map<string, string>;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  rows = services.stateStorage.rows;
  const {store, persistence} = await openTestStore(services);
  store.dispatch(saveRecords({shows: [tour, gala]}));
  await persistence.flush();
});

afterEach(() => jest.useRealTimers());

async function saveTourVenue(venue: string) {
  const {store, persistence} = await openTestStore(services);
  store.dispatch(updateRecord('shows', 'tour', {venue}));
  await persistence.flush();
  return persistence;
}

async function readTourVenue() {
  const {store} = await openTestStore(services);
  return selectRecord(store.getState(), 'shows', 'tour')?.venue;
}

/** Starts a store whose load may fail, and dispatches an edit to it. */
async function launchAndEdit() {
  const {store, persistence} = createAppStore(services);
  store.dispatch(settingsChanged({theme: 'light'}));
  await jest.advanceTimersByTimeAsync(60_000);
  return {store, persistence};
}

async function loadWithMigration(migrate: Migration) {
  const status = createObservable<StorageStatus>({kind: 'loading'});
  createStorageAdapter(services, status, [migrate]).getItem();
  await jest.advanceTimersByTimeAsync(1);
  return status.getValue();
}

test('restores settings after a restart', async () => {
  const first = await openTestStore(services);
  first.store.dispatch(settingsChanged({lengthUnit: 'feet'}));
  await first.persistence.flush();

  const {store} = await openTestStore(services);

  expect(store.getState().settings.lengthUnit).toBe('feet');
});

test('gives a default to a setting that was not stored', async () => {
  rows.set('slice/settings', '1:{"theme":"light"}');

  const {store} = await openTestStore(services);

  expect(store.getState().settings).toMatchObject({
    theme: 'light',
    lengthUnit: 'meters',
  });
});

test('rewrites only the edited record', async () => {
  const {store, persistence} = await openTestStore(services);
  await persistence.flush();
  const setMany = jest.spyOn(services.stateStorage, 'setMany');

  store.dispatch(updateRecord('shows', 'tour', {venue: 'Arena'}));
  await persistence.flush();

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['record/shows/tour'],
  ]);
});

test('reads back a 10 MB record under the Android row limit', async () => {
  // The odd length of the pattern puts surrogate pairs on row boundaries.
  const venue = 'Ж💡'.repeat(1_700_000);

  await saveTourVenue(venue);

  expect((await readTourVenue()) === venue).toBe(true);
});

test('drops surplus rows when a record shrinks', async () => {
  await saveTourVenue('x'.repeat(500_000));
  await saveTourVenue('Arena');

  expect([...rows.keys()].filter(key => key.includes('tour'))).toEqual([
    'record/shows/tour',
  ]);
});

test('keeps a purged record purged after a restart', async () => {
  const first = await openTestStore(services);
  first.store.dispatch(purgeRecords([{tableName: 'shows', id: 'tour'}]));
  await first.persistence.flush();

  const {records} = (await openTestStore(services)).store.getState();

  expect(Object.keys(records.tables.shows)).toEqual(['gala']);
  expect(Object.keys(records.tombstones)).toEqual(['shows/tour']);
});

test('starts the write on entering the background, without a timer', async () => {
  const {store} = await openTestStore(services);
  store.dispatch(updateRecord('shows', 'tour', {venue: 'Arena'}));

  services.lifecycle.isForeground.setValue(false);

  expect(await readTourVenue()).toBe('Arena');
});

test('writes an edit made in the background, without a timer', async () => {
  const {store} = await openTestStore(services);
  services.lifecycle.isForeground.setValue(false);

  store.dispatch(updateRecord('shows', 'tour', {venue: 'Arena'}));

  expect(await readTourVenue()).toBe('Arena');
});

test('overwrites nothing after a failed read', async () => {
  const expectedRows = new Map(rows);
  jest
    .spyOn(services.stateStorage, 'getMany')
    .mockRejectedValue(new Error('SQLITE_IOERR'));

  const {persistence} = await launchAndEdit();

  expect(persistence.status.getValue().kind).toBe('loadFailed');
  expect(rows).toEqual(expectedRows);
});

test('loads the data when a failed read is retried', async () => {
  jest
    .spyOn(services.stateStorage, 'getMany')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  const {store, persistence} = await launchAndEdit();

  await persistence.retry();
  await persistence.loaded;

  expect(selectRecords(store.getState(), 'shows')).toHaveLength(2);
});

test('overwrites nothing when a row holds corrupt JSON', async () => {
  rows.set('record/shows/tour', '1:{"tableName":"sho');
  const expectedRows = new Map(rows);

  const {persistence} = await launchAndEdit();

  expect(persistence.status.getValue().kind).toBe('loadFailed');
  expect(rows).toEqual(expectedRows);
});

test('keeps a quarantined row and loads the other records', async () => {
  rows.set('record/shows/tour', '1:{"tableName":"sho');
  const {store, persistence} = await launchAndEdit();

  await persistence.quarantineDamagedRows();
  await persistence.loaded;

  expect(selectRecords(store.getState(), 'shows')).toMatchObject([
    {id: 'gala'},
  ]);
  expect(rows.get('quarantine/record/shows/tour')).toBe('1:{"tableName":"sho');
});

test.each([
  ['record/shows/tour', '1:null'],
  ['record/shows/tour', '1:{"tableName":"shoes","record":{"id":"tour"}}'],
  ['slice/settings', '1:7'],
  ['formatVersion', '1:"x"'],
])('opens the rest when %s holds the invalid value %s', async (key, row) => {
  rows.set(key, row);
  const {persistence} = await launchAndEdit();

  await persistence.quarantineDamagedRows();
  await persistence.loaded;

  expect(rows.get(`quarantine/${key}`)).toBe(row);
});

test('overwrites nothing that a newer version stored', async () => {
  rows.set('formatVersion', '1:99');
  const expectedRows = new Map(rows);

  const {persistence} = await launchAndEdit();

  expect(persistence.status.getValue()).toEqual({
    kind: 'loadFailed',
    error: expect.any(NewerFormatError),
  });
  expect(rows).toEqual(expectedRows);
});

test('overwrites nothing after a failed migration', async () => {
  const expectedRows = new Map(rows);

  const status = await loadWithMigration(() => {
    throw new TypeError('venue is not a string');
  });

  expect(status.kind).toBe('loadFailed');
  expect(rows).toEqual(expectedRows);
});

test('stores migrated values with the new format version', async () => {
  await loadWithMigration(values =>
    new Map(values).set('slice/settings', {theme: 'light'}),
  );

  expect(rows.get('formatVersion')).toBe('1:2');
  expect(rows.get('slice/settings')).toBe('1:{"theme":"light"}');
});

test('reports a failed write', async () => {
  jest
    .spyOn(services.stateStorage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  const persistence = await saveTourVenue('Arena');

  expect(persistence.status.getValue().kind).toBe('writeFailed');
});

test('retries a failed write', async () => {
  const setMany = jest
    .spyOn(services.stateStorage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  const persistence = await saveTourVenue('Arena');

  setMany.mockRestore();
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

  expect(persistence.status.getValue().kind).toBe('ready');
  expect(await readTourVenue()).toBe('Arena');
});

test('retries a failed write on entering the background, without a timer', async () => {
  const setMany = jest
    .spyOn(services.stateStorage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await saveTourVenue('Arena');
  setMany.mockRestore();

  services.lifecycle.isForeground.setValue(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readTourVenue()).toBe('Arena');
});

test('decodes every encoded value', () => {
  fc.assert(
    fc.property(
      fc.dictionary(fc.string(), fc.string({unit: 'binary'})),
      value => {
        expect(decodeValue({key: encodeValue(value)[0]}, 'key')).toEqual(value);
      },
    ),
    {seed: 1},
  );
});
