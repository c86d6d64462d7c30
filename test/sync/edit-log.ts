import type { Patch, RecordReference } from "@detent/domain/sync";

import type { RecordStore } from "@/data/record-store";

interface FieldEdit extends RecordReference {
  fieldName: string;
  value: unknown;
  /** The value that the device showed before the edit. */
  replacedValue: unknown;
  editedAt: string;
}

function readField(store: RecordStore, { type, id }: RecordReference, fieldName: string): unknown {
  const fields: Record<string, unknown> = { ...store.findRecord(type, id) };
  return fields[fieldName];
}

/** Records every save that succeeded on any device, to compare with the final state. */
export class EditLog {
  private readonly createPatches: Extract<Patch, { operation: "create" }>[] = [];
  private readonly deletedIds = new Set<string>();
  private readonly fieldEdits: FieldEdit[] = [];

  async savePatches(store: RecordStore, patches: Patch[]): Promise<void> {
    const edits = patches
      .filter((patch) => patch.operation === "update")
      .flatMap((patch) =>
        Object.entries<unknown>(patch.fields).map(([fieldName, value]) => ({
          type: patch.type,
          id: patch.id,
          fieldName,
          value,
          replacedValue: readField(store, patch, fieldName),
        })),
      );
    await store.savePatches(patches);

    const editedAt = store.outbox.pendingMutations.at(-1)?.editedAt ?? "";
    this.fieldEdits.push(...edits.map((edit) => ({ ...edit, editedAt })));
    for (const patch of patches) {
      if (patch.operation === "create") this.createPatches.push(patch);
      if (patch.operation === "delete") this.deletedIds.add(patch.id);
    }
  }

  /** Lists the created records that are missing although not deleted, or present although deleted. */
  listWrongRecords(store: RecordStore): RecordReference[] {
    return this.createPatches.filter(({ type, id, fields }) => {
      const isDeleted =
        this.deletedIds.has(id) || ("bikeId" in fields && this.deletedIds.has(fields.bikeId));
      const isMissing = store.findRecord(type, id) === undefined;
      return isMissing !== isDeleted;
    });
  }

  /** Lists the edits of existing records that lost to the value they replaced, or to no later edit. */
  listLostEdits(store: RecordStore): FieldEdit[] {
    return this.fieldEdits.filter((edit) => {
      const finalValue = readField(store, edit, edit.fieldName);
      if (finalValue === undefined || finalValue === edit.value) return false;
      const winningEdit = this.fieldEdits.find(({ value }) => value === finalValue);
      return (
        !winningEdit || winningEdit.editedAt < edit.editedAt || finalValue === edit.replacedValue
      );
    });
  }
}
