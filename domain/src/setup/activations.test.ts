import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { buildActivation, buildBike, buildSetup } from "@/test/builders/records";

import { buildActivationPatch, calculateSetupStatus, findSetupAt } from "./index.ts";

const baseline = buildSetup({ createdAt: "2026-05-01T00:00:00.000Z" });
const tune = buildSetup({ source: "tune", createdAt: "2026-05-02T00:00:00.000Z" });
const appliedActivations = [buildActivation(baseline), buildActivation(tune)];
const revert = buildActivation(baseline, {
  reason: "revert",
  activatedAt: "2026-05-03T00:00:00.000Z",
});
const restore = { ...revert, reason: "restore" as const };

describe("findSetupAt", () => {
  const history = { setups: [baseline, tune], setupActivations: [revert, ...appliedActivations] };

  it("returns undefined before the first activation", () => {
    expect(findSetupAt(history, "2026-04-30T23:59:59.999Z")).toBeUndefined();
  });

  it("returns a setup from the instant of its activation", () => {
    expect(findSetupAt(history, tune.createdAt)).toBe(tune);
  });

  it("returns the earlier setup after a revert", () => {
    expect(findSetupAt(history, "2026-05-04T00:00:00.000Z")).toBe(baseline);
  });
});

describe("calculateSetupStatus", () => {
  it.each([
    [null, "trial"],
    ["same", "trial"],
    ["worse", "trial"],
    ["better", "kept"],
  ] as const)("gives an applied tune with outcome %s the status %s", (outcome, expectedStatus) => {
    expect(calculateSetupStatus({ ...tune, outcome }, appliedActivations)).toBe(expectedStatus);
  });

  it("marks the parent of a trial superseded", () => {
    expect(calculateSetupStatus(baseline, appliedActivations)).toBe("superseded");
  });

  it("marks a trial reverted after a revert", () => {
    expect(calculateSetupStatus(tune, [...appliedActivations, revert])).toBe("reverted");
  });

  it("marks the parent active after a revert", () => {
    expect(calculateSetupStatus(baseline, [...appliedActivations, revert])).toBe("active");
  });

  it("leaves a tune rated better kept after another setup is restored", () => {
    const keptTune = { ...tune, outcome: "better" as const };

    expect(calculateSetupStatus(keptTune, [...appliedActivations, restore])).toBe("kept");
  });

  it("marks a restored tune active and not trial", () => {
    const activations = [...appliedActivations, { ...restore, setupId: tune.id }];

    expect(calculateSetupStatus(tune, activations)).toBe("active");
  });
});

describe("buildActivationPatch", () => {
  it("stamps activatedAt after the latest activation on a slow clock", () => {
    const records = { bike: buildBike(), setupActivations: appliedActivations };
    const context = { now: new Date("2026-01-01T00:00:00.000Z"), createId: randomUUID };

    const patch = buildActivationPatch(
      records,
      { setupId: baseline.id, reason: "revert" },
      context,
    );

    expect(patch).toMatchObject({ fields: { activatedAt: "2026-05-02T00:00:00.001Z" } });
  });
});
