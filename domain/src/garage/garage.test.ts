import { describe, expect, it } from "vitest";

import {
  buildAccountRecords,
  buildBike,
  buildBikeRecords,
  buildRide,
  buildServiceItem,
  buildServiceLog,
  buildUser,
  FORK_ID,
} from "@/test/builders/records";
import {
  addTrial,
  buildBikeWithBaseline,
  buildFork,
  buildSetupValues,
  buildShock,
} from "@/test/builders/suspension";

import type { Bike, Ride } from "../records/index.ts";
import { listBikeContents, summarizeCurrentSetup, summarizeGarage } from "./index.ts";

/** A Wednesday. Europe/Berlin changed from UTC+1 to UTC+2 on 28 March. */
const NOW = new Date("2027-04-07T10:00:00.000Z");

describe("summarizeGarage", () => {
  function buildBikes(...bikes: Partial<Bike>[]) {
    return bikes.map((bike) => buildBikeRecords({ bike: buildBike(bike) }));
  }

  it("lists the default bike first and marks only it", () => {
    const user = buildUser({ defaultBikeId: "c" });
    const bikes = buildBikes({ id: "a" }, { id: "b" }, { id: "c" });

    const garage = summarizeGarage(buildAccountRecords({ user, bikes }), NOW);

    expect(garage.bikes.map(({ records }) => records.bike.id)).toEqual(["c", "a", "b"]);
    expect(garage.bikes.map(({ isMarkedDefault }) => isMarkedDefault)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("counts archived bikes without listing them", () => {
    const bikes = buildBikes({ id: "a", archived: true }, { id: "b" });

    const garage = summarizeGarage(buildAccountRecords({ bikes }), NOW);

    expect(garage).toMatchObject({
      archivedBikeCount: 1,
      bikes: [{ records: { bike: { id: "b" } } }],
    });
  });

  it("does not mark an only bike as the default", () => {
    const garage = summarizeGarage(buildAccountRecords({ bikes: buildBikes({}) }), NOW);

    expect(garage.bikes).toMatchObject([{ isMarkedDefault: false }]);
  });

  it("lists only the service items that are due, most urgent first", () => {
    const records = buildBikeWithBaseline({
      serviceItems: [10, 45, 60].map((priorHours) =>
        buildServiceItem({ intervalHours: 50, priorHours }),
      ),
    });

    const garage = summarizeGarage(buildAccountRecords({ bikes: [records] }), NOW);

    expect(garage.bikes[0]?.dueService.map(({ status }) => status)).toEqual(["overdue", "dueSoon"]);
  });
});

describe("weeklyDurationsSec", () => {
  function calculateDurations(...rides: Partial<Ride>[]): number[] {
    const bikes = [buildBikeRecords({ rides: rides.map(buildRide) })];
    return summarizeGarage(buildAccountRecords({ bikes }), NOW).weeklyDurationsSec;
  }

  it("starts a week at local midnight on Monday", () => {
    const durationsSec = calculateDurations(
      { startAt: "2027-04-04T21:59:00.000Z", durationSec: 600 },
      { startAt: "2027-04-04T22:00:00.000Z", durationSec: 900 },
    );

    expect(durationsSec).toEqual([0, 0, 0, 0, 0, 0, 600, 900]);
  });

  it("starts the first week at the UTC offset of that date", () => {
    const durationsSec = calculateDurations(
      { startAt: "2027-02-14T22:59:00.000Z", durationSec: 600 },
      { startAt: "2027-02-14T23:00:00.000Z", durationSec: 900 },
    );

    expect(durationsSec).toEqual([900, 0, 0, 0, 0, 0, 0, 0]);
  });

  it("ignores a ride dated after the current week", () => {
    expect(calculateDurations({ startAt: "2027-04-12T08:00:00.000Z" }).at(-1)).toBe(0);
  });

  it("sums the rides of all bikes, archived ones included", () => {
    const rides = [buildRide({ startAt: NOW.toISOString(), durationSec: 600 })];
    const bikes = [
      buildBikeRecords({ rides }),
      buildBikeRecords({ rides, bike: buildBike({ id: "b", archived: true }) }),
    ];

    const garage = summarizeGarage(buildAccountRecords({ bikes }), NOW);

    expect(garage.weeklyDurationsSec.at(-1)).toBe(1200);
  });
});

describe("summarizeCurrentSetup", () => {
  it("returns the status and the spring values of an open trial", () => {
    const values = buildSetupValues(FORK_ID, { "Air pressure": 82 });

    const summary = summarizeCurrentSetup(addTrial(buildBikeWithBaseline(), { values }));

    expect(summary.status).toBe("trial");
    expect(summary.suspension.map(({ springSetting }) => springSetting?.value)).toEqual([82, 176]);
  });

  it("returns no status for a bike without a setup", () => {
    const summary = summarizeCurrentSetup(buildBikeRecords({ components: [buildFork()] }));

    expect(summary.status).toBeNull();
  });

  it("keeps the shock's settings after the fork is replaced", () => {
    const components = [
      buildFork({ removedAt: NOW.toISOString() }),
      buildFork({ id: "new-fork" }),
      buildShock(),
    ];

    const summary = summarizeCurrentSetup(buildBikeWithBaseline({ components }));

    expect(summary.status).toBe("active");
    expect(summary.suspension.map(({ settings }) => settings.length)).toEqual([0, 4]);
  });

  it("returns no status when no installed component has a value", () => {
    const components = [buildFork({ removedAt: NOW.toISOString() }), buildFork({ id: "new-fork" })];

    expect(summarizeCurrentSetup(buildBikeWithBaseline({ components })).status).toBeNull();
  });
});

describe("listBikeContents", () => {
  it("counts the logs of one visit once and omits counts of 0", () => {
    const serviceItems = [buildServiceItem(), buildServiceItem()];
    const records = buildBikeWithBaseline({
      rides: [buildRide(), buildRide()],
      serviceItems,
      serviceLogs: serviceItems.map((item) => buildServiceLog(item, { visitId: "visit" })),
    });

    expect(listBikeContents(records)).toEqual([
      "2 rides",
      "1 setup",
      "1 service record",
      "2 parts",
    ]);
  });
});
