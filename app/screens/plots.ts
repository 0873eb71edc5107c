import type {PlotsScreenProps} from '../../services/screens/plots';
import {PlotEditor} from '../../views/plot-editor/PlotEditor';
import {Plots} from '../../views/plots/Plots';
import {RoomCapture, RoomScanImport} from '../../views/plots/RoomScan';
import type {ScreenList} from './ScreenList';

export const plotsScreens: ScreenList<PlotsScreenProps> = {
  Plots: {getComponent: () => Plots},
  PlotEditor: {getComponent: () => PlotEditor},
  RoomCapture: {getComponent: () => RoomCapture},
  RoomScanImport: {getComponent: () => RoomScanImport},
};
