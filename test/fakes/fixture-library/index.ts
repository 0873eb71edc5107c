import {createSampleShareApi} from '../../../dev/stand-ins/fixture-library/sampleShareApi';
import type {CoreServices} from '../../../services/CoreServices';
import {createFixtureLibrary} from '../../../services/fixture-library/createFixtureLibrary';

export function createFixtureLibraryFakes(core: CoreServices) {
  const simulateTransfer = jest.fn(async () => {});
  const api = createSampleShareApi(core.fileStore, simulateTransfer);
  return {
    fixtureLibrary: {
      ...createFixtureLibrary(api, core),
      simulateTransfer,
      expireSession: api.expireSession,
    },
  };
}
