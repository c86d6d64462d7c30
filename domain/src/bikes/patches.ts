import type { Bike, BikeRecords, Component, ComponentKind, User } from "../records/index.ts";
import { buildInitialServiceItems, type InitialServiceInput } from "../service/index.ts";
import {
  buildChangedFieldPatches,
  buildCreatePatch,
  buildUpdatePatch,
  type Patch,
  type PatchContext,
} from "../sync/index.ts";
import type { BikeFields, ComponentFields } from "./fields.ts";
import { applyCorrection, buildChildSetupPatches, listReplacementSettings } from "./settings.ts";

export interface NewComponent {
  fields: ComponentFields;
  service: InitialServiceInput;
  /** It came with the bike, so every ride of the bike counts towards its service. */
  isOriginal: boolean;
}

function buildCreateComponentPatches(
  ids: Pick<Component, "id" | "bikeId">,
  { fields, service, isOriginal }: NewComponent,
  context: PatchContext,
): Patch[] {
  const createdAt = context.now.toISOString();
  const component: Component = {
    ...fields,
    ...ids,
    installedAt: isOriginal ? null : createdAt,
    removedAt: null,
    createdAt,
  };
  return [
    buildCreatePatch("component", component),
    ...buildInitialServiceItems(component, service, context).map((serviceItem) =>
      buildCreatePatch("serviceItem", serviceItem),
    ),
  ];
}

export function buildAddBikePatches(
  bike: BikeFields & Pick<Bike, "id">,
  components: readonly NewComponent[],
  context: PatchContext,
): Patch[] {
  return [
    buildCreatePatch("bike", { ...bike, archived: false, createdAt: context.now.toISOString() }),
    ...components.flatMap((component) =>
      buildCreateComponentPatches({ id: context.createId(), bikeId: bike.id }, component, context),
    ),
  ];
}

/** Retires every installed component of `kind`. Two offline devices can each have installed one. */
export function buildRemoveComponentPatches(
  records: BikeRecords,
  kind: ComponentKind,
  { now }: PatchContext,
): Patch[] {
  return records.components
    .filter((component) => component.kind === kind && component.removedAt === null)
    .map(({ id }) => buildUpdatePatch("component", id, { removedAt: now.toISOString() }));
}

/** Adds a component with its service items, and retires the one that it replaces. */
export function buildInstallComponentPatches(
  records: BikeRecords,
  component: NewComponent & Pick<Component, "id">,
  context: PatchContext,
): Patch[] {
  return [
    ...buildRemoveComponentPatches(records, component.fields.kind, context),
    ...buildCreateComponentPatches(
      { id: component.id, bikeId: records.bike.id },
      component,
      context,
    ),
  ];
}

/** Edits a component, and applies a child setup when the current values no longer fit its adjusters. */
export function buildCorrectComponentPatches(
  records: BikeRecords,
  user: User,
  { original, fields }: { original: Component; fields: ComponentFields },
  context: PatchContext,
): Patch[] {
  const corrected = applyCorrection(original, fields);
  const components = records.components.map((component) =>
    component.id === original.id ? { ...component, adjusters: corrected.adjusters } : component,
  );
  const settings = listReplacementSettings(records, user, corrected);
  return [
    ...buildChangedFieldPatches("component", original, corrected),
    ...buildChildSetupPatches({ ...records, components }, "manual", settings, context),
  ];
}
