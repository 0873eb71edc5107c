import type {NoProps} from './NoProps';

export interface FixturesScreenProps {
  Fixtures: NoProps;
  FixtureDetail: {fixtureTypeId: string};
  GdtfAccount: NoProps;
  /** With isPicking, a download closes the screen instead of opening the new type. */
  ShareFixture: {libraryFixtureId: string; isPicking?: boolean};
  /** Opened from the fixture picker, to which it returns after a download. */
  ShareSearch: {initialQuery: string};
  /** Creates a type, or edits or copies one mode of fixtureTypeId. */
  CustomFixture: {fixtureTypeId?: string; modeIndex?: number; isCopy?: boolean};
}
