import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import keyBy from 'lodash-es/keyBy';
import mapKeys from 'lodash-es/mapKeys';
import {readFileSync} from 'node:fs';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createFolderTree} from '../../domain/files/FolderTree';
import {ImportError} from '../../domain/imports/ImportError';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import type {Manifest} from './manifest';
import {extractBundle, readBundle} from './readBundle';
import {writeBundle} from './writeBundle';

const INPUT_PATH = 'tmp/input.stbundle';
const VERSION_1_BYTES = new Uint8Array(
  readFileSync('test/inputs/version-1.stbundle'),
);
const EXPECTED_ITEMS = [
  {
    path: 'Venue pack/Node',
    category: '',
    favorite: false,
    content: 'http://10.101.0.5',
  },
  {
    path: 'Venue pack/Plans/Étage 1/Ground plan.pdf',
    category: 'Plots',
    favorite: true,
    content: '%PDF-1.4 ground plan',
  },
  {
    path: 'Venue pack/Plans/Étage 1/Power notes.txt',
    category: '',
    favorite: false,
    content: '63 A three phase, stage left',
  },
];

function setUp(bytes: Uint8Array) {
  const files = new Map([[INPUT_PATH, bytes]]);
  const fileStore = createMemoryFileStore(files);

  async function importBundle(task = createTask()) {
    const bundle = await readBundle(fileStore, INPUT_PATH, createTask());
    await extractBundle(bundle, task);
    const tree = createFolderTree(
      keyBy([bundle.rootFolder, ...bundle.folders], 'id'),
      bundle.fileItems,
    );
    const items = bundle.fileItems.map(
      ({name, folderId, category, favorite, url, filePath}) => ({
        path: [
          ...tree.get(folderId)!.path.map(folder => folder.name),
          name,
        ].join('/'),
        category,
        favorite,
        content: url ?? strFromU8(files.get(filePath!)!),
      }),
    );
    return {bundle, tree, items};
  }

  return {files, fileStore, importBundle};
}

function editManifest(edit: (manifest: Manifest) => object): Uint8Array {
  const entries = unzipSync(VERSION_1_BYTES);
  const manifest = JSON.parse(strFromU8(entries['bundle.json']));
  return zipSync({
    ...entries,
    'bundle.json': strToU8(JSON.stringify({...manifest, ...edit(manifest)})),
  });
}

test('reads a version 1 bundle', async () => {
  expect((await setUp(VERSION_1_BYTES).importBundle()).items).toEqual(
    EXPECTED_ITEMS,
  );
});

test('reads what it writes', async () => {
  const {files, fileStore, importBundle} = setUp(VERSION_1_BYTES);
  const {bundle, tree} = await importBundle();

  await writeBundle(
    fileStore,
    'tmp/output',
    {name: 'Venue pack', contents: tree.get(bundle.rootFolder.id)!, tree},
    createTask(),
  );

  expect((await setUp(files.get('tmp/output')!).importBundle()).items).toEqual(
    EXPECTED_ITEMS,
  );
});

test('reads a bundle that was unpacked and zipped again', async () => {
  const bytes = zipSync(
    mapKeys(unzipSync(VERSION_1_BYTES), (_bytes, name) => `Venue pack/${name}`),
  );

  expect((await setUp(bytes).importBundle()).items).toEqual(EXPECTED_ITEMS);
});

test.each<[string, (manifest: Manifest) => object]>([
  ['newerVersion', () => ({formatVersion: 2})],
  ['invalidContent', () => ({folders: 'none'})],
  ['invalidContent', () => ({folders: [{name: 'Own parent', parentIndex: 0}]})],
  [
    'invalidContent',
    ({items}) => ({items: [{...items[0], source: 'tel:0123'}]}),
  ],
  [
    'missingFiles',
    ({items}) => ({items: [{...items[1], source: 'files/absent.pdf'}]}),
  ],
  [
    'tooManyEntries',
    ({folders}) => ({folders: Array(50_001).fill(folders[0])}),
  ],
  [
    'nestingTooDeep',
    () => ({
      folders: Array.from({length: 257}, (_, index) => ({
        name: 'A',
        parentIndex: index ? index - 1 : null,
      })),
    }),
  ],
])('refuses a manifest with %s (%#)', async (kind, edit) => {
  await expect(setUp(editManifest(edit)).importBundle()).rejects.toMatchObject({
    problem: {kind},
  });
});

test('a changed byte or a truncation gives the clean result, or an ImportError and no file', async () => {
  const index = fc.nat(VERSION_1_BYTES.length - 1);
  const damagedBytes = fc.oneof(
    index.map(length => VERSION_1_BYTES.slice(0, length)),
    index.map(offset =>
      VERSION_1_BYTES.map((byte, byteOffset) =>
        byteOffset === offset ? byte ^ 0x55 : byte,
      ),
    ),
  );
  await fc.assert(
    fc.asyncProperty(damagedBytes, async bytes => {
      const {files, importBundle} = setUp(bytes);
      const [result] = await Promise.allSettled([importBundle()]);
      if (result.status === 'fulfilled') {
        expect(result.value.items).toEqual(EXPECTED_ITEMS);
      } else {
        expect(result.reason).toBeInstanceOf(ImportError);
        expect([...files.keys()]).toEqual([INPUT_PATH]);
      }
    }),
    {seed: 1, numRuns: 300},
  );
});

test('removes the earlier files when the last one is damaged', async () => {
  const bytes = VERSION_1_BYTES.slice();
  bytes[Buffer.from(bytes).indexOf('63 A')] ^= 1;
  const {files, importBundle} = setUp(bytes);

  await expect(importBundle()).rejects.toMatchObject({
    problem: {kind: 'corruptEntry'},
  });
  expect([...files.keys()]).toEqual([INPUT_PATH]);
});

test('leaves no file after a cancellation', async () => {
  const {files, importBundle} = setUp(VERSION_1_BYTES);
  const signal = {aborted: false};

  const result = importBundle(
    createTask({
      signal,
      onProgress: fraction => (signal.aborted = fraction > 0.9),
    }),
  );

  await expect(result).rejects.toThrow(CanceledError);
  expect([...files.keys()]).toEqual([INPUT_PATH]);
});
