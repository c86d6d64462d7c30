import { clampToRange } from "@detent/domain/adjusters";
import { findInstalledComponent, type ComponentKind } from "@detent/domain/records";
import { buildLogRidePatches } from "@detent/domain/rides";
import { buildActivationPatch, listAdjusterSettings } from "@detent/domain/setup";
import { buildCreatePatch, type Patch } from "@detent/domain/sync";

import { buildTunePatches } from "./tune-patches";
import type {
  DemoEvent,
  EventContext,
  NamedSetupEvent,
  RideEvent,
  SagEvent,
  ServiceEvent,
} from "./types";

function getComponentId(kind: ComponentKind, { records }: EventContext): string {
  const component = findInstalledComponent(records.components, kind);
  if (!component) throw new Error(`bike "${records.bike.name}" has no component of kind ${kind}`);
  return component.id;
}

function buildRidePatches(
  { route, feel, outcome, notes }: RideEvent,
  context: EventContext,
): Patch[] {
  const ride = {
    title: route.title,
    startAt: context.now.toISOString(),
    durationSec: route.durationMin * 60,
    distanceM: route.distanceKm * 1000,
    elevationM: route.elevationM,
    terrain: route.terrain,
    feel: feel ?? null,
    outcome: outcome ?? null,
    notes: notes ?? "",
  };
  return buildLogRidePatches(context.records, ride, context);
}

function buildNamedSetupPatches(
  { name, offsets }: NamedSetupEvent,
  context: EventContext,
): Patch[] {
  const { records, currentSetup, now } = context;
  const values = records.components.flatMap((component) =>
    listAdjusterSettings(component, currentSetup.values).map(({ adjuster, value }) => ({
      componentId: component.id,
      adjuster: adjuster.name,
      value: clampToRange(adjuster, value + (offsets[component.kind]?.[adjuster.role] ?? 0)),
    })),
  );
  const setupId = context.createId();
  return [
    buildCreatePatch("setup", {
      id: setupId,
      bikeId: records.bike.id,
      createdAt: now.toISOString(),
      source: "manual",
      values,
      parentSetupId: currentSetup.id,
      tuneSessionId: null,
      name,
      outcome: null,
      ratedAt: null,
      unblockedChanges: [],
    }),
    buildActivationPatch(records, { setupId, reason: "apply" }, context),
  ];
}

function buildSagPatch({ componentKind, sagMm }: SagEvent, context: EventContext): Patch {
  return buildCreatePatch("sagMeasurement", {
    id: context.createId(),
    bikeId: context.records.bike.id,
    componentId: getComponentId(componentKind, context),
    setupId: context.currentSetup.id,
    measuredAt: context.now.toISOString(),
    sagMm,
  });
}

function buildServicePatch(event: ServiceEvent, context: EventContext): Patch {
  const { componentKind, task, work, by, cost } = event;
  const componentId = getComponentId(componentKind, context);
  const serviceItem = context.records.serviceItems.find(
    (item) => item.componentId === componentId && item.task === task,
  );
  if (!serviceItem) throw new Error(`the ${componentKind} has no service item with task "${task}"`);
  return buildCreatePatch("serviceLog", {
    id: context.createId(),
    bikeId: serviceItem.bikeId,
    serviceItemId: serviceItem.id,
    visitId: context.createId(),
    doneAt: context.now.toISOString(),
    work,
    by,
    shopName: by === "shop" ? "Local bike shop" : null,
    cost,
    currency: cost === null ? null : "EUR",
  });
}

export async function buildEventPatches(event: DemoEvent, context: EventContext): Promise<Patch[]> {
  switch (event.kind) {
    case "ride":
      return buildRidePatches(event, context);
    case "tune":
      return buildTunePatches(event, context);
    case "namedSetup":
      return buildNamedSetupPatches(event, context);
    case "sag":
      return [buildSagPatch(event, context)];
    case "service":
      return [buildServicePatch(event, context)];
    case "revert":
    case "restore": {
      const setupId = context.currentSetup.parentSetupId;
      if (setupId === null) throw new Error(`a ${event.kind} event requires a parentSetupId`);
      return [buildActivationPatch(context.records, { setupId, reason: event.kind }, context)];
    }
  }
}
