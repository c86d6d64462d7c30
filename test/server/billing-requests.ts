import type { StoreName } from "@detent/domain/api";
import type { User } from "@detent/domain/records";

import { NOTIFICATION_PATHS } from "@/server/src/billing/routes";
import { getRecord } from "@/server/src/records/read-records";

import type { TestServer, TestUser } from "./test-server";

/** Returns the HTTP status. */
export async function postNotification(
  server: TestServer,
  store: StoreName,
  request: RequestInit,
): Promise<number> {
  const url = server.url + NOTIFICATION_PATHS[store];
  const response = await fetch(url, { ...request, method: "POST" });
  await response.text();
  return response.status;
}

export function readStoredUser(server: TestServer, { user }: TestUser): Promise<User> {
  return getRecord(server.dependencies.database, user.id, "user", user.id);
}
