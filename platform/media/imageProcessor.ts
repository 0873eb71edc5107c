import {PixelRatio, Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import {Images, type Image} from 'react-native-nitro-image';
import {createTemporaryPath} from '../../domain/files/paths';
import type {Size} from '../../domain/plot/geometry/bounds';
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
const WHITE = {r: 1, g: 1, b: 1};

/** Android's JPEG encoder turns transparent pixels black, which hides the lines of a drawing. */
async function flattenOntoWhite(image: Image): Promise<Image> {
  const {width, height} = image;
  // Without an alpha channel the bitmap would have only 16-bit color.
  const background = await Images.createBlankImageAsync(
    width,
    height,
    true,
    WHITE,
  );
  try {
    return await background.renderIntoAsync(image, 0, 0, width, height);
  } finally {
    background.dispose();
  }
}

async function resizeForJpeg(source: Image, {width, height}: Size) {
  if (Platform.OS === 'ios') {
    // iOS takes the size in points and renders it at the screen's scale.
    const scale = PixelRatio.get();
    return source.resizeAsync(width / scale, height / scale);
  }
  return flattenOntoWhite(await source.resizeAsync(width, height));
}

export function createImageProcessor(fileStore: FileStore): ImageProcessor {
  async function writeResizedJpeg(
    sourcePath: string,
    {maxSidePx, quality}: ResizeOptions,
  ): Promise<ImageFile> {
    const source = await Images.loadFromFileAsync(getAbsolutePath(sourcePath));
    try {
      const size = limitPixelSize(source, maxSidePx);
      const resized = await resizeForJpeg(source, size);
      const path = createTemporaryPath('jpg');
      await fileStore.moveExternalFile(
        await resized.saveToTemporaryFileAsync('jpg', quality),
        path,
      );
      return {path, ...size};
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
