import type {CoreServices} from '../../services/CoreServices';
import type {FixtureLibraryServices} from '../../services/fixture-library';

export function createFixtureLibraryServices(
  _core: CoreServices,
): FixtureLibraryServices {
  return {};
}
