import times from 'lodash-es/times';
import {readdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createPatchEntry} from '../../domain/patch/records';
import {SYNC_FORMAT_VERSION, type ChangeSet} from '../../domain/sync/ChangeSet';
import {
  directory,
  entry,
  manual,
  phone,
  readChangeSet,
  renameShow,
  setUpDevicePair,
  shareRecords,
  show,
  syncInOrder,
  tablet,
} from '../../test/sync/devicePair';
import {openSyncDevice} from '../../test/sync/openSyncDevice';
import {MIGRATIONS} from '../persistence/migrations';
import {saveRecords, updateRecord} from '../records/thunks';
import {selectPendingCount} from './selectors';

setUpDevicePair();

const listChangeSetNames = () =>
  readdirSync(directory).filter(name => name.startsWith('changes-'));

function rewriteChangeSet(change: (changeSet: ChangeSet) => unknown) {
  const [name] = listChangeSetNames();
  writeFileSync(
    path.join(directory, name),
    JSON.stringify(change(readChangeSet(name))),
  );
}

test('uses the format version of the stored state', () => {
  expect(SYNC_FORMAT_VERSION).toBe(MIGRATIONS.length + 1);
});

test('delivers a record with its file', async () => {
  await shareRecords({fileItems: [manual]});

  expect(tablet.getTables()).toEqual(phone.getTables());
  expect(await tablet.services.fileStore.readText(manual.filePath!)).toBe(
    'content',
  );
});

test('uploads nothing but records and the device name', async () => {
  await phone.services.secretStore.setSecret('password', 'hunter2');

  await shareRecords({shows: [show]});

  expect(readdirSync(directory).map(readChangeSet)).toEqual([
    {
      formatVersion: 1,
      deviceName: 'Test Phone',
      versions: [expect.objectContaining({record: {...show, updatedAt: 9000}})],
      resolvedConflictIds: [],
    },
  ]);
});

test('uploads one record for one edit among 5,000', async () => {
  const patchEntries = times(5000, () => createPatchEntry({showId: show.id}));
  await shareRecords({patchEntries});
  const earlierNames = readdirSync(directory);

  tablet.dispatch(
    updateRecord('patchEntries', patchEntries[7].id, {label: 'Key'}),
  );
  await syncInOrder(tablet, phone);

  const uploads = readdirSync(directory).filter(
    name => !earlierNames.includes(name),
  );
  expect(uploads.flatMap(name => readChangeSet(name).versions)).toMatchObject([
    {record: {label: 'Key'}},
  ]);
});

test('accepts an edit from a slow clock without a conflict', async () => {
  await shareRecords({shows: [show]});

  renameShow(tablet, 'Edited');
  await syncInOrder(tablet, phone);

  expect(phone.getTables().shows[show.id].name).toBe('Edited');
  expect(phone.getConflicts()).toEqual([]);
});

describe.each([
  ['upload', () => phone],
  ['download', () => tablet],
] as const)('a file that fails to %s', (direction, getDevice) => {
  beforeEach(async () => {
    const {syncStore} = getDevice().services;
    const transfer = syncStore[`${direction}File`];
    syncStore[`${direction}File`] = (name, filePath) =>
      name.startsWith('files-')
        ? Promise.reject(new Error('Timeout'))
        : transfer(name, filePath);
    const type = {...GENERIC_FIXTURES.dimmer, filePath: manual.filePath};
    phone.dispatch(
      saveRecords({
        shows: [show],
        fixtureTypes: [type],
        patchEntries: [{...entry, fixtureTypeId: type.id}],
      }),
    );
    await Promise.allSettled([phone.runSession()]);
    await Promise.allSettled([tablet.runSession()]);
  });

  test('delays no unrelated record', () => {
    expect(tablet.getTables().shows[show.id].name).toBe('Tour');
  });

  test('delays the fixtures of its fixture type', () => {
    expect(tablet.getTables().patchEntries).toEqual({});
  });
});

describe('a device that lost stored state', () => {
  const relaunchPhone = () => openSyncDevice(directory, 20_000, phone.services);

  test('downloads a record whose row was damaged', async () => {
    await shareRecords({shows: [show]});
    phone.services.stateStorage.rows.delete(`record/shows/${show.id}`);
    const relaunched = await relaunchPhone();

    await relaunched.runSession();

    expect(relaunched.getTables().shows[show.id].name).toBe('Tour');
  });

  test('keeps its own edit that a restored backup lacks', async () => {
    await shareRecords({shows: [show]});
    const {stateStorage} = phone.services;
    const backup = Object.fromEntries(stateStorage.rows);
    renameShow(phone, 'After the backup');
    await phone.runSession();
    await stateStorage.setMany(backup);
    const restored = await relaunchPhone();

    restored.dispatch(updateRecord('shows', show.id, {venue: 'Arena'}));
    await restored.runSession();

    expect(restored.getConflicts()).toMatchObject([
      {record: {name: 'After the backup'}},
    ]);
  });

  test('syncs when its device id cannot be decrypted', async () => {
    jest
      .spyOn(tablet.services.secretStore, 'getSecret')
      .mockRejectedValue(new Error('Decryption failed'));

    await shareRecords({shows: [show]});

    expect(tablet.getTables()).toEqual(phone.getTables());
  });
});

describe('an unreliable cloud', () => {
  test('is refilled after it was erased', async () => {
    await shareRecords({fileItems: [manual]});
    const laptop = await openSyncDevice(directory);

    rmSync(directory, {recursive: true});
    await syncInOrder(tablet, laptop);

    expect(laptop.getTables()).toEqual(phone.getTables());
  });

  test('delays a record until its file arrives', async () => {
    phone.dispatch(saveRecords({fileItems: [manual]}));
    await phone.runSession();
    rmSync(path.join(directory, 'files-manual.pdf'));

    await tablet.runSession();
    expect(tablet.getTables().fileItems).toEqual({});
    await syncInOrder(phone, tablet);

    expect(tablet.getTables()).toEqual(phone.getTables());
  });

  test.each<[string, (changeSet: ChangeSet) => unknown]>([
    ['no object', () => null],
    [
      'an unknown table',
      set => ({...set, versions: [{...set.versions[0], tableName: 'x'}]}),
    ],
    [
      'a path outside the store',
      set => JSON.parse(JSON.stringify(set).replace('files/', '../')),
    ],
  ])('changes nothing when a change set has %s', async (_name, damage) => {
    phone.dispatch(saveRecords({fileItems: [manual]}));
    await phone.runSession();
    rewriteChangeSet(damage);
    const expectedTables = tablet.getTables();

    expect(await tablet.runSession()).toMatchObject({isIncomplete: true});
    expect(tablet.getTables()).toBe(expectedTables);
  });
});

test('neither applies nor overwrites a record in a newer format', async () => {
  phone.dispatch(saveRecords({shows: [show]}));
  await phone.runSession();
  rewriteChangeSet(changeSet => ({...changeSet, formatVersion: 2}));
  tablet.dispatch(saveRecords({shows: [{...show, name: 'Local'}]}));

  await tablet.runSession();

  expect(tablet.getTables().shows[show.id].name).toBe('Local');
  expect(selectPendingCount(tablet.getState())).toBe(1);
});
