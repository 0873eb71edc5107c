import {Platform} from 'react-native';
import {readOrientation} from '../../formats/exif/orientation';
import {resetFileSystem} from '../../test/fakes/libraries/blobUtil';
import {
  savedBackgrounds,
  savedSizes,
} from '../../test/fakes/libraries/nitroImage';
import {writePhoto} from '../../test/fakes/media/images';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {fileStore} from '../files/fileStore';
import {createImageProcessor} from './imageProcessor';

jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);
jest.mock('react-native-create-thumbnail', () =>
  require('../../test/fakes/libraries/createThumbnail'),
);
jest.mock('react-native-nitro-image', () =>
  require('../../test/fakes/libraries/nitroImage'),
);

const imageProcessor = createImageProcessor(fileStore);

beforeEach(() => resetFileSystem());

describe.each(['ios', 'android'] as const)('image processor on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  async function resizePortraitPhoto() {
    const {path} = await writePhoto(fileStore, createTestPhoto(6));
    return imageProcessor.resizeImage(path, {maxSidePx: 1440, quality: 70});
  }

  test('reports the upright size of a rotated photo', async () => {
    expect(await resizePortraitPhoto()).toMatchObject({
      width: 1080,
      height: 1440,
    });
  });

  test('writes pixels and an orientation that together are upright', async () => {
    const {path} = await resizePortraitPhoto();

    expect({
      ...savedSizes.at(-1),
      orientation: readOrientation(await fileStore.readFile(path)),
    }).toEqual(
      os === 'ios'
        ? {width: 1080, height: 1440, orientation: 1}
        : {width: 1440, height: 1080, orientation: 6},
    );
  });

  test('turns transparent pixels white', async () => {
    await resizePortraitPhoto();

    expect(savedBackgrounds.at(-1)).toEqual({r: 1, g: 1, b: 1});
  });

  test('stores the first frame of a video', async () => {
    await fileStore.writeText('tmp/clip.mp4', 'video');

    expect(
      await fileStore.readText(
        await imageProcessor.extractVideoFrame('tmp/clip.mp4'),
      ),
    ).toBe('frame');
  });
});
