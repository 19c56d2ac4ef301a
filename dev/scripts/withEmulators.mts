import { runWithEmulators } from "./emulators.mjs";

process.exitCode = await runWithEmulators(process.argv.slice(2).join(" "));
