import { deleteAccountEndpoint, signOutEndpoint } from "@detent/domain/api";

import type { ApiClient } from "../api-client";
import type { SessionManager } from "../session-manager";

const REVOCATION_TIMEOUT_MS = 4000;

/** Signs out even when the server is unreachable or slow: the device then deletes the token's only copy. */
export async function signOut(api: ApiClient, sessionManager: SessionManager): Promise<void> {
  await Promise.race([
    api.callEndpoint(signOutEndpoint, {}).catch(() => undefined),
    new Promise((resolve) =>
      AbortSignal.timeout(REVOCATION_TIMEOUT_MS).addEventListener("abort", resolve),
    ),
  ]);
  await sessionManager.clearSession();
}

/** Clears the device only after the server has confirmed the deletion. */
export async function deleteAccount(api: ApiClient, sessionManager: SessionManager): Promise<void> {
  await api.callEndpoint(deleteAccountEndpoint, {});
  await sessionManager.clearSession();
}
