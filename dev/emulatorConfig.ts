import firebaseDevConfig from "../firebase.dev.json";

/** The "demo-" prefix makes the Firebase CLI refuse any call to a live service. */
export const EMULATOR_PROJECT_ID = "demo-paytide";

export const EMULATOR_PORTS = {
  auth: firebaseDevConfig.emulators.auth.port,
  firestore: firebaseDevConfig.emulators.firestore.port,
  functions: firebaseDevConfig.emulators.functions.port,
};

export const EXPO_PORT = 8081;

export const LOOPBACK_HOST = "127.0.0.1";
