export interface InspectedFile {
  name: string;
  bytes: Uint8Array;
}

/** Each file in inspectors/ exports one as `inspector`. */
export interface Inspector {
  /** Decides by content, as the app does. */
  canRead(file: InspectedFile): boolean | Promise<boolean>;
  /** Returns the fields to print, through the app's own reader. */
  read(file: InspectedFile): object | Promise<object>;
  /** Tried after the others: for a format that has no signature. */
  isFallback?: boolean;
}
