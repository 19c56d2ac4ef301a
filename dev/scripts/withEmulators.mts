import { runWithEmulators } from "./emulators.mjs";

// Each argument is one command.
await runWithEmulators(process.argv.slice(2));
