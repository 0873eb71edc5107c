import {strFromU8} from 'fflate';
import {detectFileKind, SIGNATURE_LENGTH} from '../domain/files/fileKinds';
import {getExtension} from '../domain/files/paths';
import {ImportError} from '../domain/imports/ImportError';
import type {Task} from '../domain/tasks/Task';
import type {FileStore, NamedFile} from '../services/FileStore';
import {findEntry, type Archive} from './archive/Archive';
import {hasZipSignature, openArchive} from './archive/openArchive';
import {
  BUNDLE_EXTENSION,
  MANIFEST_ENTRY_NAME as BUNDLE_ENTRY_NAME,
} from './bundle/manifest';
import {GDTF_ENTRY_NAME} from './gdtf/readGdtf';
import {isIesFile} from './ies/isIesFile';
import {SCENE_ENTRY_NAME} from './mvr/readScene';
import {hasPatchListHeadings} from './patch-list/readTable';
import {isRoomScan} from './room-scan/isRoomScan';
import {MANIFEST_ENTRY_NAME, SHOWFILE_EXTENSION} from './showfile/layout';

const HEAD_BYTES = 64 * 1024;

/** A format comes before the formats whose files it can hold. */
const ARCHIVE_FORMATS = [
  {kind: 'bundle', extension: BUNDLE_EXTENSION, entryName: BUNDLE_ENTRY_NAME},
  {kind: 'mvr', extension: 'mvr', entryName: SCENE_ENTRY_NAME},
  {
    kind: 'showfile',
    extension: SHOWFILE_EXTENSION,
    entryName: MANIFEST_ENTRY_NAME,
  },
  {kind: 'gdtf', extension: 'gdtf', entryName: GDTF_ENTRY_NAME},
] as const;

type PlainKind = 'ies' | 'roomScan' | 'patchList' | 'other';

/** When the content identifies nothing, the reader for the extension says what is wrong. */
const KINDS_BY_EXTENSION = new Map<string, PlainKind>([
  ['csv', 'patchList'],
  ['tsv', 'patchList'],
  ['ies', 'ies'],
]);

type IdentifiedFile =
  | {kind: (typeof ARCHIVE_FORMATS)[number]['kind']; archive: Archive}
  | {kind: PlainKind};

function identifyHead(head: Uint8Array): PlainKind | undefined {
  if (detectFileKind(head.subarray(0, SIGNATURE_LENGTH)) !== 'other') {
    return 'other';
  }
  if (isIesFile(head)) {
    return 'ies';
  }
  // Every signature is ASCII, and Latin-1 decodes any bytes.
  const text = strFromU8(head, true).replace(/^\xef\xbb\xbf/, '');
  if (isRoomScan(text)) {
    return 'roomScan';
  }
  // Without its NULs a UTF-16 list is recognized too, so that its reader can name the problem.
  return hasPatchListHeadings(text.replaceAll('\0', ''))
    ? 'patchList'
    : undefined;
}

/**
 * Identifies a picked or incoming file by its content. Throws ImportError for
 * an empty file, a damaged archive, or a file that is named as an archive of
 * the app's and holds none.
 */
export async function identifyFile(
  fileStore: FileStore,
  file: NamedFile,
  task: Task,
): Promise<IdentifiedFile> {
  const head = await fileStore.readRange(file.path, {
    offset: 0,
    length: HEAD_BYTES,
  });
  if (head.length === 0) {
    throw new ImportError({kind: 'emptyFile'});
  }
  const extension = getExtension(file.name);
  const namedFormat = ARCHIVE_FORMATS.find(
    format => format.extension === extension,
  );
  if (!namedFormat && !hasZipSignature(head)) {
    return {
      kind: identifyHead(head) ?? KINDS_BY_EXTENSION.get(extension) ?? 'other',
    };
  }

  const archive = await openArchive(fileStore, file.path, task);
  const format = ARCHIVE_FORMATS.find(({entryName}) =>
    findEntry(archive, entryName),
  );
  if (format) {
    return {kind: format.kind, archive};
  }
  if (namedFormat) {
    throw new ImportError(
      namedFormat.kind === 'showfile'
        ? {kind: 'notShowfile'}
        : {kind: 'missingEntry', entryName: namedFormat.entryName},
    );
  }
  return {kind: 'other'};
}
