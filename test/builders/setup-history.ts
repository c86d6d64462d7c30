import { randomUUID } from "node:crypto";

import type { BikeRecords, Ride, Setup } from "@detent/domain/records";
import { findCurrentSetup } from "@detent/domain/setup";
import type { Patch, PatchContext } from "@detent/domain/sync";

import { RecordView } from "@/data/record-view";

import { buildActivation, buildSetup, buildUser, FORK_ID } from "./records";
import { addTrial, buildBikeWithBaseline, buildFork, buildSetupValues } from "./suspension";

export const NEW_FORK_ID = "00000000-0000-4000-8000-0000000000c9";
/** Start times for the bike of `buildBikeOnTrial`. */
export const ON_BASELINE_AT = "2026-01-01T12:00:00.000Z";
export const ON_TRIAL_AT = "2026-01-02T09:00:00.000Z";
export const LATER_ON_TRIAL_AT = "2026-01-02T15:00:00.000Z";
export const PATCH_CONTEXT: PatchContext = {
  now: new Date("2026-07-01T12:00:00.000Z"),
  createId: randomUUID,
};

/** A bike whose open trial changed the fork's HSC from 5 to 7 on 2 January 2026. */
export function buildBikeOnTrial(trial: Partial<Setup> = {}, rides: Ride[] = []): BikeRecords {
  const values = buildSetupValues(FORK_ID, { HSC: 7 });
  return addTrial(buildBikeWithBaseline({ rides }), { values, ...trial });
}

/** Index 0 is the baseline. */
export function getSetup(records: BikeRecords, index: number): Setup {
  const setup = records.setups[index];
  if (!setup) throw new Error(`records.setups has no index ${index}`);
  return setup;
}

/** Returns `records` with a Lyrik at 70 psi in place of the fork from 1 February 2026. */
export function replaceFork(records: BikeRecords): BikeRecords {
  const replacedAt = "2026-02-01T12:00:00.000Z";
  const parentSetup = findCurrentSetup(records);
  if (!parentSetup) throw new Error("records must have a current setup");
  const setup = buildSetup({
    createdAt: replacedAt,
    parentSetupId: parentSetup.id,
    values: [
      ...buildSetupValues(NEW_FORK_ID, { "Air pressure": 70 }),
      ...parentSetup.values.filter(({ componentId }) => componentId !== FORK_ID),
    ],
  });
  return {
    ...records,
    components: [
      ...records.components.map((component) =>
        component.id === FORK_ID ? { ...component, removedAt: replacedAt } : component,
      ),
      buildFork({
        id: NEW_FORK_ID,
        brand: "RockShox",
        model: "Lyrik",
        damper: "Charger 2.1",
        installedAt: replacedAt,
        createdAt: replacedAt,
      }),
    ],
    setups: [...records.setups, setup],
    setupActivations: [...records.setupActivations, buildActivation(setup)],
  };
}

/** Returns the bike as a device shows it after `patches`, without its tunes and sag measurements. */
export function applyPatches(records: BikeRecords, patches: readonly Patch[]): BikeRecords {
  const user = buildUser();
  const view = new RecordView();
  view.setRecord("user", user.id, user);
  view.setRecord("bike", records.bike.id, records.bike);
  for (const record of records.components) view.setRecord("component", record.id, record);
  for (const record of records.setups) view.setRecord("setup", record.id, record);
  for (const record of records.setupActivations)
    view.setRecord("setupActivation", record.id, record);
  for (const record of records.rides) view.setRecord("ride", record.id, record);
  for (const record of records.serviceItems) view.setRecord("serviceItem", record.id, record);
  for (const record of records.serviceLogs) view.setRecord("serviceLog", record.id, record);
  for (const patch of patches) view.applyPatch(patch);

  const [patchedRecords] = view.buildSnapshot(user.id).bikes;
  if (!patchedRecords) throw new Error("patches must not delete the bike");
  return patchedRecords;
}
