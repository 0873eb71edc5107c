import type {Services} from '../../services/Services';

/** What a tool needs in order to listen to the show network. */
export type LiveServices = Pick<Services, 'clock' | 'transport'>;
