import {millisecondsInDay} from 'date-fns/constants';
import {readdirSync} from 'node:fs';
import {createDevice} from '../../domain/network/records';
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
  type Device,
} from '../../test/sync/devicePair';
import {
  purgeDeletions,
  purgeExpiredDeletions,
  restoreDeletion,
  selectDeletions,
} from '../files/recentlyDeleted';
import {deleteRecords, saveRecords, updateRecord} from '../records/thunks';
import {discardConflicts, restoreConflicts} from './thunks';

const deletedShow = {...show, deletedAt: 1};

setUpDevicePair();

const purgeAll = (device: Device) =>
  device.dispatch(purgeDeletions(selectDeletions(device.getState())));

async function createConflict() {
  tablet.dispatch(saveRecords({shows: [show]}));
  await syncInOrder(tablet, phone);
  renameShow(phone, 'Later');
  renameShow(tablet, 'Earlier');
  await syncInOrder(tablet, phone, tablet);
}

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
