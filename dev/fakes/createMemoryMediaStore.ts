import { BackendError } from "@/services/backend/BackendClient";
import type { MediaStore, RemoteMedia } from "@/services/media/MediaStore";
import { OfflineMediaStore } from "@/services/media/OfflineMediaStore";

import { MemoryFileStorage } from "./MemoryFileStorage";

export class MemoryRemoteMedia implements RemoteMedia {
  readonly files = new Map<string, Uint8Array>();
  isReachable = true;

  async uploadFile(path: string, bytes: Uint8Array): Promise<void> {
    this.requireConnection();
    this.files.set(path, bytes);
  }

  async downloadFile(path: string): Promise<Uint8Array | null> {
    this.requireConnection();
    return this.files.get(path) ?? null;
  }

  async removeFile(path: string): Promise<void> {
    this.requireConnection();
    this.files.delete(path);
  }

  private requireConnection(): void {
    if (!this.isReachable) {
      throw new BackendError("unreachable");
    }
  }
}

/** Returns a `MediaStore` that keeps its files in memory. */
export function createMemoryMediaStore(remote: RemoteMedia = new MemoryRemoteMedia()): MediaStore {
  return new OfflineMediaStore(new MemoryFileStorage(), new MemoryFileStorage(), remote);
}
