import type { Mutation } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

/** Queues the patches as a new mutation. The rejection is removed last, so that a failure loses nothing. */
export async function retryRejectedMutation(store: RecordStore, mutation: Mutation): Promise<void> {
  await store.savePatches(mutation.patches);
  await store.outbox.removeRejection(mutation);
}
