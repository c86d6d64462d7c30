import type { EmptyBody, Endpoint } from "./endpoint.ts";

/** Deletes the user of the bearer token with all of their records, sessions and provider tokens. */
export const deleteAccountEndpoint: Endpoint<EmptyBody, EmptyBody> = {
  method: "DELETE",
  path: "/account",
};
