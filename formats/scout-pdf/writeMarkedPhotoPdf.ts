import {ORIGIN} from '../../domain/plot/geometry/point';
import {fitAspectRatio} from '../../domain/scout/fitSize';
import {createStrokePaths} from '../../domain/scout/markup/drawList';
import {createPictureSurface} from '../../domain/scout/markup/surface';
import type {MediaBlock} from '../../domain/scout/records';
import {createPdf, savePdf} from '../pdf/Pdf';
import {PageFlow} from './PageFlow';
import {createPhotoPainter, type PhotoServices} from './photoPainter';

const MAX_PAGE_SIZE = {width: 720, height: 720};

/** Returns a PDF with one page, which the photo fills beneath its markup. */
export async function writeMarkedPhotoPdf(
  photo: MediaBlock,
  services: PhotoServices,
): Promise<Uint8Array> {
  const {width, height} = fitAspectRatio(photo.aspectRatio, MAX_PAGE_SIZE);
  const flow = new PageFlow(await createPdf(photo.body), [width, height]);
  const paintPhoto = createPhotoPainter(flow, 1, services);
  await paintPhoto(photo, {...ORIGIN, width, height});
  flow.drawPaths(
    createStrokePaths(photo.markup, createPictureSurface(width)),
    ORIGIN,
  );
  return (await savePdf(flow.pdf)).bytes;
}
