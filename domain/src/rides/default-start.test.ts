import { describe, expect, it } from "vitest";

import { buildBikeRecords, buildServiceItem, buildServiceLog } from "@/test/builders/records";
import { buildBikeOnTrial } from "@/test/builders/setup-history";
import { buildFork } from "@/test/builders/suspension";

import { findSetupAt } from "../setup/index.ts";
import { calculateDefaultStart } from "./default-start.ts";

const INPUT = { now: new Date("2026-07-01T12:00:00.000Z"), durationSec: 7200, beforeAt: null };
const NOW_MINUS_DURATION = "2026-07-01T10:00:00.000Z";
const TUNED_AT = "2026-07-01T10:30:00.000Z";
const SERVICED_AT = "2026-07-01T11:45:00.000Z";
const tunedRecords = buildBikeOnTrial({ createdAt: TUNED_AT });
const serviceLog = buildServiceLog(buildServiceItem(), { doneAt: SERVICED_AT });

it("starts at now minus the duration when no event came after that", () => {
  expect(calculateDefaultStart(buildBikeOnTrial(), INPUT)).toEqual({
    startAt: NOW_MINUS_DURATION,
    questions: [],
  });
});

it("preselects after for a later setup change and links the ride to that setup", () => {
  const { startAt, questions } = calculateDefaultStart(tunedRecords, INPUT);

  expect(questions).toEqual([{ kind: "setupChange", at: TUNED_AT, rideOrder: "after" }]);
  expect(findSetupAt(tunedRecords, startAt)?.source).toBe("tune");
});

it("links the ride to the earlier setup when the answer is before", () => {
  const { startAt } = calculateDefaultStart(tunedRecords, { ...INPUT, beforeAt: TUNED_AT });

  expect(findSetupAt(tunedRecords, startAt)?.source).toBe("baseline");
});

it.each([
  ["the logs of one visit", { serviceLogs: [serviceLog, serviceLog] }],
  ["initialDoneAt", { serviceItems: [buildServiceItem({ initialDoneAt: SERVICED_AT })] }],
  ["installedAt", { components: [buildFork({ installedAt: SERVICED_AT })] }],
])("asks one question for %s", (_description, overrides) => {
  expect(calculateDefaultStart(buildBikeRecords(overrides), INPUT)).toMatchObject({
    startAt: SERVICED_AT,
    questions: [{ at: SERVICED_AT }],
  });
});

describe("with a setup change and a later service", () => {
  const records = { ...tunedRecords, serviceLogs: [serviceLog] };

  it.each([
    [null, SERVICED_AT, ["after"]],
    [SERVICED_AT, TUNED_AT, ["before", "after"]],
    [TUNED_AT, NOW_MINUS_DURATION, ["before", "before"]],
  ])("resolves beforeAt %s to the start %s", (beforeAt, expectedStartAt, expectedOrders) => {
    const { startAt, questions } = calculateDefaultStart(records, { ...INPUT, beforeAt });

    expect(startAt).toBe(expectedStartAt);
    expect(questions.map(({ rideOrder }) => rideOrder)).toEqual(expectedOrders);
  });
});
