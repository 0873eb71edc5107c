import {unzipSync} from 'fflate';
import omit from 'lodash-es/omit';
import pick from 'lodash-es/pick';
import {readFileSync} from 'node:fs';
import type {ShowContents} from '../../domain/imports/ShowContents';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import {readShowfile} from '../../formats/showfile/readShowfile';
import {
  buildZip,
  editZipText,
  openTestArchive,
} from '../../test/builders/archives';
import {buildProfileGdtf} from '../../test/builders/mvr';
import {
  BACKGROUND_BYTES,
  buildCompleteShow,
  SHOW_ID,
} from '../../test/builders/show';
import {openTestStore} from '../../test/openTestStore';
import {selectRecords} from '../records/selectors';
import {deleteRecords, saveRecords, updateRecord} from '../records/thunks';
import {addImportedShow} from './addImportedShow';
import {duplicateShow} from './duplicateShow';
import {exportShowfile} from './exportShow';
import {importGdtfFile} from './importGdtfFile';
import {selectShowContents} from './selectShowContents';

async function openDevice() {
  const {
    store,
    services: {fileStore},
  } = await openTestStore();
  const getContents = (showId: string) =>
    selectShowContents(store.getState(), showId);
  return {
    store,
    fileStore,
    getContents,
    async exportShow() {
      await store.dispatch(exportShowfile(SHOW_ID, 'tmp/out', createTask()));
      return fileStore.readFile('tmp/out');
    },
    async importShow(bytes: Uint8Array, addTask = createTask()) {
      const {contents} = await readShowfile(
        await openTestArchive(bytes, fileStore),
        createTask(),
      );
      return getContents(
        (await store.dispatch(addImportedShow(contents, addTask))).id,
      );
    },
  };
}

async function openDeviceWithShow() {
  const device = await openDevice();
  device.store.dispatch(saveRecords(await buildCompleteShow(device.fileStore)));
  return device;
}

function listOwnedIds({
  show,
  patchEntries,
  palettes,
  presets,
  effects,
  cues,
  plots,
}: ShowContents) {
  return [[show], patchEntries, palettes, presets, effects, cues, plots]
    .flat()
    .map(({id}) => id);
}

/** Numbers the show's own ids wherever they occur, so that a reference left on another show differs. */
function normalizeContents(contents: ShowContents): unknown {
  const json = JSON.stringify(contents, (key, value) =>
    /^(updatedAt|downloadedAt)$|ilePath$/.test(key) ? undefined : value,
  );
  return JSON.parse(
    listOwnedIds(contents).reduce(
      (text, id, index) =>
        text.replace(new RegExp(`(?<!"name":|^{)"${id}"`, 'g'), `"#${index}"`),
      json,
    ),
  );
}

describe('duplicating a show', () => {
  test('copies every record and remaps every reference', async () => {
    const {store, getContents} = await openDeviceWithShow();
    const original = getContents(SHOW_ID);

    const copy = await store.dispatch(
      duplicateShow(SHOW_ID, 'Hamlet copy', createTask()),
    );

    expect(normalizeContents(getContents(copy.id))).toEqual(
      normalizeContents({
        ...original,
        show: {
          ...original.show,
          name: 'Hamlet copy',
          createdAt: copy.createdAt,
        },
      }),
    );
  });

  test('editing the copy leaves the original unchanged', async () => {
    const {store, getContents} = await openDeviceWithShow();
    const original = getContents(SHOW_ID);
    const {id} = await store.dispatch(
      duplicateShow(SHOW_ID, 'Copy', createTask()),
    );
    const copy = getContents(id);

    store.dispatch(
      updateRecord('patchEntries', copy.patchEntries[0].id, {label: 'Edited'}),
    );
    store.dispatch(
      deleteRecords(
        pick(copy, 'palettes', 'presets', 'effects', 'cues', 'plots'),
      ),
    );

    expect(getContents(SHOW_ID)).toEqual(original);
  });
});

describe('a showfile', () => {
  let original: ShowContents;
  let showfile: Uint8Array;

  beforeAll(async () => {
    const sender = await openDeviceWithShow();
    original = sender.getContents(SHOW_ID);
    showfile = await sender.exportShow();
  });

  test('opens identically on an empty device', async () => {
    const imported = await (await openDevice()).importShow(showfile);

    expect(normalizeContents(imported)).toEqual(normalizeContents(original));
  });

  test('stores its files outside the temporary directory', async () => {
    const {importShow, fileStore} = await openDevice();

    const {plots, fixtureTypes} = await importShow(showfile);

    await fileStore.deletePath('tmp');
    expect(await fileStore.readFile(plots[0].backgroundFilePath!)).toEqual(
      BACKGROUND_BYTES,
    );
    expect(await fileStore.readFile(fixtureTypes[0].filePath!)).toEqual(
      unzipSync(showfile)['fixtures/Acme@Profile 700.gdtf'],
    );
  });

  test('of version 1 opens', async () => {
    const bytes = readFileSync(
      `${__dirname}/../../test/inputs/version-1.stshow`,
    );

    expect(await (await openDevice()).importShow(bytes)).toMatchObject({
      show: {name: 'Hamlet', venue: 'Teatr Wielki, Łódź'},
      patchEntries: [
        {label: 'Ghost', addresses: [{universe: 2, address: 17}]},
        {addresses: []},
      ],
      fixtureTypes: [{name: 'Profile 700', weightKg: 31}, {name: 'Hazer'}],
      cues: [{fadeSeconds: 3}],
      plots: [{name: 'Main stage'}],
      customSymbols: [{name: 'star'}],
    });
  });

  test('overwrites nothing on the device that made it', async () => {
    const {store, getContents, importShow} = await openDeviceWithShow();
    store.dispatch(updateRecord('patchEntries', 'spot', {label: 'Edited'}));
    store.dispatch(updateRecord('fixtureTypes', 'hazer', {weightKg: 9}));
    const expected = getContents(SHOW_ID);

    await importShow(showfile);

    expect(getContents(SHOW_ID)).toEqual(expected);
    expect(selectRecords(store.getState(), 'fixtureTypes')).toHaveLength(2);
  });

  test('keeps its own version of a custom type or symbol that differs on the device', async () => {
    const {store, importShow} = await openDeviceWithShow();
    store.dispatch(updateRecord('fixtureTypes', 'hazer', {modes: []}));
    store.dispatch(updateRecord('customSymbols', 'star', {widthMeters: 5}));

    const {fixtureTypes, customSymbols} = await importShow(showfile);

    expect(fixtureTypes[1].modes).toEqual(original.fixtureTypes[1].modes);
    expect(customSymbols).toMatchObject([{widthMeters: 1}]);
  });

  test('fails with the names of its missing files', async () => {
    const bytes = buildZip(
      pick(unzipSync(showfile), 'show.json', 'records.jsonl'),
    );

    await expect((await openDevice()).importShow(bytes)).rejects.toMatchObject({
      problem: {
        kind: 'missingFiles',
        fileNames: ['Acme@Profile 700.gdtf', 'Main stage.jpg'],
      },
    });
  });

  test.each([
    ['newerVersion', 'show.json', '"version":1', '"version":2'],
    ['notShowfile', 'show.json', 'trimheight-show', 'other-app'],
    ['invalidContent', 'show.json', '"show":', '"other":'],
    [
      'invalidContent',
      'show.json',
      '"venue"',
      '"filePath":"files/private.pdf","venue"',
    ],
    ['invalidContent', 'records.jsonl', '"address":17', '"address":513'],
    [
      'invalidContent',
      'records.jsonl',
      '"definitionIndex":1',
      '"definitionIndex":2',
    ],
    ['invalidContent', 'records.jsonl', '"id":"hazer"', '"id":"__proto__"'],
    ['invalidContent', 'records.jsonl', '"id":"haze"', '"id":"spot"'],
    ['invalidContent', 'records.jsonl', '"x":100', '"x":"left"'],
    ['invalidContent', 'records.jsonl', '"id":"pipe"', '"id":"other"'],
    ['invalidContent', 'records.jsonl', '"Dimmer":1', '"Dimmer":2'],
    [
      'missingFiles',
      'records.jsonl',
      'backgrounds/Main stage.jpg',
      'files/private.jpg',
    ],
    ['corruptEntry', 'records.jsonl', '}}\n', '\n'],
  ])(
    'reports %s when in %s %j becomes %j',
    async (kind, entryName, text, replacement) => {
      const bytes = editZipText(showfile, entryName, content =>
        content.replace(text, replacement),
      );

      await expect(
        (await openDevice()).importShow(bytes),
      ).rejects.toMatchObject({problem: {kind}});
    },
  );

  test('changes nothing when it is canceled', async () => {
    const {store, fileStore, importShow} = await openDevice();
    const stateBefore = store.getState();

    await expect(
      importShow(showfile, createTask({signal: {aborted: true}})),
    ).rejects.toThrow(CanceledError);

    expect(store.getState()).toBe(stateBefore);
    expect(await fileStore.listFiles('files')).toEqual([]);
  });
});

describe('importing a GDTF file again', () => {
  async function importTwice(changes: object) {
    const {store, fileStore} = await openDevice();
    await fileStore.writeFile('tmp/a.gdtf', buildProfileGdtf());
    const first = await store.dispatch(
      importGdtfFile('tmp/a.gdtf', createTask()),
    );
    store.dispatch(updateRecord('fixtureTypes', first.id, changes));
    await store.dispatch(importGdtfFile('tmp/a.gdtf', createTask()));
    return {
      first: omit(first, 'updatedAt'),
      types: selectRecords(store.getState(), 'fixtureTypes'),
    };
  }

  test('keeps one record, with its file and the user’s edits', async () => {
    const {first, types} = await importTwice({weightKg: 30});

    expect(types).toMatchObject([{...first, weightKg: 30}]);
  });

  test('restores a deleted type', async () => {
    const {first, types} = await importTwice({deletedAt: 1});

    expect(types).toMatchObject([first]);
  });
});
