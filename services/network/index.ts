import type {ShowNetwork} from './ShowNetwork';

export interface NetworkServices {
  showNetwork: ShowNetwork;
}
