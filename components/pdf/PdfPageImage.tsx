import {decodeBase64} from '../../formats/base64';
import {PdfJsView} from './PdfJsView';

const JPEG_QUALITY = 0.9;
const CSS =
  'img {position: fixed; width: 100%; height: 100%; object-fit: contain}';

export interface PageImage {
  jpeg: Uint8Array;
  width: number;
  height: number;
  pageCount: number;
}

interface PdfPageImageProps {
  path: string;
  /** From 1. */
  pageNumber: number;
  maxSidePx: number;
  onImage: (image: PageImage) => void;
}

function createScript(pageNumber: number, maxSidePx: number): string {
  return `
async function sendPageImage(pdf) {
  const page = await pdf.getPage(${pageNumber});
  const size = page.getViewport({scale: 1});
  const canvas = await renderCanvas(page, ${maxSidePx} / Math.max(size.width, size.height));
  const dataUrl = canvas.toDataURL('image/jpeg', ${JPEG_QUALITY});
  document.body.appendChild(new Image()).src = dataUrl;
  sendMessage({
    kind: 'rendered',
    result: {base64: dataUrl.split(',')[1], width: canvas.width, height: canvas.height, pageCount: pdf.numPages},
  });
}
loadDocument(sendPageImage);
`;
}

/** Fills its parent with one page of a PDF, and hands that page over as a JPEG. */
export function PdfPageImage({
  path,
  pageNumber,
  maxSidePx,
  onImage,
}: PdfPageImageProps) {
  return (
    <PdfJsView<Omit<PageImage, 'jpeg'> & {base64: string}>
      key={`${path}#${pageNumber}`}
      path={path}
      css={CSS}
      script={createScript(pageNumber, maxSidePx)}
      onRendered={({base64, ...image}) =>
        onImage({...image, jpeg: decodeBase64(base64)})
      }
    />
  );
}
