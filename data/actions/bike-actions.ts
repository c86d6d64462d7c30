import {
  buildAddBikePatches,
  buildCorrectComponentPatches,
  buildInstallComponentPatches,
  buildRemoveComponentPatches,
  type BikeFields,
  type ComponentFields,
  type NewComponent,
} from "@detent/domain/bikes";
import type { Bike, BikeRecords, Component, ComponentKind } from "@detent/domain/records";
import { buildChangedFieldPatches } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

/** Resolves to the new bike's id. */
export async function addBike(
  store: RecordStore,
  fields: BikeFields,
  components: readonly NewComponent[],
): Promise<string> {
  const context = store.createPatchContext();
  const id = context.createId();
  await store.savePatches(buildAddBikePatches({ ...fields, id }, components, context));
  return id;
}

export function updateBike(store: RecordStore, original: Bike, fields: BikeFields): Promise<void> {
  return store.savePatches(buildChangedFieldPatches("bike", original, fields));
}

/** Resolves to the new component's id. */
export async function installComponent(
  store: RecordStore,
  records: BikeRecords,
  component: NewComponent,
): Promise<string> {
  const context = store.createPatchContext();
  const id = context.createId();
  await store.savePatches(buildInstallComponentPatches(records, { ...component, id }, context));
  return id;
}

export function correctComponent(
  store: RecordStore,
  records: BikeRecords,
  original: Component,
  fields: ComponentFields,
): Promise<void> {
  const { user } = store.records.getValue();
  return store.savePatches(
    buildCorrectComponentPatches(records, user, { original, fields }, store.createPatchContext()),
  );
}

export function removeComponent(
  store: RecordStore,
  records: BikeRecords,
  kind: ComponentKind,
): Promise<void> {
  return store.savePatches(buildRemoveComponentPatches(records, kind, store.createPatchContext()));
}
