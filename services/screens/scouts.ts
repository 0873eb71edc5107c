import type {TabReference} from '../../domain/scout/scouts';
import type {CapturedMedia} from '../media/MediaPicker';
import type {NoProps} from './NoProps';

export interface ScoutsScreenProps {
  Scouts: NoProps;
  /** Opens at blockId when it is given. */
  ScoutEditor: {scoutId: string; blockId?: string};
  ScoutArrange: TabReference;
  ScoutCamera: TabReference & {mode: CapturedMedia['kind']};
  ScoutNotes: {memoId: string};
  ScoutSun: {scoutId: string};
  ScoutTabs: {scoutId: string};
  ScoutViewer: {blockId: string; startsInMarkup?: boolean};
}
