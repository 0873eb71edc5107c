import type {Scene} from '../../domain/plot/Scene';
import {
  drawSheets,
  type SheetOptions,
} from '../../domain/plot/sheet/drawSheets';
import {createSubtask} from '../../domain/tasks/Task';
import {createPdf, savePdf, type PdfFile} from '../pdf/Pdf';
import {paintDrawList, type PdfTarget} from './paintDrawList';

// Shares of the progress bar. Saving takes the rest.
const LAYOUT_FRACTION = 0.35;
const PAINTING_FRACTION = 0.5;

export async function writePlotPdf(
  scene: Scene,
  options: SheetOptions,
  {fileStore, task}: Pick<PdfTarget, 'fileStore' | 'task'>,
): Promise<PdfFile> {
  const {width, height} = options.pageSize;
  const sheets = await drawSheets(
    scene,
    options,
    createSubtask(task, 0, LAYOUT_FRACTION),
  );
  await task.yieldIfDue();
  const pdf = await createPdf(scene.plot.name);
  const sheetFraction = PAINTING_FRACTION / sheets.length;
  for (const [index, sheet] of sheets.entries()) {
    await paintDrawList(sheet, {
      pdf,
      page: pdf.document.addPage([width, height]),
      origin: {x: 0, y: height},
      fileStore,
      task: createSubtask(
        task,
        LAYOUT_FRACTION + index * sheetFraction,
        LAYOUT_FRACTION + (index + 1) * sheetFraction,
      ),
    });
  }
  return savePdf(pdf);
}
