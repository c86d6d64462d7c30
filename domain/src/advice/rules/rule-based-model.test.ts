import { describe, expect, it } from "vitest";

import { buildCatalogBike, runRuleBasedTune } from "@/test/builders/advice";
import { buildFork } from "@/test/builders/suspension";

const UNKNOWN_FORK = { brand: "Acme", model: "One", damper: null };

describe("Harsh on big hits", () => {
  it.each([
    {
      fork: { brand: "FOX", model: "36", damper: "GRIP2" },
      expectedChange: { adjuster: "HSC", from: 5, to: 6 },
    },
    {
      fork: { brand: "RockShox", model: "Lyrik", damper: "Charger 3" },
      expectedChange: { adjuster: "HSC", from: 0, to: -1 },
    },
  ])("opens HSC in the numbering of a $fork.damper", async ({ fork, expectedChange }) => {
    const records = buildCatalogBike(buildFork(fork));

    const { result } = await runRuleBasedTune("Harsh on big hits", { records });

    expect(result).toMatchObject([expectedChange]);
  });

  it("removes a spacer from a fork with only rebound", async () => {
    const records = buildCatalogBike(buildFork(UNKNOWN_FORK));

    const { changeSummaries } = await runRuleBasedTune("Harsh on big hits", { records });

    expect(changeSummaries).toEqual(["fork spacers decrease"]);
  });
});

describe("Bottoming out", () => {
  it("adds a spacer when sag is correct", async () => {
    const { changeSummaries } = await runRuleBasedTune("Bottoming out", {
      replies: { "sag:fork": "About right" },
    });

    expect(changeSummaries).toEqual(["fork spacers increase"]);
  });

  it("adds air with slower rebound when sag is deep", async () => {
    const { changeSummaries } = await runRuleBasedTune("Bottoming out", {
      replies: { "sag:fork": "More than that" },
    });

    expect(changeSummaries).toEqual(["fork airPressure increase", "fork lsr increase"]);
  });

  it("adds a spacer instead of air when small bumps are also harsh", async () => {
    const { changeSummaries } = await runRuleBasedTune("Bottoming out. Harsh on small bumps");

    expect(changeSummaries[0]).toBe("fork spacers increase");
  });

  it("raises the spring rate of a coil fork", async () => {
    const records = buildCatalogBike(buildFork({ ...UNKNOWN_FORK, springType: "coil" }));

    const { changeSummaries } = await runRuleBasedTune("Bottoming out", { records });

    expect(changeSummaries).toEqual(["fork springRate increase"]);
  });

  it("uses hydraulic bottom-out when only landings cause it", async () => {
    const records = buildCatalogBike(
      buildFork({ brand: "Manitou", model: "Mattoc", year: 2018, damper: "MC2" }),
    );

    const { changeSummaries } = await runRuleBasedTune("bottoms on flat landings", { records });

    expect(changeSummaries).toEqual(["fork hbo increase"]);
  });
});

it("slows the rebound of a shock that bucks with shallow sag", async () => {
  const { changeSummaries } = await runRuleBasedTune("Bucks on jumps", {
    end: "shock",
    replies: { "sag:shock": "Less than that" },
  });

  expect(changeSummaries).toEqual(["shock lsr increase"]);
});

it("does not open a lone compression dial for spikes when the fork also dives", async () => {
  const records = buildCatalogBike(
    buildFork({ brand: "RockShox", model: "Yari", year: 2020, damper: "Motion Control" }),
  );

  const { changeSummaries } = await runRuleBasedTune("dives, and spikes on rocks", { records });

  expect(changeSummaries).toEqual(["fork airPressure increase", "fork spacers decrease"]);
});

it("scales a second air chamber with the main one", async () => {
  const records = buildCatalogBike(
    buildFork({ brand: "Öhlins", model: "RXF36 m.2", damper: "TTX18" }),
  );

  const { result } = await runRuleBasedTune("Too soft", { records });

  expect(result).toMatchObject([
    { adjuster: "Air pressure", from: 100, to: 106 },
    { adjuster: "Ramp-up chamber", from: 190, to: 201 },
  ]);
});

it("proposes one change for each of two symptoms", async () => {
  const { changeSummaries } = await runRuleBasedTune("fork dives, rear is bouncy", { end: "both" });

  expect(changeSummaries).toEqual(["shock lsr increase", "fork airPressure increase"]);
});

it("changes the shock for a front symptom when end is both", async () => {
  const { changeSummaries } = await runRuleBasedTune("Front washes out", { end: "both" });

  expect(changeSummaries).toEqual(["shock airPressure increase"]);
});

it("proposes nothing for a hardtail's rear symptom", async () => {
  const records = buildCatalogBike(buildFork());

  const { result, conclusion } = await runRuleBasedTune("the rear bucks me", { records });

  expect(result).toEqual([]);
  expect(conclusion.text).toContain("suspension this bike doesn’t have");
});
