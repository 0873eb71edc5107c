import type {CoreServices} from '../../../services/CoreServices';
import type {PlotServices} from '../../../services/plot';

export function createPlotStandIns(_core: CoreServices): PlotServices {
  return {};
}
