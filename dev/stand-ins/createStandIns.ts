import type {Navigator} from '../../services/Navigator';
import type {Services} from '../../services/Services';
import {createAudioStandIns} from './audio';
import {createBillingStandIns} from './billing';
import {createCoreStandIns} from './core';
import {createFixtureLibraryStandIns} from './fixture-library';
import {createInboxStandIns} from './inbox';
import {createMediaStandIns} from './media';
import {createNetworkStandIns} from './network';
import {createPlotStandIns} from './plot';
import {createSyncStandIns} from './sync';
import {createWebViewStandIns} from './web-view';

export async function createStandIns(navigator: Navigator): Promise<Services> {
  const core = await createCoreStandIns(navigator);
  return {
    ...core,
    ...createAudioStandIns(core),
    ...createBillingStandIns(core),
    ...createFixtureLibraryStandIns(core),
    ...createInboxStandIns(core),
    ...createMediaStandIns(core),
    ...createNetworkStandIns(),
    ...createPlotStandIns(),
    ...createSyncStandIns(core),
    ...createWebViewStandIns(),
  };
}
