import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createFileItem} from '../../domain/files/records';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import type {RecordBatch} from '../../domain/records/tables';
import type {ChangeSet} from '../../domain/sync/ChangeSet';
import {saveRecords, updateRecord} from '../../store/records/thunks';
import {openSyncDevice} from './openSyncDevice';

export type Device = Awaited<ReturnType<typeof openSyncDevice>>;

export const show = createShow({name: 'Tour'});
export const entry = createPatchEntry({showId: show.id});
export const manual = createFileItem({
  name: 'Manual',
  kind: 'pdf',
  filePath: 'files/manual.pdf',
});

/** The cloud of both devices. */
export let directory: string;
/** The phone's clock is ahead of the tablet's. */
export let phone: Device;
export let tablet: Device;

/** Gives each test of the calling file a new directory, phone and tablet. */
export function setUpDevicePair(): void {
  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'trimheight-sync-'));
    phone = await openSyncDevice(directory, 9000);
    tablet = await openSyncDevice(directory, 1000);
    await phone.services.fileStore.writeText(manual.filePath!, 'content');
  });
  afterEach(() => rmSync(directory, {recursive: true, force: true}));
}

export function readChangeSet(name: string): ChangeSet {
  return JSON.parse(readFileSync(path.join(directory, name), 'utf8'));
}

export function renameShow(device: Device, name: string): void {
  device.dispatch(updateRecord('shows', show.id, {name}));
}

export async function syncInOrder(...devices: Device[]): Promise<void> {
  for (const device of devices) {
    await device.runSession();
  }
}

export async function shareRecords(batch: RecordBatch): Promise<void> {
  phone.dispatch(saveRecords(batch));
  await syncInOrder(phone, tablet);
}
