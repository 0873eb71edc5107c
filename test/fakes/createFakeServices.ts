import type {Navigator} from '../../services/Navigator';
import type {Services} from '../../services/Services';
import {createAudioFakes} from './audio';
import {createBillingFakes} from './billing';
import {createCoreFakes} from './core';
import {createFixtureLibraryFakes} from './fixture-library';
import {createInboxFakes} from './inbox';
import {createMediaFakes} from './media';
import {createNetworkFakes} from './network';
import {createPlotFakes} from './plot';
import {createSyncFakes} from './sync';
import {createWebViewFakes} from './web-view';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(navigator?: Navigator) {
  const core = createCoreFakes(navigator);
  return {
    ...core,
    ...createAudioFakes(),
    ...createBillingFakes(core),
    ...createFixtureLibraryFakes(core),
    ...createInboxFakes(core),
    ...createMediaFakes(core),
    ...createNetworkFakes(),
    ...createPlotFakes(),
    ...createSyncFakes(core),
    ...createWebViewFakes(),
  } satisfies Services;
}
