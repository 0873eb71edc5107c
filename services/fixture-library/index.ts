export interface FixtureLibraryServices {}
