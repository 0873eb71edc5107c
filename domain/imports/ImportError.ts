/** Why a file cannot be read. The limits are in limits.ts. */
export type ImportProblem =
  | {kind: 'emptyFile'}
  | {kind: 'notArchive'}
  | {kind: 'truncatedArchive'}
  | {kind: 'archiveTooLarge'}
  | {kind: 'tooManyEntries'}
  | {kind: 'tooManyFixtures'}
  | {kind: 'nestingTooDeep'}
  | {kind: 'newerVersion'}
  | {kind: 'missingEntry'; entryName: string}
  | {kind: 'corruptEntry'; entryName: string}
  | {kind: 'encryptedEntry'; entryName: string}
  | {kind: 'unsupportedCompression'; entryName: string}
  | {kind: 'entryTooLarge'; entryName: string}
  | {kind: 'malformedXml'; lineNumber: number; detail: string}
  | {kind: 'invalidContent'; detail: string}
  | {kind: 'missingFiles'; fileNames: string[]};

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, options?: ErrorOptions) {
    super(`Cannot import the file: ${JSON.stringify(problem)}`, options);
    this.name = 'ImportError';
    this.problem = problem;
  }
}
