import type {Scout} from '../../domain/scout/records';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {PdfFile} from '../../formats/pdf/Pdf';
import type {ScoutReport} from '../../formats/scout-pdf/ScoutReport';
import {writeScoutPdf} from '../../formats/scout-pdf/writeScoutPdf';
import {selectPaperName} from '../paperwork/slice';
import {selectPlotContext} from '../plots/selectors';
import {selectRecords} from '../records/selectors';
import type {AppThunk} from '../rootReducer';
import {selectTabContents} from './selectors';

/** The phone encodes each write as base64, which would block for seconds on a whole report. */
const WRITE_CHUNK_BYTES = 768 * 1024;
const LAYOUT_PROGRESS_FRACTION = 0.6;

interface ScoutExportOptions {
  scout: Scout;
  tabIds: readonly string[];
  includesSun: boolean;
}

export function exportScoutPdf(
  {scout, tabIds, includesSun}: ScoutExportOptions,
  path: string,
  task: Task,
): AppThunk<Promise<Pick<PdfFile, 'missingCharacters'>>> {
  return async (_dispatch, getState, services) => {
    const state = getState();
    const report: ScoutReport = {
      scout,
      includesSun,
      contents: selectTabContents(state, scout.id).filter(({tab}) =>
        tabIds.includes(tab.id),
      ),
      plots: selectRecords(state, 'plots'),
      plotContext: selectPlotContext(state),
      paperName: selectPaperName(state),
      timeMs: services.clock.getTimeMs(),
    };
    const {bytes, missingCharacters} = await writeScoutPdf(
      report,
      services,
      createSubtask(task, 0, LAYOUT_PROGRESS_FRACTION),
    );

    const writeTask = createSubtask(task, LAYOUT_PROGRESS_FRACTION, 1);
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
      writeTask.reportProgress(offset / bytes.length);
      await writeTask.yieldIfDue();
      await services.fileStore.appendFile(
        path,
        bytes.subarray(offset, offset + WRITE_CHUNK_BYTES),
      );
    }
    return {missingCharacters};
  };
}
