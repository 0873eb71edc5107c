import {STORED_DIRECTORY} from '../files/paths';
import {createId} from '../records/StoredRecord';

// Every remote file is written once, under a name that no other content gets.

const CHANGE_SET_NAME_PATTERN = /^changes-(\w+)-\w+\.json$/;
const STORED_PATH_PATTERN = new RegExp(`^${STORED_DIRECTORY}/\\w[\\w.-]*$`);

/** Returns 48 random bits. The index repeats these ids for every record. */
export function createShortId(): string {
  return createId().slice(-12);
}

export function createChangeSetName(deviceId: string): string {
  return `changes-${deviceId}-${createShortId()}.json`;
}

/** Returns undefined when name is not a change set. */
export function getChangeSetDeviceId(name: string): string | undefined {
  return CHANGE_SET_NAME_PATTERN.exec(name)?.[1];
}

export function isStoredPath(path: string): boolean {
  return STORED_PATH_PATTERN.test(path);
}

export function getRemoteFileName(storedPath: string): string {
  return storedPath.replace('/', '-');
}
