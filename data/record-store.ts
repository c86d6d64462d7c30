import {
  createMonotonicTimestamp,
  removeUnstorableCharacters,
  type AccountRecords,
  type RecordsByType,
  type RecordType,
  type User,
} from "@detent/domain/records";
import {
  validatePatch,
  type Mutation,
  type MutationRejection,
  type Patch,
  type PatchContext,
  type RecordReference,
  type SyncResponse,
} from "@detent/domain/sync";

import type { Adapters } from "@/platform/adapters";

import { Observable } from "./observable";
import { Outbox } from "./outbox";
import { RecordView } from "./record-view";
import { ServerCopy } from "./server-copy";
import type { UserStorage } from "./user-storage";

type StoreAdapters = Pick<Adapters, "createId" | "getNow">;

/** Returns the patches as they will read after a restart, with text that the server can store. */
function normalizePatches(patches: readonly Patch[]): Patch[] {
  const json = JSON.stringify(patches, (_key, value: unknown) =>
    typeof value === "string" ? removeUnstorableCharacters(value) : value,
  );
  return JSON.parse(json) as Patch[];
}

/** One user's records on this device: the server's copy with the pending mutations applied on top. */
export class RecordStore {
  readonly records: Observable<AccountRecords>;
  /** False until the first sync finishes, and after a restart during a sync until the next one does. */
  hasCompleteRecords: boolean;
  private readonly view = new RecordView();
  /** Records that changed in the server copy and not yet in the view. */
  private staleReferences: RecordReference[] = [];
  private latestLocalEditedAt: string | null;

  private constructor(
    readonly userId: string,
    private readonly serverCopy: ServerCopy,
    readonly outbox: Outbox,
    private readonly adapters: StoreAdapters,
  ) {
    for (const { type, records } of serverCopy.chunks) {
      for (const record of records) this.view.setRecord(type, record.id, record);
    }
    for (const patch of this.listPendingPatches()) this.view.applyPatch(patch);
    this.latestLocalEditedAt = outbox.pendingMutations.at(-1)?.editedAt ?? null;
    this.hasCompleteRecords = serverCopy.position.cursor > 0 && !serverCopy.position.hasMore;
    this.records = new Observable(this.view.buildSnapshot(userId));
  }

  /** `initialUser` is used until the first sync stores the user record. */
  static async open(
    storage: UserStorage,
    initialUser: User,
    adapters: StoreAdapters,
  ): Promise<RecordStore> {
    const serverCopy = await ServerCopy.load(storage);
    const userReference = { type: "user", id: initialUser.id } as const;
    if (!serverCopy.findRecord(userReference)) {
      await serverCopy.storeChanges(
        [{ ...userReference, record: initialUser }],
        serverCopy.position,
      );
    }
    return new RecordStore(initialUser.id, serverCopy, await Outbox.load(storage), adapters);
  }

  get cursor(): number {
    return this.serverCopy.position.cursor;
  }

  findRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined {
    return this.view.findRecord(type, id);
  }

  createPatchContext(): PatchContext {
    return { now: this.adapters.getNow(), createId: this.adapters.createId };
  }

  /** Saves one user action with one storage write. When it rejects, nothing has changed. */
  async savePatches(patches: readonly Patch[]): Promise<void> {
    if (patches.length === 0) return;
    const mutation = {
      id: this.adapters.createId(),
      editedAt: this.createEditedAt(),
      patches: normalizePatches(patches),
    };
    for (const patch of mutation.patches)
      validatePatch(patch, this.records.getValue().user, this.adapters.getNow());

    await this.outbox.addMutation(mutation);
    for (const patch of mutation.patches) this.view.applyPatch(patch);
    this.records.setValue(this.view.buildSnapshot(this.userId));
  }

  /** Stores one page of a sync. Screens see it after `finishSync`, when its references are complete. */
  async storePage({ changes, cursor, latestEditedAt, hasMore }: SyncResponse): Promise<void> {
    this.staleReferences.push(...changes);
    await this.serverCopy.storeChanges(changes, { cursor, latestEditedAt, hasMore });
  }

  /** Call after the last page, when the server copy holds the result of `sentMutations`. */
  async finishSync(
    sentMutations: readonly Mutation[],
    rejections: readonly MutationRejection[],
  ): Promise<void> {
    await this.outbox.removeBatch(sentMutations, rejections);
    const changedReferences = [
      ...this.staleReferences,
      ...sentMutations.flatMap(({ patches }) => patches),
    ];
    if (changedReferences.length === 0 && this.hasCompleteRecords) return;
    this.hasCompleteRecords = true;
    this.staleReferences = [];

    const pendingPatches = this.listPendingPatches();
    for (const reference of [...changedReferences, ...pendingPatches]) {
      this.view.setRecord(reference.type, reference.id, this.serverCopy.findRecord(reference));
    }
    for (const patch of pendingPatches) this.view.applyPatch(patch);
    this.records.setValue(this.view.buildSnapshot(this.userId));
  }

  private listPendingPatches(): Patch[] {
    return this.outbox.pendingMutations.flatMap(({ patches }) => patches);
  }

  /** Later than every edit this device has seen, so that an edit wins over the value it replaces. */
  private createEditedAt(): string {
    const seenTimestamps = [this.latestLocalEditedAt, this.serverCopy.position.latestEditedAt];
    const latestSeen =
      seenTimestamps
        .filter((timestamp) => timestamp !== null)
        .sort()
        .at(-1) ?? null;
    this.latestLocalEditedAt = createMonotonicTimestamp(this.adapters.getNow(), latestSeen);
    return this.latestLocalEditedAt;
  }
}
