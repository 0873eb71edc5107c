import type {NoProps} from './NoProps';

export interface FixturesScreenProps {
  Fixtures: NoProps;
  FixtureDetail: {fixtureTypeId: string};
  GdtfAccount: NoProps;
  ShareFixture: {libraryFixtureId: string};
  /** Creates a type, edits fixtureTypeId, or copies its mode copiedModeIndex. */
  CustomFixture: {fixtureTypeId?: string; copiedModeIndex?: number};
}
