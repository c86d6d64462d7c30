import { syncEndpoint } from "@detent/domain/sync";

import type { ApiClient } from "./api-client";
import { listEditedImports, recoverRatings } from "./rating-recovery";
import type { RecordStore } from "./record-store";

/** Sends every pending mutation and receives every change. It is safe to interrupt and to repeat. */
export async function runSync(store: RecordStore, api: ApiClient): Promise<void> {
  do {
    const mutations = store.outbox.getNextBatch();
    let page = await api.callEndpoint(syncEndpoint, { cursor: store.cursor, mutations });
    const { rejections } = page;
    await store.storePage(page);

    while (page.hasMore) {
      page = await api.callEndpoint(syncEndpoint, { cursor: store.cursor, mutations: [] });
      await store.storePage(page);
    }
    const editedImports = listEditedImports(store);
    await store.finishSync(mutations, rejections);
    await recoverRatings(store, editedImports);
  } while (store.outbox.pendingMutations.length > 0);
}
