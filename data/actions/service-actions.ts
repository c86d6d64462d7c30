import type { BikeRecords, Component } from "@detent/domain/records";
import {
  buildServiceItemEditPatches,
  buildVisitPatches,
  createServiceItem,
  type ServiceItemInput,
  type ServiceProgress,
  type VisitInput,
  type VisitTarget,
} from "@detent/domain/service";
import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

export function addServiceItem(
  store: RecordStore,
  component: Component,
  input: ServiceItemInput,
): Promise<void> {
  const serviceItem = createServiceItem(component, input, store.createPatchContext());
  return store.savePatches([buildCreatePatch("serviceItem", serviceItem)]);
}

export function updateServiceItem(
  store: RecordStore,
  original: ServiceProgress,
  input: ServiceItemInput,
): Promise<void> {
  return store.savePatches(
    buildServiceItemEditPatches(original, input, store.createPatchContext().now),
  );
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
