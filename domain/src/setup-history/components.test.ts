import { expect, it } from "vitest";

import { FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { getSetup, ON_BASELINE_AT, replaceFork } from "@/test/builders/setup-history";
import { buildBikeWithBaseline } from "@/test/builders/suspension";

import { listRideComponents } from "./components.ts";

const records = replaceFork(buildBikeWithBaseline());

it("lists the retired fork for a ride before its replacement", () => {
  const components = listRideComponents(records.components, getSetup(records, 0), ON_BASELINE_AT);

  expect(components.map(({ id }) => id)).toEqual([FORK_ID, SHOCK_ID]);
});

it("omits the retired fork for a ride after its removedAt", () => {
  const startAt = "2026-03-01T00:00:00.000Z";

  const components = listRideComponents(records.components, getSetup(records, 0), startAt);

  expect(components.map(({ id }) => id)).toEqual([SHOCK_ID]);
});
