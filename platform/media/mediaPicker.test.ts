import {files, resetFileSystem} from '../../test/fakes/libraries/blobUtil';
import {launchImageLibrary} from '../../test/fakes/libraries/imagePicker';
import {fileStore} from '../files/fileStore';
import {createMediaPicker} from './mediaPicker';

jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);
jest.mock('react-native-image-picker', () =>
  require('../../test/fakes/libraries/imagePicker'),
);

const mediaPicker = createMediaPicker(fileStore);

beforeEach(() => resetFileSystem());

test('moves each pick into the temporary directory', async () => {
  files
    .set('/picked/a b.jpg', Buffer.from('photo'))
    .set('/picked/c.MOV', Buffer.from('video'));
  launchImageLibrary.mockResolvedValueOnce({
    assets: [
      {uri: 'file:///picked/a%20b.jpg', type: 'image/jpg'},
      {uri: 'file:///picked/c.MOV', type: 'video/quicktime', duration: 2.5},
    ],
  });

  expect(await mediaPicker.pickMedia()).toEqual([
    {kind: 'photo', path: expect.stringMatching(/^tmp\/.+\.jpg$/)},
    {
      kind: 'video',
      path: expect.stringMatching(/^tmp\/.+\.mov$/),
      durationMs: 2500,
    },
  ]);
});

test('resolves to no photo when canceled', async () => {
  expect(await mediaPicker.pickPhoto('camera')).toBeNull();
});

test('rejects when the response has an error code', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(mediaPicker.pickMedia()).rejects.toThrow(
    'Unsupported file type',
  );
});
