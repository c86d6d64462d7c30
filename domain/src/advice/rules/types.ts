import type { SuspensionKind } from "../../records/index.ts";
import type { StepSizeName } from "../steps.ts";

export type SymptomId =
  | "packing"
  | "coldWeather"
  | "bucking"
  | "kickback"
  | "pogo"
  | "noPop"
  | "bottoming"
  | "unusedTravel"
  | "brakeDive"
  | "wallow"
  | "tooSoft"
  | "pedalBob"
  | "pedalStrikes"
  | "frontWashout"
  | "pitchedForward"
  | "lowGrip"
  | "bigHitHarshness"
  | "squareEdgeKick"
  | "smallBumpHarshness"
  | "soreHands"
  | "tooFirm";

/** Something stated about the fork or the shock that is not a symptom by itself. */
export type ComponentFactId =
  | "sagDeep"
  | "sagCorrect"
  | "sagShallow"
  | "travelUnused"
  | "travelNearlyFull"
  | "travelFull"
  | "neverBottoms"
  | "harshness"
  | "smallBumps"
  | "bigHits"
  | "repeatedHits"
  | "fastImpacts"
  | "onlyLandings"
  | "needsSupport"
  | "refusesSofterSpring"
  | "refusesFirmerSpring"
  | "springReduced"
  | "springRaised"
  | "fewSpacers"
  | "manySpacers"
  | "highPreload"
  | "reboundSlow"
  | "reboundFast"
  | "compressionOpen"
  | "compressionClosed";

/** Something stated about the whole bike or the ride. */
export type BikeFactId =
  "jumps" | "feelsWorse" | "recentOnset" | "serviceOverdue" | "tiresSuspected" | "tiresChecked";

export type FaultId =
  | "stuckDown"
  | "damage"
  | "oilLeak"
  | "airLoss"
  | "looseHeadset"
  | "creak"
  | "play"
  | "knock"
  | "clunk"
  | "noDamping"
  | "squelch"
  | "friction"
  | "suddenChange";

export type ObservationId = SymptomId | ComponentFactId | BikeFactId | FaultId;

export interface Observation {
  id: ObservationId;
  /** Null when the user named no end, or both. */
  end: SuspensionKind | null;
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
  /** Symptoms that explain this one when they are at the same end. */
  supersededBy?: readonly SymptomId[];
  /** In the order of asking. A question is skipped when no answer would change the advice. */
  questions: readonly QuestionTopic[];
  /** Best first. */
  candidates: readonly CandidateChange[];
  expectedFeel: string;
}

export type QuestionTopic =
  "symptom" | "fault" | "sag" | "travel" | "hitSequence" | "dive" | "pitchTerrain" | "tires";
