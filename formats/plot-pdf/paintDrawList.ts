import {
  colorString,
  concatTransformationMatrix,
  drawObject,
  LineJoinStyle,
  popGraphicsState,
  pushGraphicsState,
  setDashPattern,
  setFillingColor,
  setGraphicsState,
  setLineJoin,
  setLineWidth,
  setStrokingColor,
  type PDFPage,
} from '@cantoo/pdf-lib';
import {strToU8, zlibSync} from 'fflate';
import chunk from 'lodash-es/chunk';
import memoize from 'lodash-es/memoize';
import sumBy from 'lodash-es/sumBy';
import {
  getPaint,
  type Batch,
  type BatchGroup,
  type DrawImage,
  type DrawList,
} from '../../domain/plot/drawing/DrawList';
import {PRINT_PALETTE} from '../../domain/plot/drawing/pens';
import {getSize} from '../../domain/plot/geometry/bounds';
import {formatPath} from '../../domain/plot/geometry/path';
import type {Point} from '../../domain/plot/geometry/point';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {drawUprightImage, embedOrientedJpeg} from '../exif/uprightImage';
import type {Pdf} from '../pdf/Pdf';
import {drawText} from '../pdf/text';

/** Small enough to format and compress within one time slice. */
const PATHS_PER_FORM = 100;
const PATH_OPERATORS: Record<string, string> = {M: 'm', L: 'l', C: 'c', Z: 'h'};
const TEXT_ALIGNMENTS = {
  start: 'left',
  middle: 'center',
  end: 'right',
} as const;

export interface PdfTarget {
  pdf: Pdf;
  page: PDFPage;
  /** The page position of the draw list's top left corner. */
  origin: Point;
  fileStore: Pick<FileStore, 'readFile'>;
  task: Task;
}

const parseColor = memoize((color: string) => colorString(color).rgb);

function formatOperator(command: string, operands: string): string {
  return `${operands}${PATH_OPERATORS[command]}\n`;
}

async function paintImage(
  {filePath, bounds, opacity}: DrawImage,
  {pdf, page, origin, fileStore}: PdfTarget,
) {
  const image = await embedOrientedJpeg(
    pdf.document,
    await fileStore.readFile(filePath),
  );
  const stateName = page.node.newExtGState(
    'Opacity',
    pdf.document.context.obj({ca: opacity}),
  );
  page.pushOperators(pushGraphicsState(), setGraphicsState(stateName));
  drawUprightImage(page, image, {
    x: origin.x + bounds.left,
    y: origin.y - bounds.bottom,
    ...getSize(bounds),
  });
  page.pushOperators(popGraphicsState());
}

/** The paths go into a form as text. That avoids several pdf-lib objects for every segment. */
function paintBatch(
  batch: Batch,
  group: BatchGroup,
  {pdf, page, origin}: PdfTarget,
) {
  const {strokeColor, fillColor, strokeWidth, dashes} = getPaint(
    batch,
    group,
    PRINT_PALETTE,
  );
  const scale = group.viewport.zoom / group.resolution;
  const x = origin.x + group.viewport.offsetX;
  const y = origin.y - group.viewport.offsetY;
  const strokeOperator = fillColor ? 'B' : 'S';
  const paintOperator = strokeColor ? strokeOperator : 'f';
  const content = batch.paths
    .map(
      path =>
        `${formatPath(path, group.resolution, formatOperator)}${paintOperator}\n`,
    )
    .join('');
  const {context} = pdf.document;
  const form = context.stream(zlibSync(strToU8(content, true), {level: 1}), {
    Type: 'XObject',
    Subtype: 'Form',
    Filter: 'FlateDecode',
    BBox: [-x, y - page.getHeight(), page.getWidth() - x, y].map(
      coordinate => coordinate / scale,
    ),
  });
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scale, 0, 0, -scale, x, y),
    setStrokingColor(parseColor(strokeColor ?? PRINT_PALETTE.paper))!,
    setFillingColor(parseColor(fillColor ?? PRINT_PALETTE.paper))!,
    setLineWidth(strokeWidth),
    setLineJoin(LineJoinStyle.Round),
    setDashPattern(dashes, 0),
    drawObject(page.node.newXObject('Paths', context.register(form))),
    popGraphicsState(),
  );
}

/** Paints a draw list as vectors and text, dark on white. */
export async function paintDrawList(
  {image, groups, texts}: DrawList,
  target: PdfTarget,
): Promise<void> {
  const {pdf, page, origin, task} = target;
  const itemCount =
    texts.length +
    sumBy(groups, group => sumBy(group.batches, batch => batch.paths.length));
  let paintedCount = 0;

  function reportPainted(count: number) {
    paintedCount += count;
    task.reportProgress(paintedCount / itemCount);
    return task.yieldIfDue();
  }

  if (image) {
    await paintImage(image, target);
  }
  for (const group of groups) {
    for (const batch of group.batches) {
      for (const paths of chunk(batch.paths, PATHS_PER_FORM)) {
        paintBatch({...batch, paths}, group, target);
        await reportPainted(paths.length);
      }
    }
  }
  for (const {text, x, y, fontSize, ink, align, isBold} of texts) {
    drawText(page, text, {
      x: origin.x + x,
      y: origin.y - y,
      typeface: isBold ? pdf.bold : pdf.regular,
      size: fontSize,
      color: parseColor(PRINT_PALETTE[ink]),
      align: TEXT_ALIGNMENTS[align],
    });
    await reportPainted(1);
  }
}
