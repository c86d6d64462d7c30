import { calculateBaseline } from "../../baseline/index.ts";
import { isSameAdjuster, type BlockedChange } from "../../setup/index.ts";
import type { Advice, AdviceContext, AdviceModel, ProposedChange } from "../model.ts";
import { buildConclusion, findServiceRecommendation, toProposedChange } from "./conclusion.ts";
import { buildDiagnosis } from "./diagnosis.ts";
import { findNextQuestion } from "./next-question.ts";
import { listRatedTrials, rankChanges, type RankedChange, type RatedTrial } from "./ranking.ts";
import { readConversation } from "./read-conversation.ts";
import { listSkippedChanges } from "./selection.ts";
import type { Observation } from "./types.ts";

interface ContextAnalysis {
  observations: Observation[];
  trials: RatedTrial[];
}

/** Matching phrases is the slow step, and one request passes its context to several functions here. */
const analysisCache = new WeakMap<AdviceContext, ContextAnalysis>();

function analyzeContext(context: AdviceContext): ContextAnalysis {
  const analysis = analysisCache.get(context) ?? {
    observations: readConversation(context),
    trials: listRatedTrials(context),
  };
  analysisCache.set(context, analysis);
  return analysis;
}

function buildAdvice(context: AdviceContext): Advice {
  const { observations, trials } = analyzeContext(context);
  const question = findNextQuestion(context, observations, trials);
  if (!question) return buildConclusion(context, observations, trials);
  return {
    kind: "question",
    questionId: question.id,
    text: question.text,
    quickReplies: question.answers.map(({ label }) => label),
  };
}

function rankConversationChanges(context: AdviceContext): RankedChange[][] {
  const { observations, trials } = analyzeContext(context);
  return rankChanges(context, buildDiagnosis(context, observations), trials);
}

/** Lists the permitted changes for the conversation so far, best first, one for each adjuster. */
export function listCandidateChanges(context: AdviceContext): ProposedChange[] {
  return rankConversationChanges(context)
    .flat()
    .filter(({ blockingChange }) => !blockingChange)
    .map(toProposedChange)
    .filter(
      (change, index, changes) =>
        changes.findIndex((other) => isSameAdjuster(other, change)) === index,
    );
}

/** Returns the service recommendation that the rules would give for the conversation so far. */
export function findSuspectedFault(context: AdviceContext): string | undefined {
  return findServiceRecommendation(context, analyzeContext(context).observations)?.text;
}

/** Lists the blocked changes that the rules would otherwise have proposed. */
export function listExcludedChanges(context: AdviceContext): BlockedChange[] {
  if (context.blockedChanges.length === 0) return [];
  return listSkippedChanges(rankConversationChanges(context));
}

export const ruleBasedAdviceModel: AdviceModel = {
  source: "rules",
  advise: (context) => Promise.resolve(buildAdvice(context)),
  generateBaseline: (context) =>
    Promise.resolve(calculateBaseline(context).flatMap(({ values }) => values)),
};
