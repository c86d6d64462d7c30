import { randomUUID } from "node:crypto";

import { buildActivationPatch, buildApplySetupPatches } from "@detent/domain/setup";
import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  type Patch,
} from "@detent/domain/sync";

import type { RecordStore } from "@/data/record-store";

import { buildBike, buildRide } from "../builders/records";
import type { EditKind } from "./schedule";

function selectRecord<Item>(records: readonly Item[], recordIndex: number): Item | undefined {
  return records[recordIndex % records.length];
}

/** Builds one user action on the records that `store` shows. Every text that it writes is unique. */
export function buildEditPatches(
  store: RecordStore,
  editKind: EditKind,
  recordIndex: number,
): Patch[] {
  const context = store.createPatchContext();
  const records = selectRecord(store.records.getValue().bikes, recordIndex);
  if (!records || editKind === "createBike") {
    return [
      buildCreatePatch(
        "bike",
        buildBike({ id: randomUUID(), createdAt: context.now.toISOString() }),
      ),
    ];
  }

  const ride = selectRecord(records.rides, recordIndex);
  const setup = selectRecord(records.setups, recordIndex);
  switch (editKind) {
    case "createRide":
      return [buildCreatePatch("ride", buildRide({ bikeId: records.bike.id }))];
    case "editRideTitle":
      return ride ? [buildUpdatePatch("ride", ride.id, { title: randomUUID() })] : [];
    case "editRideNotes":
      return ride ? [buildUpdatePatch("ride", ride.id, { notes: randomUUID() })] : [];
    case "deleteRide":
      return ride ? [buildDeletePatch("ride", ride.id)] : [];
    case "renameBike":
      return [buildUpdatePatch("bike", records.bike.id, { name: randomUUID() })];
    case "deleteBike":
      return [buildDeletePatch("bike", records.bike.id)];
    case "applySetup":
      return buildApplySetupPatches(records, { source: "manual", values: [] }, context);
    case "applyTune":
      return buildApplySetupPatches(records, { source: "tune", values: [] }, context);
    case "restoreSetup":
      return setup
        ? [buildActivationPatch(records, { setupId: setup.id, reason: "restore" }, context)]
        : [];
  }
}
