import {format} from 'date-fns/format';
import {createDrawList, createShape, mergeDrawLists} from '../drawing/DrawList';
import {isSymbol} from '../elements';
import {createBounds} from '../geometry/bounds';
import {createRectangle} from '../geometry/path';
import type {PlotKind} from '../records';
import type {Scene} from '../Scene';
import {
  createRow,
  createRule,
  drawRule,
  stackBlocks,
  type Block,
  type Column,
  type Paragraph,
} from './Block';

const KIND_TITLES: Record<PlotKind, string> = {
  lighting: 'Lighting plot',
  network: 'Network layout',
  power: 'Power plan',
};

type Cell = Paragraph & {caption: string};

export interface SheetMetadata {
  scaleText: string;
  paperName: string;
  sheetNumber: number;
  sheetCount: number;
}

/** Divides the column between the cells that have text. */
function createCellRow(column: Column, allCells: Cell[]): Block[] {
  const cells = allCells.filter(cell => cell.text !== '');
  const width = column.width / cells.length;
  const blocks = cells.map(({caption, ...value}) =>
    createRow(
      {...column, width},
      {
        paragraphs: [
          {text: caption.toUpperCase(), sizeFactor: 0.7, ink: 'structure'},
          {sizeFactor: 1.1, maxLineCount: 3, ...value},
        ],
      },
    ),
  );
  const height = Math.max(...blocks.map(block => block.height));
  const row: Block = {
    height,
    draw: ({x, y}) =>
      mergeDrawLists(
        blocks.flatMap((block, index) => {
          const topLeft = {x: x + index * width, y};
          return [
            block.draw(topLeft),
            drawRule(topLeft, {x: topLeft.x, y: y + height}),
          ];
        }),
      ),
  };
  return cells.length > 0 ? [createRule(column), row] : [];
}

/** A sheet also prints its show and its linked records, so a change to one of them revises it. */
function getRevisionTimeMs({plot, context}: Scene): number {
  return plot.elements
    .filter(isSymbol)
    .reduce(
      (timeMs, {patchEntryId = '', deviceId = ''}) =>
        Math.max(
          timeMs,
          (context.patchEntries[patchEntryId] ?? context.devices[deviceId])
            ?.updatedAt ?? 0,
        ),
      Math.max(
        plot.updatedAt,
        context.shows[plot.showId ?? '']?.updatedAt ?? 0,
      ),
    );
}

export function createTitleBlock(
  scene: Scene,
  column: Column,
  metadata: SheetMetadata,
): Block {
  const {plot, context} = scene;
  const {
    name = '',
    venue = '',
    designer = '',
    revision = '',
  } = context.shows[plot.showId ?? ''] ?? {};
  const cellRows: Cell[][] = [
    [{caption: 'Production', text: name, sizeFactor: 1.6, isBold: true}],
    [{caption: 'Venue', text: venue}],
    [
      {
        caption: KIND_TITLES[plot.kind],
        text: plot.name,
        sizeFactor: 1.9,
        isBold: true,
      },
    ],
    [
      {caption: 'Designer', text: designer},
      {caption: 'Drawn by', text: plot.drafter},
    ],
    [{caption: 'Contact', text: plot.contact}],
    [
      {caption: 'Scale', text: metadata.scaleText},
      {caption: 'Paper', text: metadata.paperName},
    ],
    [
      {caption: 'Date', text: format(getRevisionTimeMs(scene), 'd MMM yyyy')},
      {caption: 'Revision', text: revision},
    ],
    [
      {
        caption: 'Sheet',
        text: `${metadata.sheetNumber} of ${metadata.sheetCount}`,
      },
    ],
  ];
  const {height, draw} = stackBlocks(
    cellRows.flatMap(cells => createCellRow(column, cells)),
  );
  return {
    height,
    draw(topLeft) {
      const outline = createRectangle(
        createBounds({...topLeft, width: column.width, height}),
      );
      return mergeDrawLists([
        draw(topLeft),
        createDrawList([createShape('border', 'primary', outline)]),
      ]);
    },
  };
}
