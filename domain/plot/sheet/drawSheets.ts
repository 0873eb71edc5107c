import chunk from 'lodash-es/chunk';
import {
  createDrawList,
  createShape,
  mergeDrawLists,
  type DrawList,
} from '../drawing/DrawList';
import {drawScene, placeLabels} from '../drawing/drawScene';
import {getSize, type Size} from '../geometry/bounds';
import {createRectangle} from '../geometry/path';
import {isToScale} from '../scale';
import type {Scene} from '../Scene';
import {
  createRow,
  createSection,
  drawRule,
  stackBlocks,
  type Block,
  type Column,
} from './Block';
import {createLabelKey} from './labelKey';
import {createLegend} from './legend';
import {formatPrintScale} from './printScale';
import {drawScaleBar} from './scaleBar';
import {
  getPaperStyle,
  getSheetViewport,
  layOutSheet,
  listSceneLabels,
  type SheetLayout,
} from './sheetLayout';
import {createTitleBlock} from './titleBlock';

const DESIGN_INTENT_NOTE =
  'This drawing shows design intent. Weights and loads are estimates. Qualified people must approve all rigging and power.';
const MAX_NOTE_LINE_COUNT = 30;

export interface SheetOptions {
  paperName: string;
  /** A landscape sheet, in points. */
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

function drawPlan(
  scene: Scene,
  layout: SheetLayout,
  denominator: number | null,
): DrawList[] {
  const {border, column} = layout;
  const style = getPaperStyle(
    scene,
    getSheetViewport(scene, layout, denominator),
  );
  const plan = drawScene(
    scene,
    placeLabels(scene, listSceneLabels(scene), style),
    style,
  );
  const scaleBar = drawScaleBar({
    bottomLeft: {
      x: border.left + 2.5 * column.fontSize,
      y: border.bottom - 1.8 * column.fontSize,
    },
    pointsPerMeter: style.viewport.zoom / scene.metersPerUnit,
    fontSize: column.fontSize,
    unit: scene.context.lengthUnit,
  });
  return isToScale(scene.plot) ? [plan, scaleBar] : [plan];
}

/** Returns the plan sheet, and further sheets for any legend and notes that its column cannot hold. */
export function drawSheets(
  scene: Scene,
  {paperName, pageSize, denominator}: SheetOptions,
): DrawList[] {
  const layout = layOutSheet(scene, pageSize);
  const {border, column} = layout;
  const {width, height} = getSize(border);
  const columnLeft = border.right - column.width;
  const facts = {
    paperName,
    scaleText: formatPrintScale(denominator),
    sheetNumber: 1,
    sheetCount: 1,
  };
  const titleHeight = createTitleBlock(scene, column, facts).height;
  const [firstColumn, ...otherColumns] = fillColumns(
    [
      ...createLegend(scene, column),
      ...createLabelKey(scene, column),
      ...createNotes(scene, column),
    ],
    height - titleHeight,
  );
  const drawDivider = (x: number) =>
    drawRule({x, y: border.top}, {x, y: border.bottom});

  const contents = [
    [
      ...drawPlan(scene, layout, denominator),
      firstColumn.draw({x: columnLeft, y: border.top}),
    ],
    ...chunk(otherColumns, Math.floor(width / column.width) - 1).map(columns =>
      columns.flatMap((block, index) => {
        const x = border.left + index * column.width;
        return [block.draw({x, y: border.top}), drawDivider(x + column.width)];
      }),
    ),
  ];
  return contents.map((content, index) =>
    mergeDrawLists([
      ...content,
      drawDivider(columnLeft),
      createTitleBlock(scene, column, {
        ...facts,
        sheetNumber: index + 1,
        sheetCount: contents.length,
      }).draw({
        x: columnLeft,
        y: border.bottom - titleHeight,
      }),
      createDrawList([
        createShape('border', 'primary', createRectangle(border)),
      ]),
    ]),
  );
}
