import { mkdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { createInterface } from "node:readline";

import { context } from "esbuild";
import { execa, parseCommandString } from "execa";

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

/** Without these variables, the Admin SDK would address the live services. */
const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
};

interface RunningEmulators {
  /** Resolves to false if the emulators exit before they are ready. */
  isReady: Promise<boolean>;
  exit: Promise<unknown>;
}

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

/** Bundles the dev backend, and again after each change. */
async function watchDevBackend(): Promise<void> {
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
}

function startEmulators(configPath: string, stopSignal: AbortSignal): RunningEmulators {
  const options = ["--config", configPath, "--project", EMULATOR_PROJECT_ID];
  const firebase = execa(
    "firebase",
    ["emulators:start", ...options, "--only", "auth,firestore,functions"],
    {
      env: OFFLINE_ENVIRONMENT,
      stdin: "ignore",
      stdout: ["pipe", "inherit"],
      stderr: "inherit",
      buffer: false,
      reject: false,
      // A second signal makes the CLI exit without stopping Java, so Ctrl-C must not reach it too.
      detached: true,
      cancelSignal: stopSignal,
      forceKillAfterDelay: false,
    },
  );
  const isReady = new Promise<boolean>((resolveReady) => {
    createInterface(firebase.stdout)
      .on("line", (line) => line.includes("All emulators ready") && resolveReady(true))
      .on("close", () => resolveReady(false));
  });
  return { isReady, exit: firebase };
}

/** Runs `commands` in order until one fails. Returns whether all of them succeeded. */
async function runCommands(commands: string[], stopSignal: AbortSignal): Promise<boolean> {
  const runCommand = execa({
    env: { ...OFFLINE_ENVIRONMENT, ...EMULATOR_ENVIRONMENT },
    stdio: "inherit",
    reject: false,
    cancelSignal: stopSignal,
  });
  for (const command of commands) {
    const { failed } = await runCommand`${parseCommandString(command)}`;
    if (failed) {
      return false;
    }
  }
  return true;
}

/** Runs `commands` while the Auth, Firestore and Functions emulators serve the dev backend. */
export async function runWithEmulators(commands: string[], { isLan = false } = {}): Promise<void> {
  assertEmulatorPrerequisites();
  await assertPortsAreFree([...Object.values(EMULATOR_PORTS), EXPO_PORT]);
  writeFirebaseCliSettings();
  await watchDevBackend();

  const stopController = new AbortController();
  for (const signalName of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signalName, () => stopController.abort());
  }
  const emulators = startEmulators(
    isLan ? writeLanConfig() : "firebase.dev.json",
    stopController.signal,
  );
  const hasSucceeded =
    (await emulators.isReady) && (await runCommands(commands, stopController.signal));

  stopController.abort();
  await emulators.exit;
  // Exiting also ends the bundler's watch process.
  process.exit(hasSucceeded ? 0 : 1);
}
