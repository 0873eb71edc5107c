import type {HomeScreenProps} from '../../services/screens/home';
import {About} from '../../views/about/About';
import {Settings} from '../../views/settings/Settings';
import {Toolbox} from '../../views/toolbox/Toolbox';
import type {ScreenList} from './ScreenList';

export const homeScreens: ScreenList<HomeScreenProps> = {
  Toolbox: {getComponent: () => Toolbox},
  Settings: {getComponent: () => Settings},
  About: {getComponent: () => About},
};
