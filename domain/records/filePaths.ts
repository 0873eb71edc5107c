import type {StoredRecord} from './StoredRecord';

/**
 * A record refers to files only through top-level fields named `filePath` or
 * `...FilePath`. Sync, archives and file cleanup all rely on this convention.
 */
const FILE_PATH_FIELD_PATTERN = /^filePath$|FilePath$/;

function getFilePathFields(record: StoredRecord): [string, string][] {
  return Object.entries(record).filter(
    ([field, value]) =>
      typeof value === 'string' && FILE_PATH_FIELD_PATTERN.test(field),
  );
}

export function getFilePaths(record: StoredRecord): string[] {
  return getFilePathFields(record).map(([, path]) => path);
}

export function mapFilePaths<Item extends StoredRecord>(
  record: Item,
  mapPath: (path: string) => string,
): Item {
  const fields = getFilePathFields(record).map(([field, path]) => [
    field,
    mapPath(path),
  ]);
  return {...record, ...Object.fromEntries(fields)};
}
