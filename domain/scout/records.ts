import type {StoredRecord} from '../records/StoredRecord';
import type {Mark} from './markup/Mark';
import type {Coordinates} from './sun/Coordinates';
import type {TranscriptionFailure} from './TranscriptionError';

export interface ScoutTab {
  id: string;
  name: string;
}

export interface Scout extends StoredRecord {
  title: string;
  location: string;
  createdAt: number;
  /** The calendar day at the location, as YYYY-MM-DD. */
  date: string;
  coordinates: Coordinates | null;
  /** In display order. Never empty. */
  tabs: ScoutTab[];
}

interface BlockFields extends StoredRecord {
  scoutId: string;
  tabId: string;
  /** Sort key within the tab. It is fractional, so that a move rewrites one record. */
  order: number;
  createdAt: number;
  /** The block's text: a note, a caption, a transcript or a file name. */
  body: string;
  markup: Mark[];
}

interface PictureFields {
  filePath: string;
  /** Upright width divided by upright height. */
  aspectRatio: number;
  /** When true, createdAt is the time of the import and not of the capture. */
  isFromLibrary?: boolean;
}

export interface PhotoContent extends PictureFields {
  kind: 'photo';
  /** A downscaled JPEG. */
  thumbnailFilePath: string;
}

export interface VideoContent extends PictureFields {
  kind: 'video';
  /** A JPEG of the first frame, or null when it could not be extracted. */
  thumbnailFilePath: string | null;
  durationMs: number;
}

export interface MemoContent {
  kind: 'memo';
  filePath: string;
  durationMs: number;
  /** Peak levels in 0..1, evenly spaced over the duration. */
  waveform: number[];
  transcriptionFailure: TranscriptionFailure | null;
}

export type BlockContent =
  | {kind: 'text'}
  | PhotoContent
  | VideoContent
  | MemoContent
  | {kind: 'file'; filePath: string; sizeBytes: number}
  | {kind: 'plot'; plotId: string};

export type BlockKind = BlockContent['kind'];

export type ScoutBlock = BlockFields & BlockContent;

export type BlockOfKind<Kind extends BlockKind> = Extract<
  ScoutBlock,
  {kind: Kind}
>;

export type MediaBlock = BlockOfKind<'photo' | 'video'>;
