export const TRANSCRIPTION_FAILURES = [
  'unsupportedDevice',
  'missingLanguage',
  'permissionDenied',
  'noSpeech',
  'failed',
] as const;

export type TranscriptionFailure = (typeof TRANSCRIPTION_FAILURES)[number];

export class TranscriptionError extends Error {
  readonly failure: TranscriptionFailure;

  constructor(failure: TranscriptionFailure, options?: ErrorOptions) {
    super(`Transcription ended with ${failure}`, options);
    this.name = 'TranscriptionError';
    this.failure = failure;
  }
}
