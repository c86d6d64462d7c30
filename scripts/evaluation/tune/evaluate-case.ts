import { getChangeDirection } from "@detent/domain/adjusters";
import {
  buildAdviceContext,
  countQuestions,
  requestAdvice,
  type AdviceModel,
} from "@detent/domain/advice";
import { ADVICE_TIMEOUT_MS } from "@detent/domain/api";
import type { Change, Component, TuneConclusion, TuneMessage } from "@detent/domain/records";
import { resolveChange } from "@detent/domain/setup";

import { buildCaseBike } from "./case-bike";
import { buildCaseReply } from "./case-replies";
import { CASE_ADJUSTER_NAMES, type CaseChange, type TuneCaseInput } from "./case-schema";

export interface TuneCaseOutput {
  id: string;
  questionCount: number;
  kind: TuneConclusion["kind"];
  changes: CaseChange[];
}

const TYPICAL_RIDER_WEIGHT_KG = 80;

function toCaseChanges(components: readonly Component[], changes: readonly Change[]): CaseChange[] {
  return changes
    .flatMap((change) => resolveChange(components, change) ?? [])
    .map(({ component, adjuster, from, to }) => ({
      end: component.kind,
      adjuster: CASE_ADJUSTER_NAMES[adjuster.role],
      direction: getChangeDirection(adjuster, from, to),
    }));
}

/** Runs one case through the production pipeline, answering each question from the case's facts. */
export async function evaluateTuneCase(
  model: AdviceModel,
  tuneCase: TuneCaseInput,
): Promise<TuneCaseOutput> {
  const now = new Date();
  const user = {
    riderWeightKg: tuneCase.riderWeightKg ?? TYPICAL_RIDER_WEIGHT_KG,
    style: "trail",
  } as const;
  const records = buildCaseBike(tuneCase, user.riderWeightKg);
  const symptomMessage: TuneMessage = {
    role: "user",
    text: tuneCase.riderText,
    at: now.toISOString(),
    questionId: null,
    quickReplies: [],
  };
  const messages = [symptomMessage];

  // requestAdvice throws on a fourth question, which bounds the loop.
  for (;;) {
    const context = buildAdviceContext({
      user,
      records,
      end: tuneCase.end ?? "both",
      messages,
      now,
    });
    const advice = await requestAdvice(model, context, AbortSignal.timeout(ADVICE_TIMEOUT_MS));
    if (advice.kind === "proposal")
      return {
        id: tuneCase.id,
        questionCount: countQuestions(messages),
        kind: advice.conclusion.kind,
        changes: toCaseChanges(records.components, advice.result),
      };

    const { text, questionId, quickReplies } = advice;
    messages.push(
      { ...symptomMessage, role: "assistant", text, questionId, quickReplies },
      { ...symptomMessage, text: buildCaseReply(tuneCase, advice) },
    );
  }
}
