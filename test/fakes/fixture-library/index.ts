import type {CoreServices} from '../../../services/CoreServices';
import type {FixtureLibraryServices} from '../../../services/fixture-library';

export function createFixtureLibraryFakes(_core: CoreServices) {
  return {} satisfies FixtureLibraryServices;
}
