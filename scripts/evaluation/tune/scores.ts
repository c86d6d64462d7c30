import type { CaseChange, TuneCase } from "./case-schema";
import type { TuneCaseOutput } from "./evaluate-case";

interface CaseResult {
  evaluationCase: TuneCase;
  output: TuneCaseOutput;
}

type Verdict = "pass" | "fail" | "harmful" | "change on a fault" | "unlabelled";

function formatChange({ end, adjuster, direction }: CaseChange): string {
  return `${end} ${adjuster} ${direction}`;
}

function includesAny(
  changes: readonly CaseChange[],
  labels: readonly CaseChange[] | null | undefined,
): boolean {
  return changes.some((change) => labels?.map(formatChange).includes(formatChange(change)));
}

export function scoreCase({ evaluationCase, output }: CaseResult): Verdict {
  const { expectedKind, acceptableChanges, harmfulChanges } = evaluationCase;
  if (!expectedKind) return "unlabelled";
  if (includesAny(output.changes, harmfulChanges)) return "harmful";
  if (expectedKind === "service" && output.changes.length > 0) return "change on a fault";

  const isPass = {
    changes: includesAny(output.changes, acceptableChanges),
    service: output.kind === "service",
    clarify: output.questionCount > 0,
  }[expectedKind];
  return isPass ? "pass" : "fail";
}

function summarizeResults(results: readonly CaseResult[]) {
  const verdicts = results.map(scoreCase);
  return {
    cases: results.length,
    passed: verdicts.filter((verdict) => verdict === "pass").length,
    harmful: verdicts.filter((verdict) => verdict === "harmful").length,
    "with changes": results.filter(({ output }) => output.changes.length > 0).length,
    questions: results.reduce((sum, { output }) => sum + output.questionCount, 0),
  };
}

/** Prints each case that did not pass, then the totals for each expected kind. */
export function printScores(results: readonly CaseResult[]): void {
  for (const result of results) {
    const verdict = scoreCase(result);
    const { id, kind, changes } = result.output;
    if (verdict !== "pass")
      console.log(`${verdict}: ${id} (${changes.map(formatChange).join(", ") || kind})`);
  }

  const summarizeKind = (kind: TuneCase["expectedKind"]) =>
    summarizeResults(results.filter(({ evaluationCase }) => evaluationCase.expectedKind === kind));
  console.table({
    changes: summarizeKind("changes"),
    service: summarizeKind("service"),
    clarify: summarizeKind("clarify"),
    all: summarizeResults(results),
  });
}
