import ReactNativeBlobUtil from 'react-native-blob-util';
import {sendRequest} from './sendRequest';
import {STALL_TIMEOUT_MS} from './superviseRequest';

jest.mock('react-native-blob-util', () => ({config: jest.fn()}));
jest.useFakeTimers();

test('keeps a slow download of unknown length running on Android', () => {
  const transfer = Object.assign(new Promise(() => {}), {
    uploadProgress: jest.fn().mockReturnThis(),
    progress: jest.fn().mockReturnThis(),
    cancel: jest.fn(),
  });
  jest
    .mocked(ReactNativeBlobUtil.config)
    .mockReturnValue({fetch: () => transfer} as never);
  sendRequest(
    {method: 'GET', url: 'http://127.0.0.1/list'},
    {createConnectionError: Error},
  );
  const [reportProgress] = transfer.progress.mock.lastCall!;

  setInterval(() => reportProgress(0, -1), 1000);
  jest.advanceTimersByTime(2 * STALL_TIMEOUT_MS);

  expect(transfer.cancel).not.toHaveBeenCalled();
});
