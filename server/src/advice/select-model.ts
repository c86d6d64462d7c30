import { ruleBasedAdviceModel, type AdviceModel } from "@detent/domain/advice";
import { ApiError } from "@detent/domain/api";
import type { User } from "@detent/domain/records";

/** Throws `consent_required` when there is a language model and the user has not been asked. */
export function selectAdviceModel(
  languageModel: AdviceModel | null,
  { aiConsent }: Pick<User, "aiConsent">,
): AdviceModel {
  if (languageModel === null || aiConsent === "declined") return ruleBasedAdviceModel;
  if (aiConsent === "granted") return languageModel;
  throw new ApiError("consent_required", "aiConsent must be granted or declined, received null");
}
