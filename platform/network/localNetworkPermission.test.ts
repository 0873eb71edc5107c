import {AppState} from 'react-native';
import {
  localNetworkPermission,
  nativeInterfaces,
} from '../../test/fakes/libraries/showNetwork';
import {requestLocalNetwork} from './localNetworkPermission';

jest.mock('@trimheight/show-network', () =>
  require('../../test/fakes/libraries/showNetwork'),
);
jest.useFakeTimers();

async function startDeniedRequest(appState: 'active' | 'inactive') {
  nativeInterfaces.setValue([
    {name: 'en0', isWifi: true, address: '10.0.0.2', prefixLength: 8},
  ]);
  localNetworkPermission.isDenied = true;
  AppState.currentState = appState;
  const status = requestLocalNetwork();
  await jest.advanceTimersByTimeAsync(5000);
  return {status};
}

test('reports an earlier denial', async () => {
  const {status} = await startDeniedRequest('active');

  expect(await status).toBe('denied');
});

test('waits for the answer to the system alert', async () => {
  const {status} = await startDeniedRequest('inactive');

  localNetworkPermission.isDenied = false;
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

  expect(await status).toBe('granted');
});
