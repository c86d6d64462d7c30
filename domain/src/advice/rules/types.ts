import type { SuspensionKind } from "../../records/index.ts";
import type { StepSizeName } from "../steps.ts";
import type { FactId, FaultId, ObservationId, SymptomId } from "./observation-ids.ts";

export interface Observation {
  id: ObservationId;
  /** Null when the user named no end, or both. */
  end: SuspensionKind | null;
}

export interface Fact {
  id: FactId;
  phrases: RegExp;
}

export interface Fault {
  id: FaultId;
  phrases: RegExp;
  /** Sets of observations that together amount to the fault. */
  impliedBy?: readonly (readonly ObservationId[])[];
  /** Observations that explain the same words without a fault. */
  unless?: readonly ObservationId[];
  recommendation: string;
}

export type ChangeTypeId =
  | "firmerSpring"
  | "softerSpring"
  | "lessPreload"
  | "moreProgression"
  | "lessProgression"
  | "moreLsc"
  | "lessLsc"
  | "moreHsc"
  | "lessHsc"
  | "moreHbo"
  | "lessHbo"
  | "slowerLsr"
  | "fasterLsr"
  | "slowerHsr"
  | "fasterHsr"
  | "closeClimbSwitch"
  | "openClimbSwitch";

export interface CandidateChange {
  type: ChangeTypeId;
  /** The component to change, for a symptom of the bike's balance. By default, the symptom's end. */
  end?: SuspensionKind;
  /** Requires one of these at that end. That evidence overrides the type's contraindications. */
  when?: readonly ObservationId[];
  /** Requires none of these at that end. */
  unless?: readonly ObservationId[];
  stepSize?: StepSizeName;
  reason: string;
  /** A second change to the same component that belongs with this one. */
  companion?: CandidateChange;
}

export interface Symptom {
  id: SymptomId;
  /** Set when only the fork or only the shock can have the symptom. */
  end?: SuspensionKind;
  /** What the same words mean when they are said of the other end. */
  otherEndSymptom?: SymptomId;
  phrases: RegExp;
  /** Sets of facts that together amount to the symptom. */
  impliedBy?: readonly (readonly ObservationId[])[];
  /** What explains or rules out this symptom when it holds at the same end. */
  supersededBy?: readonly ObservationId[];
  /** Facts that rule out inferring the symptom from hints. */
  contradictedBy?: readonly FactId[];
  /** In the order of asking. A question is skipped when no answer would change the advice. */
  questions: readonly QuestionTopic[];
  /** Best first. */
  candidates: readonly CandidateChange[];
  expectedFeel: string;
  /** The service recommendation for a component that has every candidate's adjuster at its limit. */
  recommendationAtLimit?: string;
}

export type QuestionTopic =
  "symptom" | "fault" | "sag" | "travel" | "hitSequence" | "dive" | "pitchTerrain" | "tires";
