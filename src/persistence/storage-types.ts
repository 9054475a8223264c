export interface FileInfo {
  /** In bytes. */
  readonly size: number;
  /** In milliseconds since the epoch. */
  readonly modifiedAt: number;
}

/**
 * The files of one directory. Every method throws when the operation fails.
 * The methods are synchronous because a save must complete before the operating system suspends the app.
 */
export interface FileStore {
  readonly listFileNames: () => string[];
  /** Returns undefined when the file does not exist. */
  readonly getFileInfo: (fileName: string) => FileInfo | undefined;
  readonly readFile: (fileName: string) => string;
  /** Replaces the contents with the concatenation of `chunks`. Not atomic: an interrupted write leaves a partial file. */
  readonly writeFile: (fileName: string, ...chunks: string[]) => void;
  /** Atomic. `newFileName` must not exist. */
  readonly renameFile: (fileName: string, newFileName: string) => void;
  /** Does nothing when the file does not exist. */
  readonly deleteFile: (fileName: string) => void;
}

export interface KeyValueStore {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
}
