import which from "which";

const MIN_NODE_MAJOR_VERSION = 20;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with a one-line message that names the first missing prerequisite of the emulators. */
export function assertEmulatorPrerequisites(): void {
  if (Number.parseInt(process.versions.node, 10) < MIN_NODE_MAJOR_VERSION) {
    exitWithMessage(
      `Node ${MIN_NODE_MAJOR_VERSION} or later is required; found ${process.version}.`,
    );
  }
  if (!which.sync("firebase", { nothrow: true })) {
    exitWithMessage(
      "The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14",
    );
  }
  if (!which.sync("java", { nothrow: true })) {
    exitWithMessage("Java is not on PATH. The Firestore emulator requires Java 17 or later.");
  }
}
