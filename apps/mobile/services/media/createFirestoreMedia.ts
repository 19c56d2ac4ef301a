import { FirebaseError } from "firebase/app";
import { Bytes, doc, getDocFromServer, runTransaction, type Transaction } from "firebase/firestore";

import { awaitBackendRequest } from "../backend/awaitBackendRequest";
import { BackendError } from "../backend/BackendClient";
import type { FirebaseClient } from "../firebase/createFirebaseClient";
import { getContentType } from "./mediaPaths";
import type { RemoteMedia } from "./MediaStore";

/** Enough for the largest file on one bar of signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** Stores each file as one Firestore document. */
export function createFirestoreMedia({ auth, firestore }: FirebaseClient): RemoteMedia {
  /** Offline, a transaction fails. A plain write would queue another copy on every retry. */
  function commitWrite(addWrite: (transaction: Transaction) => void): Promise<void> {
    return runTransaction(firestore, async (transaction) => void addWrite(transaction), {
      maxAttempts: 1,
    });
  }

  async function requireUserId(): Promise<string> {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new BackendError("unauthenticated");
    }
    return auth.currentUser.uid;
  }

  return {
    async uploadFile(path, bytes) {
      const media = {
        ownerId: await requireUserId(),
        contentType: getContentType(path),
        bytes: Bytes.fromUint8Array(bytes),
      };
      const request = commitWrite((transaction) => transaction.set(doc(firestore, path), media));
      await awaitBackendRequest(request, TRANSFER_TIMEOUT_MS);
    },

    async downloadFile(path) {
      const request = getDocFromServer(doc(firestore, path));
      const bytes: unknown = (await awaitBackendRequest(request, TRANSFER_TIMEOUT_MS)).get("bytes");
      return bytes instanceof Bytes ? bytes.toUint8Array() : null;
    },

    async removeFile(path) {
      await requireUserId();
      const request = commitWrite((transaction) => transaction.delete(doc(firestore, path)));
      await awaitBackendRequest(request.catch(ignorePermissionDenied));
    },
  };
}

function ignorePermissionDenied(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === "permission-denied")) {
    throw error;
  }
}
