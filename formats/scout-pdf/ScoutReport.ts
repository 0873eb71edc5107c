import type {PlotContext} from '../../domain/plot/PlotContext';
import type {Plot} from '../../domain/plot/records';
import type {TabContent} from '../../domain/scout/blocks';
import type {Scout} from '../../domain/scout/records';
import type {OfficePaperName} from '../pdf/paperSizes';

export interface ScoutReport {
  scout: Scout;
  contents: TabContent[];
  includesSun: boolean;
  /** A linked plot that is not among these has been deleted. */
  plots: readonly Plot[];
  plotContext: PlotContext;
  paperName: OfficePaperName;
  timeMs: number;
}
