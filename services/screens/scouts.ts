import type {NoProps} from './NoProps';

export interface ScoutsScreenProps {
  Scouts: NoProps;
}
