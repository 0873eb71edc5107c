import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import mapValues from 'lodash-es/mapValues';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createTask} from '../../domain/tasks/Task';
import {openArchive} from '../../formats/archive/openArchive';

export type ZipContents = Record<string, string | Uint8Array>;

export const ARCHIVE_PATH = 'tmp/archive.zip';

export function buildZip(contents: ZipContents, level: 0 | 6 = 6): Uint8Array {
  return zipSync(
    mapValues(contents, content =>
      typeof content === 'string' ? strToU8(content) : content,
    ),
    {level},
  );
}

export function readZipText(bytes: Uint8Array, entryName: string): string {
  return strFromU8(unzipSync(bytes)[entryName]);
}

export function editZipText(
  bytes: Uint8Array,
  entryName: string,
  edit: (text: string) => string,
): Uint8Array {
  return buildZip({
    ...unzipSync(bytes),
    [entryName]: edit(readZipText(bytes, entryName)),
  });
}

export async function openTestArchive(
  bytes: Uint8Array,
  fileStore = createMemoryFileStore(),
) {
  await fileStore.writeFile(ARCHIVE_PATH, bytes);
  return openArchive(fileStore, ARCHIVE_PATH, createTask());
}
