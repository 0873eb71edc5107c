import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState, Linking} from 'react-native';
import {createLifecycle} from './lifecycle';
import {links} from './links';
import {secretStore} from './secretStore';
import {createWakeLock} from './wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-keychain', () =>
  require('../../test/fakes/libraries/keychain'),
);

test('keeps the screen awake until the last holder releases it', () => {
  const wakeLock = createWakeLock();
  const releaseFirst = wakeLock.acquire();
  const releaseSecond = wakeLock.acquire();

  releaseFirst();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
  ['inactive', true],
  ['background', false],
] as const)('maps the app state %s to isForeground %p', (state, expected) => {
  const {isForeground} = createLifecycle();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener(state);

  expect(isForeground.getValue()).toBe(expected);
});

test.each(['tel:123', 'file:///etc/hosts', 'intent://scan'])(
  'refuses to open %s',
  async url => {
    await expect(links.openUrl(url)).rejects.toThrow(RangeError);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test('reads back a stored secret', async () => {
  await secretStore.setSecret('cookie', 'abc');

  expect(await secretStore.getSecret('cookie')).toBe('abc');
});

test('returns null for a deleted secret', async () => {
  await secretStore.setSecret('cookie', 'abc');
  await secretStore.deleteSecret('cookie');

  expect(await secretStore.getSecret('cookie')).toBeNull();
});
