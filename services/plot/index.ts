export interface PlotServices {}
