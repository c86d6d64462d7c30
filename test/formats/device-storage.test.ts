import { randomUUID } from "node:crypto";

import type { RecordType } from "@detent/domain/records";
import { assert, expect, it } from "vitest";

import { readPreferences } from "@/data/preferences";
import type { RecordStore } from "@/data/record-store";
import { SessionManager } from "@/data/session-manager";

import { FakeStorage } from "../fakes/storage";
import storedEntries from "./v1/device-storage.json";
import expectedChanges from "./v1/records.json";

function loadStorage(): FakeStorage {
  const storage = new FakeStorage();
  for (const [key, value] of Object.entries(storedEntries)) storage.entries.set(key, value);
  return storage;
}

async function restoreStore(): Promise<RecordStore> {
  const storage = loadStorage();
  const session = await new SessionManager({
    apiUrl: "",
    fetch: () => Promise.reject(new Error("the device is offline")),
    storage,
    secureStorage: storage,
    sharing: { removeSharedFiles: () => undefined },
    createId: randomUUID,
    getNow: () => new Date(),
  }).restoreSession();
  assert(session);
  return session.store;
}

it("opens a version 1 record of every type", async () => {
  const store = await restoreStore();

  const records = expectedChanges.map(({ type, id }) => store.findRecord(type as RecordType, id));

  expect(records).toMatchObject(expectedChanges.map(({ record }) => record));
});

it("opens a version 1 outbox", async () => {
  const store = await restoreStore();

  expect(store.outbox.state.getValue()).toMatchObject({
    pendingMutations: [{ patches: [{ fields: { title: "Pending ride" } }] }],
    rejectedMutations: [{ mutation: { patches: [{ fields: { notes: "Rejected edit" } }] } }],
  });
});

it("opens version 1 preferences", async () => {
  expect(await readPreferences(loadStorage())).toMatchObject({ theme: "light" });
});
