import truncate from 'lodash-es/truncate';
import type {DeferredReport, Report} from '../../domain/report/Report';
import type {Task} from '../../domain/tasks/Task';
import {writeReportCsv} from '../../formats/csv/writeCsv';
import {writeReportPdf} from '../../formats/pdf/writeReportPdf';
import {writeReportXlsx} from '../../formats/xlsx/writeReportXlsx';
import {intl} from '../../helpers/intl';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectPaperName} from '../../store/paperwork/slice';
import {MIME_TYPES, type ExportFormat} from './ExportFormat';
import {ExportSheet, type ExportSheetProps} from './ExportSheet';
import {messages} from './messages';
import {PaperControl} from './PaperControl';

/** Leaves room for the report's title in the file name. */
const MAX_SUBJECT_LENGTH = 36;

function useReportFormats(report: Report | DeferredReport): ExportFormat[] {
  const {clock, fileStore} = useServices();
  const paperName = useAppSelector(selectPaperName);
  const subject = truncate(report.subject, {
    length: MAX_SUBJECT_LENGTH,
    omission: '',
  }).trim();
  const fileStem = [subject, report.title].filter(Boolean).join(' - ');

  const loadReport = async (task: Task) =>
    'createReport' in report ? report.createReport(task) : report;

  function createFormat(
    extension: 'pdf' | 'xlsx' | 'csv',
    write: ExportFormat['write'],
  ): ExportFormat {
    return {
      label: extension.toUpperCase(),
      description: intl.formatMessage(messages[`${extension}Description`]),
      fileName: `${fileStem}.${extension}`,
      mimeType: MIME_TYPES[extension],
      write,
    };
  }

  return [
    createFormat('pdf', async (path, task) => {
      const pdfFile = await writeReportPdf(await loadReport(task), {
        paperName,
        timeMs: clock.getTimeMs(),
        task,
      });
      await fileStore.writeFile(path, pdfFile.bytes);
      return pdfFile;
    }),
    createFormat('xlsx', async (path, task) =>
      writeReportXlsx(fileStore, path, await loadReport(task), task),
    ),
    createFormat('csv', async (path, task) =>
      fileStore.writeText(
        path,
        await writeReportCsv(await loadReport(task), task),
      ),
    ),
  ];
}

/** Exports any report as PDF, XLSX or CSV. */
export function ReportExportSheet({
  report,
  ...props
}: {report: Report | DeferredReport} & Omit<
  ExportSheetProps,
  'formats' | 'children'
>) {
  return (
    <ExportSheet {...props} formats={useReportFormats(report)}>
      {format => format.mimeType === MIME_TYPES.pdf && <PaperControl />}
    </ExportSheet>
  );
}
