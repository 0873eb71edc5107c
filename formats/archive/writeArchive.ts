import sum from 'lodash-es/sum';
import {ImportError} from '../../domain/imports/ImportError';
import {MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT} from '../../domain/imports/limits';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {getBaseName, type ArchiveEntry} from './Archive';
import {createFileAppender} from './createFileAppender';
import {
  encodeDirectoryHeader,
  encodeEndRecord,
  encodeLocalHeader,
} from './encodeHeaders';
import {deflateText, measureFile, type ContentFields} from './prepareContent';

/** Text is deflated. A file is stored, so that extracting it is a native copy. */
export type ArchiveSource =
  {name: string; text: string} | {name: string; sourcePath: string};

async function getSourceSize(fileStore: FileStore, source: ArchiveSource) {
  return 'text' in source
    ? source.text.length
    : fileStore.getSize(source.sourcePath);
}

/** A synced record can arrive before its file. */
async function checkSourcesExist(
  fileStore: FileStore,
  sources: readonly ArchiveSource[],
) {
  const fileNames: string[] = [];
  for (const source of sources) {
    if (
      'sourcePath' in source &&
      !(await fileStore.hasFile(source.sourcePath))
    ) {
      fileNames.push(getBaseName(source.name));
    }
  }
  if (fileNames.length > 0) {
    throw new ImportError({kind: 'missingLocalFiles', fileNames});
  }
}

// fflate's streaming writer puts sizes after the content, in data descriptors.
// Lighting programs write plain local headers, and so does this writer.
async function createZipWriter(fileStore: FileStore, path: string) {
  const appender = await createFileAppender(fileStore, path);
  const date = new Date();
  const entries: ArchiveEntry[] = [];
  let offset = 0;

  async function appendBytes(bytes: Uint8Array) {
    offset += bytes.length;
    await appender.append(bytes);
  }

  async function startEntry(name: string, fields: ContentFields) {
    const entry = {...fields, name, isEncrypted: false, headerOffset: offset};
    entries.push(entry);
    await appendBytes(encodeLocalHeader(entry, date));
  }

  async function addText(name: string, text: string, task: Task) {
    const {fields, chunks} = await deflateText(text, task);
    await startEntry(name, fields);
    for (const chunk of chunks) {
      await appendBytes(chunk);
    }
  }

  async function addFile(name: string, sourcePath: string, task: Task) {
    const fields = await measureFile(fileStore, sourcePath, task);
    await startEntry(name, fields);
    await appender.flush();
    await fileStore.appendFromFile(path, sourcePath);
    offset += fields.sizeBytes;
  }

  /** Returns the size of the finished file. */
  async function writeDirectory(): Promise<number> {
    const directoryOffset = offset;
    for (const entry of entries) {
      await appendBytes(encodeDirectoryHeader(entry, date));
    }
    await appendBytes(
      encodeEndRecord({
        entryCount: entries.length,
        offset: directoryOffset,
        sizeBytes: offset - directoryOffset,
      }),
    );
    await appender.flush();
    return offset;
  }

  return {addText, addFile, writeDirectory};
}

async function writeSources(
  fileStore: FileStore,
  path: string,
  sources: readonly ArchiveSource[],
  task: Task,
): Promise<void> {
  const sizes = await Promise.all(
    sources.map(source => getSourceSize(fileStore, source)),
  );
  const totalSize = Math.max(1, sum(sizes));
  if (totalSize > MAX_ARCHIVE_BYTES) {
    throw new ImportError({kind: 'archiveTooLarge'});
  }

  const writer = await createZipWriter(fileStore, path);
  let fraction = 0;
  for (const [index, source] of sources.entries()) {
    const nextFraction = fraction + sizes[index] / totalSize;
    const subtask = createSubtask(task, fraction, nextFraction);
    await ('text' in source
      ? writer.addText(source.name, source.text, subtask)
      : writer.addFile(source.name, source.sourcePath, subtask));
    fraction = nextFraction;
  }
  if ((await writer.writeDirectory()) > MAX_ARCHIVE_BYTES) {
    throw new ImportError({kind: 'archiveTooLarge'});
  }
}

/**
 * Writes a ZIP file to path, holding one chunk of one source file in memory at
 * a time. It refuses what openArchive would refuse. A failure leaves no file.
 */
export async function writeArchive(
  fileStore: FileStore,
  path: string,
  sources: readonly ArchiveSource[],
  task: Task,
): Promise<void> {
  if (sources.length > MAX_ENTRY_COUNT) {
    throw new ImportError({kind: 'tooManyEntries'});
  }
  await checkSourcesExist(fileStore, sources);
  try {
    await writeSources(fileStore, path, sources, task);
  } catch (error) {
    await fileStore.deletePath(path);
    throw error;
  }
}
