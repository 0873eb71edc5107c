import type {NamedFile} from '../FileStore';
import type {NoProps} from './NoProps';

export interface CalculatorsScreenProps {
  Timecode: NoProps;
  Dip: {address?: number; footprint?: number};
  Cct: NoProps;
  /** fixtureTypeId selects that fixture's beam data in the solver. */
  Photometrics: {fixtureTypeId?: string};
  ProfileComparison: {profileId?: string};
  /** Edits the user's meter readings, or starts new ones. */
  MeterProfileForm: {profileId?: string};
  IesImport: {file: NamedFile};
}
