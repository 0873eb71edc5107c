import {insertBlockAt} from '../../domain/scout/blocks';
import {remapMarkup} from '../../domain/scout/markup/remapMarkup';
import type {ScoutBlock} from '../../domain/scout/records';
import {
  createBlock,
  type NewBlock,
  type TabReference,
} from '../../domain/scout/scouts';
import {getPlainText} from '../../domain/scout/text/lines';
import {selectRecord, selectTable} from '../records/selectors';
import {purgeRecords, saveRecords, type Undo} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {selectTabBlocks} from './selectors';

/** Adds a block after the block afterBlockId, or else at the end of the tab. */
export function addBlock(
  {scoutId, tabId}: TabReference,
  content: NewBlock,
  afterBlockId?: string,
): AppThunk<ScoutBlock> {
  return (dispatch, getState, {clock}) => {
    const siblings = selectTabBlocks(getState(), {scoutId, tabId});
    const afterIndex = siblings.findIndex(({id}) => id === afterBlockId);
    const block = createBlock({
      ...content,
      scoutId,
      tabId,
      order: 0,
      createdAt: clock.getTimeMs(),
    });
    const index = afterIndex === -1 ? siblings.length : afterIndex + 1;
    dispatch(saveRecords({scoutBlocks: insertBlockAt(siblings, block, index)}));
    return block;
  };
}

/** Replaces a block's text, and keeps its markup on the same words. */
export function setBlockBody(blockId: string, body: string): AppThunk {
  return (dispatch, getState) => {
    const block = selectTable(getState(), 'scoutBlocks')[blockId];
    if (block) {
      const markup = remapMarkup(block.markup, block.body, body);
      dispatch(saveRecords({scoutBlocks: [{...block, body, markup}]}));
    }
  };
}

interface BlockDestination {
  tabId: string;
  /** The end of the tab by default. */
  index?: number;
}

/** The undo moves the block back, and keeps any later edit to it. */
export function moveBlock(
  blockId: string,
  {tabId, index = Infinity}: BlockDestination,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const block = selectRecord(getState(), 'scoutBlocks', blockId);
    if (!block) {
      return () => {};
    }
    const origin = {
      tabId: block.tabId,
      index: selectTabBlocks(getState(), block).indexOf(block),
    };
    const movedBlock = {...block, tabId};
    const siblings = selectTabBlocks(getState(), movedBlock).filter(
      ({id}) => id !== blockId,
    );
    dispatch(
      saveRecords({
        scoutBlocks: insertBlockAt(
          siblings,
          movedBlock,
          Math.min(index, siblings.length),
        ),
      }),
    );
    return () => dispatch(moveBlock(blockId, origin));
  };
}

/** Removes a text block that was left with nothing in it. */
export function discardIfBlank(blockId: string): AppThunk {
  return (dispatch, getState) => {
    const block = selectRecord(getState(), 'scoutBlocks', blockId);
    if (
      block?.kind === 'text' &&
      getPlainText(block) === '' &&
      block.markup.length === 0
    ) {
      dispatch(purgeRecords([{tableName: 'scoutBlocks', id: blockId}]));
    }
  };
}
