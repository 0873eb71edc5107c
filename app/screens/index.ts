import type {ScreenProps} from '../../services/screens';
import {calculatorsScreens} from './calculators';
import {consoleScreens} from './console';
import {filesScreens} from './files';
import {fixturesScreens} from './fixtures';
import {homeScreens} from './home';
import {importsScreens} from './imports';
import {networkScreens} from './network';
import {plotsScreens} from './plots';
import {scoutsScreens} from './scouts';
import type {ScreenList} from './ScreenList';
import {showsScreens} from './shows';

export const screens: ScreenList<ScreenProps> = {
  ...calculatorsScreens,
  ...consoleScreens,
  ...filesScreens,
  ...fixturesScreens,
  ...homeScreens,
  ...importsScreens,
  ...networkScreens,
  ...plotsScreens,
  ...scoutsScreens,
  ...showsScreens,
};
