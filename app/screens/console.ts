import type {ConsoleScreenProps} from '../../services/screens/console';
import {Console} from '../../views/console/Console';
import {CurveDetail} from '../../views/curves/CurveDetail';
import {CurveForm} from '../../views/curves/CurveForm';
import {CurveReadings} from '../../views/curves/CurveReadings';
import {Curves} from '../../views/curves/Curves';
import type {ScreenList} from './ScreenList';

export const consoleScreens: ScreenList<ConsoleScreenProps> = {
  Console: {getComponent: () => Console},
  Curves: {getComponent: () => Curves},
  Curve: {getComponent: () => CurveDetail},
  CurveForm: {getComponent: () => CurveForm, isModal: true},
  CurveReadings: {getComponent: () => CurveReadings},
};
