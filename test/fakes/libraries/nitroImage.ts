import {PixelRatio, Platform} from 'react-native';
import {readOrientation} from '../../../formats/exif/orientation';
import {files} from './blobUtil';

// Replaces react-native-nitro-image. Every file decodes to the same stored size.

const STORED_WIDTH = 4032;
const STORED_HEIGHT = 3024;
const JPEG_WITHOUT_EXIF = Buffer.of(0xff, 0xd8, 0xff, 0xd9);

type Color = Record<'r' | 'g' | 'b', number>;

/** The pixel size of each saved file. */
export const savedSizes: {width: number; height: number}[] = [];
/** What a transparent pixel of the source became in each saved file. */
export const savedBackgrounds: Color[] = [];

/** The JPEG encoder of each platform blends with its own color. */
function getEncoderBackground(): Color {
  return Platform.OS === 'ios' ? {r: 1, g: 1, b: 1} : {r: 0, g: 0, b: 0};
}

function createImage(
  width: number,
  height: number,
  scale = 1,
  background = getEncoderBackground(),
) {
  return {
    width,
    height,
    dispose() {},
    renderIntoAsync: async () => createImage(width, height, scale, background),
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createImage(
        newWidth,
        newHeight,
        Platform.OS === 'ios' ? PixelRatio.get() : 1,
      ),
    async saveToTemporaryFileAsync() {
      savedSizes.push({
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      });
      savedBackgrounds.push(background);
      const path = `/container/tmp/nitro-${savedSizes.length}.jpg`;
      files.set(path, JPEG_WITHOUT_EXIF);
      return path;
    },
  };
}

export const Images = {
  createBlankImageAsync: async (
    width: number,
    height: number,
    _hasAlpha: boolean,
    fill?: Color,
  ) => createImage(width, height, 1, fill),

  /** Only iOS applies the EXIF orientation. */
  async loadFromFileAsync(path: string) {
    const content = files.get(path);
    if (!content) {
      throw new Error(`Failed to load Image from file! (Path: ${path})`);
    }
    return Platform.OS === 'ios' && readOrientation(content) >= 5
      ? createImage(STORED_HEIGHT, STORED_WIDTH)
      : createImage(STORED_WIDTH, STORED_HEIGHT);
  },
};
