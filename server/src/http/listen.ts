import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { serve } from "@hono/node-server";
import type { Hono } from "hono";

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
  const server = serve({ fetch: app.fetch, port, hostname });
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      await once(server.close(), "close");
    },
  };
}
