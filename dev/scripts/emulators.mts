import { mkdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";

import { context } from "esbuild";
import { execa } from "execa";

import firebaseDevConfig from "../../firebase.dev.json";
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, EXPO_PORT, LOOPBACK_HOST } from "../emulatorConfig";
import { assertPortsAreFree } from "./ports.mjs";
import { assertEmulatorPrerequisites } from "./prerequisites.mjs";

const CONFIG_HOME = resolve(".cache/config");

/** Keeps the Firebase CLI, the Admin SDK and Expo from contacting any other host. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
  NO_UPDATE_NOTIFIER: "1",
  METADATA_SERVER_DETECTION: "none",
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  FUNCTIONS_DISCOVERY_TIMEOUT: "90",
  XDG_CONFIG_HOME: CONFIG_HOME,
};

/** The Firebase CLI requests its message of the day unless it has a recent one. */
function writeFirebaseCliSettings(): void {
  mkdirSync(`${CONFIG_HOME}/configstore`, { recursive: true });
  const settings = { motd: { fetched: Date.now() } };
  writeFileSync(`${CONFIG_HOME}/configstore/firebase-tools.json`, JSON.stringify(settings));
}

/** Writes a copy of the emulator config that listens on every interface, and returns its path. */
function writeLanConfig(): string {
  const path = "firebase.lan.json";
  writeFileSync(path, JSON.stringify(firebaseDevConfig).replaceAll(LOOPBACK_HOST, "0.0.0.0"));
  return path;
}

/**
 * Runs the shell command `command` while the Auth, Firestore and Functions emulators serve the dev
 * backend, which is rebuilt on change. Returns the exit code.
 */
export async function runWithEmulators(command: string, { isLan = false } = {}): Promise<number> {
  assertEmulatorPrerequisites();
  await assertPortsAreFree([...Object.values(EMULATOR_PORTS), EXPO_PORT]);
  writeFirebaseCliSettings();

  const backendBuild = await context({
    entryPoints: ["dev/backend/index.ts"],
    outfile: "dev/backend/dist/index.js",
    bundle: true,
    platform: "node",
    packages: "external",
    alias: { "@paytide/shared": "./packages/shared/src/index.ts" },
  });
  await backendBuild.rebuild();
  await backendBuild.watch();

  const configPath = isLan ? writeLanConfig() : "firebase.dev.json";
  const options = ["--config", configPath, "--project", EMULATOR_PROJECT_ID];
  const firebase = execa(
    "firebase",
    ["emulators:exec", ...options, "--only", "auth,firestore,functions", command],
    { stdio: "inherit", env: OFFLINE_ENVIRONMENT, reject: false, forceKillAfterDelay: false },
  );
  // Ctrl-C reaches the whole process group. This process stays until the emulators have stopped.
  process.on("SIGINT", () => console.log("\nStopping the emulators…"));

  const { exitCode = 1 } = await firebase;
  await backendBuild.dispose();
  return exitCode;
}
