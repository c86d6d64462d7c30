import { formatComponentName, type RecordType, type SyncedRecord } from "@detent/domain/records";
import type { Mutation, Patch, RecordReference } from "@detent/domain/sync";

/** A mutation is named after the first type in this table that it writes. */
const RECORD_NOUNS: Record<RecordType, string> = {
  bike: "Bike",
  ride: "Ride",
  sagMeasurement: "Sag check",
  setupActivation: "Setup change",
  component: "Part",
  serviceLog: "Service record",
  serviceItem: "Service task",
  setup: "Setup",
  tuneSession: "Tune",
  integration: "Ride import",
  hiddenImport: "Ride import",
  user: "Settings",
};
const TYPE_ORDER = Object.keys(RECORD_NOUNS);

const OPERATION_VERBS: Record<Patch["operation"], string> = {
  create: "added",
  update: "edited",
  delete: "deleted",
};

function getRecordName(record: SyncedRecord): string | null {
  if ("title" in record) return record.title;
  if ("name" in record) return record.name;
  if ("task" in record) return record.task;
  if ("brand" in record) return formatComponentName(record);
  return null;
}

/** Returns the user's words for a mutation: "Ride added: Evening laps" or "12 rides added". */
export function describeMutation(
  { patches }: Pick<Mutation, "patches">,
  findRecord: (reference: RecordReference) => SyncedRecord | undefined,
): string {
  const mainPatch = patches.reduce((firstPatch, patch) =>
    TYPE_ORDER.indexOf(patch.type) < TYPE_ORDER.indexOf(firstPatch.type) ? patch : firstPatch,
  );
  const verb = OPERATION_VERBS[mainPatch.operation];
  const rideCount = patches.filter(
    ({ type, operation }) => type === "ride" && operation === mainPatch.operation,
  ).length;
  if (rideCount > 1) return `${rideCount} rides ${verb}`;

  const action = `${RECORD_NOUNS[mainPatch.type]} ${verb}`;
  const record = mainPatch.operation === "create" ? mainPatch.fields : findRecord(mainPatch);
  const recordName = record && getRecordName(record);
  return recordName ? `${action}: ${recordName}` : action;
}
