import { Directory, Paths } from "expo-file-system";

import type { FirebaseClient } from "../firebase/createFirebaseClient";
import { createFileStorage } from "./createFileStorage";
import { createFirestoreMedia } from "./createFirestoreMedia";
import type { MediaStore } from "./MediaStore";
import { OfflineMediaStore } from "./OfflineMediaStore";

export function createMediaStore(firebase: FirebaseClient): MediaStore {
  return new OfflineMediaStore(
    createFileStorage(new Directory(Paths.document, "media-outbox")),
    createFileStorage(new Directory(Paths.cache, "media-cache")),
    createFirestoreMedia(firebase),
  );
}
