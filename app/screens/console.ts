import type {ConsoleScreenProps} from '../../services/screens/console';

import type {ScreenList} from './ScreenList';

export const consoleScreens: ScreenList<ConsoleScreenProps> = {
  Console: {getComponent: () => () => null},
  Curves: {getComponent: () => () => null},
};
