import type {NamedFile} from '../FileStore';
import type {NoProps} from './NoProps';

export interface PlotsScreenProps {
  Plots: NoProps;
  PlotEditor: {plotId: string};
  RoomCapture: NoProps;
  RoomScanImport: {file: NamedFile};
}
