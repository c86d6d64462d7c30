import { runEvaluation } from "./evaluation/command-line";
import { selectAdviceModel } from "./evaluation/select-advice-model";
import { tuneCaseSchema } from "./evaluation/tune/case-schema";
import { evaluateTuneCase } from "./evaluation/tune/evaluate-case";
import { printScores } from "./evaluation/tune/scores";

runEvaluation({
  command: "eval:tune",
  caseSchema: tuneCaseSchema,
  evaluateCase: (tuneCase) => evaluateTuneCase(selectAdviceModel(), tuneCase),
  printScores,
});
