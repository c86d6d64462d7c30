import { requestCodeEndpoint } from "@detent/domain/api";

import { ApiClient } from "@/data/api-client";
import type { Adapters } from "@/platform/adapters";

import { latestMailEndpoint } from "../endpoints";

/** Shows each sign-in mail on the screen, as a mail app's notification would. */
export function addMailPreview(
  adapters: Adapters,
  showMessage: (title: string, text: string) => void,
): Adapters {
  const api = new ApiClient(adapters);
  return {
    ...adapters,
    fetch: async (url, init) => {
      const response = await adapters.fetch(url, init);
      if (response.ok && url.endsWith(requestCodeEndpoint.path)) {
        const { email } = JSON.parse(init.body as string) as { email: string };
        const { subject } = await api.callEndpoint(latestMailEndpoint, { email });
        showMessage("Development mailbox", subject);
      }
      return response;
    },
  };
}
