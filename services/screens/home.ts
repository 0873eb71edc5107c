import type {NoProps} from './NoProps';

export interface HomeScreenProps {
  Toolbox: NoProps;
  Settings: NoProps;
  About: NoProps;
}
