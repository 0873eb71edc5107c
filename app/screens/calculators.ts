import type {CalculatorsScreenProps} from '../../services/screens/calculators';
import {Cct} from '../../views/cct/Cct';
import {Dip} from '../../views/dip/Dip';
import {ProfileComparison} from '../../views/photometrics/comparison/ProfileComparison';
import {Photometrics} from '../../views/photometrics/Photometrics';
import {IesImport} from '../../views/photometrics/profiles/IesImport';
import {MeterProfileForm} from '../../views/photometrics/profiles/MeterProfileForm';
import {Timecode} from '../../views/timecode/Timecode';

import type {ScreenList} from './ScreenList';

export const calculatorsScreens: ScreenList<CalculatorsScreenProps> = {
  Timecode: {getComponent: () => Timecode},
  Dip: {getComponent: () => Dip},
  Cct: {getComponent: () => Cct},
  Photometrics: {getComponent: () => Photometrics},
  ProfileComparison: {getComponent: () => ProfileComparison},
  MeterProfileForm: {getComponent: () => MeterProfileForm, isModal: true},
  IesImport: {getComponent: () => IesImport, isModal: true},
};
