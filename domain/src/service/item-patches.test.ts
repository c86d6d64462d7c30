import { expect, it } from "vitest";

import { buildServiceItem } from "@/test/builders/records";
import { buildRidesTotaling, buildTrackedBike, getFirstProgress } from "@/test/builders/service";
import { applyPatches, PATCH_CONTEXT } from "@/test/builders/setup-history";
import { buildFork } from "@/test/builders/suspension";

import type { BikeRecords } from "../records/index.ts";
import { buildUpdatePatch } from "../sync/index.ts";
import { buildTaskPatches, type TaskInput } from "./item-patches.ts";
import { listServiceProgress } from "./progress.ts";

const { now } = PATCH_CONTEXT;

/** Edits the fork's item, or adds one when it has none. */
function buildPatches(records: BikeRecords, overrides: Partial<TaskInput>) {
  const [original] = listServiceProgress(records, now);
  const input = {
    task: "Lower leg service",
    intervalHours: 50,
    intervalDays: null,
    lastServiceDate: null,
    totalHours: null,
    ...overrides,
  };
  return buildTaskPatches({ records, component: buildFork(), original }, input, PATCH_CONTEXT);
}

function saveTask(records: BikeRecords, overrides: Partial<TaskInput>) {
  return getFirstProgress(applyPatches(records, buildPatches(records, overrides)), now);
}

it("counts only the stored rides for a new item without totalHours", () => {
  expect(saveTask(buildTrackedBike([], 10), { totalHours: null }).hoursSinceLast).toBe(10);
});

it("counts totalHours once, whatever the sources of the stored rides", () => {
  const rides = [...buildRidesTotaling(10), ...buildRidesTotaling(5, { source: "strava" })];

  expect(saveTask(buildTrackedBike([], 0, { rides }), { totalHours: 30 }).hoursSinceLast).toBe(30);
});

it("updates only the field that changed", () => {
  const serviceItem = buildServiceItem({ priorHours: 20 / 3 });

  const patches = buildPatches(buildTrackedBike([serviceItem], 10), {
    task: "Lowers",
    totalHours: 16.67,
  });

  expect(patches).toEqual([buildUpdatePatch("serviceItem", serviceItem.id, { task: "Lowers" })]);
});

it("removes priorHours when totalHours is cleared", () => {
  const records = buildTrackedBike([buildServiceItem({ priorHours: 20 })], 10);

  expect(saveTask(records, { totalHours: null }).hoursSinceLast).toBe(10);
});

it("keeps totalHours when a new lastServiceDate excludes stored rides", () => {
  const records = buildTrackedBike([buildServiceItem({ priorHours: 20 })], 10);

  const progress = saveTask(records, { totalHours: 30, lastServiceDate: new Date("2026-06-05") });

  expect(progress.hoursSinceLast).toBe(30);
});

it("clears isTypical when an interval changes", () => {
  const records = buildTrackedBike([buildServiceItem({ isTypical: true })]);

  expect(saveTask(records, { intervalHours: 40 }).serviceItem.isTypical).toBe(false);
});
