import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";

/** Longer than a proxy's usual idle timeout, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the open requests have finished. */
  close: () => Promise<void>;
}

/** Port 0 selects a free port. Without a hostname, the server listens on every interface. */
export async function startHttpServer(
  app: Hono,
  port: number,
  hostname?: string,
): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, hostname), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      // A connection with an open request then closes after its response.
      server.keepAliveTimeout = 1;
      await once(server.close(), "close");
    },
  };
}
