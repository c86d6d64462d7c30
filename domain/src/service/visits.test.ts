import { describe, expect, it } from "vitest";

import { buildRide, buildServiceItem, buildServiceLog, FORK_ID } from "@/test/builders/records";
import { buildTrackedBike, buildVisitInput, getFirstProgress } from "@/test/builders/service";
import { applyPatches, PATCH_CONTEXT, replaceFork } from "@/test/builders/setup-history";
import { buildFork } from "@/test/builders/suspension";

import type { BikeRecords } from "../records/index.ts";
import { sumVisitCosts } from "./costs.ts";
import { listPostServiceSettings } from "./post-service-settings.ts";
import { listServiceProgress } from "./progress.ts";
import { buildVisitPatches, type VisitInput } from "./visit-patches.ts";
import {
  formatVisitTasks,
  listComponentVisits,
  listServiceVisits,
  type ServiceVisit,
} from "./visits.ts";

const { now } = PATCH_CONTEXT;
const lowerLeg = buildServiceItem();
const fullService = buildServiceItem({ task: "Full service", intervalHours: 125 });
const trackedBike = buildTrackedBike([lowerLeg, fullService], 45);

function saveVisit(
  records: BikeRecords,
  input: VisitInput,
  originalVisit?: ServiceVisit,
): BikeRecords {
  const target = { records, component: buildFork(), originalVisit };
  return applyPatches(records, buildVisitPatches(target, input, PATCH_CONTEXT));
}

describe("a new visit", () => {
  it("resets only the selected items", () => {
    const records = saveVisit(trackedBike, buildVisitInput([lowerLeg], now));

    expect(listServiceProgress(records, now)).toMatchObject([
      { serviceItem: fullService, hoursSinceLast: 45, lastDoneAt: null },
      { serviceItem: lowerLeg, hoursSinceLast: 0, lastDoneAt: now.toISOString() },
    ]);
  });

  it("counts its cost once for several tasks", () => {
    const records = saveVisit(
      trackedBike,
      buildVisitInput([lowerLeg, fullService], now, { cost: 180 }),
    );

    expect(sumVisitCosts(listServiceVisits(records))).toEqual([{ amount: 180, currency: "EUR" }]);
  });

  it("resets priorHours that were entered in the evening of its date", () => {
    const priorHoursAt = new Date("2026-06-30T19:00").toISOString();
    const serviceItem = buildServiceItem({ priorHours: 45, priorHoursAt });

    const records = saveVisit(
      buildTrackedBike([serviceItem]),
      buildVisitInput([serviceItem], new Date("2026-06-30T00:00")),
    );

    expect(getFirstProgress(records, now).hoursSinceLast).toBe(0);
  });

  it("stores other work without adding a tracked task", () => {
    const records = saveVisit(trackedBike, buildVisitInput([], now, { hasOtherWork: true }));

    expect(listServiceVisits(records).map(formatVisitTasks)).toEqual(["Other work"]);
    expect(listServiceProgress(records, now)).toHaveLength(2);
  });

  it("stores no shopName for work done by the user, and no currency without a cost", () => {
    const input = buildVisitInput([lowerLeg], now, {
      by: "self",
      shopName: "Hillside",
      cost: null,
    });

    expect(saveVisit(trackedBike, input).serviceLogs).toMatchObject([
      { shopName: null, currency: null },
    ]);
  });
});

describe("an edited visit", () => {
  const log = buildServiceLog(lowerLeg, { doneAt: "2026-06-10T17:45:00.000Z" });
  const records = { ...trackedBike, serviceLogs: [log] };
  const [visit] = listServiceVisits(records);

  it("keeps its time while its date is unchanged", () => {
    const input = buildVisitInput([lowerLeg], new Date("2026-06-10T00:00"), { work: "New wipers" });

    expect(saveVisit(records, input, visit).serviceLogs).toEqual([{ ...log, work: "New wipers" }]);
  });

  it("replaces the log of a deselected task with that of a selected one", () => {
    const input = buildVisitInput([fullService], new Date(log.doneAt));

    expect(saveVisit(records, input, visit).serviceLogs).toMatchObject([
      { serviceItemId: fullService.id, visitId: log.visitId },
    ]);
  });
});

describe("the history", () => {
  const serviceLogs = [
    buildServiceLog(lowerLeg, { doneAt: "2026-01-10T12:00:00.000Z", cost: 20, currency: "EUR" }),
    buildServiceLog(lowerLeg, { doneAt: "2026-01-30T12:00:00.000Z", cost: 4.5, currency: "EUR" }),
    buildServiceLog(lowerLeg, { doneAt: "2026-01-20T12:00:00.000Z", cost: 90, currency: "GBP" }),
  ];

  it("lists a replaced component's visits, newest first", () => {
    const visits = listComponentVisits(replaceFork({ ...trackedBike, serviceLogs }), FORK_ID);

    expect(visits.map(({ cost }) => cost)).toEqual([4.5, 90, 20]);
  });

  it("returns the same visit for any order of logs whose details differ", () => {
    const editedLog = buildServiceLog(lowerLeg, { cost: 60, currency: "EUR" });
    const addedLog = buildServiceLog(fullService, { visitId: editedLog.visitId });

    expect(listServiceVisits({ ...trackedBike, serviceLogs: [editedLog, addedLog] })).toEqual(
      listServiceVisits({ ...trackedBike, serviceLogs: [addedLog, editedLog] }),
    );
  });

  it("totals each currency separately", () => {
    expect(sumVisitCosts(serviceLogs)).toEqual([
      { amount: 24.5, currency: "EUR" },
      { amount: 90, currency: "GBP" },
    ]);
  });
});

describe("listPostServiceSettings", () => {
  it("lists the current values of the serviced component only", () => {
    const settings = listPostServiceSettings(
      { records: trackedBike, component: buildFork() },
      now,
      now,
    );

    expect(settings.map(({ value }) => value)).toEqual([86, 1, 10, 5, 6, 5]);
  });

  it("lists nothing for a service dated before the current setup", () => {
    const target = { records: { ...trackedBike, rides: [] }, component: buildFork() };

    expect(listPostServiceSettings(target, new Date("2025-06-10"), now)).toEqual([]);
  });

  it("lists nothing once the bike has been ridden since the service", () => {
    const records = { ...trackedBike, rides: [buildRide({ startAt: "2026-06-20T09:00:00.000Z" })] };

    const settings = listPostServiceSettings(
      { records, component: buildFork() },
      new Date("2026-06-10"),
      now,
    );

    expect(settings).toEqual([]);
  });
});
