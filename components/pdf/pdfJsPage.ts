import {darkColors} from '../../helpers/tokens';
import pdfJs from './pdfJs.generated.json';

export interface PdfFailure {
  reason: string;
  errorName?: string;
}

/** What a page sends to the app, as JSON. */
export type PageMessage<Result> =
  | {kind: 'getSize'}
  | {kind: 'readRange'; offset: number; length: number}
  | {kind: 'rendered'; result: Result}
  | ({kind: 'failed'} & PdfFailure);

/** What the app answers, as JSON. */
export type AppReply =
  | {kind: 'size'; sizeBytes: number}
  | {kind: 'range'; offset: number; base64: string};

export interface PageContent {
  css: string;
  /**
   * Runs in the web view. It passes the function that shows the document to
   * loadDocument, and may call renderCanvas, sendMessage and reportFailure.
   */
  script: string;
}

/** The same in both themes, since a new page would lose the scroll position. */
const BACKGROUND_COLOR = darkColors.surfaceRaised;

// A classic script, so that it also reports a web view too old to parse pdf.js.
const BRIDGE_SCRIPT = `
function sendMessage(message) {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}
function reportFailure(error) {
  sendMessage({kind: 'failed', errorName: error.name, reason: error.message});
}
addEventListener('error', reportFailure);
`;

// The file is requested by range, so a long manual opens at once.
const LOADER_SCRIPT = `
const RANGE_SIZE_BYTES = 262144;
let transport;

async function renderCanvas(page, scale) {
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  await page.render({canvasContext: canvas.getContext('2d'), viewport}).promise;
  page.cleanup();
  return canvas;
}

async function openDocument(sizeBytes) {
  transport = new pdfjsLib.PDFDataRangeTransport(sizeBytes, null);
  transport.requestDataRange = (begin, end) =>
    sendMessage({kind: 'readRange', offset: begin, length: end - begin});
  return pdfjsLib.getDocument({
    range: transport,
    rangeChunkSize: RANGE_SIZE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
  }).promise;
}

function loadDocument(onDocument) {
  addEventListener('message', ({data}) => {
    const reply = JSON.parse(data);
    if (reply.kind === 'size') {
      openDocument(reply.sizeBytes).then(onDocument).catch(reportFailure);
    } else {
      const bytes = Uint8Array.from(atob(reply.base64), text => text.charCodeAt(0));
      transport.onDataRange(reply.offset, bytes);
    }
  });
  sendMessage({kind: 'getSize'});
}
`;

/**
 * Returns a page that opens one PDF with pdf.js and can reach no network. The
 * two pdf.js modules register themselves as globals, and then need no worker URL.
 */
export function createPdfJsPage({css, script}: PageContent): string {
  return `<!doctype html><html><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data: blob:">
<style>body {margin: 0; background: ${BACKGROUND_COLOR}} ${css}</style>
</head><body>
<script>${BRIDGE_SCRIPT}</script>
<script type="module">${pdfJs.worker}</script>
<script type="module">${pdfJs.library}</script>
<script type="module">${LOADER_SCRIPT}${script}</script>
</body></html>`;
}
