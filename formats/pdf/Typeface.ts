import type {PDFFont} from '@cantoo/pdf-lib';

const REPLACEMENT_CHARACTER = '?';
const ASCII_PATTERN = /^[ -~]*$/;
// Soft hyphens, zero-width and direction marks, and variation selectors.
const INVISIBLE_PATTERN =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|[\ufe00-\ufe0f]/g;
// eslint-disable-next-line no-control-regex -- a control character prints as a space
const BLANK_PATTERN = /[\s\u0000-\u001f]/g;

interface GlyphRun {
  hexCodes: string;
  /** At a font size of 1. */
  width: number;
}

/** One embedded font. Its methods take a single line of text. */
export interface Typeface {
  font: PDFFont;
  measureText(text: string, size: number): number;
  /** Returns the glyph codes in hexadecimal, as the text operator takes them. */
  encodeText(text: string): string;
}

interface TypefaceOptions {
  hasGlyph: (codePoint: number) => boolean;
  onMissingCharacter: (character: string) => void;
}

function splitCharacters(text: string): string[] {
  return ASCII_PATTERN.test(text)
    ? text.split('')
    : Array.from(
        text
          .normalize('NFC')
          .replace(INVISIBLE_PATTERN, '')
          .replace(BLANK_PATTERN, ' '),
      );
}

/**
 * Caches characters and texts. PDFFont runs OpenType layout on every call,
 * which would dominate the time of a long report on Hermes.
 */
export function createTypeface(
  font: PDFFont,
  {hasGlyph, onMissingCharacter}: TypefaceOptions,
): Typeface {
  const glyphs = new Map<string, GlyphRun>();
  const runs = new Map<string, GlyphRun>();

  function loadGlyph(character: string): GlyphRun {
    const isMissing = !hasGlyph(character.codePointAt(0)!);
    if (isMissing) {
      onMissingCharacter(character);
    }
    const printedCharacter = isMissing ? REPLACEMENT_CHARACTER : character;
    const glyph = {
      hexCodes: font.encodeText(printedCharacter).asString(),
      width: font.widthOfTextAtSize(printedCharacter, 1),
    };
    glyphs.set(character, glyph);
    return glyph;
  }

  const getGlyph = (character: string) =>
    glyphs.get(character) ?? loadGlyph(character);

  function loadRun(text: string): GlyphRun {
    const run = {hexCodes: '', width: 0};
    for (const character of splitCharacters(text)) {
      const glyph = getGlyph(character);
      run.hexCodes += glyph.hexCodes;
      run.width += glyph.width;
    }
    runs.set(text, run);
    return run;
  }

  const getRun = (text: string) => runs.get(text) ?? loadRun(text);

  return {
    font,
    measureText: (text, size) => size * getRun(text).width,
    encodeText: text => getRun(text).hexCodes,
  };
}
