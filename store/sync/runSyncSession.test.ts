import {millisecondsInDay} from 'date-fns/constants';
import times from 'lodash-es/times';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createFileItem} from '../../domain/files/records';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createDevice} from '../../domain/network/records';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import type {RecordBatch} from '../../domain/records/tables';
import {SYNC_FORMAT_VERSION, type ChangeSet} from '../../domain/sync/ChangeSet';
import {openSyncDevice} from '../../test/sync/openSyncDevice';
import {
  purgeDeletions,
  purgeExpiredDeletions,
  restoreDeletion,
  selectDeletions,
} from '../files/recentlyDeleted';
import {MIGRATIONS} from '../persistence/migrations';
import {deleteRecords, saveRecords, updateRecord} from '../records/thunks';
import {selectPendingCount} from './selectors';
import {discardConflicts, restoreConflicts} from './thunks';

type Device = Awaited<ReturnType<typeof openSyncDevice>>;

const show = createShow({name: 'Tour'});
const deletedShow = {...show, deletedAt: 1};
const entry = createPatchEntry({showId: show.id});
const manual = createFileItem({
  name: 'Manual',
  kind: 'pdf',
  filePath: 'files/manual.pdf',
});

let directory: string;
/** The phone's clock is ahead of the tablet's. */
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'trimheight-sync-'));
  phone = await openSyncDevice(directory, 9000);
  tablet = await openSyncDevice(directory, 1000);
  await phone.services.fileStore.writeText(manual.filePath!, 'content');
});
afterEach(() => rmSync(directory, {recursive: true, force: true}));

const listChangeSetNames = () =>
  readdirSync(directory).filter(name => name.startsWith('changes-'));
const readChangeSet = (name: string): ChangeSet =>
  JSON.parse(readFileSync(path.join(directory, name), 'utf8'));
const renameShow = (device: Device, name: string) =>
  device.dispatch(updateRecord('shows', show.id, {name}));
const purgeAll = (device: Device) =>
  device.dispatch(purgeDeletions(selectDeletions(device.getState())));

function rewriteChangeSet(change: (changeSet: ChangeSet) => unknown) {
  const [name] = listChangeSetNames();
  writeFileSync(
    path.join(directory, name),
    JSON.stringify(change(readChangeSet(name))),
  );
}

async function syncInOrder(...devices: Device[]) {
  for (const device of devices) {
    await device.runSession();
  }
}

async function shareRecords(batch: RecordBatch) {
  phone.dispatch(saveRecords(batch));
  await syncInOrder(phone, tablet);
}

async function createConflict() {
  tablet.dispatch(saveRecords({shows: [show]}));
  await syncInOrder(tablet, phone);
  renameShow(phone, 'Later');
  renameShow(tablet, 'Earlier');
  await syncInOrder(tablet, phone, tablet);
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

describe('conflicts', () => {
  test('the later edit wins, and both devices keep the earlier one', async () => {
    await createConflict();

    for (const device of [phone, tablet]) {
      expect(device.getTables().shows[show.id].name).toBe('Later');
      expect(device.getConflicts()).toMatchObject([
        {record: {name: 'Earlier'}},
      ]);
    }
  });

  test('restoring the losing version reaches the other device', async () => {
    await createConflict();

    tablet.dispatch(restoreConflicts(tablet.getConflicts()));
    await syncInOrder(tablet, phone);

    expect(phone.getTables().shows[show.id].name).toBe('Earlier');
  });

  test('restoring a version undeletes the show around it', async () => {
    await shareRecords({shows: [show], patchEntries: [entry]});
    phone.dispatch(updateRecord('patchEntries', entry.id, {label: 'Key'}));
    tablet.dispatch(updateRecord('patchEntries', entry.id, {label: 'Fill'}));
    await syncInOrder(tablet, phone);
    phone.dispatch(deleteRecords({shows: [show]}));

    phone.dispatch(restoreConflicts(phone.getConflicts()));

    expect(phone.getTables().shows[show.id].deletedAt).toBeNull();
  });

  test('discarding on one device clears the other', async () => {
    await createConflict();

    phone.dispatch(discardConflicts(phone.getConflicts()));
    await syncInOrder(phone, tablet);

    expect(tablet.getConflicts()).toEqual([]);
  });

  test('an undone discard survives its own upload', async () => {
    await createConflict();
    const undo = phone.dispatch(discardConflicts(phone.getConflicts()));
    await syncInOrder(phone, tablet);

    undo();
    renameShow(tablet, 'Again');
    await syncInOrder(tablet, phone);

    expect(phone.getConflicts()).toHaveLength(1);
  });

  test('scanning the same node on both devices is no conflict', async () => {
    const node = createDevice({name: 'Node'});
    await shareRecords({devices: [node]});

    phone.dispatch(updateRecord('devices', node.id, {lastSeen: 1}));
    tablet.dispatch(updateRecord('devices', node.id, {lastSeen: 2}));
    await syncInOrder(tablet, phone);

    expect(phone.getConflicts()).toEqual([]);
  });

  test('equal edits are no conflict', async () => {
    await shareRecords({shows: [show]});

    renameShow(phone, 'Same');
    renameShow(tablet, 'Same');
    await syncInOrder(tablet, phone, tablet);

    expect([...phone.getConflicts(), ...tablet.getConflicts()]).toEqual([]);
  });
});

describe('purges', () => {
  test('remove the record and its contents on the other device', async () => {
    await shareRecords({shows: [deletedShow], patchEntries: [entry]});

    purgeAll(phone);
    await syncInOrder(phone, tablet);

    expect(Object.keys(tablet.getState().records.tombstones)).toHaveLength(2);
    expect(tablet.getConflicts()).toEqual([]);
  });

  test('keep the contents of a show that the other device restored', async () => {
    await shareRecords({shows: [deletedShow], patchEntries: [entry]});

    tablet.dispatch(restoreDeletion(selectDeletions(tablet.getState())[0]));
    purgeAll(phone);
    await syncInOrder(phone, tablet);
    tablet.dispatch(restoreConflicts(tablet.getConflicts()));

    expect(tablet.getTables()).toMatchObject({
      shows: {[show.id]: {deletedAt: null}},
      patchEntries: {[entry.id]: {showId: show.id}},
    });
  });

  test('keep a show that the other device added to', async () => {
    await shareRecords({shows: [show]});

    tablet.dispatch(saveRecords({patchEntries: [entry]}));
    phone.dispatch(saveRecords({shows: [deletedShow]}));
    purgeAll(phone);
    await syncInOrder(phone, tablet);

    expect(tablet.getConflicts()).toMatchObject([{record: {name: 'Tour'}}]);
  });

  test('give no conflict when the other device missed the deletion', async () => {
    await shareRecords({shows: [show], patchEntries: [entry]});

    phone.dispatch(deleteRecords({patchEntries: [entry]}));
    purgeAll(phone);
    await syncInOrder(phone, tablet);

    expect(tablet.getConflicts()).toEqual([]);
  });

  test('free the cloud of the file and of superseded versions', async () => {
    await shareRecords({fileItems: [{...manual, deletedAt: 1}]});

    purgeAll(phone);
    await syncInOrder(phone, tablet);

    expect(readdirSync(directory).map(readChangeSet)).toMatchObject([
      {versions: [{record: null}]},
    ]);
  });
});

describe('an edit inside a show that the other device deleted 40 days before', () => {
  beforeEach(async () => {
    await shareRecords({shows: [show], patchEntries: [entry]});
    phone.dispatch(deleteRecords({shows: [show]}));
    tablet.services.clock.getTimeMs = () => 40 * millisecondsInDay;
    tablet.dispatch(updateRecord('patchEntries', entry.id, {label: 'Key'}));
    await syncInOrder(phone, tablet, phone);
  });

  test('offers the undeleted show on both devices', () => {
    expect(tablet.getConflicts()).toMatchObject([
      {record: {name: 'Tour', deletedAt: null}},
    ]);
    expect(phone.getConflicts()).toEqual(tablet.getConflicts());
  });

  test('does not expire while the conflict is unresolved', () => {
    tablet.dispatch(purgeExpiredDeletions());

    expect(tablet.getTables().patchEntries[entry.id].label).toBe('Key');
  });

  test('expires once the conflict is discarded', async () => {
    phone.dispatch(discardConflicts(phone.getConflicts()));
    await syncInOrder(phone, tablet);

    tablet.dispatch(purgeExpiredDeletions());

    expect(tablet.getTables().patchEntries).toEqual({});
  });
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
    const spare = await openSyncDevice(directory);

    rmSync(directory, {recursive: true});
    await syncInOrder(tablet, spare);

    expect(spare.getTables()).toEqual(phone.getTables());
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
