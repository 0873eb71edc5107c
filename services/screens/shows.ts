import type {NoProps} from './NoProps';

export interface ShowsScreenProps {
  Shows: NoProps;
  Show: {showId: string};
  FixtureCard: {patchEntryId: string};
}
