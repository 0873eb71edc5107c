import {execFileSync} from 'node:child_process';

interface PdfPage {
  /** The text runs in drawing order, joined by single spaces. */
  text: string;
  width: number;
  height: number;
}

// pdf.js is an ES module that Jest cannot load, so it runs in its own process.
const READER_SCRIPT = `
import {buffer} from 'node:stream/consumers';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
const pdf = await getDocument({data: new Uint8Array(await buffer(process.stdin))}).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const {width, height} = page.getViewport({scale: 1});
  const runs = (await page.getTextContent()).items.map(item => item.str.trim());
  pages.push({width, height, text: runs.filter(Boolean).join(' ')});
}
console.log(JSON.stringify(pages));
`;

/** Reads a PDF with pdf.js, which shares no code with the app's writer. */
export function readPdfPages(bytes: Uint8Array): PdfPage[] {
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', READER_SCRIPT],
    {cwd: __dirname, input: bytes, encoding: 'utf8'},
  );
  // pdf.js prints its warnings to standard output, before the result.
  return JSON.parse(output.trimEnd().split('\n').at(-1)!);
}
