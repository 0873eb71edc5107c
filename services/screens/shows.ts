import type {NamedFile} from '../FileStore';
import type {NoProps} from './NoProps';

export interface ShowsScreenProps {
  Shows: NoProps;
  Show: {showId: string};
  /** Previous and Next follow orderedEntryIds, or else the fixture numbers. */
  FixtureCard: {patchEntryId: string; orderedEntryIds?: string[]};
  PatchFixtures: {showId: string; universe?: number};
  EditFixture: {patchEntryId: string};
  Readdress: {showId: string; patchEntryIds: string[]};
  PdfPreview: {file: NamedFile; category?: string};
}
