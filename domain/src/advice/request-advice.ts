import { TEXT_LIMITS, type Change, type TuneConclusion } from "../records/index.ts";
import type { BlockedChange } from "../setup/index.ts";
import { sanitizeProse, truncateText } from "./advice-text.ts";
import {
  countQuestions,
  MAX_QUESTION_COUNT,
  NOT_SURE_REPLY,
  type Advice,
  type AdviceContext,
  type AdviceModel,
} from "./model.ts";
import { listExcludedChanges } from "./rules/rule-based-model.ts";
import { validateProposal } from "./validate-proposal.ts";

type Question = Extract<Advice, { kind: "question" }>;

export type ValidatedAdvice =
  Question | { kind: "proposal"; result: Change[]; conclusion: TuneConclusion };

interface Rejection {
  kind: "rejection";
  reason: string;
  blockingChanges: BlockedChange[];
}

/** The longest list is the rules' list of symptoms. */
const MAX_QUICK_REPLY_COUNT = 20;

/** The conclusion's text when the model's is empty or its proposal was rejected twice. */
const DEFAULT_TEXTS: Record<TuneConclusion["kind"], string> = {
  changes: "Ride a section you know well and compare it with before.",
  service: "This sounds like a fault, not a setting. Have a suspension mechanic look at it.",
  none: "There’s no safe change left to suggest for this. Check your sag and tyre pressures, and whether a service is due. If those are fine, ask a suspension tuner about the damper’s tune.",
};

function createRejection(reason: string, blockingChanges: BlockedChange[] = []): Rejection {
  return { kind: "rejection", reason, blockingChanges };
}

function validateQuestion(context: AdviceContext, question: Question): Question | Rejection {
  if (countQuestions(context.messages) >= MAX_QUESTION_COUNT)
    return createRejection(
      `The limit of ${MAX_QUESTION_COUNT} questions is reached. Conclude without another question.`,
    );
  const text = truncateText(question.text, TEXT_LIMITS.message);
  if (text === "") return createRejection("The question's text is empty.");

  const quickReplies = question.quickReplies
    .map((reply) => truncateText(reply, TEXT_LIMITS.name))
    .filter((reply) => reply !== "" && !/^(i.m )?not sure\W*$/i.test(reply));
  return {
    kind: "question",
    questionId: question.questionId && truncateText(question.questionId, TEXT_LIMITS.name),
    text,
    quickReplies: [...[...new Set(quickReplies)].slice(0, MAX_QUICK_REPLY_COUNT), NOT_SURE_REPLY],
  };
}

function describeRejectedChanges(blockingChanges: readonly BlockedChange[]): string {
  if (blockingChanges.length === 0)
    return "No change was valid. Each must name an existing adjuster and a value within its range that differs from the current value.";
  const descriptions = blockingChanges.map(
    ({ component, adjuster, from, to }) => `${component.kind} ${adjuster.name} ${from} to ${to}`,
  );
  return `The proposal repeats a blocked change (${descriptions.join("; ")}). Propose a different adjuster or direction.`;
}

function buildProposal(
  context: AdviceContext,
  result: Change[],
  conclusion: Pick<TuneConclusion, "kind"> & Partial<TuneConclusion>,
  blockingChanges: readonly BlockedChange[],
): ValidatedAdvice {
  // A model that respects the blocked changes never proposes one, so the rules say which it omitted.
  const excludedChanges =
    conclusion.kind === "service" ? [] : [...blockingChanges, ...listExcludedChanges(context)];
  return {
    kind: "proposal",
    result,
    conclusion: {
      kind: conclusion.kind,
      text: sanitizeProse(conclusion.text ?? "") || DEFAULT_TEXTS[conclusion.kind],
      tradeOff: sanitizeProse(conclusion.tradeOff ?? "") || null,
      componentId: context.components.find(({ id }) => id === conclusion.componentId)?.id ?? null,
      excludedChanges: [...new Set(excludedChanges)].map(({ component, adjuster, setupId }) => ({
        componentId: component.id,
        adjuster: adjuster.name,
        setupId,
      })),
    },
  };
}

/** A first reply is rejected for any blocked change. A repeated reply keeps its permitted changes. */
function validateAdvice(
  context: AdviceContext,
  advice: Advice,
  earlierRejection?: Rejection,
): ValidatedAdvice | Rejection {
  const earlierBlockingChanges = earlierRejection?.blockingChanges ?? [];
  if (advice.kind === "question") return validateQuestion(context, advice);
  if (advice.kind !== "changes") return buildProposal(context, [], advice, earlierBlockingChanges);

  const proposal = validateProposal(context, advice.changes);
  const blockingChanges = [...earlierBlockingChanges, ...proposal.blockingChanges];
  if (proposal.changes.length === 0 || (blockingChanges.length > 0 && !earlierRejection))
    return createRejection(describeRejectedChanges(blockingChanges), blockingChanges);
  const conclusion = { ...advice, text: advice.expectedFeel };
  return buildProposal(context, proposal.changes, conclusion, blockingChanges);
}

/**
 * Asks `model` and validates its reply. A rejected reply is requested once more under the same
 * `signal`. Throws when the model fails, or when its second reply is an invalid question.
 */
export async function requestAdvice(
  model: AdviceModel,
  context: AdviceContext,
  signal: AbortSignal,
): Promise<ValidatedAdvice> {
  const firstResult = validateAdvice(context, await model.advise(context, { signal }));
  if (firstResult.kind !== "rejection") return firstResult;

  const advice = await model.advise(context, { signal, rejectionReason: firstResult.reason });
  const secondResult = validateAdvice(context, advice, firstResult);
  if (secondResult.kind !== "rejection") return secondResult;
  if (advice.kind === "question")
    throw new Error(`The model's repeated reply was an invalid question: ${secondResult.reason}`);
  return buildProposal(context, [], { kind: "none" }, secondResult.blockingChanges);
}
