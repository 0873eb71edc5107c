import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash-es/groupBy';
import memoize from 'lodash-es/memoize';
import orderBy from 'lodash-es/orderBy';
import {groupBlocksByTab, type TabContent} from '../../domain/scout/blocks';
import type {Scout, ScoutBlock} from '../../domain/scout/records';
import type {TabReference} from '../../domain/scout/scouts';
import {createSearchKey, splitSearchTerms} from '../../domain/text/search';
import {hasSameItems} from '../records/hasSameItems';
import {selectRecord, selectRecords} from '../records/selectors';
import type {RootState} from '../rootReducer';

const NO_ITEMS: never[] = [];

const groupByScout = weakMapMemoize((blocks: ScoutBlock[]) =>
  groupBy(blocks, block => block.scoutId),
);
const groupByTab = weakMapMemoize(groupBlocksByTab);
const sortScouts = weakMapMemoize((scouts: Scout[]) =>
  orderBy(scouts, ['date', 'createdAt'], ['desc', 'desc']),
);
const getScoutSearchKey = weakMapMemoize(({title, location, tabs}: Scout) =>
  [title, location, ...tabs.map(tab => tab.name)]
    .map(createSearchKey)
    .join(' '),
);
const getBlockSearchKey = weakMapMemoize((block: ScoutBlock) =>
  createSearchKey(block.body),
);

/** Latest date first. */
export function selectScouts(state: RootState): Scout[] {
  return sortScouts(selectRecords(state, 'scouts'));
}

/** The selected array keeps its reference when a block of another scout changes. */
const getBlocksSelector = memoize((scoutId: string) =>
  lruMemoize(
    (blocks: ScoutBlock[]) => groupByScout(blocks)[scoutId] ?? NO_ITEMS,
    {
      resultEqualityCheck: hasSameItems,
    },
  ),
);

function selectUnsortedBlocks(state: RootState, scoutId: string): ScoutBlock[] {
  return getBlocksSelector(scoutId)(selectRecords(state, 'scoutBlocks'));
}

export function selectTabContents(
  state: RootState,
  scoutId: string,
): TabContent[] {
  const scout = selectRecord(state, 'scouts', scoutId);
  return scout
    ? groupByTab(scout.tabs, selectUnsortedBlocks(state, scoutId))
    : NO_ITEMS;
}

export function selectTabBlocks(
  state: RootState,
  {scoutId, tabId}: TabReference,
): ScoutBlock[] {
  const contents = selectTabContents(state, scoutId);
  return (
    (contents.find(({tab}) => tab.id === tabId) ?? contents[0])?.blocks ??
    NO_ITEMS
  );
}

export interface ScoutMatch {
  scout: Scout;
  /** The block that matches best, unless the scout's own fields match. */
  block?: ScoutBlock;
}

/** Finds the scouts that have every word of query, in their own fields or in any blocks. */
export function searchScouts(state: RootState, query: string): ScoutMatch[] {
  const terms = splitSearchTerms(query);
  return selectScouts(state).flatMap((scout): ScoutMatch[] => {
    const missingTerms = terms.filter(
      term => !getScoutSearchKey(scout).includes(term),
    );
    if (missingTerms.length === 0) {
      return [{scout}];
    }
    const findBlock = (blockTerms: string[]) =>
      selectUnsortedBlocks(state, scout.id).find(block =>
        blockTerms.every(term => getBlockSearchKey(block).includes(term)),
      );
    const blocks = missingTerms.map(term => findBlock([term]));
    return blocks.every(Boolean)
      ? [{scout, block: findBlock(missingTerms) ?? blocks[0]}]
      : [];
  });
}
