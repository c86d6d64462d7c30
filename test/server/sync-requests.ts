import { randomUUID } from "node:crypto";

import type { RecordsByType, RecordType } from "@detent/domain/records";
import { syncEndpoint, type Mutation, type Patch, type SyncResponse } from "@detent/domain/sync";

import type { ApiClient } from "@/data/api-client";

export function buildMutation(patches: Patch[], editedAt = new Date().toISOString()): Mutation {
  return { id: randomUUID(), editedAt, patches };
}

/** Sends `mutations` and returns the first page of all of the user's records. */
export function sendMutations(api: ApiClient, mutations: Mutation[]): Promise<SyncResponse> {
  return api.callEndpoint(syncEndpoint, { cursor: 0, mutations });
}

export function sendPatches(
  api: ApiClient,
  patches: Patch[],
  editedAt?: string,
): Promise<SyncResponse> {
  return sendMutations(api, [buildMutation(patches, editedAt)]);
}

/** Returns the user's records of one type that are on the first page. */
export async function fetchRecords<Type extends RecordType>(
  api: ApiClient,
  type: Type,
): Promise<RecordsByType[Type][]> {
  const { changes } = await sendMutations(api, []);
  return changes
    .filter((change) => change.type === type && change.record !== null)
    .map(({ record }) => record as RecordsByType[Type]);
}
