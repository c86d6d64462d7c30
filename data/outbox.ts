import { ApiError, type ApiErrorDetails } from "@detent/domain/api";
import { SYNC_LIMITS, type Mutation, type MutationRejection } from "@detent/domain/sync";

import { Observable } from "./observable";
import type { UserStorage } from "./user-storage";

const PENDING_KEY_PREFIX = "outbox/";
const REJECTED_KEY_PREFIX = "rejected/";
/** A UTF-16 code unit takes at most 3 bytes in UTF-8; the fourth leaves room for the envelope. */
const MAX_BATCH_LENGTH = SYNC_LIMITS.requestBytes / 4;

export interface RejectedMutation {
  mutation: Mutation;
  error: ApiErrorDetails;
}

interface OutboxState {
  /** Oldest first. */
  pendingMutations: readonly Mutation[];
  rejectedMutations: readonly RejectedMutation[];
}

/** editedAt increases with every mutation of a device, so key order is queue order. */
function buildKey(keyPrefix: string, mutation: Mutation): string {
  return `${keyPrefix}${mutation.editedAt}/${mutation.id}`;
}

/** Returns the longest prefix of `mutations` that fits in one request. */
function selectBatch(mutations: readonly Mutation[]): Mutation[] {
  const batch: Mutation[] = [];
  let patchCount = 0;
  let jsonLength = 0;
  for (const mutation of mutations) {
    patchCount += mutation.patches.length;
    jsonLength += JSON.stringify(mutation).length;
    if (patchCount > SYNC_LIMITS.patchesPerRequest || jsonLength > MAX_BATCH_LENGTH) break;
    batch.push(mutation);
  }
  return batch;
}

/** The mutations that the server has not acknowledged, and those that it rejected. Each has its own key. */
export class Outbox {
  readonly state: Observable<OutboxState>;

  private constructor(
    private readonly storage: UserStorage,
    state: OutboxState,
  ) {
    this.state = new Observable(state);
  }

  static async load(storage: UserStorage): Promise<Outbox> {
    const pendingEntries = await storage.readEntries(PENDING_KEY_PREFIX);
    const rejectedEntries = await storage.readEntries(REJECTED_KEY_PREFIX);
    return new Outbox(storage, {
      pendingMutations: pendingEntries.map(({ value }) => value as Mutation),
      rejectedMutations: rejectedEntries.map(({ value }) => value as RejectedMutation),
    });
  }

  get pendingMutations(): readonly Mutation[] {
    return this.state.getValue().pendingMutations;
  }

  getNextBatch(): Mutation[] {
    return selectBatch(this.pendingMutations);
  }

  async addMutation(mutation: Mutation): Promise<void> {
    if (selectBatch([mutation]).length === 0) {
      throw new ApiError(
        "payload_too_large",
        `a mutation of ${mutation.patches.length} patches does not fit in one request`,
      );
    }
    await this.storage.writeValue(buildKey(PENDING_KEY_PREFIX, mutation), mutation);
    this.updateState({ pendingMutations: [...this.pendingMutations, mutation] });
  }

  /** Removes a batch that the server has answered, and keeps its rejected mutations for the user to see. */
  async removeBatch(
    batch: readonly Mutation[],
    rejections: readonly MutationRejection[],
  ): Promise<void> {
    if (batch.length === 0) return;
    for (const mutation of batch) {
      const error = rejections.find(({ mutationId }) => mutationId === mutation.id)?.error;
      if (!error) continue;
      await this.storage.writeValue(buildKey(REJECTED_KEY_PREFIX, mutation), { mutation, error });
      this.updateState({
        rejectedMutations: [...this.listOtherRejections(mutation), { mutation, error }],
      });
    }

    await this.storage.removeValues(
      batch.map((mutation) => buildKey(PENDING_KEY_PREFIX, mutation)),
    );
    const removedMutations = new Set(batch);
    this.updateState({
      pendingMutations: this.pendingMutations.filter((mutation) => !removedMutations.has(mutation)),
    });
  }

  async removeRejection(mutation: Mutation): Promise<void> {
    await this.storage.removeValues([buildKey(REJECTED_KEY_PREFIX, mutation)]);
    this.updateState({ rejectedMutations: this.listOtherRejections(mutation) });
  }

  private listOtherRejections({ id }: Mutation): RejectedMutation[] {
    return this.state.getValue().rejectedMutations.filter(({ mutation }) => mutation.id !== id);
  }

  private updateState(changes: Partial<OutboxState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
