import type {ImportsScreenProps} from '../../services/screens/imports';

import type {ScreenList} from './ScreenList';

export const importsScreens: ScreenList<ImportsScreenProps> = {
  Import: {getComponent: () => () => null},
};
