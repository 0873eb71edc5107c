import {waitFor} from '@testing-library/react-native';
import {strToU8, unzipSync} from 'fflate';
import times from 'lodash-es/times';
import {readFileSync} from 'node:fs';
import {createFileItem, createFolder} from '../../domain/files/records';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {writeGdtf} from '../../formats/gdtf/writeGdtf';
import {selectRecord, selectRecords} from '../../store/records/selectors';
import {
  fillField,
  flushUpdates,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
  selectTab,
} from '../../test/launchApp';

const BUNDLE_FILE = {
  name: 'download.bin',
  bytes: readFileSync('test/inputs/version-1.stbundle'),
};
const PDF_FILE = {name: 'Rider.pdf', bytes: strToU8('%PDF-1.7')};

const tour = createFolder({name: 'Tour'});
const venues = createFolder({name: 'Venues', parentId: tour.id});
const rider = createFileItem({
  name: 'Rider.pdf',
  kind: 'pdf',
  filePath: 'files/rider.pdf',
});
const plan = {...rider, id: 'plan', name: 'Plan.pdf', folderId: venues.id};

async function launchFiles() {
  const app = await launchApp({
    records: {folders: [tour, venues], fileItems: [rider, plan]},
    prepare: ({fileStore}) =>
      fileStore.writeFile(rider.filePath!, PDF_FILE.bytes),
  });
  await selectTab('Files');
  return {
    ...app,
    findItem: (name: string) =>
      selectRecords(app.store.getState(), 'fileItems').find(
        item => item.name === name,
      ),
  };
}

async function pressAll(...names: (string | RegExp)[]) {
  for (const name of names) {
    await press(name);
  }
}

const queryText = (text: string | RegExp) =>
  getVisibleScreen().queryByText(text);

beforeEach(() => jest.useFakeTimers());

describe('the library', () => {
  test('adds a link and opens it', async () => {
    const {services} = await launchFiles();
    await pressAll('Add', /^Add link/);
    await fillField('Web address', '10.101.0.5');

    await pressAll('Save', /^10\.101\.0\.5/);

    expect(services.links.openUrl).toHaveBeenCalledWith('http://10.101.0.5');
  });

  test('imports a file beside one of the same name', async () => {
    const {services, findItem} = await launchFiles();
    services.filePicker.nextFiles.push(PDF_FILE);

    await pressAll('Add', /^Import files/);

    expect(findItem('Rider (2).pdf')).toMatchObject({
      kind: 'pdf',
      sizeBytes: 8,
    });
  });

  test('imports nothing when the device is full', async () => {
    const {services, findItem} = await launchFiles();
    services.filePicker.nextFiles.push(PDF_FILE, PDF_FILE);
    jest
      .spyOn(services.fileStore, 'copyFile')
      .mockResolvedValueOnce()
      .mockRejectedValue(new Error('No space left'));

    await pressAll('Add', /^Import files/);

    expect(queryText(/out of storage/)).toBeOnTheScreen();
    expect(findItem('Rider (2).pdf')).toBeUndefined();
  });

  test('shows the folder path of a nested search result', async () => {
    await launchFiles();

    await fillField('Search files', 'plan');

    expect(queryText(/In Tour \/ Venues/)).toBeOnTheScreen();
  });

  test('clears the filters from the filter sheet', async () => {
    await launchFiles();
    await pressAll('Favourites', 'Sort and filter', 'Links');

    await pressAll('Clear filters', 'Done');

    expect(queryText('Rider.pdf')).toBeOnTheScreen();
  });

  test('renames and categorizes a file', async () => {
    const {findItem} = await launchFiles();
    await pressAll('Actions for Rider.pdf', 'Rename or categorise');
    await fillField('Name', 'Desk guide');

    await pressAll('Manuals', 'Save');

    expect(findItem('Desk guide')).toMatchObject({
      id: rider.id,
      category: 'Manuals',
    });
  });

  test('moves a selection into a folder', async () => {
    const {findItem} = await launchFiles();

    await pressAll('Select', /^Rider/, 'Move', 'Venues');

    expect(findItem('Rider.pdf')?.folderId).toBe(venues.id);
  });

  test('moves a file into a folder that is created in the picker', async () => {
    const {store, findItem} = await launchFiles();
    await pressAll('Actions for Rider.pdf', 'Move', 'New folder');
    await fillField('Name', 'Crew pack');

    await press('Create');

    expect(
      selectRecord(
        store.getState(),
        'folders',
        findItem('Rider.pdf')?.folderId,
      ),
    ).toMatchObject({name: 'Crew pack', parentId: null});
  });

  test('does not offer to move a folder into itself', async () => {
    await launchFiles();

    await pressAll('Actions for Tour', 'Move');

    expect(queryText('Move “Tour” to')).toBeOnTheScreen();
    expect(queryText('Venues')).toBeNull();
  });

  test('offers the import of a stored GDTF file', async () => {
    const {services} = await launchFiles();
    services.filePicker.nextFiles.push({
      name: 'Par.gdtf',
      bytes: writeGdtf(GENERIC_FIXTURES.rgb),
    });

    await pressAll('Add', /^Import files/, /^Par\.gdtf/, 'Import');

    expect(services.navigator.visibleScreenId.getValue()).toMatch(/^Import/);
  });
});

describe('Recently Deleted', () => {
  test('restores a folder with its contents', async () => {
    await launchFiles();
    await pressAll(
      'Actions for Tour',
      'Delete',
      'Settings',
      /^Recently Deleted/,
    );

    await pressAll(/^Tour/, 'Restore');
    await pressBack();
    await pressBack();
    await fillField('Search files', 'plan');

    expect(queryText('Plan.pdf')).toBeOnTheScreen();
  });

  test('erases after a confirmation', async () => {
    const {store} = await launchFiles();
    await pressAll(
      'Actions for Tour',
      'Delete',
      'Settings',
      /^Recently Deleted/,
    );

    await pressAll('Erase all', 'Erase');

    expect(Object.keys(store.getState().records.tables.fileItems)).toEqual([
      rider.id,
    ]);
  });
});

describe('bundles', () => {
  test('a folder is shared as one file with its nested contents', async () => {
    const {services} = await launchFiles();

    await pressAll(/^Tour/, 'Share as bundle');
    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));

    const [{name, bytes}] = services.sharing.sharedFiles;
    expect([name, ...Object.keys(unzipSync(bytes))]).toEqual([
      'Tour.stbundle',
      'bundle.json',
      'files/1-Plan.pdf',
    ]);
  });

  test('one that starts the app shows its contents before anything is stored', async () => {
    const {store} = await launchApp({
      prepare: ({inbox}) => inbox.deliverFile(BUNDLE_FILE),
    });

    await waitFor(() => expect(queryText('Ground plan.pdf')).toBeOnTheScreen());

    expect(selectRecords(store.getState(), 'folders')).toEqual([]);
  });

  test('opening one never overwrites a folder', async () => {
    const existing = createFolder({name: 'Venue pack'});
    const {store} = await launchApp({
      records: {folders: [existing]},
      prepare: ({inbox}) => inbox.deliverFile(BUNDLE_FILE),
    });

    await press('Add to Files');
    await waitFor(() =>
      expect(queryText('Added “Venue pack (2)”')).toBeOnTheScreen(),
    );

    expect(
      selectRecords(store.getState(), 'folders').filter(
        ({parentId}) => !parentId,
      ),
    ).toHaveLength(2);
  });
});

describe('incoming files', () => {
  test.each([1, 3])(
    '%d shared while the app runs can be saved to Files',
    async fileCount => {
      const {services, store} = await launchApp();

      times(fileCount, () => services.inbox.deliverFile(PDF_FILE));
      await flushUpdates();
      await press('Save');

      expect(selectRecords(store.getState(), 'fileItems')).toHaveLength(
        fileCount,
      );
    },
  );

  test('a failed copy is reported by name', async () => {
    await launchApp({
      prepare: ({inbox}) => inbox.deliverFile({name: 'Rig.mvr', bytes: null}),
    });

    expect(queryText(/Couldn’t receive “Rig.mvr”/)).toBeOnTheScreen();
  });

  test('the temporary directory is emptied at launch', async () => {
    const {services} = await launchApp({
      prepare: ({fileStore}) => fileStore.writeText('tmp/old.pdf', 'old'),
    });

    expect(await services.fileStore.listFiles('tmp')).toEqual([]);
  });
});
