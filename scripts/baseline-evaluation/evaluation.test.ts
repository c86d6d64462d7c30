import { ruleBasedAdviceModel } from "@detent/domain/advice";
import { expect, it } from "vitest";

import { baselineCaseSchema, evaluateBaselineCase } from "./evaluate-case";
import sampleCases from "./sample-cases.json";
import { calculateScores } from "./scores";

const UNLABELED_CASE = {
  id: "a",
  brand: "Fox",
  model: "36 Factory",
  year: 2023,
  travelMm: 160,
  riderWeightKg: 80,
};

function evaluateInput(input: unknown) {
  return evaluateBaselineCase(ruleBasedAdviceModel, baselineCaseSchema.validateSync(input));
}

it("evaluates a case without style or expectedPsi", async () => {
  expect(await evaluateInput(UNLABELED_CASE)).toEqual({
    id: "a",
    pressurePsi: 86,
    isEstimate: false,
  });
});

it("returns no pressure for a coil fork", async () => {
  const output = await evaluateInput({
    ...UNLABELED_CASE,
    brand: "Marzocchi",
    model: "Bomber Z1 Coil",
  });

  expect(output).toEqual({ id: "a", pressurePsi: null, isEstimate: true });
});

it.each([
  ["riderWeightKg", "heavy"],
  ["riderWeightKg", undefined],
  ["travelMm", 1600],
  ["style", "gravel"],
])("names %s when it is %s", (field, value) => {
  expect(() => baselineCaseSchema.validateSync({ ...UNLABELED_CASE, [field]: value })).toThrow(
    field,
  );
});

it.each(sampleCases)("returns expectedPsi within 1 psi for $id", async (sampleCase) => {
  const { pressurePsi } = await evaluateInput(sampleCase);

  expect(Math.abs((pressurePsi ?? 0) - sampleCase.expectedPsi)).toBeLessThanOrEqual(1);
});

it("scores charts and estimates separately and skips unlabeled cases", () => {
  const scores = calculateScores([
    { evaluationCase: { expectedPsi: 100 }, output: { pressurePsi: 105, isEstimate: false } },
    { evaluationCase: { expectedPsi: 100 }, output: { pressurePsi: 91, isEstimate: false } },
    { evaluationCase: { expectedPsi: null }, output: { pressurePsi: 80, isEstimate: true } },
  ]);

  expect(scores).toEqual({
    chart: { cases: 2, labelled: 2, "within 5 %": 1, "mean error %": 7, "max error %": 9 },
    estimate: { cases: 1, labelled: 0, "within 5 %": 0, "mean error %": null, "max error %": null },
  });
});
