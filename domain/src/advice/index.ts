export * from "./context.ts";
export * from "./model.ts";
export * from "./request-advice.ts";
export {
  findSuspectedFault,
  listCandidateChanges,
  ruleBasedAdviceModel,
} from "./rules/rule-based-model.ts";
