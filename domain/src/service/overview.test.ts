import { expect, it } from "vitest";

import { buildBike, buildServiceItem, SHOCK_ID } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";

import {
  countServiceStatuses,
  listAccountServiceProgress,
  listComponentProgress,
} from "./overview.ts";

const NOW = new Date("2026-07-01T12:00:00.000Z");

it("counts no item of an archived bike", () => {
  const bikes = [
    buildTrackedBike([buildServiceItem()], 45),
    buildTrackedBike([buildServiceItem()], 60, { bike: buildBike({ archived: true }) }),
  ];

  const counts = countServiceStatuses(listAccountServiceProgress(bikes, NOW));

  expect(counts).toEqual({ ok: 0, dueSoon: 1, overdue: 0 });
});

it("recalculates unchanged records on a later date", () => {
  const bikes = [buildTrackedBike([buildServiceItem({ intervalDays: 365 })])];
  listAccountServiceProgress(bikes, NOW);

  const progressList = listAccountServiceProgress(bikes, new Date("2027-07-01T12:00:00.000Z"));

  expect(progressList).toMatchObject([{ status: "overdue" }]);
});

it("lists a component without items after the tracked ones", () => {
  const records = buildTrackedBike([buildServiceItem({ componentId: SHOCK_ID })]);

  const kinds = listComponentProgress([records], NOW).map(({ component }) => component.kind);

  expect(kinds).toEqual(["shock", "fork"]);
});
