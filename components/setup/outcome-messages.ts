import type { Outcome } from "@detent/domain/records";

/** What each outcome does to the open trial. */
export const OUTCOME_MESSAGES: Record<Outcome, string> = {
  better: "The tune is kept as your setup.",
  same: "The tune stays on trial for another ride.",
  worse: "Detent won’t suggest this change again.",
};
