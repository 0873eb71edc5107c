export interface MediaServices {}
