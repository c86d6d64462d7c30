import { describe, expect, it } from "vitest";

import { buildUser, FORK_ID } from "@/test/builders/records";
import {
  applyPatches,
  buildBikeOnTrial,
  NEW_FORK_ID,
  PATCH_CONTEXT,
} from "@/test/builders/setup-history";
import { buildAdjuster, buildBikeWithBaseline, buildFork } from "@/test/builders/suspension";

import { findInstalledComponent, type BikeRecords } from "../records/index.ts";
import { findCurrentSetup, findSetupValue, listBlockedChanges } from "../setup/index.ts";
import {
  buildCorrectComponentPatches,
  buildInstallComponentPatches,
  buildRemoveComponentPatches,
  listMissingKinds,
  type ComponentFields,
} from "./index.ts";

const NOW = PATCH_CONTEXT.now.toISOString();

function installFork({ isOriginal }: { isOriginal: boolean }): BikeRecords {
  const records = buildBikeWithBaseline();
  const service = { excludedTasks: [], lastServiceDate: null, priorHours: 0 };
  const component = { id: NEW_FORK_ID, fields: buildFork({ model: "38" }), service, isOriginal };
  return applyPatches(records, buildInstallComponentPatches(records, component, PATCH_CONTEXT));
}

function correctFork(records: BikeRecords, fields: Partial<ComponentFields>): BikeRecords {
  const correction = { original: buildFork(), fields: buildFork(fields) };
  return applyPatches(
    records,
    buildCorrectComponentPatches(records, buildUser(), correction, PATCH_CONTEXT),
  );
}

function findForkValue(records: BikeRecords, adjusterName: string): number | undefined {
  return findSetupValue(findCurrentSetup(records)?.values ?? [], FORK_ID, adjusterName);
}

describe("buildInstallComponentPatches", () => {
  it("retires the old fork at the instant that it installs the new one", () => {
    const { components } = installFork({ isOriginal: false });

    expect(components.filter(({ kind }) => kind === "fork")).toMatchObject([
      { id: FORK_ID, removedAt: NOW },
      { id: NEW_FORK_ID, model: "38", installedAt: NOW, removedAt: null },
    ]);
  });

  it("creates service items for the new fork", () => {
    const { serviceItems } = installFork({ isOriginal: false });

    expect(serviceItems.map(({ componentId }) => componentId)).toContain(NEW_FORK_ID);
  });

  it("leaves installedAt null when isOriginal is true", () => {
    const { components } = installFork({ isOriginal: true });

    expect(findInstalledComponent(components, "fork")).toMatchObject({
      id: NEW_FORK_ID,
      installedAt: null,
    });
  });
});

it("keeps the record of a removed shock and lists its kind as missing", () => {
  const records = buildBikeWithBaseline();

  const { components } = applyPatches(
    records,
    buildRemoveComponentPatches(records, "shock", PATCH_CONTEXT),
  );

  expect(components).toHaveLength(2);
  expect(listMissingKinds(components)).toEqual(["shock", "dropper", "brakes", "drivetrain"]);
});

describe("buildCorrectComponentPatches", () => {
  const centerZeroHsc = buildAdjuster({
    name: "HSC",
    role: "hsc",
    direction: "from center",
    min: -4,
    max: 4,
  });

  it("creates no setup while the current values fit", () => {
    const records = correctFork(buildBikeWithBaseline(), { travelMm: 150 });

    expect(findInstalledComponent(records.components, "fork")?.travelMm).toBe(150);
    expect(records.setups).toHaveLength(1);
  });

  it("clamps a value of 10 to a corrected max of 8", () => {
    const records = correctFork(buildBikeWithBaseline(), {
      adjusters: [buildAdjuster({ max: 8 })],
    });

    expect(findForkValue(records, "LSC")).toBe(8);
  });

  it("converts 5 from closed to -1 on a dial corrected to 4 either side of center", () => {
    const records = correctFork(buildBikeWithBaseline(), { adjusters: [centerZeroHsc] });

    expect(findForkValue(records, "HSC")).toBe(-1);
  });

  it("keeps a blocked change while its scale is unchanged", () => {
    const records = correctFork(buildBikeOnTrial({ outcome: "worse" }), { travelMm: 150 });

    expect(listBlockedChanges(records)).toMatchObject([{ from: 5, to: 7 }]);
  });
});
