import type {CoreServices} from '../../../services/CoreServices';
import type {FixtureLibraryServices} from '../../../services/fixture-library';

export function createFixtureLibraryStandIns(
  _core: CoreServices,
): FixtureLibraryServices {
  return {};
}
