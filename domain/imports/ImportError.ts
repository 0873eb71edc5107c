/** Why a file cannot be read, or an archive cannot be written. The limits are in limits.ts. */
export type ImportProblem =
  | {kind: 'emptyFile'}
  | {kind: 'notArchive'}
  | {kind: 'truncatedArchive'}
  | {kind: 'archiveTooLarge'}
  | {kind: 'tooManyEntries'}
  | {kind: 'tooManyFixtures'}
  | {kind: 'nestingTooDeep'}
  | {kind: 'newerVersion'}
  | {kind: 'notShowfile'}
  | {kind: 'notUtf8'}
  | {kind: 'noRows'}
  | {kind: 'textTooLarge'}
  | {kind: 'unclosedQuote'; rowNumber: number}
  | {kind: 'missingEntry'; entryName: string}
  | {kind: 'corruptEntry'; entryName: string}
  | {kind: 'encryptedEntry'; entryName: string}
  | {kind: 'unsupportedCompression'; entryName: string}
  | {kind: 'entryTooLarge'; entryName: string}
  | {kind: 'malformedXml'; lineNumber: number; detail: string}
  | {kind: 'invalidContent'; detail: string}
  | {kind: 'missingFiles'; fileNames: string[]}
  | {kind: 'missingLocalFiles'; fileNames: string[]};

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, options?: ErrorOptions) {
    super(`Cannot import the file: ${JSON.stringify(problem)}`, options);
    this.name = 'ImportError';
    this.problem = problem;
  }
}
