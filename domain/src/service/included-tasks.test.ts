import { expect, it } from "vitest";

import { buildServiceItem } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";

import { listIncludedItemIds, listPreselectedItemIds } from "./included-tasks.ts";
import { listServiceProgress } from "./progress.ts";

const NOW = new Date("2026-07-01T12:00:00.000Z");
const grease = buildServiceItem({ task: "Clean and grease", intervalHours: 50 });
const service = buildServiceItem({ task: "Dropper service", intervalHours: 200 });
const rebuild = buildServiceItem({ task: "Full rebuild", intervalHours: 400 });

it("includes the shorter tasks in a full service, and not the longer ones", () => {
  expect(listIncludedItemIds(service, [grease, service, rebuild])).toEqual([grease.id, service.id]);
});

it("includes nothing else in a task that is not a full service", () => {
  const padCheck = buildServiceItem({ task: "Check pads and rotors", intervalHours: 25 });
  const bleed = buildServiceItem({ task: "Bleed", intervalHours: 100 });

  expect(listIncludedItemIds(bleed, [padCheck, bleed])).toEqual([bleed.id]);
});

it("preselects the due task", () => {
  const progressList = listServiceProgress(buildTrackedBike([grease, service], 45), NOW);

  expect(listPreselectedItemIds(progressList)).toEqual([grease.id]);
});

it("preselects the tasks that a due full service includes", () => {
  const records = buildTrackedBike([grease, { ...service, priorHours: 190 }]);

  expect(listPreselectedItemIds(listServiceProgress(records, NOW))).toEqual([
    service.id,
    grease.id,
  ]);
});

it("preselects a component's only task before it is due", () => {
  const progressList = listServiceProgress(buildTrackedBike([grease]), NOW);

  expect(listPreselectedItemIds(progressList)).toEqual([grease.id]);
});
