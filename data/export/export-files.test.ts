import type { BikeRecords, User } from "@detent/domain/records";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import type { SharedFile } from "@/platform/sharing";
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
import { addTrial, buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";

import { buildAccountFile, buildRidesFile, buildServiceFile } from "./export-files";

const NOW = new Date("2026-07-01T12:00:00.000Z");

function parseCsv({ content }: SharedFile): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(content, { header: true }).data;
}

function exportRides(bikes: BikeRecords[], user: Partial<User> = {}) {
  return parseCsv(buildRidesFile(buildAccountRecords({ bikes, user: buildUser(user) }), NOW));
}

describe("buildRidesFile", () => {
  it("writes local time and the user's units", () => {
    const ride = buildRide({
      startAt: "2026-06-01T22:30:00.000Z",
      durationSec: 5400,
      distanceM: 16_093,
      elevationM: 305,
    });

    const [row] = exportRides([buildBikeWithBaseline({ rides: [ride] })], {
      unitsDistance: "mi",
      unitsPressure: "bar",
    });

    expect(row).toMatchObject({
      Start: "2026-06-02 00:30:00",
      "Duration (min)": "90",
      "Distance (mi)": "10",
      "Elevation (ft)": "1001",
    });
    expect(row?.Fork).toContain("FOX 36: Air pressure 5.93 bar");
  });

  it("writes the setup that was current at each ride's start", () => {
    const rides = ["2026-02-01", "2026-01-01", "2025-12-01"].map((date) =>
      buildRide({ startAt: `${date}T12:00:00.000Z` }),
    );
    const records = addTrial(buildBikeWithBaseline({ rides }), {
      values: buildSetupValues(FORK_ID, { HSC: 7 }),
    });

    expect(exportRides([records]).map((row) => row.Fork)).toEqual([
      expect.stringContaining("HSC 7 from closed"),
      expect.stringContaining("HSC 5 from closed"),
      "",
    ]);
  });

  it("sorts the rides of all bikes newest first, archived bikes included", () => {
    const bikes = [
      buildBikeRecords({ rides: [buildRide({ startAt: "2026-03-01T12:00:00.000Z" })] }),
      buildBikeRecords({
        bike: buildBike({ name: "Sold bike", archived: true }),
        rides: [buildRide({ startAt: "2026-04-01T12:00:00.000Z" })],
      }),
    ];

    expect(exportRides(bikes).map((row) => row.Bike)).toEqual(["Sold bike", "Trail bike"]);
  });

  it.each([
    "=1+1",
    "+2 clicks",
    "-2 psi",
    "@SUM(A1)",
    "\tx",
    " =1+1",
    "=1+1\nsecond line",
    "＝1+1",
  ])("escapes the notes %j, which a spreadsheet would evaluate", (notes) => {
    const [row] = exportRides([buildBikeRecords({ rides: [buildRide({ notes })] })]);

    expect(row?.Notes).toBe(`'${notes}`);
  });

  it("round-trips quotes, commas, line breaks and emoji", () => {
    const notes = 'Öhlins felt "fine",\nthen 2+2=4 🚵';

    const [row] = exportRides([buildBikeRecords({ rides: [buildRide({ notes })] })]);

    expect(row?.Notes).toBe(notes);
  });

  it("writes a byte order mark and the header for an account without rides", () => {
    const file = buildRidesFile(buildAccountRecords(), NOW);

    expect(file.name).toBe("detent-rides-2026-07-01.csv");
    expect(file.content).toMatch(/^\uFEFFStart,Bike,.*,Shock$/);
  });
});

describe("buildServiceFile", () => {
  it("writes one row with one cost for a visit of two tasks", () => {
    const serviceItems = [
      buildServiceItem({ task: "Full service", intervalHours: 125 }),
      buildServiceItem({ task: "Lower leg service", intervalHours: 50 }),
    ];
    const serviceLogs = serviceItems.map((item) =>
      buildServiceLog(item, {
        visitId: "visit",
        by: "shop",
        shopName: "=Shop",
        cost: 149.5,
        currency: "EUR",
      }),
    );
    const bikes = [buildBikeWithBaseline({ serviceItems, serviceLogs })];

    expect(parseCsv(buildServiceFile(buildAccountRecords({ bikes }), NOW))).toEqual([
      {
        Date: "2026-03-01",
        Bike: "Trail bike",
        Part: "Fork",
        Model: "FOX 36",
        Tasks: "Lower leg service, Full service",
        "Work done": "",
        "Done by": "Shop",
        Shop: "'=Shop",
        Cost: "149.5",
        Currency: "EUR",
      },
    ]);
  });
});

describe("buildAccountFile", () => {
  const records = buildBikeWithBaseline({
    rides: [buildRide()],
    serviceItems: [buildServiceItem()],
  });
  const account = buildAccountRecords({ bikes: [records] });

  it("contains every record of the account", () => {
    expect(JSON.parse(buildAccountFile(account, NOW).content)).toMatchObject(account);
  });

  it("adds currentSetupId to each bike and setupId to each ride", () => {
    const setupId = records.setups[0]?.id;

    expect(JSON.parse(buildAccountFile(account, NOW).content)).toMatchObject({
      bikes: [{ bike: { currentSetupId: setupId }, rides: [{ setupId }] }],
    });
  });
});
