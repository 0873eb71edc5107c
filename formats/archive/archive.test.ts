import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync} from 'fflate';
import times from 'lodash-es/times';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {ImportError} from '../../domain/imports/ImportError';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import {
  ARCHIVE_PATH,
  buildZip,
  openTestArchive,
} from '../../test/builders/archives';
import {findEntry, requireEntry} from './Archive';
import {createEntryNamer} from './createEntryNamer';
import {extractEntry, readEntryJson, readEntryText} from './readEntry';
import {writeArchive} from './writeArchive';

const TEXT = 'Łódź 💡 '.repeat(10_000);

async function readText(bytes: Uint8Array, entryName = 'a.txt') {
  const archive = await openTestArchive(bytes);
  return readEntryText(archive, requireEntry(archive, entryName), createTask());
}

/** Moves the sizes, offsets and count of a one-entry archive into ZIP64 records (APPNOTE 4.3.14, 4.5.3). */
function convertToZip64(bytes: Uint8Array, entryCount = 1): Uint8Array {
  const source = Buffer.from(bytes);
  const endRecord = source.subarray(-22);
  const directoryOffset = endRecord.readUInt32LE(16);
  const header = source.subarray(directoryOffset, -22);
  const extraField = Buffer.alloc(28);
  extraField.writeUInt16LE(1, 0);
  extraField.writeUInt16LE(24, 2);
  [24, 20, 42].forEach((fieldOffset, index) => {
    extraField.writeUInt32LE(header.readUInt32LE(fieldOffset), 4 + index * 8);
    header.writeUInt32LE(0xffffffff, fieldOffset);
  });
  header.writeUInt16LE(extraField.length, 30);
  const zip64Records = Buffer.alloc(56 + 20);
  zip64Records.writeUInt32LE(0x06064b50, 0);
  zip64Records.writeUInt32LE(entryCount, 32);
  zip64Records.writeUInt32LE(directoryOffset, 48);
  zip64Records.writeUInt32LE(0x07064b50, 56);
  zip64Records.writeUInt32LE(
    directoryOffset + header.length + extraField.length,
    64,
  );
  return Buffer.concat([
    source.subarray(0, -22),
    extraField,
    zip64Records,
    endRecord.fill(0xff, 8, 20),
  ]);
}

describe('reading', () => {
  test.each([0, 6] as const)(
    'decodes characters that span chunks at compression level %i',
    async level => {
      expect(await readText(buildZip({'a.txt': TEXT}, level))).toBe(TEXT);
    },
  );

  test('reads a ZIP64 archive', async () => {
    expect(await readText(convertToZip64(buildZip({'a.txt': TEXT})))).toBe(
      TEXT,
    );
  });

  test('reads a directory that spans several ranges', async () => {
    const names = times(1500, index => `${index}`.padEnd(200, 'x'));

    const archive = await openTestArchive(
      buildZip(Object.fromEntries(names.map(name => [name, ''])), 0),
    );

    expect(archive.entries.map(entry => entry.name)).toEqual(names);
  });

  test('finds an entry in an archive that macOS has zipped again', async () => {
    const archive = await openTestArchive(
      buildZip({'__MACOSX/A.txt': '', 'My long show name/A.txt': 'x'}),
    );

    expect(findEntry(archive, 'a.txt')?.name).toBe('My long show name/A.txt');
  });

  test('does not read the entries that it is not asked for', async () => {
    const fileStore = createMemoryFileStore();
    const readRange = jest.spyOn(fileStore, 'readRange');
    const archive = await openTestArchive(
      buildZip({'a.txt': 'x', 'model.3ds': new Uint8Array(2e6)}, 0),
      fileStore,
    );

    await readEntryText(archive, archive.entries[0], createTask());

    const byteCount = readRange.mock.calls.reduce(
      (total, [, range]) => total + range.length,
      0,
    );
    expect(byteCount).toBeLessThan(70_000);
  });

  test.each([0, 6] as const)(
    'extracts an entry at compression level %i',
    async level => {
      const archive = await openTestArchive(
        buildZip({'a.txt': TEXT.repeat(3)}, level),
      );

      await extractEntry(archive, archive.entries[0], 'tmp/a', createTask());

      expect(await archive.fileStore.readText('tmp/a')).toBe(TEXT.repeat(3));
    },
  );

  test('leaves no file when an extraction is canceled', async () => {
    const archive = await openTestArchive(buildZip({'a.txt': TEXT}));
    const task = createTask({signal: {aborted: true}});

    await expect(
      extractEntry(archive, archive.entries[0], 'tmp/a', task),
    ).rejects.toThrow(CanceledError);

    expect(await archive.fileStore.hasFile('tmp/a')).toBe(false);
  });
});

describe('bad input', () => {
  const validZip = buildZip({'a.txt': 'fixture '.repeat(20)});

  test.each([
    ['emptyFile', new Uint8Array()],
    ['notArchive', strToU8('%PDF-1.7')],
    ['truncatedArchive', validZip.subarray(0, -30)],
    ['missingEntry', buildZip({'b.txt': ''})],
    ['tooManyEntries', convertToZip64(validZip, 50_001)],
  ])('reports %s', async (kind, bytes) => {
    await expect(readText(bytes)).rejects.toMatchObject({problem: {kind}});
  });

  test.each([
    ['encryptedEntry', {isEncrypted: true}],
    ['unsupportedCompression', {compressionMethod: 14}],
    ['entryTooLarge', {sizeBytes: 100_000_001}],
    ['corruptEntry', {checksum: 1}],
    ['corruptEntry', {sizeBytes: 10}],
  ])('reports %s for an entry with %j', async (kind, fields) => {
    const archive = await openTestArchive(validZip);

    await expect(
      readEntryText(archive, {...archive.entries[0], ...fields}, createTask()),
    ).rejects.toMatchObject({problem: {kind}});
  });

  test('refuses an archive above 2 GB', async () => {
    const fileStore = {
      ...createMemoryFileStore(),
      getSize: async () => 2_000_000_001,
    };

    await expect(openTestArchive(validZip, fileStore)).rejects.toMatchObject({
      problem: {kind: 'archiveTooLarge'},
    });
  });

  test('refuses JSON that is nested 257 deep', async () => {
    const archive = await openTestArchive(
      buildZip({'a.json': '['.repeat(257) + ']'.repeat(257)}),
    );

    await expect(
      readEntryJson(archive, archive.entries[0], createTask()),
    ).rejects.toMatchObject({problem: {kind: 'nestingTooDeep'}});
  });

  test('gives the original text or an ImportError after any change to one byte', async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(validZip, convertToZip64(validZip)),
      fc.nat(),
      fc.nat(255),
      async (original, position, value) => {
        const bytes = Uint8Array.from(original);
        bytes[position % bytes.length] = value;
        return readText(bytes).then(
          text => text === 'fixture '.repeat(20),
          error => error instanceof ImportError,
        );
      },
    );

    await fc.assert(property, {seed: 1, numRuns: 500});
  });
});

describe('writing', () => {
  test('writes text and files that another reader opens', async () => {
    const fileStore = createMemoryFileStore();
    await fileStore.writeText('files/large', TEXT.repeat(3));
    await fileStore.writeText('files/empty', '');
    const sources = [
      {name: 'Żuraw.json', text: TEXT},
      {name: 'large', sourcePath: 'files/large'},
      {name: 'empty', sourcePath: 'files/empty'},
      {name: 'empty.txt', text: ''},
    ];

    await writeArchive(fileStore, ARCHIVE_PATH, sources, createTask());

    const entries = Object.entries(
      unzipSync(await fileStore.readFile(ARCHIVE_PATH)),
    );
    expect(entries.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
      ['Żuraw.json', TEXT],
      ['large', TEXT.repeat(3)],
      ['empty', ''],
      ['empty.txt', ''],
    ]);
  });

  test('names the source files that are missing', async () => {
    const sources = [{name: 'fixtures/Spot.gdtf', sourcePath: 'files/absent'}];

    await expect(
      writeArchive(
        createMemoryFileStore(),
        ARCHIVE_PATH,
        sources,
        createTask(),
      ),
    ).rejects.toMatchObject({
      problem: {kind: 'missingLocalFiles', fileNames: ['Spot.gdtf']},
    });
  });

  test('leaves no file when it is canceled', async () => {
    const fileStore = createMemoryFileStore();
    const task = createTask({signal: {aborted: true}});

    await expect(
      writeArchive(fileStore, ARCHIVE_PATH, [{name: 'a', text: 'x'}], task),
    ).rejects.toThrow(CanceledError);

    expect(await fileStore.hasFile(ARCHIVE_PATH)).toBe(false);
  });

  test('makes entry names that are valid and differ in more than case', () => {
    const createEntryName = createEntryNamer();

    expect(
      ['Pan/Tilt', 'PAN:TILT'].map(stem => createEntryName(stem, 'gdtf')),
    ).toEqual(['Pan-Tilt.gdtf', 'PAN-TILT 2.gdtf']);
  });
});
