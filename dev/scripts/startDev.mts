import { EXPO_PORT } from "../emulatorConfig";
import { runWithEmulators } from "./emulators.mjs";

const isLan = process.argv.includes("--lan");
const startExpo = `expo start dev/mobile --go --port ${EXPO_PORT} ${isLan ? "--lan" : "--localhost"}`;

await runWithEmulators(["tsx dev/seed/seedAccounts.mts", startExpo], { isLan });
