import type { BaselineCase, BaselineOutput } from "./evaluate-case";

interface BaselineResult {
  evaluationCase: Pick<BaselineCase, "expectedPsi">;
  output: Pick<BaselineOutput, "pressurePsi" | "isEstimate">;
}

const TOLERANCE_PERCENT = 5;

/** Returns no error for an unlabelled case. A missing pressure is an error of 100 %. */
function listErrorsPercent(results: BaselineResult[]): number[] {
  return results.flatMap(({ evaluationCase: { expectedPsi }, output: { pressurePsi } }) =>
    expectedPsi === null ? [] : (Math.abs((pressurePsi ?? 0) - expectedPsi) * 100) / expectedPsi,
  );
}

function calculateScoreRow(results: BaselineResult[]) {
  const errors = listErrorsPercent(results);
  const meanError = errors.reduce((sum, error) => sum + error, 0) / errors.length;
  return {
    cases: results.length,
    labelled: errors.length,
    "within 5 %": errors.filter((error) => error <= TOLERANCE_PERCENT).length,
    "mean error %": errors.length > 0 ? Number(meanError.toFixed(1)) : null,
    "max error %": errors.length > 0 ? Number(Math.max(...errors).toFixed(1)) : null,
  };
}

export function calculateScores(results: BaselineResult[]) {
  return {
    chart: calculateScoreRow(results.filter(({ output }) => !output.isEstimate)),
    estimate: calculateScoreRow(results.filter(({ output }) => output.isEstimate)),
  };
}
