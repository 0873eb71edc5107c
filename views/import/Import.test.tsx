import {waitFor} from '@testing-library/react-native';
import {strFromU8, strToU8} from 'fflate';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createShowContents} from '../../domain/imports/ShowContents';
import {createShow} from '../../domain/patch/records';
import {createSymbol} from '../../domain/plot/elements';
import {createPlot} from '../../domain/plot/records';
import {createTask} from '../../domain/tasks/Task';
import {writeShowfile} from '../../formats/showfile/writeShowfile';
import {selectCurrentShow, selectRecords} from '../../store/records/selectors';
import {
  buildFixtureXml,
  buildMvr,
  buildProfileGdtf,
} from '../../test/builders/mvr';
import {
  flushUpdates,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
} from '../../test/launchApp';
import {buildEntries, TEST_SHOW, TEST_TYPES} from '../../test/patchBuilders';

const RIG = buildMvr([
  buildFixtureXml({fixtureId: 101, addresses: [1]}),
  buildFixtureXml({fixtureId: 102, addresses: [10]}),
  buildFixtureXml({fixtureId: 103, addresses: [0], gdtfSpec: 'Acme@Wash'}),
]);
const LIST = strToU8('Channel,Type,Desk patch\n1,Old Par,2/5\n2,Old Par,2/6');

type LaunchOptions = Parameters<typeof launchApp>[0];

const EXPIRED: LaunchOptions = {
  prepare: services => services.billing.setStatus('expired'),
};

async function openFile(
  name: string,
  bytes: Uint8Array,
  options?: LaunchOptions,
) {
  const app = await launchApp(options);
  await app.services.fileStore.writeFile('tmp/picked', bytes);
  await app.openScreen('Import', {file: {name, path: 'tmp/picked'}});
  const waitForScreen = (screenName: string) =>
    waitFor(() =>
      expect(app.services.navigator.visibleScreenId.getValue()).toMatch(
        new RegExp(`^${screenName}\\d*$`),
      ),
    );
  return {...app, waitForScreen};
}

const findText = (text: string | RegExp) =>
  waitFor(() => getVisibleScreen().getByText(text));

describe('an MVR file', () => {
  test('is reported before anything is stored', async () => {
    const {store} = await openFile('Tour.mvr', RIG);

    expect(await findText('2 fixtures overlap')).toBeVisible();
    expect(await findText('1 fixture has no type file')).toBeVisible();
    expect(await findText('1 fixture is unpatched')).toBeVisible();
    expect(selectRecords(store.getState(), 'shows')).toEqual([]);
  });

  test('becomes the current show, beside a show of the same name', async () => {
    const {store, waitForScreen} = await openFile('Tour.mvr', RIG, {
      records: {shows: [createShow({name: 'Tour'})]},
    });

    await press('Add to Shows');

    await waitForScreen('Show');
    expect(selectCurrentShow(store.getState())?.name).toBe('Tour (2)');
    expect(selectRecords(store.getState(), 'patchEntries')).toHaveLength(3);
  });

  test('is not added after the subscription has expired', async () => {
    const {store, waitForScreen} = await openFile('Tour.mvr', RIG, EXPIRED);

    await press('Add to Shows');

    await waitForScreen('Paywall');
    expect(selectRecords(store.getState(), 'shows')).toEqual([]);
  });

  test('gives a patch sheet without being added, even after expiry', async () => {
    const {services, store} = await openFile('Tour.mvr', RIG, EXPIRED);

    await press('Patch sheet only');
    await press(/^Patch sheet(?! only)/);
    await press(/^CSV/);
    await press('Share');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(strFromU8(services.sharing.sharedFiles[0].bytes)).toContain(
      '\r\n102,1,10,25,16,',
    );
    expect(selectRecords(store.getState(), 'shows')).toEqual([]);
  });

  test('is not added when its files cannot be stored', async () => {
    const {services, store} = await openFile('Tour.mvr', RIG);
    await findText('Add to Shows');
    jest
      .spyOn(services.fileStore, 'copyFile')
      .mockRejectedValue(new Error('No space left'));

    await press('Add to Shows');

    expect(await findText(/out of storage/)).toBeVisible();
    expect(selectRecords(store.getState(), 'shows')).toEqual([]);
  });

  test('can be canceled while it is being read', async () => {
    const {store, waitForScreen} = await openFile('Tour.mvr', RIG, {
      prepare: ({fileStore}) =>
        jest
          .spyOn(fileStore, 'readRange')
          .mockReturnValue(new Promise(() => {})),
    });

    await press('Cancel');

    await waitForScreen('Toolbox');
    expect(selectRecords(store.getState(), 'shows')).toEqual([]);
  });
});

test('a truncated file gets an error that names it and the cause', async () => {
  await openFile('Tour.mvr', RIG.subarray(0, 500));

  expect(await findText('Couldn’t import “Tour.mvr”')).toBeVisible();
  expect(await findText(/The file is incomplete/)).toBeVisible();
});

test('another file can be chosen after an error', async () => {
  const {services} = await openFile('Tour.mvr', new Uint8Array());
  services.filePicker.nextFiles.push({name: 'Tour.mvr', bytes: RIG});

  await press('Choose another file');
  await flushUpdates();

  expect(await findText('Add to Shows')).toBeVisible();
});

test('a PDF goes to the import screen of Files', async () => {
  const {waitForScreen} = await openFile('Manual.pdf', strToU8('%PDF-1.7'));

  await waitForScreen('FileImport');
});

describe('a GDTF file', () => {
  test('is added to Fixtures', async () => {
    const {store} = await openFile('Profile.gdtf', buildProfileGdtf());

    expect(await findText('Added to Fixtures')).toBeVisible();
    expect(selectRecords(store.getState(), 'fixtureTypes')).toMatchObject([
      {name: 'Profile 700'},
    ]);
  });

  test('is locked after the subscription has expired', async () => {
    const {store} = await openFile('Profile.gdtf', buildProfileGdtf(), EXPIRED);

    expect(await findText('See plans')).toBeVisible();
    expect(selectRecords(store.getState(), 'fixtureTypes')).toEqual([]);
  });
});

describe('a patch list', () => {
  test('is imported with the column and the type that the user chooses', async () => {
    const {store, waitForScreen} = await openFile('Hookup.csv', LIST);

    await press(/^Address/);
    await press(/^Desk patch/);
    await press('Types');
    await press(/^Old Par/);
    await press(/^Dimmer/);
    await press(/^8-bit/);
    await press('Continue with 2 fixtures');
    await press('Add to Shows');

    await waitForScreen('Show');
    expect(selectRecords(store.getState(), 'patchEntries')).toMatchObject([
      {fixtureTypeId: 'generic-dimmer', addresses: [{universe: 2, address: 5}]},
      {fixtureTypeId: 'generic-dimmer', addresses: [{universe: 2, address: 6}]},
    ]);
  });

  test('keeps the corrections after Back from the report', async () => {
    await openFile('Hookup.csv', LIST);
    await press(/^Address/);
    await press(/^Desk patch/);
    await press('Continue with 2 fixtures');
    await findText('Add to Shows');

    await pressBack();
    await press('Preview');

    expect(await findText('2/6')).toBeVisible();
  });
});

test('the paperwork of a showfile follows the plots in that file', async () => {
  const fileStore = createMemoryFileStore();
  const symbol = createSymbol({
    symbolId: 'fresnel',
    patchEntryId: '1',
    x: 0,
    y: 0,
    powerWatts: 1234,
  });
  const plot = createPlot({name: 'Stage', showId: TEST_SHOW.id});
  const contents = createShowContents({
    show: TEST_SHOW,
    patchEntries: buildEntries(['1/1']),
    fixtureTypes: [TEST_TYPES.spot],
    plots: [{...plot, elements: [{...symbol, layerId: plot.layers[0].id}]}],
  });
  await writeShowfile(fileStore, 'tmp/show', contents, createTask());
  const {services} = await openFile(
    'Gala.stshow',
    await fileStore.readFile('tmp/show'),
  );

  await press('Patch sheet only');
  await press(/^Channel hookup/);
  await press(/^CSV/);
  await press('Share');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(strFromU8(services.sharing.sharedFiles[0].bytes)).toContain(',1234,');
});
