import {createScene} from '../../domain/plot/Scene';
import {
  formatCaptureTime,
  formatDuration,
  isMediaBlock,
  PLOT_ASPECT_RATIO,
} from '../../domain/scout/blocks';
import {formatTimeOfDay} from '../../domain/scout/dates';
import {createPlotSurface} from '../../domain/scout/markup/plotSurface';
import {createPictureSurface} from '../../domain/scout/markup/surface';
import type {
  BlockOfKind,
  MediaBlock,
  ScoutBlock,
} from '../../domain/scout/records';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {inks} from '../pdf/inks';
import {drawPlotOnPage} from '../plot-pdf/drawPlotOnPage';
import {type PageFlow, type Printable} from './PageFlow';
import type {PhotoPainter} from './photoPainter';
import {preparePictureRow, type Picture} from './pictureRow';
import type {ScoutReport} from './ScoutReport';
import {prepareTextBlock} from './textBlock';

interface PrintContext extends Pick<ScoutReport, 'plots' | 'plotContext'> {
  flow: PageFlow;
  paintPhoto: PhotoPainter;
  fileStore: FileStore;
  task: Task;
}

function joinParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function createMediaPicture(
  block: MediaBlock,
  {paintPhoto}: PrintContext,
): Picture {
  return {
    ...block,
    caption: joinParts(
      block.kind === 'video' &&
        `Video still (${formatDuration(block.durationMs)})`,
      block.body,
      formatCaptureTime(block),
    ),
    createSurface: createPictureSurface,
    draw: box => paintPhoto(block, box),
  };
}

function preparePlot(
  block: BlockOfKind<'plot'>,
  {flow, plots, plotContext, fileStore, task}: PrintContext,
): Printable {
  const plot = plots.find(({id}) => id === block.plotId);
  if (!plot) {
    return prepareTextBlock(flow, {...block, markup: []}, 'Deleted plot');
  }
  const picture: Picture = {
    aspectRatio: PLOT_ASPECT_RATIO,
    caption: joinParts('Plot', plot.name),
    markup: block.markup,
    createSurface: width =>
      createPlotSurface(createScene(plot, plotContext), width),
    async draw(flowBox) {
      const {pdf, page} = flow;
      const box = flow.convertToPdfBox(flowBox);
      await drawPlotOnPage(plot, plotContext, {
        pdf,
        page,
        box,
        fileStore,
        task,
      });
      page.drawRectangle({...box, borderColor: inks.rule, borderWidth: 0.5});
    },
  };
  return preparePictureRow(flow, [picture]);
}

function prepareRow(row: ScoutBlock[], context: PrintContext): Printable {
  const {flow} = context;
  const [block] = row;
  switch (block.kind) {
    case 'photo':
    case 'video':
      return preparePictureRow(
        flow,
        row
          .filter(isMediaBlock)
          .map(media => createMediaPicture(media, context)),
      );
    case 'plot':
      return preparePlot(block, context);
    case 'memo':
      return prepareTextBlock(
        flow,
        block,
        joinParts(
          `Voice memo (${formatDuration(block.durationMs)})`,
          formatTimeOfDay(block.createdAt),
          block.body === '' && 'No transcript',
        ),
      );
    case 'file':
      return prepareTextBlock(flow, block, 'Attachment');
    case 'text':
      return prepareTextBlock(flow, block);
  }
}

function isPortrait(block: ScoutBlock): boolean {
  return isMediaBlock(block) && block.aspectRatio < 1;
}

/** Each block takes a row, except that two portrait pictures share one. */
export function prepareBlocks(
  blocks: ScoutBlock[],
  context: PrintContext,
): Printable[] {
  const rows: ScoutBlock[][] = [];
  for (const block of blocks) {
    const lastRow = rows[rows.length - 1];
    if (lastRow?.length === 1 && isPortrait(lastRow[0]) && isPortrait(block)) {
      lastRow.push(block);
    } else {
      rows.push([block]);
    }
  }
  return rows.map(row => prepareRow(row, context));
}
