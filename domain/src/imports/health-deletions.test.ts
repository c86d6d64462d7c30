import { expect, it } from "vitest";

import { findDeletedWorkouts } from "./health-deletions.ts";

const OLDER = { externalId: "older", startAt: "2026-05-01T09:00:00.000Z" };
const NEWER = { externalId: "newer", startAt: "2026-06-01T09:00:00.000Z" };
const NOW = new Date("2026-06-02T09:00:00.000Z");

it("returns an absent workout when an older one is still readable", () => {
  expect(findDeletedWorkouts([OLDER, NEWER], [OLDER], NOW)).toEqual([NEWER]);
});

it("returns nothing when access is limited to recent workouts", () => {
  expect(findDeletedWorkouts([OLDER, NEWER], [NEWER], NOW)).toEqual([]);
});

it("returns nothing when a denied permission hides every workout", () => {
  expect(findDeletedWorkouts([OLDER, NEWER], [], NOW)).toEqual([]);
});

it("returns nothing when the clock was set back to before the absent workout", () => {
  expect(findDeletedWorkouts([OLDER, NEWER], [OLDER], new Date("2026-05-15"))).toEqual([]);
});
