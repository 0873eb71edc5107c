import type {PDFFont} from '@cantoo/pdf-lib';

const REPLACEMENT_CHARACTER = '?';
const ASCII_PATTERN = /^[ -~]*$/;
// Soft hyphens, zero-width and direction marks, and variation selectors.
const INVISIBLE_PATTERN =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|[\ufe00-\ufe0f]/g;
// eslint-disable-next-line no-control-regex -- a control character prints as a space
const BLANK_PATTERN = /[\s\u0000-\u001f]/g;

interface Glyph {
  hexCode: string;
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
 * Caches each character's glyph. PDFFont runs OpenType layout on every call,
 * which would dominate the time of a long report on Hermes.
 */
export function createTypeface(
  font: PDFFont,
  {hasGlyph, onMissingCharacter}: TypefaceOptions,
): Typeface {
  const glyphs = new Map<string, Glyph>();

  function loadGlyph(character: string): Glyph {
    const isMissing = !hasGlyph(character.codePointAt(0)!);
    if (isMissing) {
      onMissingCharacter(character);
    }
    const printedCharacter = isMissing ? REPLACEMENT_CHARACTER : character;
    const glyph = {
      hexCode: font.encodeText(printedCharacter).asString(),
      width: font.widthOfTextAtSize(printedCharacter, 1),
    };
    glyphs.set(character, glyph);
    return glyph;
  }

  const getGlyph = (character: string) =>
    glyphs.get(character) ?? loadGlyph(character);

  return {
    font,
    measureText: (text, size) =>
      size *
      splitCharacters(text).reduce(
        (width, character) => width + getGlyph(character).width,
        0,
      ),
    encodeText: text =>
      splitCharacters(text)
        .map(character => getGlyph(character).hexCode)
        .join(''),
  };
}
