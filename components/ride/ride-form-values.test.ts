import { describe, expect, it } from "vitest";

import { buildRide } from "@/test/builders/records";
import { ON_TRIAL_AT, PATCH_CONTEXT } from "@/test/builders/setup-history";

import {
  buildRideFormValues,
  createRideFormSchema,
  readRideFormValues,
  type RideFormValues,
} from "./ride-form-values";

const FUTURE_START_AT = "2026-07-01T12:01:00.000Z";
const getNow = () => PATCH_CONTEXT.now;

describe("createRideFormSchema", () => {
  it.each<[string, Partial<RideFormValues>]>([
    ["Enter how long you rode", { duration: " " }],
    ["Type it like 1:30", { duration: "a while" }],
    ["Enter 1 min to 24 h", { duration: "0" }],
    ["Enter 1 min to 24 h", { duration: "25 h" }],
    ["in the future", { pickedStart: new Date(FUTURE_START_AT) }],
    ["Enter 0 to 621 mi", { distance: "700" }],
    ["Is that 1200 or 1.2?", { elevation: "1,200" }],
    ["Keep it to 100 characters", { title: "x".repeat(101) }],
  ])("reports %j", (expectedMessage, overrides) => {
    const values = { ...buildRideFormValues("mi"), duration: "1 h", ...overrides };

    expect(() => createRideFormSchema("mi", getNow).validateSync(values)).toThrow(expectedMessage);
  });

  it("accepts a saved ride's untouched startAt in the future", () => {
    const ride = buildRide({ startAt: FUTURE_START_AT });
    const schema = createRideFormSchema("km", getNow, ride);

    expect(schema.isValidSync(buildRideFormValues("km", ride))).toBe(true);
  });
});

describe("readRideFormValues", () => {
  it("converts miles and feet to metres", () => {
    const values = {
      ...buildRideFormValues("mi"),
      duration: "1 h",
      distance: "10,5",
      elevation: "1000",
    };

    const details = readRideFormValues(values, { startAt: ON_TRIAL_AT, unit: "mi" });

    expect(details.distanceM).toBeCloseTo(16_898.11);
    expect(details.elevationM).toBeCloseTo(304.8);
  });

  it("returns the stored values of untouched fields without rounding them", () => {
    const ride = buildRide({
      title: "Laps ",
      durationSec: 5417,
      distanceM: 16_437.2,
      elevationM: 512.4,
    });

    const details = readRideFormValues(buildRideFormValues("mi", ride), {
      startAt: ride.startAt,
      unit: "mi",
      ride,
    });

    expect(ride).toMatchObject(details);
  });
});
