import {createTemporaryPath} from '../../../domain/files/paths';
import {readOrientation} from '../../../formats/exif/orientation';
import type {FileStore} from '../../../services/FileStore';
import type {ImageProcessor} from '../../../services/media/ImageProcessor';
import type {MediaPicker} from '../../../services/media/MediaPicker';
import {createTestPhoto, TEST_PHOTO_SIZE} from './testPhoto';

export async function writePhoto(
  fileStore: FileStore,
  jpeg = createTestPhoto(),
) {
  const path = createTemporaryPath('jpg');
  await fileStore.writeFile(path, jpeg);
  return {kind: 'photo' as const, path};
}

/** Keeps the EXIF orientation, as the phone's processor does on Android. */
export function createFakeImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    async resizeImage(sourcePath) {
      const orientation = readOrientation(await fileStore.readFile(sourcePath));
      const {path} = await writePhoto(fileStore, createTestPhoto(orientation));
      const {width, height} = TEST_PHOTO_SIZE;
      return orientation < 5
        ? {path, width, height}
        : {path, width: height, height: width};
    },
    extractVideoFrame: async () => (await writePhoto(fileStore)).path,
  };
}

export function createFakeMediaPicker(fileStore: FileStore) {
  /** The JPEGs that the user chooses next. */
  const nextPhotos: Uint8Array[] = [];
  const picker: MediaPicker = {
    pickMedia: () =>
      Promise.all(
        nextPhotos.splice(0).map(jpeg => writePhoto(fileStore, jpeg)),
      ),
    pickPhoto: async () => (await picker.pickMedia())[0]?.path ?? null,
  };
  return {...picker, nextPhotos};
}
