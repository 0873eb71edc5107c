import type {CoreServices} from '../../../services/CoreServices';
import type {PlotServices} from '../../../services/plot';

export function createPlotFakes(_core: CoreServices) {
  return {} satisfies PlotServices;
}
