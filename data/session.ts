import type { SignInResponse } from "@detent/domain/api";

import type { Adapters } from "@/platform/adapters";

import { ApiClient } from "./api-client";
import { RecordStore } from "./record-store";
import { runSync } from "./sync";
import { TaskQueue } from "./task-queue";
import { UserStorage } from "./user-storage";

export type SessionCredentials = Pick<SignInResponse, "token" | "user">;
export type SessionAdapters = Pick<
  Adapters,
  "apiUrl" | "fetch" | "storage" | "createId" | "getNow"
>;

/** The data layer of the signed-in user. */
export interface Session {
  store: RecordStore;
  api: ApiClient;
  /** For state that stays on this device. Signing out removes it. */
  storage: UserStorage;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  /** Serializes the reminder refreshes of the screens and the background task. */
  reminderQueue: TaskQueue;
  /** Serializes the Apple Health imports of the screens and the background task. */
  healthImportQueue: TaskQueue;
  /** Resolves after a sync that started after the call. */
  syncRecords: () => Promise<void>;
  /** Aborts open requests and resolves when no import, sync or reminder can write to storage any more. */
  close: () => Promise<void>;
}

export async function openSession(
  adapters: SessionAdapters,
  { token, user }: SessionCredentials,
  onUnauthorized: () => void,
): Promise<Session> {
  const storage = new UserStorage(adapters.storage, user.id);
  const store = await RecordStore.open(storage, user, adapters);
  const abortController = new AbortController();
  const { signal } = abortController;
  const api = new ApiClient(adapters, { token, signal, onUnauthorized });
  const syncQueue = new TaskQueue();
  const reminderQueue = new TaskQueue();
  const healthImportQueue = new TaskQueue();

  return {
    store,
    api,
    storage,
    signal,
    reminderQueue,
    healthImportQueue,
    syncRecords: () => syncQueue.runTask(() => runSync(store, api)),
    close: async () => {
      abortController.abort();
      await healthImportQueue.waitUntilIdle();
      await syncQueue.waitUntilIdle();
      await reminderQueue.waitUntilIdle();
    },
  };
}
