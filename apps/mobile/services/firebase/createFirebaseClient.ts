import { FUNCTIONS_REGION } from "@paytide/shared";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClient {
  const app = initializeApp(options);
  // The default cache would keep a second copy of each downloaded record and file in memory.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
