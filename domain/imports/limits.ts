export const MAX_ARCHIVE_BYTES = 2_000_000_000;
export const MAX_ENTRY_COUNT = 50_000;
/** The inflated size of one XML or JSON entry, or of a text file. */
export const MAX_TEXT_BYTES = 100_000_000;
export const MAX_NESTING_DEPTH = 256;
