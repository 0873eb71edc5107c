import type {PlotsScreenProps} from '../../services/screens/plots';

import type {ScreenList} from './ScreenList';

export const plotsScreens: ScreenList<PlotsScreenProps> = {
  Plots: {getComponent: () => () => null},
  PlotEditor: {getComponent: () => () => null},
  RoomScanImport: {getComponent: () => () => null},
};
