import {colorString, type PDFPage} from '@cantoo/pdf-lib';
import sumBy from 'lodash-es/sumBy';
import {
  createStrokePath,
  HIGHLIGHT_OPACITY,
  listStrokes,
} from '../../domain/scout/markup/drawList';
import type {Mark} from '../../domain/scout/markup/Mark';
import {
  createTextSurface,
  findAnchorWord,
  type WordBox,
} from '../../domain/scout/markup/surface';
import type {ScoutBlock} from '../../domain/scout/records';
import {getBlockLines} from '../../domain/scout/text/lines';
import {inks} from '../pdf/inks';
import {measureText, type TextStyle} from '../pdf/text';
import {type PageFlow, type Printable} from './PageFlow';
import {
  BODY_LINE_HEIGHT,
  layOutText,
  type PositionedWord,
  type TextRow,
} from './textLayout';

/** A taller block may continue on the next page. */
const MAX_UNBROKEN_HEIGHT = 130;
const LABELED_INDENT = 11;
const RULE_WIDTH = 2;
const MARKER_COLOR = '#14161A';
const BOX_PATH = 'M0.5 3.5h9v9h-9z';
const CHECKBOX_PATHS = {
  unchecked: BOX_PATH,
  checked: `${BOX_PATH}M2.6 8.2l1.8 1.8 3.2-4`,
};

interface PrintedWord extends WordBox {
  page: PDFPage;
}

function drawMarker(flow: PageFlow, marker: TextRow['marker'], x: number) {
  if (marker === 'bullet') {
    flow.drawCircle({x: x + 4, y: flow.y + BODY_LINE_HEIGHT / 2 + 0.5}, 1.7, {
      color: inks.text,
    });
  } else if (marker === 'unchecked' || marker === 'checked') {
    flow.drawPaths(
      [
        {
          pathData: CHECKBOX_PATHS[marker],
          color: MARKER_COLOR,
          width: 0.9,
          opacity: 1,
        },
      ],
      {x, y: flow.y},
    );
  }
}

function drawHighlights(
  flow: PageFlow,
  {words, style}: TextRow,
  markup: Mark[],
  x: number,
) {
  const getOffset = (word: PositionedWord, index: number) =>
    word.x +
    measureText(word.text.slice(0, Math.max(0, index - word.start)), style);

  for (const {start, end, color} of markup.filter(
    mark => mark.kind === 'textHighlight',
  )) {
    const markedWords = words.filter(
      word => word.end > start && word.start < end,
    );
    if (markedWords.length > 0) {
      const left = getOffset(markedWords[0], start);
      const width = getOffset(markedWords[markedWords.length - 1], end) - left;
      const box = {
        x: x + left - 1,
        y: flow.y + 1,
        width: width + 2,
        height: BODY_LINE_HEIGHT - 1,
      };
      flow.fillBox(box, colorString(color).rgb, HIGHLIGHT_OPACITY);
    }
  }
}

/** A note, or, under a label and beside a rule, a transcript or the name of an attachment. */
export function prepareTextBlock(
  flow: PageFlow,
  block: ScoutBlock,
  label?: string,
): Printable {
  const indent = label ? LABELED_INDENT : 0;
  const x = flow.left + indent;
  const rows =
    block.body === ''
      ? []
      : layOutText(flow.pdf, getBlockLines(block), flow.width - indent);
  const height =
    sumBy(rows, row => row.topMargin + BODY_LINE_HEIGHT) +
    (label ? BODY_LINE_HEIGHT : 0);

  function printLine(text: string, style: TextStyle, offsetX = 0) {
    if (label) {
      flow.fillBox(
        {x: flow.left, y: flow.y, width: RULE_WIDTH, height: BODY_LINE_HEIGHT},
        inks.rule,
      );
    }
    flow.drawLabel(text, {
      ...style,
      x: x + offsetX,
      y: flow.y + BODY_LINE_HEIGHT / 2,
    });
    flow.y += BODY_LINE_HEIGHT;
  }

  function printRow(row: TextRow, top: number): PrintedWord[] {
    flow.y += row.topMargin;
    flow.reserveHeight(BODY_LINE_HEIGHT * (row.marker === 'heading' ? 2 : 1));
    const placement = {
      page: flow.page,
      y: flow.y - top,
      height: BODY_LINE_HEIGHT,
    };
    drawMarker(flow, row.marker, x);
    drawHighlights(flow, row, block.markup, x);
    printLine(
      row.words.map(word => word.text).join(' '),
      row.style,
      row.words[0]?.x,
    );
    return row.words.map(word => ({...word, ...placement}));
  }

  return {
    minHeight: Math.min(height, MAX_UNBROKEN_HEIGHT),
    print() {
      const {y: top, page: firstPage} = flow;
      if (label) {
        printLine(label, {typeface: flow.pdf.bold, size: 9, color: inks.muted});
      }
      const words = rows.flatMap(row => printRow(row, top));
      const surface = createTextSurface(words, BODY_LINE_HEIGHT);
      for (const stroke of listStrokes(block.markup)) {
        const page =
          findAnchorWord(words, stroke.anchorIndex)?.page ?? firstPage;
        flow.drawPaths([createStrokePath(stroke, surface)], {x, y: top}, page);
      }
    },
  };
}
