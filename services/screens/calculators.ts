import type {NoProps} from './NoProps';

export interface CalculatorsScreenProps {
  Timecode: NoProps;
  Dip: NoProps;
  Cct: NoProps;
  Photometrics: NoProps;
}
