import type {NoProps} from './NoProps';

export interface FixturesScreenProps {
  Fixtures: NoProps;
  FixtureDetail: {fixtureTypeId: string};
  GdtfAccount: NoProps;
  ShareFixture: {libraryFixtureId: string};
  /** Creates a type, or edits or copies one mode of fixtureTypeId. */
  CustomFixture: {fixtureTypeId?: string; modeIndex?: number; isCopy?: boolean};
}
