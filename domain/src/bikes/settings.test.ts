import { expect, it } from "vitest";

import { buildUser, FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { applyPatches, getSetup, PATCH_CONTEXT } from "@/test/builders/setup-history";
import {
  buildAdjuster,
  buildBikeWithBaseline,
  buildFork,
  buildSetupValues,
  buildShock,
} from "@/test/builders/suspension";

import type { Adjuster, BikeRecords } from "../records/index.ts";
import { diffSetupFromParent, findCurrentSetup } from "../setup/index.ts";
import { buildApplySettingsPatches, listEditableSettings } from "./index.ts";

function applyForkSetting(records: BikeRecords, adjuster: Adjuster, value: number): BikeRecords {
  const settings = [{ componentId: FORK_ID, adjuster, value }];
  return applyPatches(
    records,
    buildApplySettingsPatches(records, "manual", settings, PATCH_CONTEXT),
  );
}

it("applies a manual child that differs only in the edited value", () => {
  const records = applyForkSetting(buildBikeWithBaseline(), buildAdjuster(), 12);

  expect(findCurrentSetup(records)?.source).toBe("manual");
  expect(diffSetupFromParent(records, getSetup(records, 1))).toMatchObject([
    { adjuster: { name: "LSC" }, from: 10, to: 12 },
  ]);
});

it("stores a corrected range without a setup when the value is unchanged", () => {
  const adjuster = buildAdjuster({ max: 22 });

  const records = applyForkSetting(buildBikeWithBaseline(), adjuster, 10);

  expect(records.components.find(({ id }) => id === FORK_ID)?.adjusters).toContainEqual(adjuster);
  expect(records.setups).toHaveLength(1);
});

it("omits the values of a removed component from the child", () => {
  const components = [buildFork(), buildShock({ removedAt: "2026-02-01T00:00:00.000Z" })];

  const records = applyForkSetting(buildBikeWithBaseline({ components }), buildAdjuster(), 12);

  expect(getSetup(records, 1).values.map(({ componentId }) => componentId)).not.toContain(SHOCK_ID);
});

it("fills the editable settings that have no value from the baseline", () => {
  const values = buildSetupValues(FORK_ID, { LSC: 3 });

  const settings = listEditableSettings(buildFork(), values, buildUser({ riderWeightKg: 80 }));

  expect(Object.fromEntries(settings.map(({ adjuster, value }) => [adjuster.name, value]))).toEqual(
    {
      "Air pressure": 86,
      "Volume spacers": 1,
      LSC: 3,
      HSC: 5,
      LSR: 6,
      HSR: 5,
    },
  );
});
