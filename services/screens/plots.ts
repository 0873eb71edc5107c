import type {NoProps} from './NoProps';

export interface PlotsScreenProps {
  Plots: NoProps;
  PlotEditor: {plotId: string};
}
