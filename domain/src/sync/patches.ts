import type { RecordsByType, RecordType, SyncedRecord } from "../records/index.ts";

export interface RecordReference {
  type: RecordType;
  id: string;
}

/** Creating a record that exists, and patching one that was deleted, both change nothing. */
export type Patch =
  | (RecordReference & { operation: "create"; fields: SyncedRecord })
  | (RecordReference & { operation: "update"; fields: Partial<SyncedRecord> })
  | (RecordReference & { operation: "delete" });

/** The impure inputs of a function that builds patches. */
export interface PatchContext {
  now: Date;
  createId: () => string;
}

export function buildCreatePatch<Type extends RecordType>(
  type: Type,
  record: RecordsByType[Type],
): Patch {
  return { operation: "create", type, id: record.id, fields: record };
}

export function buildUpdatePatch<Type extends RecordType>(
  type: Type,
  id: string,
  fields: Partial<RecordsByType[Type]>,
): Patch {
  return { operation: "update", type, id, fields };
}

export function buildDeletePatch(type: RecordType, id: string): Patch {
  return { operation: "delete", type, id };
}

/**
 * Builds an update of only the `fields` that differ from `original`, or no patch when none does.
 * Forms save through it, so that an untouched field never overwrites another device's edit.
 */
export function buildChangedFieldPatches<Type extends RecordType>(
  type: Type,
  original: RecordsByType[Type],
  fields: Partial<RecordsByType[Type]>,
): Patch[] {
  const changedFields: Partial<RecordsByType[Type]> = {};
  for (const fieldName in fields) {
    if (JSON.stringify(fields[fieldName]) !== JSON.stringify(original[fieldName])) {
      changedFields[fieldName] = fields[fieldName];
    }
  }
  return Object.keys(changedFields).length === 0
    ? []
    : [buildUpdatePatch(type, original.id, changedFields)];
}
