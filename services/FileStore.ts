export interface FileInfo {
  path: string;
  sizeBytes: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** A file in the store, with the name that the user knows it by. */
export interface NamedFile {
  path: string;
  name: string;
}

/**
 * The app's private files. Paths are relative, as domain/files/paths.ts creates
 * them. Writing creates missing directories and replaces an existing file.
 */
export interface FileStore {
  hasFile(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than range.length bytes at the end of the file. */
  readRange(path: string, range: ByteRange): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends one file to an existing one without loading it into memory. */
  appendFromFile(path: string, sourcePath: string): Promise<void>;
  /**
   * Reads UTF-8 without its byte order mark. The phone decodes it natively.
   * An invalid byte becomes U+FFFD, or on iOS rejects with an ImportError.
   */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Copies a file, or a range of it, without loading it into memory. */
  copyFile(
    sourcePath: string,
    targetPath: string,
    range?: ByteRange,
  ): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Moves a file that a native library produced, by URI or absolute path, into the store. */
  moveExternalFile(sourceUri: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Lists the files directly inside directory. A missing directory is empty. */
  listFiles(directory: string): Promise<FileInfo[]>;
  /** Returns a URI for an image, a web view or a native library. Never persist it. */
  getUri(path: string): string;
}
