import type {ShowsScreenProps} from '../../services/screens/shows';

import type {ScreenList} from './ScreenList';

export const showsScreens: ScreenList<ShowsScreenProps> = {
  Shows: {getComponent: () => () => null},
  Show: {getComponent: () => () => null},
  FixtureCard: {getComponent: () => () => null},
};
