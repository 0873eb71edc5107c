import type {TabReference} from '../../domain/scout/scouts';
import type {NamedFile} from '../FileStore';
import type {NoProps} from './NoProps';

export interface CalculatorsScreenProps {
  Timecode: NoProps;
  Dip: {address?: number; footprint?: number};
  Cct: NoProps;
  Photometrics: {
    /** Selects that fixture's beam data in the solver. */
    fixtureTypeId?: string;
    /** The solver offers to add its result to this tab. */
    scoutTab?: TabReference;
  };
  ProfileComparison: {profileId?: string};
  /** Edits the user's meter readings, or starts new ones. */
  MeterProfileForm: {profileId?: string};
  IesImport: {file: NamedFile};
}
