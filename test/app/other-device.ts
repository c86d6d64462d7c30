import type { Patch } from "@detent/domain/sync";

import { SessionManager } from "@/data/session-manager";

import { createTestUserEndpoint } from "../server/test-users";
import { createTestDevice, testApi } from "./test-device";

/** Saves `patches` on a second phone of the account, and syncs them to the server. */
export async function saveOnOtherDevice(email: string, patches: Patch[]): Promise<void> {
  const session = await new SessionManager(createTestDevice()).startSession(
    await testApi.callEndpoint(createTestUserEndpoint, { user: { email } }),
  );
  await session.store.savePatches(patches);
  await session.syncRecords();
  await session.close();
}
