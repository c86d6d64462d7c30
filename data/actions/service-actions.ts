import type { BikeRecords } from "@detent/domain/records";
import {
  buildTaskPatches,
  buildVisitPatches,
  type TaskInput,
  type TaskTarget,
  type VisitInput,
  type VisitTarget,
} from "@detent/domain/service";
import { buildDeletePatch, buildUpdatePatch } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

export function saveServiceItem(
  store: RecordStore,
  target: TaskTarget,
  input: TaskInput,
): Promise<void> {
  return store.savePatches(buildTaskPatches(target, input, store.createPatchContext()));
}

export function removeServiceItem(store: RecordStore, serviceItemId: string): Promise<void> {
  const removedAt = store.createPatchContext().now.toISOString();
  return store.savePatches([buildUpdatePatch("serviceItem", serviceItemId, { removedAt })]);
}

export function saveServiceVisit(
  store: RecordStore,
  target: VisitTarget,
  input: VisitInput,
): Promise<void> {
  return store.savePatches(buildVisitPatches(target, input, store.createPatchContext()));
}

export function deleteServiceVisit(
  store: RecordStore,
  records: BikeRecords,
  visitId: string,
): Promise<void> {
  const logs = records.serviceLogs.filter((log) => log.visitId === visitId);
  return store.savePatches(logs.map(({ id }) => buildDeletePatch("serviceLog", id)));
}
