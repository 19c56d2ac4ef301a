import Constants from "expo-constants";
import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import {
  createFirebaseClient,
  type FirebaseClient,
} from "@/services/firebase/createFirebaseClient";

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from "../emulatorConfig";

/** Returns a client of the emulators, which run on the computer that serves the bundle. */
export function connectEmulators(persistence: Persistence): FirebaseClient {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK_HOST;
  const firebase = createFirebaseClient(
    { apiKey: "emulator", projectId: EMULATOR_PROJECT_ID },
    persistence,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions);
  return firebase;
}
