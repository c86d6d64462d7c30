import { serverConfigEndpoint, type ServerConfig } from "@detent/domain/api";

import type { Adapters } from "@/platform/adapters";

/** Returns a copy of `device` whose server reports `overrides` in its configuration. */
export function overrideServerConfig(device: Adapters, overrides: Partial<ServerConfig>): Adapters {
  return {
    ...device,
    fetch: async (url, init) => {
      const response = await device.fetch(url, init);
      if (!url.endsWith(serverConfigEndpoint.path)) return response;
      const config = (await response.json()) as ServerConfig;
      return new Response(JSON.stringify({ ...config, ...overrides }));
    },
  };
}
