import {isMediaBlock} from '../../domain/scout/blocks';
import type {Task} from '../../domain/tasks/Task';
import {drawFooters} from '../pdf/footer';
import {inks} from '../pdf/inks';
import {getPageSize} from '../pdf/paperSizes';
import {createPdf, savePdf, type PdfFile} from '../pdf/Pdf';
import {PageFlow, type Printable} from './PageFlow';
import {createPhotoPainter, type PhotoServices} from './photoPainter';
import {prepareBlocks} from './prepareBlocks';
import type {ScoutReport} from './ScoutReport';
import {prepareSunSection} from './sunSection';
import {printTitlePage, type ContentsEntry} from './titlePage';

const BLOCK_GAP = 12;
const SECTION_GAP = 14;
const HEADING_HEIGHT = 36;

function printHeading(
  flow: PageFlow,
  title: string,
  [firstItem]: Printable[],
): ContentsEntry {
  flow.reserveHeight(HEADING_HEIGHT + (firstItem?.minHeight ?? 0));
  const top = flow.y;
  flow.printParagraph(title, {typeface: flow.pdf.bold, size: 17}, 1);
  flow.fillBox(
    {x: flow.left, y: flow.y + 2, width: flow.width, height: 1.5},
    inks.accent,
  );
  flow.y = top + HEADING_HEIGHT;
  return {title, pageNumber: flow.pdf.document.getPageCount()};
}

export async function writeScoutPdf(
  report: ScoutReport,
  services: PhotoServices,
  task: Task,
): Promise<PdfFile> {
  const {scout, contents} = report;
  const pdf = await createPdf(scout.title);
  const flow = new PageFlow(pdf, getPageSize(report.paperName));
  const media = contents.flatMap(({blocks}) => blocks.filter(isMediaBlock));
  const paintPhoto = createPhotoPainter(flow, media.length, services);

  const sections = contents.map(({tab, blocks}) => ({
    title: tab.name,
    items: prepareBlocks(blocks, {
      ...report,
      flow,
      paintPhoto,
      fileStore: services.fileStore,
      task,
    }),
  }));
  if (report.includesSun && scout.coordinates) {
    sections.push({
      title: 'Sun',
      items: [prepareSunSection(flow, scout.date, scout.coordinates)],
    });
  }
  const printContents = await printTitlePage(flow, {
    scout,
    cover: media.find(block => block.kind === 'photo'),
    paintPhoto,
    sectionCount: sections.length,
  });
  if (sections.length > 0) {
    flow.addPage();
  }

  const itemCount = sections.flatMap(section => section.items).length;
  const entries: ContentsEntry[] = [];
  let printedCount = 0;
  for (const {title, items} of sections) {
    entries.push(printHeading(flow, title, items));
    for (const item of items) {
      await task.yieldIfDue();
      flow.reserveHeight(item.minHeight);
      await item.print();
      flow.y += BLOCK_GAP;
      printedCount += 1;
      task.reportProgress(printedCount / itemCount);
    }
    flow.y += SECTION_GAP;
  }

  printContents(entries);
  drawFooters(pdf, {caption: scout.title, timeMs: report.timeMs});
  return savePdf(pdf);
}
