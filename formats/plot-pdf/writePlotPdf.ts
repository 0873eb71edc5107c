import type {Scene} from '../../domain/plot/Scene';
import {drawSheets} from '../../domain/plot/sheet/drawSheets';
import {measurePlan} from '../../domain/plot/sheet/Plan';
import {createSubtask} from '../../domain/tasks/Task';
import {createPdf, savePdf, type PdfFile} from '../pdf/Pdf';
import {paintDrawList, type PdfTarget} from './paintDrawList';
import {chooseSheet, type SheetRequest} from './sheetOptions';

// Shares of the progress bar. Saving takes the rest.
const LAYOUT_FRACTION = 0.35;
const PAINTING_FRACTION = 0.5;

export async function writePlotPdf(
  scene: Scene,
  request: SheetRequest,
  {fileStore, task}: Pick<PdfTarget, 'fileStore' | 'task'>,
): Promise<PdfFile> {
  const options = chooseSheet(await measurePlan(scene, task), request);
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
