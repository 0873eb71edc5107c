import type {NoProps} from './NoProps';

export interface ConsoleScreenProps {
  Console: {
    /** Preselects this fixture, in its own show. */
    patchEntryId?: string;
    /** Defaults to the current show. */
    showId?: string;
    initialPane?: 'looks' | 'cues';
  };
  Curves: NoProps;
  Curve: {curveId: string};
  CurveForm: {curveId?: string};
  CurveReadings: {curveId: string};
}
