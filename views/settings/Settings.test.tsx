import {act, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {createFileItem} from '../../domain/files/records';
import {createShow} from '../../domain/patch/records';
import {PRODUCT_IDS} from '../../domain/subscription/products';
import {saveRecords} from '../../store/records/thunks';
import {selectIsLocked} from '../../store/subscription/slice';
import {disableSync} from '../../store/sync/thunks';
import {getVisibleScreen, launchApp, press} from '../../test/launchApp';
import {openSyncDevice} from '../../test/sync/openSyncDevice';

const expectText = (text: string | RegExp) =>
  waitFor(() => expect(getVisibleScreen().getByText(text)).toBeOnTheScreen());

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Feet', {lengthUnit: 'feet'}],
  ['Light', {theme: 'light'}],
  ['Percent', {levelDisplay: 'percent'}],
  ['Art-Net 1', {firstArtNetUniverse: 1}],
])('stores the choice %s', async (label, expectedSettings) => {
  const {store} = await launchApp();
  await press('Settings');

  await press(label);

  expect(store.getState().settings).toMatchObject(expectedSettings);
});

test.each([
  'Powered by GDTF',
  'Art-Net™ Designed by and Copyright Artistic Licence',
])('shows the required credit %p', async credit => {
  await launchApp();
  await press('Settings');

  await press('About Trimheight');

  expect(getVisibleScreen().getByText(credit)).toBeOnTheScreen();
});

test('counts a file that two records share once in the storage used', async () => {
  const item = createFileItem({
    name: 'Manual',
    kind: 'pdf',
    filePath: 'files/manual.pdf',
  });
  await launchApp({
    records: {fileItems: [item, {...item, id: 'copy'}]},
    prepare: ({fileStore}) =>
      fileStore.writeFile(item.filePath!, new Uint8Array(2_400_000)),
  });

  await press('Settings');

  await expectText('2.4 MB used on this device');
});

describe('sync', () => {
  const show = createShow({name: 'Tour', venue: 'Main house'});
  let app: Awaited<ReturnType<typeof launchApp>>;

  beforeEach(async () => {
    app = await launchApp({records: {shows: [show]}});
    await app.openScreen('Sync');
  });
  afterEach(async () => {
    await act(async () => app.store.dispatch(disableSync()));
    app.services.syncStore.cloud.eraseFiles();
  });

  test.each([
    [null, 'Up to date'],
    ['signedOut', 'Not signed in to iCloud'],
    ['storageFull', 'iCloud storage is full'],
    ['unreachable', 'Couldn’t reach iCloud'],
  ] as const)('with the failure %s shows %p', async (failure, expectedText) => {
    app.services.syncStore.cloud.failure = failure;

    await press('Sync with iCloud');

    await expectText(expectedText);
  });

  test('announces a conflict and restores the losing version', async () => {
    const tablet = await openSyncDevice(
      app.services.syncStore.cloud.directory,
      1000,
    );
    tablet.dispatch(saveRecords({shows: [{...show, venue: 'Studio'}]}));
    await tablet.runSession();
    await press('Sync with iCloud');
    await expectText(/^1 item was changed on two devices/);

    await press(/^Changed on two devices/);
    await expectText('Studio');
    await press('Restore other');

    expect(app.store.getState().records.tables.shows[show.id].venue).toBe(
      'Studio',
    );
  });
});

test('shows the trial notice on a return to the app with 3 days left', async () => {
  const {services} = await launchApp();
  expect(getVisibleScreen().queryByText(/^Free trial/)).toBeNull();
  await act(async () => services.lifecycle.isForeground.setValue(false));

  jest.setSystemTime(Date.now() + 11 * millisecondsInDay);
  await act(async () => services.lifecycle.isForeground.setValue(true));

  await expectText('Free trial, 3 days left');
});

describe('the paywall', () => {
  async function openPaywall(
    connection: 'reachable' | 'unreachable' = 'reachable',
  ) {
    const {services, store, openScreen} = await launchApp({
      prepare: ({billing}) => billing.setStatus('expired'),
    });
    services.billing.connection = connection;
    await openScreen('Paywall');
    return {
      billing: services.billing,
      isLocked: () => selectIsLocked(store.getState()),
      isOpen: () =>
        /^Paywall/.test(services.navigator.visibleScreenId.getValue() ?? ''),
    };
  }

  test('buys the chosen plan at the store’s price, and closes', async () => {
    const {billing, isLocked, isOpen} = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');

    await press(/^Monthly/);
    await press('Subscribe for £7.99 a month');

    expect(purchase).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
    expect([isLocked(), isOpen()]).toEqual([false, false]);
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['refused', 'The store refused the purchase'],
    ['canceled', 'Subscribe for £59.99 a year'],
  ] as const)(
    'stays locked after a %s purchase',
    async (outcome, expectedText) => {
      const {billing, isLocked} = await openPaywall();
      billing.purchaseOutcome = outcome;

      await press(/^Subscribe for/);

      await expectText(expectedText);
      expect(isLocked()).toBe(true);
    },
  );

  test.each([
    [true, 'Subscription restored'],
    [false, 'No subscription found'],
  ])(
    'reports the result of Restore (%#)',
    async (hasPurchase, expectedText) => {
      const {billing} = await openPaywall();
      billing.hasRestorablePurchase = hasPurchase;

      await press('Restore purchases');

      await expectText(expectedText);
    },
  );

  test('can be dismissed when the store is unreachable', async () => {
    const {isOpen} = await openPaywall('unreachable');
    await expectText("Couldn't reach the store");

    await press('Close');

    expect(isOpen()).toBe(false);
  });
});
