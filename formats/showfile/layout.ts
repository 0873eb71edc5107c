import type {ShowContents} from '../../domain/imports/ShowContents';

// docs/formats/showfile.md describes the format.

export const SHOWFILE_EXTENSION = 'stshow';
export const SHOWFILE_FORMAT = 'trimheight-show';
export const SHOWFILE_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'show.json';
export const RECORDS_ENTRY_NAME = 'records.jsonl';

export type ShowfileTable = Exclude<keyof ShowContents, 'show'>;

export const SHOWFILE_TABLES: ShowfileTable[] = [
  'fixtureTypes',
  'patchEntries',
  'palettes',
  'presets',
  'effects',
  'cues',
  'plots',
  'customSymbols',
  'devices',
];
