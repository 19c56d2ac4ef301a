import { fromByteArray } from "base64-js";

import { getContentType } from "@/services/media/mediaPaths";
import type { FileStorage } from "@/services/media/MediaStore";

/** Keeps files in memory, and gives each a data URI. */
export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();

  writeFile(path: string, bytes: Uint8Array): void {
    this.files.set(path, bytes);
  }

  async readFile(path: string): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`No file exists at path ${path}`);
    }
    return bytes;
  }

  findFile(path: string): ReturnType<FileStorage["findFile"]> {
    const bytes = this.files.get(path);
    if (!bytes) {
      return null;
    }
    const uri = `data:${getContentType(path)};base64,${fromByteArray(bytes)}`;
    return { uri, byteCount: bytes.length };
  }

  listNames(directoryPath: string): string[] {
    const depth = directoryPath.split("/").length;
    const names = this.listPaths(directoryPath).flatMap((path) => path.split("/")[depth] ?? []);
    return [...new Set(names)];
  }

  removeFile(path: string): void {
    this.files.delete(path);
  }

  removeDirectory(directoryPath: string): void {
    this.listPaths(directoryPath).forEach((path) => this.removeFile(path));
  }

  private listPaths(directoryPath: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
