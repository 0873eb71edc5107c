import type {ConsoleScreenProps} from '../../services/screens/console';
import {Console} from '../../views/console/Console';
import type {ScreenList} from './ScreenList';

export const consoleScreens: ScreenList<ConsoleScreenProps> = {
  Console: {getComponent: () => Console},
  Curves: {getComponent: () => () => null},
};
