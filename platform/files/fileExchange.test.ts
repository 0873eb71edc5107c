import {nextDocuments} from '../../test/fakes/libraries/documentPicker';
import {shareSheet} from '../../test/fakes/libraries/share';
import {createFilePicker} from './filePicker';
import {fileStore} from './fileStore';
import {sharing} from './sharing';

jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);
jest.mock('@react-native-documents/picker', () =>
  require('../../test/fakes/libraries/documentPicker'),
);
jest.mock('react-native-share', () =>
  require('../../test/fakes/libraries/share'),
);

const BYTES = Uint8Array.of(1, 2, 3);

describe('the file picker', () => {
  const pickFiles = () =>
    createFilePicker(fileStore).pickFiles({allowMultiple: true});

  test('copies a document to a temporary path that does not use its name', async () => {
    nextDocuments.push({name: '../Act 1.MVR', bytes: BYTES});

    const [file] = await pickFiles();

    expect(file).toEqual({
      name: '../Act 1.MVR',
      path: expect.stringMatching(/^tmp\/[\da-f-]+\.mvr$/),
    });
    expect(await fileStore.readFile(file.path)).toEqual(BYTES);
  });

  test('returns no files when the user cancels', async () => {
    expect(await pickFiles()).toEqual([]);
  });

  test('names a document that cannot be copied', async () => {
    nextDocuments.push({name: 'Rig.mvr', bytes: null});

    await expect(pickFiles()).rejects.toThrow(
      'Cannot copy Rig.mvr: No connection',
    );
  });
});

describe('sharing', () => {
  const file = {path: 'files/a.csv', name: 'Act 1/2 #3 100%.csv'};

  beforeEach(() => fileStore.writeFile(file.path, BYTES));

  test('shares a stored file under the name that the user knows', async () => {
    shareSheet.isCanceled = false;

    expect(await sharing.shareFile(file, 'text/csv')).toBe(true);

    expect(shareSheet.sharedFiles).toEqual([
      {name: 'Act 1-2 #3 100%.csv', mimeType: 'text/csv', bytes: BYTES},
    ]);
  });

  test('resolves false when the user cancels', async () => {
    shareSheet.isCanceled = true;

    expect(await sharing.shareFile(file, 'text/csv')).toBe(false);
  });
});
