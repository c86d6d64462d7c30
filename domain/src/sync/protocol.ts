import type { ApiErrorDetails, Endpoint } from "../api/index.ts";
import type { SyncedRecord } from "../records/index.ts";
import type { Patch, RecordReference } from "./patches.ts";

export const SYNC_LIMITS = {
  patchesPerRequest: 500,
  recordsPerPage: 500,
  requestBytes: 2 * 1024 * 1024,
} as const;

/** One user action. The server applies all of its patches or none. */
export interface Mutation {
  id: string;
  editedAt: string;
  patches: Patch[];
}

export interface RecordChange extends RecordReference {
  /** Null for a deleted record. */
  record: SyncedRecord | null;
}

export interface MutationRejection {
  mutationId: string;
  error: ApiErrorDetails;
}

export interface SyncRequest {
  /** The cursor of the previous response, or 0. */
  cursor: number;
  mutations: Mutation[];
}

export interface SyncResponse {
  /** Every mutation of the request that is not listed here is acknowledged. */
  rejections: MutationRejection[];
  changes: RecordChange[];
  cursor: number;
  hasMore: boolean;
  /** The latest editedAt of any write to this account. A device stamps its next edit later. */
  latestEditedAt: string | null;
}

export const syncEndpoint: Endpoint<SyncRequest, SyncResponse> = { method: "POST", path: "/sync" };
