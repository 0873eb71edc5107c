import type {Scene} from '../../domain/plot/Scene';
import {
  drawSheets,
  type SheetOptions,
} from '../../domain/plot/sheet/drawSheets';
import {createSubtask} from '../../domain/tasks/Task';
import {createPdf, savePdf, type PdfFile} from '../pdf/Pdf';
import {paintDrawList, type PdfTarget} from './paintDrawList';

/** The share of the progress bar for painting. Saving takes the rest. */
const PAINTING_FRACTION = 0.85;

export async function writePlotPdf(
  scene: Scene,
  options: SheetOptions,
  {fileStore, task}: Pick<PdfTarget, 'fileStore' | 'task'>,
): Promise<PdfFile> {
  const {width, height} = options.pageSize;
  const pdf = await createPdf(scene.plot.name);
  await task.yieldIfDue();
  const sheets = drawSheets(scene, options);
  const sheetFraction = PAINTING_FRACTION / sheets.length;
  for (const [index, sheet] of sheets.entries()) {
    await paintDrawList(sheet, {
      pdf,
      page: pdf.document.addPage([width, height]),
      origin: {x: 0, y: height},
      fileStore,
      task: createSubtask(
        task,
        index * sheetFraction,
        (index + 1) * sheetFraction,
      ),
    });
  }
  return savePdf(pdf);
}
