import {strToU8, Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import {ImportError} from '../../domain/imports/ImportError';
import {MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT} from '../../domain/imports/limits';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {getBaseName} from './Archive';
import {createFileAppender} from './createFileAppender';
import {FILE_CHUNK_BYTES} from './readArchiveRange';

/** Matches 16,384 code units, and one more to complete a surrogate pair. */
const TEXT_CHUNK_PATTERN = /[^]{1,16384}[\udc00-\udfff]?/g;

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

async function writeSources(
  fileStore: FileStore,
  path: string,
  sources: readonly ArchiveSource[],
  task: Task,
): Promise<void> {
  const sizes = await Promise.all(
    sources.map(source => getSourceSize(fileStore, source)),
  );
  const totalSize = sum(sizes);
  if (totalSize > MAX_ARCHIVE_BYTES) {
    throw new ImportError({kind: 'archiveTooLarge'});
  }

  const appender = await createFileAppender(fileStore, path);
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  let inputSize = 0;
  let outputSize = 0;

  async function writePendingChunks() {
    outputSize += sumBy(pendingChunks, chunk => chunk.length);
    if (outputSize > MAX_ARCHIVE_BYTES) {
      throw new ImportError({kind: 'archiveTooLarge'});
    }
    for (const chunk of pendingChunks.splice(0)) {
      await appender.append(chunk);
    }
    await task.yieldIfDue();
  }

  async function pushBytes(
    stream: ZipPassThrough | ZipDeflate,
    bytes: Uint8Array,
  ) {
    stream.push(bytes);
    inputSize += bytes.length;
    task.reportProgress(Math.min(1, inputSize / totalSize));
    await writePendingChunks();
  }

  for (const [index, source] of sources.entries()) {
    const stream =
      'text' in source
        ? new ZipDeflate(source.name)
        : new ZipPassThrough(source.name);
    zip.add(stream);
    if ('text' in source) {
      for (const text of source.text.match(TEXT_CHUNK_PATTERN) ?? []) {
        await pushBytes(stream, strToU8(text));
      }
    } else {
      for (let offset = 0; offset < sizes[index]; offset += FILE_CHUNK_BYTES) {
        const range = {offset, length: FILE_CHUNK_BYTES};
        await pushBytes(
          stream,
          await fileStore.readRange(source.sourcePath, range),
        );
      }
    }
    stream.push(new Uint8Array(), true);
  }
  zip.end();
  await writePendingChunks();
  await appender.flush();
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
