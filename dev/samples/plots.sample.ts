import {createOverheadPlot, createPowerPlot} from './plots/location';
import {createMainStagePlot} from './plots/mainStage';
import {createShowNetworkPlot} from './plots/network';
import {createStudioPlot} from './plots/studio';

export function createSample() {
  return {
    plots: [
      createMainStagePlot(),
      createStudioPlot(),
      createOverheadPlot(),
      createShowNetworkPlot(),
      createPowerPlot(),
    ],
  };
}
