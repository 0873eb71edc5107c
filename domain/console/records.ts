import type {StoredRecord} from '../records/StoredRecord';

interface ShowRecord extends StoredRecord {
  showId: string;
  name: string;
}

export type Palette = ShowRecord;
export type Preset = ShowRecord;
export type Effect = ShowRecord;
export type Cue = ShowRecord;
