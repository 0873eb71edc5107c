import type {FixtureLibrary} from './FixtureLibrary';

export interface FixtureLibraryServices {
  fixtureLibrary: FixtureLibrary;
}
