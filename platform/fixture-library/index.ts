import type {CoreServices} from '../../services/CoreServices';
import type {FixtureLibraryServices} from '../../services/fixture-library';
import {createFixtureLibrary} from '../../services/fixture-library/createFixtureLibrary';
import {createGdtfShareApi} from './gdtfShareApi';

const GDTF_SHARE_URL = 'https://gdtf-share.com/apis/public/';

export function createFixtureLibraryServices(
  core: CoreServices,
): FixtureLibraryServices {
  return {
    fixtureLibrary: createFixtureLibrary(
      createGdtfShareApi(GDTF_SHARE_URL),
      core,
    ),
  };
}
