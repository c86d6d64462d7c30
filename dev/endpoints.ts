import type { Endpoint } from "@detent/domain/api";

export const DEMO_EMAIL = "demo@example.com";

/** Returns the subject of the latest mail to an address. */
export const latestMailEndpoint: Endpoint<{ email: string }, { subject: string }> = {
  method: "POST",
  path: "/dev/latest-mail",
};
