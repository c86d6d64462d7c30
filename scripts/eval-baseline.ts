import { baselineCaseSchema, evaluateBaselineCase } from "./baseline-evaluation/evaluate-case";
import { calculateScores } from "./baseline-evaluation/scores";
import { runEvaluation } from "./evaluation/command-line";
import { selectAdviceModel } from "./evaluation/select-advice-model";

runEvaluation({
  command: "eval:baseline",
  caseSchema: baselineCaseSchema,
  evaluateCase: (baselineCase) => evaluateBaselineCase(selectAdviceModel(), baselineCase),
  printScores: (results) => console.table(calculateScores(results)),
});
