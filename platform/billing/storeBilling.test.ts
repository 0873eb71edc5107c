import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {NativePurchase} from '@trimheight/billing';
import {Platform} from 'react-native';
import {PRODUCT_IDS} from '../../domain/subscription/products';
import {createCoreFakes} from '../../test/fakes/core';
import {createFakeBillingModule} from '../../test/fakes/libraries/billing';
import {createStoreBilling} from './storeBilling';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

afterEach(() => jest.restoreAllMocks());

const getTime = (month: number, day: number) =>
  new Date(2027, month - 1, day, 12).getTime();

function createPurchase(fields?: Partial<NativePurchase>): NativePurchase {
  return {
    productId: PRODUCT_IDS.monthly,
    token: 'token',
    state: 'purchased',
    purchasedAt: getTime(1, 20),
    willRenew: true,
    isAcknowledged: true,
    ...fields,
  };
}

/** The first launch is on 1 January, and the clock then moves to timeMs. */
async function setUp(purchases: NativePurchase[] = [], timeMs = getTime(3, 1)) {
  const core = createCoreFakes();
  const fake = createFakeBillingModule();
  const launchBilling = () => createStoreBilling(fake.module, core);
  core.clock.getTimeMs = () => getTime(1, 1);
  await launchBilling().getEntitlement();
  core.clock.getTimeMs = () => timeMs;
  fake.state.purchases = purchases;
  return {...fake, core, billing: launchBilling()};
}

test.each([
  ['trial', getTime(1, 15) - 1],
  ['expired', getTime(1, 15)],
])(
  'is %s at the boundary 14 days after the first launch',
  async (status, timeMs) => {
    const {billing} = await setUp([], timeMs);

    expect(await billing.getEntitlement()).toEqual({
      status,
      trialEndsAt: getTime(1, 15),
      renewsAt: null,
    });
  },
);

test.each([
  ['purchased', true, 'active'],
  ['purchased', false, 'active'],
  ['lapsed', true, 'active'],
  ['lapsed', false, 'expired'],
  ['pending', true, 'expired'],
  ['suspended', true, 'expired'],
  ['billingRetry', true, 'expired'],
  ['revoked', true, 'expired'],
])(
  'treats a %s purchase with willRenew %s as %s',
  async (state, willRenew, status) => {
    const {billing} = await setUp([createPurchase({state, willRenew})]);

    expect(await billing.getEntitlement()).toMatchObject({status});
  },
);

test.each([
  ['the App Store expiry', {expiresAt: getTime(3, 9)}, getTime(3, 9)],
  ['the next monthly date on Google Play', {}, getTime(3, 20)],
  [
    'the next yearly date on Google Play',
    {productId: PRODUCT_IDS.yearly},
    getTime(13, 20),
  ],
  ['null when renewal is off', {willRenew: false}, null],
])('sets renewsAt to %s', async (_name, fields, renewsAt) => {
  const {billing} = await setUp([createPurchase(fields)]);

  expect(await billing.getEntitlement()).toMatchObject({renewsAt});
});

test('rejects instead of trusting an empty offline cache', async () => {
  const {billing, state} = await setUp();
  state.isOnline = false;

  await expect(billing.getEntitlement()).rejects.toThrow('offline');
});

test('distrusts Google Play on a network without internet access', async () => {
  const {billing} = await setUp();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(NetInfo.fetch)
    .mockResolvedValue({isInternetReachable: false} as NetInfoState);

  await expect(billing.getEntitlement()).rejects.toThrow('no internet access');
});

test('rejects when the App Store has no renewal status', async () => {
  const {billing} = await setUp([
    createPurchase({state: 'unknown', willRenew: false}),
  ]);

  await expect(billing.getEntitlement()).rejects.toThrow('no renewal status');
});

test('counts a purchase that completes during the check', async () => {
  const {billing, module} = await setUp([createPurchase()]);
  jest.spyOn(module, 'queryPurchases').mockResolvedValueOnce([]);

  expect(await billing.getEntitlement()).toMatchObject({status: 'active'});
});

test('grants access when the keychain fails', async () => {
  const {billing, core} = await setUp([createPurchase()]);
  const error = new Error('Keystore failure');
  jest.spyOn(core.secretStore, 'getSecret').mockRejectedValue(error);
  jest.spyOn(core.secretStore, 'setSecret').mockRejectedValue(error);

  expect(await billing.getEntitlement()).toMatchObject({status: 'active'});
});

test('grants access when the acknowledgement fails', async () => {
  const {billing, state} = await setUp([
    createPurchase({isAcknowledged: false}),
  ]);
  state.isOnline = false;

  expect(await billing.getEntitlement()).toMatchObject({status: 'active'});
});

test.each([
  ['purchased', true],
  ['pending', false],
])(
  'leaves a %s purchase with isAcknowledged %s',
  async (purchaseState, isAcknowledged) => {
    const {billing, state} = await setUp([
      createPurchase({state: purchaseState, isAcknowledged: false}),
    ]);

    await billing.getEntitlement();

    expect(state.purchases).toMatchObject([{isAcknowledged}]);
  },
);

test.each([
  ['completed', [createPurchase()], 'purchased'],
  ['completed', [createPurchase({state: 'pending'})], 'pending'],
  ['pending', [], 'pending'],
  ['canceled', [], 'canceled'],
  ['refused', [], 'refused'],
])(
  'maps a %s purchase flow to its outcome (%#)',
  async (result, purchases, expected) => {
    const {billing, state} = await setUp(purchases);
    state.purchaseResult = result;

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toBe(expected);
  },
);

test('reports a refund through onChange', async () => {
  const {billing, emitChange} = await setUp([
    createPurchase({state: 'revoked'}),
  ]);
  const change = new Promise(resolve => billing.onChange(resolve));

  emitChange();

  expect(await change).toMatchObject({status: 'expired'});
});

test('asks for the store account only on restore', async () => {
  const {billing, module} = await setUp([createPurchase()]);

  await billing.getEntitlement();
  await billing.restore();

  expect(module.syncPurchases).toHaveBeenCalledTimes(1);
});

test('lists the yearly plan first', async () => {
  const {billing} = await setUp();

  expect(await billing.listProducts()).toMatchObject([
    {id: PRODUCT_IDS.yearly},
    {id: PRODUCT_IDS.monthly},
  ]);
});
