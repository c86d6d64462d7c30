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

/** Something stated that is not a symptom by itself. */
export type FactId =
  | "sagDeep"
  | "sagCorrect"
  | "sagShallow"
  | "travelUnused"
  | "travelNearlyFull"
  | "travelFull"
  | "neverBottoms"
  | "harshness"
  | "givesWay"
  | "smallBumps"
  | "bigHits"
  | "repeatedHits"
  | "fastImpacts"
  | "onlyLandings"
  | "needsSupport"
  | "needsComfort"
  | "softSpringLikely"
  | "firmSpringLikely"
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
  | "compressionClosed"
  | "jumps"
  | "braking"
  | "cornering"
  | "pedaling"
  | "feelsWorse"
  | "recentOnset"
  | "serviceOverdue"
  | "tiresSuspected"
  | "tiresChecked"
  | "settingsUnchanged"
  | "hotWeather"
  | "rises"
  | "oscillates"
  | "sinks"
  | "jolts"
  | "resists"
  | "strokeEnd"
  | "bumps"
  | "lags"
  | "quick"
  | "returns"
  | "stalls"
  | "unpleasant"
  | "upperBody"
  | "effort"
  | "travelMentioned"
  | "remainder"
  | "exhausted"
  | "residue"
  | "slidingPart"
  | "control"
  | "noEffect"
  | "unloaded"
  | "shortened"
  | "airMentioned"
  | "timeElapsed"
  | "joint"
  | "movement"
  | "age"
  | "gentleRiding"
  | "excess"
  | "ridingChanged"
  | "holdsHeight"
  | "faultsExcluded";

export type FaultId =
  | "stuckDown"
  | "damage"
  | "oilLeak"
  | "airLoss"
  | "looseHeadset"
  | "creak"
  | "play"
  | "knock"
  | "noise"
  | "clunk"
  | "noDamping"
  | "squelch"
  | "friction"
  | "wornPart"
  | "unexplainedChange"
  | "pressureDrop"
  | "suddenChange";

export type ObservationId = SymptomId | FactId | FaultId;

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
  /** Symptoms that explain this one when they are at the same end. */
  supersededBy?: readonly SymptomId[];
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
