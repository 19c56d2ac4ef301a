import { once } from "node:events";
import { createServer } from "node:net";

import { LOOPBACK_HOST } from "../emulatorConfig";
import { exitWithMessage } from "./prerequisites.mjs";

export async function assertPortsAreFree(ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, "listening");
    } catch {
      exitWithMessage(`Port ${port} is in use. Stop the other "npm run dev" or "npm test" first.`);
    }
    await once(server.close(), "close");
  }
}
