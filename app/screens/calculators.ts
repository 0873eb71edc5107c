import type {CalculatorsScreenProps} from '../../services/screens/calculators';

import type {ScreenList} from './ScreenList';

export const calculatorsScreens: ScreenList<CalculatorsScreenProps> = {
  Timecode: {getComponent: () => () => null},
  Dip: {getComponent: () => () => null},
  Cct: {getComponent: () => () => null},
  Photometrics: {getComponent: () => () => null},
  IesImport: {getComponent: () => () => null, isModal: true},
};
