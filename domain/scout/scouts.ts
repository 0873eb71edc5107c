import {createId, createRecordFields} from '../records/StoredRecord';
import {formatIsoDate} from './dates';
import type {BlockContent, Scout, ScoutBlock, ScoutTab} from './records';

export function createTab(name: string): ScoutTab {
  return {id: createId(), name};
}

export function createScout(
  fields: Pick<Scout, 'title' | 'tabs' | 'createdAt'> & Partial<Scout>,
): Scout {
  return {
    ...createRecordFields(),
    location: '',
    date: formatIsoDate(fields.createdAt),
    coordinates: null,
    ...fields,
  };
}

export interface TabReference {
  scoutId: string;
  tabId: string;
}

export type NewBlock = BlockContent &
  Partial<Pick<ScoutBlock, 'body' | 'markup'>>;

export function createBlock(
  fields: NewBlock & TabReference & Pick<ScoutBlock, 'order' | 'createdAt'>,
): ScoutBlock {
  return {...createRecordFields(), body: '', markup: [], ...fields};
}
