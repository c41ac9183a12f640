/**
 * The journal's files, such as traces and photos. Records refer to a file by its name alone, because the
 * directory's path changes when iOS updates the app.
 */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readText: (fileName: string) => Promise<string | null>;
  /** Replaces the file as a whole: an interrupted write leaves no partial file. */
  writeText: (fileName: string, text: string) => Promise<void>;
  /** Replaces the file as a whole, like `writeText`. */
  writeBytes: (fileName: string, bytes: ArrayBuffer) => Promise<void>;
  /** Resolves to a URI for showing the file now, or to null when the file does not exist. */
  getUri: (fileName: string) => Promise<string | null>;
  /** Resolves to a value for `FormData.append`, or to null when the file does not exist. */
  getFormFile: (fileName: string, mimeType: string) => Promise<Blob | null>;
  /** Moves a file out of the cache, which the system can empty at any time. */
  moveTemporaryFile: (uri: string, fileName: string) => Promise<void>;
  /** Does nothing for a URI outside the app's cache. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}
