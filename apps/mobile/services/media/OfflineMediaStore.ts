import { LIMITS } from "@paytide/shared";

import { BackendError } from "../backend/BackendClient";
import { BUDGETS_DIRECTORY, getMediaDirectory, isMediaPath } from "./mediaPaths";
import type { FileStorage, MediaStore, RemoteMedia } from "./MediaStore";

export class OfflineMediaStore implements MediaStore {
  private lastUpload = Promise.resolve();
  private localRemovalCount = 0;

  /**
   * @param outbox Persistent storage for the files that the server does not have.
   * @param cache Storage that the system may clear, for files that can be downloaded again.
   */
  constructor(
    private readonly outbox: FileStorage,
    private readonly cache: FileStorage,
    private readonly remote: RemoteMedia,
  ) {}

  async put(path: string, bytes: Uint8Array): Promise<void> {
    if (!isMediaPath(path)) {
      throw new RangeError(`path ${path} was not built by buildMediaPath`);
    }
    // Cached at once, so that a URL from `getUrl` stays valid when the upload empties the outbox.
    this.cache.writeFile(path, bytes);
    this.outbox.writeFile(path, bytes);
    void this.queueUploads([path]);
  }

  async getUrl(path: string): Promise<string | null> {
    if (!isMediaPath(path)) {
      return null;
    }
    if (this.findLocalUri(path) === null) {
      await this.downloadFile(path);
    }
    return this.findLocalUri(path);
  }

  async remove(path: string): Promise<void> {
    if (!isMediaPath(path)) {
      return;
    }
    this.outbox.removeFile(path);
    this.cache.removeFile(path);
    // An upload in flight would otherwise create the document again.
    await this.lastUpload;
    await this.remote.removeFile(path);
  }

  async uploadPendingFiles(budgetId: string): Promise<void> {
    await this.queueUploads(this.listPendingPaths(budgetId));
  }

  countPendingUploads(budgetIds: readonly string[]): number {
    return budgetIds.flatMap((budgetId) => this.listPendingPaths(budgetId)).length;
  }

  listLocalBudgetIds(): string[] {
    const storages = [this.outbox, this.cache];
    return [...new Set(storages.flatMap((storage) => storage.listNames(BUDGETS_DIRECTORY)))];
  }

  removeLocalFiles(budgetId: string): void {
    this.localRemovalCount += 1;
    this.outbox.removeDirectory(`${BUDGETS_DIRECTORY}/${budgetId}`);
    this.cache.removeDirectory(`${BUDGETS_DIRECTORY}/${budgetId}`);
  }

  private listPendingPaths(budgetId: string): string[] {
    const directory = getMediaDirectory(budgetId);
    return this.outbox
      .listNames(directory)
      .map((name) => `${directory}/${name}`)
      .filter((path) => this.isUploadPending(path));
  }

  private isUploadPending(path: string): boolean {
    const file = this.outbox.findFile(path);
    return file !== null && file.byteCount <= LIMITS.maxStoredFileBytes;
  }

  private findLocalUri(path: string): string | null {
    return (this.cache.findFile(path) ?? this.outbox.findFile(path))?.uri ?? null;
  }

  private async downloadFile(path: string): Promise<void> {
    const removalCountAtStart = this.localRemovalCount;
    const bytes = await this.remote.downloadFile(path);
    // A download that ends after a sign-out must not leave a file behind.
    if (bytes && removalCountAtStart === this.localRemovalCount) {
      this.cache.writeFile(path, bytes);
    }
  }

  private queueUploads(paths: readonly string[]): Promise<void> {
    this.lastUpload = this.lastUpload.then(() => this.uploadFiles(paths));
    return this.lastUpload;
  }

  private async uploadFiles(paths: readonly string[]): Promise<void> {
    for (const path of paths) {
      try {
        await this.uploadFile(path);
      } catch (error) {
        const affectsEveryFile = error instanceof BackendError && error.kind !== "failed";
        if (affectsEveryFile) {
          return;
        }
        console.warn(`Upload of ${path} failed and stays pending`, error);
      }
    }
  }

  private async uploadFile(path: string): Promise<void> {
    if (this.isUploadPending(path)) {
      await this.remote.uploadFile(path, await this.outbox.readFile(path));
      this.outbox.removeFile(path);
    }
  }
}
