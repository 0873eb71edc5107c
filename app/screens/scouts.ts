import type {ScoutsScreenProps} from '../../services/screens/scouts';

import type {ScreenList} from './ScreenList';

export const scoutsScreens: ScreenList<ScoutsScreenProps> = {
  Scouts: {getComponent: () => () => null},
};
