import { expect, it } from "vitest";

import { buildAdjuster, buildFork, buildShock } from "@/test/builders/suspension";

import { describeBasis, describeCounting } from "./index.ts";

it("attributes a sourced chart to the manufacturer", () => {
  expect(describeBasis({ kind: "chart", brand: "FOX" }, buildFork())).toBe(
    "Pressure from FOX’s chart.",
  );
});

it("words an unverified chart as an estimate without the manufacturer's name", () => {
  expect(describeBasis({ kind: "unverifiedChart" }, buildFork())).toBe(
    "An estimate from unconfirmed figures. If the fork leg has a chart, go by that. Check sag to confirm.",
  );
});

it.each([buildShock(), buildFork({ springType: "coil" })])(
  "omits the chart on the fork leg for a $kind with $springType",
  (component) => {
    expect(describeBasis({ kind: "riderWeight" }, component)).toBe(
      "An estimate from your weight. Check sag to confirm.",
    );
  },
);

it("states one counting direction when every dial shares it", () => {
  expect(describeCounting(buildFork().adjusters)).toBe("Dials show clicks from closed.");
});

it("names the dials of each counting direction when they differ", () => {
  const adjusters = [
    buildAdjuster({ name: "LSC", direction: "from center" }),
    buildAdjuster({ name: "HSC", direction: "from center" }),
    buildAdjuster({ name: "Rebound" }),
  ];

  expect(describeCounting(adjusters)).toBe(
    "LSC, HSC: clicks from centre. Rebound: clicks from closed.",
  );
});
