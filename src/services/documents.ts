export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** Files that the rider sends to, or takes from, other apps. */
export interface Documents {
  /** Opens the share sheet with a JSON file. It cannot tell whether the rider kept the file. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to null when the rider cancels. */
  pickJsonFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking leave in the app's cache. */
  deleteCachedFiles: () => Promise<void>;
}
