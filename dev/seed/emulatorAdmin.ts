import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";

import { EMULATOR_PROJECT_ID } from "../emulatorConfig";

const EMULATOR_VARIABLES = ["FIRESTORE_EMULATOR_HOST", "FIREBASE_AUTH_EMULATOR_HOST"];

/** Returns Admin SDK clients for the emulators. */
export function getEmulatorAdmin(): { auth: Auth; firestore: Firestore } {
  const missingVariable = EMULATOR_VARIABLES.find((name) => !process.env[name]);
  if (missingVariable) {
    throw new Error(`${missingVariable} is not set, so the Admin SDK would target production`);
  }
  const app = getApps()[0] ?? initializeApp({ projectId: EMULATOR_PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
