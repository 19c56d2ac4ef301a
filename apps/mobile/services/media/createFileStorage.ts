import { Directory, File } from "expo-file-system";

import type { FileStorage } from "./MediaStore";

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createFileStorage(root: Directory): FileStorage {
  return {
    writeFile(path, bytes) {
      const file = new File(root, path);
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(bytes);
      } catch (error) {
        // A full disk leaves a truncated file, which would later be read as a complete one.
        deleteIfPresent(file);
        throw error;
      }
    },

    readFile: (path) => new File(root, path).bytes(),

    findFile(path) {
      const file = new File(root, path);
      return file.exists ? { uri: file.uri, byteCount: file.size } : null;
    },

    listNames(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },

    removeFile: (path) => deleteIfPresent(new File(root, path)),
    removeDirectory: (directoryPath) => deleteIfPresent(new Directory(root, directoryPath)),
  };
}
