import { ruleBasedAdviceModel, type AdviceModel } from "@detent/domain/advice";

import { loadLanguageModel } from "@/server/src/advice/load-language-model";

/** Returns the language model that the environment configures, or else the rule-based model. */
export function selectAdviceModel(): AdviceModel {
  return loadLanguageModel(process.env) ?? ruleBasedAdviceModel;
}
