import type {FixturesScreenProps} from '../../services/screens/fixtures';

import type {ScreenList} from './ScreenList';

export const fixturesScreens: ScreenList<FixturesScreenProps> = {
  Fixtures: {getComponent: () => () => null},
  FixtureDetail: {getComponent: () => () => null},
  GdtfAccount: {getComponent: () => () => null},
};
