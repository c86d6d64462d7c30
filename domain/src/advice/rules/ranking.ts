import type { Adjustment } from "../../adjusters/index.ts";
import type { SuspensionKind } from "../../records/index.ts";
import { findBlockingChange, type BlockedChange } from "../../setup/index.ts";
import type { AdviceContext, SetupSummary } from "../model.ts";
import {
  buildAdjustment,
  buildSecondChamberAdjustment,
  type ExplainedAdjustment,
} from "./adjustments.ts";
import { CHANGE_TYPES } from "./change-types.ts";
import { buildDiagnosis, type Diagnosis } from "./diagnosis.ts";
import { findComponent, hasAny, listSelectedEnds } from "./observations.ts";
import { readText } from "./read-conversation.ts";
import type { ObservationId } from "./observation-ids.ts";
import type { CandidateChange, Symptom } from "./types.ts";

/** A candidate change as it applies to one component. */
export interface RankedChange {
  symptom: Symptom;
  candidate: CandidateChange;
  adjustment: ExplainedAdjustment;
  companion: ExplainedAdjustment | undefined;
  blockingChange: BlockedChange | undefined;
}

/** A recent setup rated better or same, with the symptoms that its tune was about. */
export interface RatedTrial extends Pick<SetupSummary, "adjustments" | "outcome"> {
  symptoms: Symptom[];
}

const HISTORY_RANKS = {
  sagCorrection: -2,
  helped: -1,
  untried: 0,
  noEffect: 1,
  undoesImprovement: 1,
};

export function listRatedTrials(context: AdviceContext): RatedTrial[] {
  return context.recentSetups
    .filter(({ outcome }) => outcome === "better" || outcome === "same")
    .map(({ adjustments, outcome, symptom: symptomText }) => {
      const { symptoms } = buildDiagnosis(context, readText(context, symptomText ?? ""));
      return { adjustments, outcome, symptoms: symptoms.map(({ symptom }) => symptom) };
    });
}

function isApplicable(
  { type, when, unless }: CandidateChange,
  conditions: ReadonlySet<ObservationId>,
): boolean {
  if (hasAny(conditions, unless)) return false;
  return when
    ? hasAny(conditions, when)
    : !hasAny(conditions, CHANGE_TYPES[type].contraindications);
}

function applyCandidate(
  context: AdviceContext,
  candidate: CandidateChange,
  end: SuspensionKind,
  conditions: ReadonlySet<ObservationId>,
): Omit<RankedChange, "symptom"> | undefined {
  const component = findComponent(context, end);
  if (!component || !isApplicable(candidate, conditions)) return undefined;
  const adjustment = buildAdjustment(context, component, candidate);
  if (!adjustment) return undefined;
  const opensLoneCompressionDial =
    candidate.type === "lessHsc" && adjustment.adjuster.role === "lsc";
  if (opensLoneCompressionDial && hasAny(conditions, CHANGE_TYPES.lessLsc.contraindications))
    return undefined;

  const companion =
    buildSecondChamberAdjustment(context, adjustment) ??
    (candidate.companion &&
      applyCandidate(context, candidate.companion, end, conditions)?.adjustment);
  const isCompanionBlocked = companion && findBlockingChange(context.blockedChanges, companion);
  return {
    candidate,
    adjustment,
    companion: isCompanionBlocked ? undefined : companion,
    blockingChange: findBlockingChange(context.blockedChanges, adjustment),
  };
}

function isSameTarget(left: Adjustment, right: Adjustment): boolean {
  return left.component.id === right.component.id && left.adjuster.name === right.adjuster.name;
}

/** Classifies `change` by the latest rated trial of the same adjuster. `trials` is newest first. */
function classifyByHistory(
  { symptom, candidate, adjustment }: RankedChange,
  trials: readonly RatedTrial[],
): keyof typeof HISTORY_RANKS {
  for (const trial of trials) {
    const earlier = trial.adjustments.find((other) => isSameTarget(other, adjustment));
    if (!earlier) continue;
    const isSameDirection = earlier.to > earlier.from === adjustment.to > adjustment.from;
    if (isSameDirection && trial.symptoms.includes(symptom))
      return trial.outcome === "better" ? "helped" : "noEffect";
    // A trial has no symptoms when they were inferred from the answers.
    if (isSameDirection && trial.symptoms.length === 0 && trial.outcome === "same")
      return "noEffect";
    if (!isSameDirection && trial.outcome === "better") return "undoesImprovement";
  }
  return candidate.stepSize === "maximum" ? "sagCorrection" : "untried";
}

function addHistoryNote(change: RankedChange): RankedChange {
  const reason = `${change.adjustment.reason} A step this way helped last time.`;
  return { ...change, adjustment: { ...change.adjustment, reason } };
}

/** Returns one list for each diagnosed symptom, best change first, blocked changes included. */
export function rankChanges(
  context: AdviceContext,
  diagnosis: Diagnosis,
  trials: readonly RatedTrial[],
): RankedChange[][] {
  const selectedEnds = listSelectedEnds(context);
  return diagnosis.symptoms.map(({ symptom, ends }) =>
    symptom.candidates
      .flatMap((candidate) =>
        (candidate.end ? selectedEnds.filter((end) => end === candidate.end) : ends).flatMap(
          (end) => applyCandidate(context, candidate, end, diagnosis.conditions[end]) ?? [],
        ),
      )
      .map((change) => ({ ...change, symptom }))
      .map((change) => ({ change, history: classifyByHistory(change, trials) }))
      .sort((left, right) => HISTORY_RANKS[left.history] - HISTORY_RANKS[right.history])
      .map(({ change, history }) => (history === "helped" ? addHistoryNote(change) : change)),
  );
}
