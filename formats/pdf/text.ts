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
import {
  breakLines,
  truncateLine,
  type LineBox,
} from '../../domain/text/lineBreaking';
import {inks} from './inks';
import type {Typeface} from './Typeface';

const ALIGNMENT_FRACTIONS = {left: 0, center: 0.5, right: 1};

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

interface RowText {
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

function createLineBox({typeface, size}: TextStyle, maxWidth: number): LineBox {
  return {maxWidth, measureWidth: text => typeface.measureText(text, size)};
}

export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  return breakLines(text, createLineBox(style, maxWidth));
}

export function truncateText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string {
  return truncateLine(text, createLineBox(style, maxWidth));
}
