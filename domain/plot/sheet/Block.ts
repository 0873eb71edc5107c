import {breakLines, truncateLine} from '../../text/lineBreaking';
import {
  createDrawList,
  createShape,
  mergeDrawLists,
  type DrawList,
  type DrawText,
} from '../drawing/DrawList';
import {BASELINE_OFFSET, estimateTextWidth} from '../drawing/text';
import {expandBounds, type Bounds} from '../geometry/bounds';
import {createPolyline} from '../geometry/path';
import type {Point} from '../geometry/point';

// In multiples of the column's font size.
const PADDING = 1;
const LINE_HEIGHT = 1.3;
const ROW_GAP = 0.6;
const ICON_WIDTH = 5;
const ICON_HEIGHT = 3.6;

/** The column at the right of a sheet, in points. */
export interface Column {
  width: number;
  fontSize: number;
}

/** One full-width part of the column. */
export interface Block {
  height: number;
  draw(topLeft: Point): DrawList;
  /** A heading never ends a column. */
  isHeading?: boolean;
}

export interface Paragraph extends Partial<Pick<DrawText, 'ink' | 'isBold'>> {
  text: string;
  sizeFactor?: number;
  maxLineCount?: number;
}

interface Row {
  paragraphs: Paragraph[];
  /** Right-aligned beside the first line. */
  value?: string;
  drawIcon?: (frame: Bounds) => DrawList;
  /** In font sizes. */
  iconHeight?: number;
}

export function drawRule(start: Point, end: Point): DrawList {
  return createDrawList([
    createShape('detail', 'primary', createPolyline([start, end])),
  ]);
}

export function stackBlocks(blocks: readonly Block[]): Block {
  let height = 0;
  const offsets = blocks.map(block => (height += block.height) - block.height);
  return {
    height,
    draw: ({x, y}) =>
      mergeDrawLists(
        blocks.map((block, index) => block.draw({x, y: y + offsets[index]})),
      ),
  };
}

function wrapParagraph(
  {text, maxLineCount = 4}: Paragraph,
  fontSize: number,
  maxWidth: number,
): string[] {
  const box = {
    maxWidth,
    measureWidth: (line: string) => estimateTextWidth(line, fontSize),
  };
  const lines = text === '' ? [] : breakLines(text, box);
  return lines.length > maxLineCount
    ? [
        ...lines.slice(0, maxLineCount - 1),
        truncateLine(lines.slice(maxLineCount - 1).join(' '), box),
      ]
    : lines;
}

/** Returns texts whose y is measured from the top of the first line. */
function layOutParagraphs(
  paragraphs: Paragraph[],
  {width, fontSize: baseFontSize}: Column,
) {
  let height = 0;
  const texts = paragraphs.flatMap(paragraph => {
    const {sizeFactor = 1, ink = 'primary', isBold} = paragraph;
    const fontSize = baseFontSize * sizeFactor;
    return wrapParagraph(paragraph, fontSize, width).map((text): DrawText => {
      const y = height + fontSize * (LINE_HEIGHT / 2 + BASELINE_OFFSET);
      height += fontSize * LINE_HEIGHT;
      return {text, x: 0, y, fontSize, ink, isBold, align: 'start'};
    });
  });
  return {texts, height};
}

export function createRow(
  {width, fontSize}: Column,
  {paragraphs, value = '', drawIcon, iconHeight = ICON_HEIGHT}: Row,
): Block {
  const textLeft = fontSize * (drawIcon ? 1.5 * PADDING + ICON_WIDTH : PADDING);
  const textRight = width - fontSize * PADDING;
  const valueWidth = value ? estimateTextWidth(`${value}  `, fontSize) : 0;
  const content = layOutParagraphs(paragraphs, {
    width: textRight - valueWidth - textLeft,
    fontSize,
  });
  const height =
    Math.max(content.height, drawIcon ? fontSize * iconHeight : 0) +
    fontSize * ROW_GAP;

  function draw({x, y}: Point): DrawList {
    const texts = content.texts.map(text => ({
      ...text,
      x: x + textLeft,
      y: y + (height - content.height) / 2 + text.y,
    }));
    if (value && texts.length > 0) {
      texts.push({
        ...texts[0],
        text: value,
        x: x + textRight,
        align: 'end',
        isBold: true,
      });
    }
    const left = x + (fontSize * PADDING) / 2;
    const frame = expandBounds(
      {
        left,
        top: y,
        right: left + fontSize * (ICON_WIDTH + ROW_GAP),
        bottom: y + height,
      },
      -fontSize * ROW_GAP,
    );
    return mergeDrawLists([
      createDrawList([], texts),
      ...(drawIcon ? [drawIcon(frame)] : []),
    ]);
  }

  return {height, draw};
}

function createGap(height: number): Block {
  return {height, draw: () => createDrawList([])};
}

export function createRule({width}: Column): Block {
  return {height: 0, draw: ({x, y}) => drawRule({x, y}, {x: x + width, y})};
}

/** Returns no blocks when there are no rows. */
export function createSection(
  column: Column,
  title: string,
  rows: Block[],
): Block[] {
  const gap = createGap(column.fontSize * 0.3);
  const heading = stackBlocks([
    createRule(column),
    gap,
    createRow(column, {
      paragraphs: [{text: title.toUpperCase(), isBold: true}],
    }),
  ]);
  const lastRow = stackBlocks([...rows.slice(-1), gap, gap]);
  return rows.length > 0
    ? [{...heading, isHeading: true}, ...rows.slice(0, -1), lastRow]
    : [];
}
