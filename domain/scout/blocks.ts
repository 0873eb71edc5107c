import {formatTimeOfDay} from './dates';
import type {MediaBlock, ScoutBlock, ScoutTab} from './records';

/** A linked plot is fitted into a picture of this shape. */
export const PLOT_ASPECT_RATIO = 16 / 10;

export interface TabContent {
  tab: ScoutTab;
  blocks: ScoutBlock[];
}

export function isMediaBlock(block: ScoutBlock): block is MediaBlock {
  return block.kind === 'photo' || block.kind === 'video';
}

/** Two devices can assign the same order, and both must sort alike. */
function compareBlocks(first: ScoutBlock, second: ScoutBlock): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/**
 * Returns each tab with its blocks in display order. A block whose tab was
 * deleted on another device goes into the first tab.
 */
export function groupBlocksByTab(
  tabs: readonly ScoutTab[],
  blocks: readonly ScoutBlock[],
): TabContent[] {
  const contents = tabs.map((tab): TabContent => ({tab, blocks: []}));
  for (const block of [...blocks].sort(compareBlocks)) {
    const content =
      contents.find(({tab}) => tab.id === block.tabId) ?? contents[0];
    content.blocks.push(block);
  }
  return contents;
}

/**
 * Returns the records to save so that block sorts at index among its sorted
 * siblings. That is block alone, unless its neighbors leave no key between them.
 */
export function insertBlockAt(
  siblings: readonly ScoutBlock[],
  block: ScoutBlock,
  index: number,
): ScoutBlock[] {
  const lowerOrder =
    siblings[index - 1]?.order ?? (siblings[0]?.order ?? 0) - 2;
  const upperOrder = siblings[index]?.order ?? lowerOrder + 2;
  const order = (lowerOrder + upperOrder) / 2;
  if (order > lowerOrder && order < upperOrder) {
    return [{...block, order}];
  }
  return [...siblings.slice(0, index), block, ...siblings.slice(index)].map(
    (item, itemIndex) => ({...item, order: itemIndex}),
  );
}

export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns minutes and seconds, such as 0:48 or 72:05. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns null for a library pick. Crews judge daylight by this time, so an import time would mislead. */
export function formatCaptureTime(block: MediaBlock): string | null {
  return block.isFromLibrary ? null : formatTimeOfDay(block.createdAt);
}
