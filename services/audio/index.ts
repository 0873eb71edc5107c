export interface AudioServices {}
