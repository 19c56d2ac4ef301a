/** Receipt photos and report PDFs. A record holds a path from `buildMediaPath`, never a URL. */
export interface MediaStore {
  /**
   * Resolves once the file is on this device, offline too, and uploads it in the background. A file
   * over `LIMITS.maxStoredFileBytes` is never uploaded. Each path is written once.
   */
  put(path: string, bytes: Uint8Array): Promise<void>;
  /**
   * Returns a URL that is valid on this device only, after a download if necessary. Resolves to
   * null when the file was never uploaded, and rejects when the download fails.
   */
  getUrl(path: string): Promise<string | null>;
  /** Removes the file from this device, then from the server. Rejects when the latter fails. */
  remove(path: string): Promise<void>;
  /** Retries the uploads of a budget. A file whose upload fails stays pending. */
  uploadPendingFiles(budgetId: string): Promise<void>;
  /** Counts the files of these budgets that are waiting for an upload, which a sign-out deletes. */
  countPendingUploads(budgetIds: readonly string[]): number;
  listLocalBudgetIds(): string[];
  /** Removes a budget's files from this device only, pending uploads included. */
  removeLocalFiles(budgetId: string): void;
}

/** One directory tree on the device. Paths are relative to its root. */
export interface FileStorage {
  writeFile(path: string, bytes: Uint8Array): void;
  readFile(path: string): Promise<Uint8Array>;
  findFile(path: string): { uri: string; byteCount: number } | null;
  /** Returns the names of the files and directories directly inside `directoryPath`. */
  listNames(directoryPath: string): string[];
  removeFile(path: string): void;
  removeDirectory(directoryPath: string): void;
}

/** The server's copy of each file. A request rejects with a `BackendError`. */
export interface RemoteMedia {
  uploadFile(path: string, bytes: Uint8Array): Promise<void>;
  downloadFile(path: string): Promise<Uint8Array | null>;
  /** Leaves another member's file in place, since only its uploader may remove it. */
  removeFile(path: string): Promise<void>;
}
