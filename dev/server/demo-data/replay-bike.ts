import { randomUUID } from "node:crypto";

import { calculateBaseline } from "@detent/domain/baseline";
import { buildAdjusters } from "@detent/domain/catalog";
import {
  listInstalledSuspension,
  type Bike,
  type Component,
  type User,
} from "@detent/domain/records";
import { buildInitialServiceItems, OPTIONAL_PRESET_TASKS } from "@detent/domain/service";
import { buildApplySetupPatches, findCurrentSetup } from "@detent/domain/setup";
import { buildCreatePatch, type Patch } from "@detent/domain/sync";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import { RecordView } from "@/data/record-view";

import { buildEventPatches } from "./event-patches";
import type { DemoBike, DemoComponent } from "./types";

type DemoUser = User & { riderWeightKg: number };

/** Earlier than every route's startHour, so that a day's other events precede its ride. */
const DEFAULT_EVENT_HOUR = 8;

function calculateEventDate(now: Date, daysAgo: number, hour = DEFAULT_EVENT_HOUR): Date {
  return setHours(startOfDay(subDays(now, daysAgo)), hour);
}

function buildComponent(bike: Bike, { lastServiceDaysAgo, ...details }: DemoComponent): Component {
  const component = {
    id: randomUUID(),
    bikeId: bike.id,
    year: bike.year,
    damper: null,
    travelMm: null,
    strokeMm: null,
    springType: null,
    installedAt: null,
    removedAt: null,
    createdAt: bike.createdAt,
    ...details,
  };
  return {
    ...component,
    adjusters: component.springType === null ? [] : buildAdjusters(component),
  };
}

/** Creates the bike with its components, their preset service items and a baseline. */
function buildInitialPatches(demoBike: DemoBike, user: DemoUser, now: Date): Patch[] {
  const { addedDaysAgo, components: demoComponents, events, ...details } = demoBike;
  const context = { now: calculateEventDate(now, addedDaysAgo), createId: randomUUID };
  const bike = {
    ...details,
    id: randomUUID(),
    archived: false,
    createdAt: context.now.toISOString(),
  };
  const patches = [buildCreatePatch("bike", bike)];
  const components: Component[] = [];

  for (const demoComponent of demoComponents) {
    const component = buildComponent(bike, demoComponent);
    const lastServiceDate = subDays(now, demoComponent.lastServiceDaysAgo ?? addedDaysAgo);
    const serviceInput = { excludedTasks: OPTIONAL_PRESET_TASKS, lastServiceDate, priorHours: 0 };
    components.push(component);
    patches.push(buildCreatePatch("component", component));
    for (const serviceItem of buildInitialServiceItems(component, serviceInput, context))
      patches.push(buildCreatePatch("serviceItem", serviceItem));
  }

  const values = calculateBaseline({
    riderWeightKg: user.riderWeightKg,
    style: user.style,
    terrain: "mixed",
    components: listInstalledSuspension(components),
  }).flatMap((baseline) => baseline.values);
  return [
    ...patches,
    ...buildApplySetupPatches(
      { bike, setupActivations: [] },
      { source: "baseline", values },
      context,
    ),
  ];
}

/** Builds a bike's records by applying its events in order, with the rules that the app uses. */
export async function replayBike(demoBike: DemoBike, user: DemoUser, now: Date) {
  const view = new RecordView();
  view.setRecord("user", user.id, user);

  function applyPatches(patches: readonly Patch[]) {
    for (const patch of patches) view.applyPatch(patch);
    const [records] = view.buildSnapshot(user.id).bikes;
    const currentSetup = records && findCurrentSetup(records);
    if (!currentSetup) throw new Error(`bike "${demoBike.name}" has no current setup`);
    return { records, currentSetup };
  }

  let state = applyPatches(buildInitialPatches(demoBike, user, now));
  for (const event of demoBike.events) {
    const hour = event.kind === "ride" ? event.route.startHour : undefined;
    const eventDate = calculateEventDate(now, event.daysAgo, hour);
    const context = { ...state, user, now: eventDate, createId: randomUUID };
    state = applyPatches(await buildEventPatches(event, context));
  }
  return state.records;
}
