import {PixelRatio, Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import {Images} from 'react-native-nitro-image';
import {createTemporaryPath} from '../../domain/files/paths';
import {limitPixelSize} from '../../domain/scout/fitSize';
import {
  insertOrientation,
  JPEG_HEADER_LENGTH,
  readOrientation,
} from '../../formats/exif/orientation';
import type {FileStore} from '../../services/FileStore';
import type {
  ImageFile,
  ImageProcessor,
  ResizeOptions,
} from '../../services/media/ImageProcessor';
import {getAbsolutePath} from '../files/absolutePaths';

const FRAME_MAX_SIDE_PX = 1920;
const FIRST_TRANSPOSED_ORIENTATION = 5;

export function createImageProcessor(fileStore: FileStore): ImageProcessor {
  async function writeResizedJpeg(
    sourcePath: string,
    {maxSidePx, quality}: ResizeOptions,
  ): Promise<ImageFile> {
    const source = await Images.loadFromFileAsync(getAbsolutePath(sourcePath));
    try {
      const {width, height} = limitPixelSize(source, maxSidePx);
      // iOS takes the size in points and renders it at the screen's scale.
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const resized = await source.resizeAsync(width / scale, height / scale);
      const path = createTemporaryPath('jpg');
      await fileStore.moveExternalFile(
        await resized.saveToTemporaryFileAsync('jpg', quality),
        path,
      );
      return {path, width, height};
    } finally {
      // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
      source.dispose();
    }
  }

  async function copyOrientation(
    sourcePath: string,
    image: ImageFile,
  ): Promise<ImageFile> {
    const orientation = readOrientation(
      await fileStore.readRange(sourcePath, {
        offset: 0,
        length: JPEG_HEADER_LENGTH,
      }),
    );
    if (orientation !== 1) {
      const jpeg = await fileStore.readFile(image.path);
      await fileStore.writeFile(
        image.path,
        insertOrientation(jpeg, orientation),
      );
    }
    return orientation >= FIRST_TRANSPOSED_ORIENTATION
      ? {...image, width: image.height, height: image.width}
      : image;
  }

  return {
    async resizeImage(sourcePath, options) {
      const image = await writeResizedJpeg(sourcePath, options);
      // iOS draws the image upright. Android's decoder ignores EXIF and its encoder drops it.
      return Platform.OS === 'ios' ? image : copyOrientation(sourcePath, image);
    },

    async extractVideoFrame(videoPath) {
      const frame = await createThumbnail({
        // iOS reads a local file only by path, and Android only by URI.
        url:
          Platform.OS === 'ios'
            ? getAbsolutePath(videoPath)
            : fileStore.getUri(videoPath),
        maxWidth: FRAME_MAX_SIDE_PX,
        maxHeight: FRAME_MAX_SIDE_PX,
      });
      const path = createTemporaryPath('jpg');
      await fileStore.moveExternalFile(frame.path, path);
      return path;
    },
  };
}
