import { randomUUID } from "node:crypto";

import {
  openSession,
  type Session,
  type SessionAdapters,
  type SessionCredentials,
} from "@/data/session";

import { FakeStorage } from "../fakes/storage";

/** Opens the real data layer as one device. Passing the same `storage` again simulates a restart. */
export function openTestSession(
  server: { url: string },
  credentials: SessionCredentials,
  overrides: Partial<SessionAdapters> = {},
): Promise<Session> {
  const adapters = {
    apiUrl: server.url,
    fetch,
    storage: new FakeStorage(),
    createId: randomUUID,
    getNow: () => new Date(),
    ...overrides,
  };
  return openSession(adapters, credentials, () => undefined);
}
