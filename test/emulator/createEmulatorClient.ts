import { randomUUID } from "node:crypto";

import { FUNCTIONS_REGION } from "@paytide/shared";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

import { createBackendClient } from "@/services/backend/createBackendClient";
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from "@dev/emulatorConfig";
import type { AccountContent } from "@dev/seed/buildServerDocuments";
import { createSeededAccount } from "@dev/seed/writeBudget";

import { createUniqueEmail, TEST_PASSWORD } from "../credentials";

/** Returns a signed-out client of the emulators, in a Firebase app of its own. */
export function createEmulatorClient() {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: "demo-key" }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, EMULATOR_PORTS.functions);
  return { auth, firestore, functions, backend: createBackendClient(functions) };
}

/** Creates an account with a unique verified address, and returns a client signed in to it. */
export async function createSignedInClient(content: AccountContent = {}) {
  const email = createUniqueEmail();
  const { userId } = await createSeededAccount({ email, password: TEST_PASSWORD, ...content });
  const client = createEmulatorClient();
  await signInWithEmailAndPassword(client.auth, email, TEST_PASSWORD);
  return { ...client, userId, email };
}
