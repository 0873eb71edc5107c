import {PDFDocument} from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
import memoize from 'lodash-es/memoize';
import {createTask, type Task} from '../../domain/tasks/Task';
import {decodeBase64} from '../base64';
import fontFiles from './fonts.generated.json';
import {createTypeface, type Typeface} from './Typeface';

const APP_NAME = 'Trimheight';

/** A document in progress, with the app's Unicode font embedded. */
export interface Pdf {
  document: PDFDocument;
  regular: Typeface;
  bold: Typeface;
  /** The characters so far that the font lacks. Each prints as a question mark. */
  missingCharacters: Set<string>;
}

export interface PdfFile {
  bytes: Uint8Array;
  missingCharacters: string[];
}

type FontWeight = keyof typeof fontFiles;

/**
 * pdf-lib calls a subset's encode method whenever there is one, but in this
 * fontkit that method is internal. The subset exposes only encodeStream.
 */
function parseFont(bytes: Uint8Array) {
  const font = fontkit.create(bytes);
  const createSubset = font.createSubset.bind(font);
  font.createSubset = () => {
    const subset = createSubset();
    return {
      includeGlyph: glyph => subset.includeGlyph(glyph),
      encodeStream: () => subset.encodeStream(),
    };
  };
  return font;
}

const loadFontBytes = memoize((weight: FontWeight) =>
  decodeBase64(fontFiles[weight]),
);

/** The first call loads the library and the fonts, and lets task yield between them. */
export async function createPdf(
  title: string,
  task: Task = createTask(),
): Promise<Pdf> {
  await task.yieldIfDue();
  const document = await PDFDocument.create();
  document.setTitle(title);
  document.setCreator(APP_NAME);
  const missingCharacters = new Set<string>();

  async function embedTypeface(weight: FontWeight) {
    await task.yieldIfDue();
    const bytes = loadFontBytes(weight);
    await task.yieldIfDue();
    // Each document parses its own: subsetting caches glyphs without their code points.
    const parsedFont = parseFont(bytes);
    // The first layout decodes the font's tables, which takes a step of its own.
    parsedFont.layout('A');
    await task.yieldIfDue();
    document.registerFontkit({create: () => parsedFont});
    return createTypeface(await document.embedFont(bytes, {subset: true}), {
      hasGlyph: codePoint => parsedFont.hasGlyphForCodePoint(codePoint),
      onMissingCharacter: character => missingCharacters.add(character),
    });
  }

  return {
    document,
    regular: await embedTypeface('regular'),
    bold: await embedTypeface('bold'),
    missingCharacters,
  };
}

export async function savePdf(pdf: Pdf): Promise<PdfFile> {
  // Each page is compressed as it is serialized, so a small batch keeps the screen responsive.
  const bytes = await pdf.document.save({objectsPerTick: 4});
  return {bytes, missingCharacters: [...pdf.missingCharacters]};
}
