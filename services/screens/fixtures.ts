import type {NoProps} from './NoProps';

export interface FixturesScreenProps {
  Fixtures: NoProps;
  FixtureDetail: {fixtureTypeId: string};
  GdtfAccount: NoProps;
}
