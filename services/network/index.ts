import type {ShowNetwork} from './ShowNetwork';
import type {Transport} from './Transport';

export interface NetworkServices {
  showNetwork: ShowNetwork;
  transport: Transport;
}
