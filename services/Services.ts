import type {AudioServices} from './audio';
import type {BillingServices} from './billing';
import type {CoreServices} from './CoreServices';
import type {FixtureLibraryServices} from './fixture-library';
import type {InboxServices} from './inbox';
import type {MediaServices} from './media';
import type {NetworkServices} from './network';
import type {PlotServices} from './plot';
import type {SyncServices} from './sync';
import type {WebViewServices} from './web-view';

/** Everything outside the app. The entry point hands one of these in. */
export type Services = CoreServices &
  AudioServices &
  BillingServices &
  FixtureLibraryServices &
  InboxServices &
  MediaServices &
  NetworkServices &
  PlotServices &
  SyncServices &
  WebViewServices;
