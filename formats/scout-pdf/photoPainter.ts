import memoize from 'lodash-es/memoize';
import {createBounds, getCenter} from '../../domain/plot/geometry/bounds';
import type {Box} from '../../domain/scout/markup/Mark';
import type {MediaBlock} from '../../domain/scout/records';
import type {FileStore} from '../../services/FileStore';
import type {
  ImageProcessor,
  ResizeOptions,
} from '../../services/media/ImageProcessor';
import {drawUprightImage, embedOrientedJpeg} from '../exif/uprightImage';
import {inks} from '../pdf/inks';
import {type PageFlow} from './PageFlow';

/** Keeps a report of up to 150 photos small enough for most mail servers. */
const MAX_TOTAL_PHOTO_BYTES = 18_000_000;
const MIN_PHOTO_BYTE_LIMIT = 120_000;
const REDUCTIONS: ResizeOptions[] = [
  {maxSidePx: 1200, quality: 60},
  {maxSidePx: 960, quality: 55},
  {maxSidePx: 720, quality: 45},
];

export interface PhotoServices {
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
}

export type PhotoPainter = (block: MediaBlock, box: Box) => Promise<void>;

/** The returned function draws a block's thumbnail upright. It embeds each file once. */
export function createPhotoPainter(
  flow: PageFlow,
  photoCount: number,
  {fileStore, imageProcessor}: PhotoServices,
): PhotoPainter {
  const maxPhotoBytes = Math.max(
    MIN_PHOTO_BYTE_LIMIT,
    MAX_TOTAL_PHOTO_BYTES / photoCount,
  );

  const embedPhoto = memoize(async (sourcePath: string) => {
    let path = sourcePath;
    for (const reduction of REDUCTIONS) {
      if ((await fileStore.getSize(path)) <= maxPhotoBytes) {
        break;
      }
      path = (await imageProcessor.resizeImage(sourcePath, reduction)).path;
    }
    return embedOrientedJpeg(flow.pdf.document, await fileStore.readFile(path));
  });

  return async ({thumbnailFilePath}, box) => {
    if (thumbnailFilePath && (await fileStore.hasFile(thumbnailFilePath))) {
      drawUprightImage(
        flow.page,
        await embedPhoto(thumbnailFilePath),
        flow.convertToPdfBox(box),
      );
      return;
    }
    flow.fillBox(box, inks.band);
    flow.drawLabel('Picture not available', {
      ...getCenter(createBounds(box)),
      typeface: flow.pdf.regular,
      size: 10,
      color: inks.muted,
      align: 'center',
    });
  };
}
