import minBy from 'lodash-es/minBy';
import {ImportError} from '../../domain/imports/ImportError';
import type {FileStore} from '../../services/FileStore';

export interface ArchiveEntry {
  /** Untrusted. It must never become a FileStore path. */
  name: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  compressionMethod: number;
  /** Unsigned CRC-32 of the inflated content. */
  checksum: number;
  isEncrypted: boolean;
  headerOffset: number;
}

/** The directory of a ZIP file. It holds no content and needs no closing. */
export interface Archive {
  fileStore: FileStore;
  path: string;
  sizeBytes: number;
  /** Files only, without the metadata that macOS adds. */
  entries: ArchiveEntry[];
}

export function getBaseName(entryName: string): string {
  return entryName.slice(
    Math.max(entryName.lastIndexOf('/'), entryName.lastIndexOf('\\')) + 1,
  );
}

/**
 * Finds an entry by base name, ignoring case, since zipping an unpacked archive
 * again moves it into a directory. The entry nearest to the root wins.
 */
export function findEntry(
  archive: Archive,
  baseName: string,
): ArchiveEntry | undefined {
  const lowerCaseName = baseName.toLowerCase();
  const matches = archive.entries.filter(
    ({name}) => getBaseName(name).toLowerCase() === lowerCaseName,
  );
  return minBy(matches, ({name}) => name.length);
}

export function requireEntry(archive: Archive, baseName: string): ArchiveEntry {
  const entry = findEntry(archive, baseName);
  if (!entry) {
    throw new ImportError({kind: 'missingEntry', entryName: baseName});
  }
  return entry;
}
