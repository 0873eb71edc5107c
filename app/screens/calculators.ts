import type {CalculatorsScreenProps} from '../../services/screens/calculators';
import {Cct} from '../../views/cct/Cct';
import {Dip} from '../../views/dip/Dip';
import {Timecode} from '../../views/timecode/Timecode';

import type {ScreenList} from './ScreenList';

export const calculatorsScreens: ScreenList<CalculatorsScreenProps> = {
  Timecode: {getComponent: () => Timecode},
  Dip: {getComponent: () => Dip},
  Cct: {getComponent: () => Cct},
  Photometrics: {getComponent: () => () => null},
  IesImport: {getComponent: () => () => null, isModal: true},
};
