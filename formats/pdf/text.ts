import {
  beginText,
  endText,
  PDFHexString,
  rotateAndSkewTextDegreesAndTranslate,
  moveText,
  setFillingColor,
  setFontAndSize,
  showText,
  type Color,
  type PDFFont,
  type PDFName,
  type PDFPage,
} from '@cantoo/pdf-lib';
import {inks} from './inks';
import type {Typeface} from './Typeface';

const LINE_BREAK_PATTERN = /\r\n?|\n/;
const ELLIPSIS = '…';
const ALIGNMENT_FRACTIONS = {left: 0, center: 0.5, right: 1};
/** Absorbs rounding, so that text fits a box of its own measured width. */
const WIDTH_TOLERANCE = 0.01;

export interface TextStyle {
  typeface: Typeface;
  size: number;
  color?: Color;
}

export interface TextPlacement {
  /** The anchor on the baseline, in points from the bottom left of the page. */
  x: number;
  y: number;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
  /** Counterclockwise about the anchor. */
  rotationDeg?: number;
}

const fontKeysByPage = new WeakMap<PDFPage, Map<PDFFont, PDFName>>();

/** Adds font to the page's resources on first use. */
function getFontKey(page: PDFPage, font: PDFFont): PDFName {
  const fontKeys = fontKeysByPage.get(page) ?? new Map<PDFFont, PDFName>();
  if (!fontKeys.has(font)) {
    fontKeys.set(font, page.node.newFontDictionary('F', font.ref));
    fontKeysByPage.set(page, fontKeys);
  }
  return fontKeys.get(font)!;
}

function roundCoordinate(points: number): number {
  return Math.round(points * 100) / 100;
}

export function measureText(text: string, {typeface, size}: TextStyle): number {
  return typeface.measureText(text, size);
}

/** Draws one line. Unlike PDFPage.drawText, it records characters that the font lacks. */
export function drawText(
  page: PDFPage,
  text: string,
  options: TextStyle & TextPlacement,
): void {
  const {
    typeface,
    size,
    color = inks.text,
    align = 'left',
    rotationDeg = 0,
  } = options;
  const offset =
    align === 'left'
      ? 0
      : measureText(text, options) * ALIGNMENT_FRACTIONS[align];
  const rotationRad = (rotationDeg * Math.PI) / 180;
  const x = roundCoordinate(options.x - offset * Math.cos(rotationRad));
  const y = roundCoordinate(options.y - offset * Math.sin(rotationRad));
  page.pushOperators(
    beginText(),
    setFillingColor(color)!,
    setFontAndSize(getFontKey(page, typeface.font), size),
    rotationDeg === 0
      ? moveText(x, y)
      : rotateAndSkewTextDegreesAndTranslate(rotationDeg, 0, 0, x, y),
    showText(PDFHexString.of(typeface.encodeText(text))),
    endText(),
  );
}

export interface RowText {
  text: string;
  style: Omit<TextStyle, 'color'> & Pick<TextPlacement, 'x' | 'align'>;
}

/** Draws texts on the baseline y as one text object, which takes less than half the operators of drawText. */
export function drawTextRow(
  page: PDFPage,
  texts: readonly RowText[],
  y: number,
): void {
  const operators = [
    beginText(),
    setFillingColor(inks.text)!,
    moveText(0, roundCoordinate(y)),
  ];
  let previousStyle: RowText['style'] | undefined;
  let previousX = 0;
  for (const {text, style} of texts) {
    const {typeface, size, align = 'left'} = style;
    if (typeface !== previousStyle?.typeface || size !== previousStyle.size) {
      operators.push(setFontAndSize(getFontKey(page, typeface.font), size));
    }
    const x = style.x - measureText(text, style) * ALIGNMENT_FRACTIONS[align];
    operators.push(
      moveText(roundCoordinate(x - previousX), 0),
      showText(PDFHexString.of(typeface.encodeText(text))),
    );
    previousStyle = style;
    previousX = x;
  }
  page.pushOperators(...operators, endText());
}

/** Joins pieces into lines of at most maxWidth. A wider piece gets its own line. */
function packLines(
  pieces: string[],
  style: TextStyle,
  maxWidth: number,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    const width = measureText(piece, style);
    // A space may hang past the end of a line.
    if (
      line !== '' &&
      piece !== ' ' &&
      lineWidth + width > maxWidth + WIDTH_TOLERANCE
    ) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += width;
  }
  return [...lines, line.trimEnd()];
}

function fitsWidth(text: string, style: TextStyle, maxWidth: number): boolean {
  return measureText(text, style) <= maxWidth + WIDTH_TOLERANCE;
}

/** Breaks text at line breaks and spaces, and inside a word wider than maxWidth. */
export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  if (!LINE_BREAK_PATTERN.test(text) && fitsWidth(text, style, maxWidth)) {
    return [text];
  }
  return text.split(LINE_BREAK_PATTERN).flatMap(paragraph => {
    const pieces = paragraph
      .split(/( )/)
      .filter(Boolean)
      .flatMap(word =>
        fitsWidth(word, style, maxWidth)
          ? word
          : packLines(Array.from(word), style, maxWidth),
      );
    return packLines(pieces, style, maxWidth);
  });
}

/** Shortens text to one line of maxWidth that ends in an ellipsis. */
export function truncateText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string {
  if (fitsWidth(text, style, maxWidth)) {
    return text;
  }
  const [line] = packLines(
    Array.from(text),
    style,
    maxWidth - measureText(ELLIPSIS, style),
  );
  return line + ELLIPSIS;
}
