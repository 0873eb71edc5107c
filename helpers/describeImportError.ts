import {ImportError, type ImportProblem} from '../domain/imports/ImportError';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_COUNT,
  MAX_NESTING_DEPTH,
  MAX_TEXT_BYTES,
} from '../domain/imports/limits';
import {MAX_FIXTURE_COUNT} from '../domain/patch/Patch';
import {describeSaveError} from './describeSaveError';
import {defineScopedMessages, intl} from './intl';

const messages = defineScopedMessages<ImportProblem['kind']>('importError', {
  emptyFile: 'The file is empty. Export or download it again.',
  notArchive:
    'Its contents aren’t what its name says. Export it again from the program that made it.',
  truncatedArchive:
    'The file is incomplete. It may not have finished downloading, so get a fresh copy.',
  archiveTooLarge: 'The file is larger than the {maxArchiveGb} GB limit.',
  tooManyEntries:
    'It holds more than the limit of {maxEntryCount, number} files.',
  tooManyFixtures:
    'It has more than the limit of {maxFixtureCount, number} fixtures for one show. Export it in parts.',
  nestingTooDeep:
    'Its contents are nested deeper than the limit of {maxNestingDepth} levels.',
  newerVersion:
    'It was made by a newer version of Trimheight. Update the app to open it.',
  notShowfile:
    'It isn’t a Trimheight showfile. Ask for an MVR or a patch list instead.',
  notUtf8:
    'It isn’t plain UTF-8 text. In your spreadsheet or editor, save it as “CSV UTF-8” or UTF-8 text.',
  noRows: 'It has no rows of fixtures.',
  textTooLarge: 'The file is larger than the {maxTextMb} MB limit.',
  unclosedQuote:
    'Row {rowNumber, number} has a quotation mark that isn’t closed. Correct it and try again.',
  missingEntry: 'It has no {entryName} inside. Export it again.',
  corruptEntry: '{entryName} inside it is damaged. Get a fresh copy.',
  encryptedEntry: 'It is protected by a password. Ask for a copy without one.',
  unsupportedCompression:
    '{entryName} inside it uses an unusual compression. Save it again as a standard ZIP.',
  entryTooLarge: '{entryName} is larger than the {maxTextMb} MB limit.',
  malformedXml:
    'Its XML is damaged at line {lineNumber, number} ({detail}). Export it again.',
  invalidContent: 'Its contents aren’t valid: {detail}.',
  missingFiles:
    'These files are missing from it: {fileNames}. Ask the sender to export it again.',
  missingLocalFiles:
    'These files aren’t on this device: {fileNames}. Let sync finish, or import them again.',
});

const LIMIT_VALUES = {
  maxArchiveGb: MAX_ARCHIVE_BYTES / 1e9,
  maxEntryCount: MAX_ENTRY_COUNT,
  maxFixtureCount: MAX_FIXTURE_COUNT,
  maxNestingDepth: MAX_NESTING_DEPTH,
  maxTextMb: MAX_TEXT_BYTES / 1e6,
};

/** Returns the cause and the next step. The caller names the file. */
export function describeImportError(error: unknown): string {
  if (!(error instanceof ImportError)) {
    return describeSaveError(error);
  }
  const {problem} = error;
  return intl.formatMessage(messages[problem.kind], {
    ...LIMIT_VALUES,
    ...problem,
    fileNames: 'fileNames' in problem ? problem.fileNames.join(', ') : '',
  });
}
