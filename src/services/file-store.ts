/**
 * The journal's files, such as traces. Records refer to a file by its name alone, because the
 * directory's path changes when iOS updates the app.
 */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readText: (fileName: string) => Promise<string | null>;
  /** Replaces the file as a whole: an interrupted write leaves no partial file. */
  writeText: (fileName: string, text: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}
