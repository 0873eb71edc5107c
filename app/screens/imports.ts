import type {ImportsScreenProps} from '../../services/screens/imports';
import {Import} from '../../views/import/Import';
import type {ScreenList} from './ScreenList';

export const importsScreens: ScreenList<ImportsScreenProps> = {
  Import: {getComponent: () => Import},
};
