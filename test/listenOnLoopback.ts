import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";

/** Starts `server` on a free port, and returns its host, such as "127.0.0.1:49152". */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { address, port } = server.address() as AddressInfo;
  return `${address}:${port}`;
}
