/** A new photo or video in the temporary directory. */
export type CapturedMedia =
  | {kind: 'photo'; path: string}
  | {kind: 'video'; path: string; durationMs: number};

export interface MediaPicker {
  /** Opens the photo library for any number of photos and videos. Empty when canceled. */
  pickMedia(): Promise<CapturedMedia[]>;
  /**
   * Resolves to the temporary path of one photo, or to null when canceled.
   * The system camera needs the camera permission.
   */
  pickPhoto(source: 'library' | 'camera'): Promise<string | null>;
}
