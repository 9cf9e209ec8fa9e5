import type { RequestListener } from "node:http";

import { listenOnLoopback, type LoopbackServer } from "../dev/listen-on-loopback";

const servers: LoopbackServer[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close();
});

/** Starts a server that closes after the current test, and returns its origin. */
export async function startLoopbackServer(listener: RequestListener): Promise<string> {
  const server = await listenOnLoopback(listener);
  servers.push(server);
  return server.origin;
}
