import {FORMAT_VERSION_KEY, type StoredValues} from './storedValues';

/** Returns the values of the next format version. It must not modify its input. */
export type Migration = (values: StoredValues) => StoredValues;

/** The migration at index n converts format version n + 1 to n + 2. */
export const MIGRATIONS: Migration[] = [];

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Stored format version ${storedVersion} exceeds the supported version ${supportedVersion}`,
    );
    this.name = 'NewerFormatError';
  }
}

export function migrateValues(
  values: StoredValues,
  migrations: Migration[],
): StoredValues {
  const currentVersion = migrations.length + 1;
  const storedVersion = Number(
    values.get(FORMAT_VERSION_KEY) ?? currentVersion,
  );
  if (storedVersion > currentVersion) {
    throw new NewerFormatError(storedVersion, currentVersion);
  }
  const migratedValues = migrations
    .slice(storedVersion - 1)
    .reduce((result, migrate) => migrate(result), values);
  return new Map(migratedValues).set(FORMAT_VERSION_KEY, currentVersion);
}
