import type { Advice, AdviceContext, ProposedChange } from "../model.ts";
import { CHANGE_TYPES } from "./change-types.ts";
import { buildDiagnosis, type Diagnosis } from "./diagnosis.ts";
import { FAULTS } from "./faults/index.ts";
import {
  collectConditions,
  findComponent,
  getSelectedEnd,
  hasAny,
  hasAnyCombination,
} from "./observations.ts";
import { rankChanges, type RankedChange, type RatedTrial } from "./ranking.ts";
import { selectChanges } from "./selection.ts";
import type { Observation } from "./types.ts";

export type Conclusion = Exclude<Advice, { kind: "question" }>;

const NO_CHANGE_TEXTS = {
  tires:
    "Start with the tyres, not the suspension. Too hard and they skip; too soft and they squirm. Go back to your usual pressures, or change them a little at a time, and ride it again.",
  unknownSymptom:
    "I can’t tell what to change from that, and a guess could make it worse. Check your sag and tyre pressures, then ride a section you know and note where it feels wrong and how far the O-ring moves.",
  missingComponent:
    "That comes from suspension this bike doesn’t have, so there’s no dial for it. Tyre pressure and staying loose on the bike make the biggest difference.",
  noCandidate:
    "Every change that would help is at its limit, rode worse before, or isn’t on this damper. Check your sag and tyre pressures, and whether a service is due. If those are fine, ask a suspension tuner about the damper’s tune.",
};

const INFERENCE_NOTE = "I’ve gone by a few clues in what you said, so treat this one as a test.";

export function toProposedChange({ adjustment }: RankedChange): ProposedChange {
  const { component, adjuster, to, reason } = adjustment;
  return { componentId: component.id, adjuster: adjuster.name, to, reason };
}

export function findServiceRecommendation(
  context: AdviceContext,
  observations: readonly Observation[],
): Extract<Advice, { kind: "service" }> | undefined {
  const conditions = collectConditions(observations, null);
  const fault = FAULTS.find(
    ({ id, impliedBy, unless }) =>
      (conditions.has(id) || hasAnyCombination(conditions, impliedBy)) &&
      !hasAny(conditions, unless),
  );
  if (!fault) return undefined;

  const end = observations.find(({ id }) => id === fault.id)?.end ?? getSelectedEnd(context);
  const component = end === "both" ? undefined : findComponent(context, end);
  return { kind: "service", componentId: component?.id ?? null, text: fault.recommendation };
}

function buildNoChangeConclusion(
  context: AdviceContext,
  { symptoms }: Diagnosis,
  hasBlockedCandidate: boolean,
): Conclusion {
  if (symptoms.length === 0) return { kind: "none", text: NO_CHANGE_TEXTS.unknownSymptom };
  for (const { symptom, ends } of symptoms) {
    const [component] = ends.flatMap((end) => findComponent(context, end) ?? []);
    if (!component) continue;
    if (symptom.recommendationAtLimit && !hasBlockedCandidate)
      return { kind: "service", componentId: component.id, text: symptom.recommendationAtLimit };
    return { kind: "none", text: NO_CHANGE_TEXTS.noCandidate };
  }
  return { kind: "none", text: NO_CHANGE_TEXTS.missingComponent };
}

function joinUniqueSentences(sentences: readonly string[]): string {
  return [...new Set(sentences)].join(" ");
}

/** Returns the advice that `observations` support without a further question: faults, tyres, then settings. */
export function buildConclusion(
  context: AdviceContext,
  observations: readonly Observation[],
  trials: readonly RatedTrial[],
): Conclusion {
  const serviceRecommendation = findServiceRecommendation(context, observations);
  if (serviceRecommendation) return serviceRecommendation;
  if (collectConditions(observations, null).has("tiresSuspected"))
    return { kind: "none", text: NO_CHANGE_TEXTS.tires };

  const diagnosis = buildDiagnosis(context, observations);
  const rankings = rankChanges(context, diagnosis, trials);
  const changes = selectChanges(rankings);
  if (changes.length === 0)
    return buildNoChangeConclusion(context, diagnosis, rankings.flat().length > 0);

  const expectedFeels = changes.map(({ symptom }) => symptom.expectedFeel);
  return {
    kind: "changes",
    changes: changes.map(toProposedChange),
    expectedFeel: joinUniqueSentences(
      diagnosis.isRecognized ? expectedFeels : [INFERENCE_NOTE, ...expectedFeels],
    ),
    tradeOff: joinUniqueSentences(
      changes.map(({ candidate }) => CHANGE_TYPES[candidate.type].tradeOff),
    ),
  };
}
