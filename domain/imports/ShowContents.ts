import type {ConsoleRecords} from '../console/records';
import type {FixtureType} from '../fixtures/FixtureType';
import type {Device} from '../network/records';
import type {PatchEntry, Show} from '../patch/records';
import type {CustomSymbol, Plot} from '../plot/records';
import type {ImportError} from './ImportError';

/** The records that belong to one show. */
export interface OwnedRecords extends ConsoleRecords {
  show: Show;
  patchEntries: readonly PatchEntry[];
  plots: readonly Plot[];
}

/** The records that a show refers to and shares with other shows. */
export interface SharedRecords {
  fixtureTypes: readonly FixtureType[];
  customSymbols: readonly CustomSymbol[];
  devices: readonly Device[];
}

/** Everything that is needed to open a show on an empty device. */
export type ShowContents = OwnedRecords & SharedRecords;

export interface UnreadableFile {
  name: string;
  error: ImportError;
}

/** A show that has been read and not yet stored. Its files are temporary. */
export interface ImportedShow {
  contents: ShowContents;
  /** Embedded fixture files that could not be read. Their fixtures have no type. */
  unreadableFiles: UnreadableFile[];
}

export function createShowContents(
  records: Pick<ShowContents, 'show'> & Partial<ShowContents>,
): ShowContents {
  return {
    patchEntries: [],
    palettes: [],
    presets: [],
    effects: [],
    cues: [],
    plots: [],
    fixtureTypes: [],
    customSymbols: [],
    devices: [],
    ...records,
  };
}
