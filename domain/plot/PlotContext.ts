import type {RecordTables} from '../records/tables';
import type {LengthUnit} from '../units/length';

/** The records that a plot's symbols refer to, and the user's unit. */
export interface PlotContext extends Pick<
  RecordTables,
  'customSymbols' | 'devices' | 'fixtureTypes' | 'patchEntries' | 'shows'
> {
  lengthUnit: LengthUnit;
}
