import chunk from 'lodash-es/chunk';
import type {Task} from '../../tasks/Task';
import {
  createDrawList,
  createShape,
  mergeDrawLists,
  type DrawList,
} from '../drawing/DrawList';
import {getSize, type Bounds, type Size} from '../geometry/bounds';
import {createRectangle} from '../geometry/path';
import type {Scene} from '../Scene';
import {
  createRow,
  createSection,
  drawRule,
  stackBlocks,
  type Block,
  type Column,
} from './Block';
import {drawPlan} from './drawPlan';
import {createLabelKey} from './labelKey';
import {createLegend} from './legend';
import {measurePlan} from './Plan';
import {formatPrintScale} from './printScale';
import {layOutSheet, type SheetLayout} from './sheetLayout';
import {createTitleBlock, type SheetMetadata} from './titleBlock';

const DESIGN_INTENT_NOTE =
  'This drawing shows design intent. Weights and loads are estimates. Qualified people must approve all rigging and power.';
const MAX_NOTE_LINE_COUNT = 30;

export interface SheetOptions {
  paperName: string;
  /** In points. */
  pageSize: Size;
  /** The 50 of 1:50. Null fits the drawing to the page. */
  denominator: number | null;
}

function createNotes({plot}: Scene, column: Column): Block[] {
  const notes = [
    ...plot.notes.split('\n'),
    plot.kind === 'network' ? '' : DESIGN_INTENT_NOTE,
  ];
  const rows = notes
    .filter(note => note.trim() !== '')
    .map(text =>
      createRow(column, {
        paragraphs: [
          {text, sizeFactor: 0.9, maxLineCount: MAX_NOTE_LINE_COUNT},
        ],
      }),
    );
  return createSection(column, 'Notes', rows);
}

function fillColumns(blocks: Block[], maxHeight: number): Block[] {
  const columns: Block[][] = [[]];
  let height = 0;
  blocks.forEach((block, index) => {
    const requiredHeight =
      block.height + (block.isHeading ? blocks[index + 1].height : 0);
    if (height > 0 && height + requiredHeight > maxHeight) {
      columns.push([]);
      height = 0;
    }
    columns[columns.length - 1].push(block);
    height += block.height;
  });
  return columns.map(stackBlocks);
}

/** Lays out the plan, and fills as many columns as the legend, key and notes need. */
async function prepareSheet(
  scene: Scene,
  {paperName, pageSize, denominator}: SheetOptions,
  task: Task,
) {
  const plan = await measurePlan(scene, task);
  const layout = layOutSheet(plan, pageSize);
  const drawing = await drawPlan(plan, {layout, denominator}, task);
  await task.yieldIfDue();

  const {border, column} = layout;
  const metadata: SheetMetadata = {
    paperName,
    scaleText: formatPrintScale(denominator),
    sheetNumber: 1,
    sheetCount: 1,
  };
  const columns = fillColumns(
    [
      ...createLegend(scene, column),
      ...createLabelKey(scene, column),
      ...createNotes(scene, column),
    ],
    getSize(border).height - createTitleBlock(scene, column, metadata).height,
  );
  return {layout, drawing, metadata, columns};
}

function drawDivider({top, bottom}: Bounds, x: number): DrawList {
  return drawRule({x, y: top}, {x, y: bottom});
}

function drawColumns(
  {border, column}: SheetLayout,
  columns: Block[],
  left: number,
): DrawList[] {
  return columns.flatMap((block, index) => {
    const x = left + index * column.width;
    return [
      drawDivider(border, x),
      block.draw({x, y: border.top}),
      drawDivider(border, x + column.width),
    ];
  });
}

/** Draws the border, with the title block in its lower right corner. */
function drawBorder(
  scene: Scene,
  {border, column}: SheetLayout,
  metadata: SheetMetadata,
): DrawList[] {
  const titleBlock = createTitleBlock(scene, column, metadata);
  return [
    titleBlock.draw({
      x: border.right - column.width,
      y: border.bottom - titleBlock.height,
    }),
    createDrawList([createShape('border', 'primary', createRectangle(border))]),
  ];
}

/** Returns the plan sheet, and further sheets for any legend and notes that its column cannot hold. */
export async function drawSheets(
  scene: Scene,
  options: SheetOptions,
  task: Task,
): Promise<DrawList[]> {
  const {layout, drawing, metadata, columns} = await prepareSheet(
    scene,
    options,
    task,
  );
  const {border, column} = layout;
  const [firstColumn, ...otherColumns] = columns;
  const columnsPerSheet = Math.floor(getSize(border).width / column.width) - 1;
  const contents = [
    [
      drawing,
      ...drawColumns(layout, [firstColumn], border.right - column.width),
    ],
    ...chunk(otherColumns, columnsPerSheet).map(sheetColumns =>
      drawColumns(layout, sheetColumns, border.left),
    ),
  ];
  return contents.map((content, index) =>
    mergeDrawLists([
      ...content,
      ...drawBorder(scene, layout, {
        ...metadata,
        sheetNumber: index + 1,
        sheetCount: contents.length,
      }),
    ]),
  );
}

/** Returns everything on one sheet, for an image. The sheet is widened for a legend that needs more columns. */
export async function drawSingleSheet(
  scene: Scene,
  options: SheetOptions,
  task: Task,
): Promise<{drawList: DrawList; pageSize: Size}> {
  const {layout, drawing, metadata, columns} = await prepareSheet(
    scene,
    options,
    task,
  );
  const {border, column} = layout;
  const {width, height} = options.pageSize;
  const extraWidth = (columns.length - 1) * column.width;
  return {
    pageSize: {width: width + extraWidth, height},
    drawList: mergeDrawLists([
      drawing,
      ...drawColumns(layout, columns, border.right - column.width),
      ...drawBorder(
        scene,
        {...layout, border: {...border, right: border.right + extraWidth}},
        // A widened sheet has no paper size, so only its scale bar is true.
        extraWidth > 0 ? {...metadata, paperName: '', scaleText: ''} : metadata,
      ),
    ]),
  };
}
