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
  | "tooFirm"
  | "tooProgressive";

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
  | "staysDown"
  | "unexplainedChange"
  | "pressureDrop"
  | "suddenChange";

/** How one end moves, and on what. */
type FeelFactId =
  | "sagDeep"
  | "sagCorrect"
  | "sagShallow"
  | "travelUnused"
  | "travelNearlyFull"
  | "travelFull"
  | "neverBottoms"
  | "harshness"
  | "givesWay"
  | "holdsHeight"
  | "smallBumps"
  | "bigHits"
  | "repeatedHits"
  | "fastImpacts"
  | "onlyLandings";

/** What one end's settings are, and what the user will not give up. */
type SettingFactId =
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
  | "compressionClosed";

/** The ride and the whole bike. */
type BikeFactId =
  | "jumps"
  | "braking"
  | "cornering"
  | "pedaling"
  | "feelsWorse"
  | "recentOnset"
  | "settingsUnchanged"
  | "ridingChanged"
  | "hotWeather"
  | "serviceOverdue"
  | "tiresSuspected"
  | "tiresChecked"
  | "faultsExcluded";

/** Classes of ambiguous words, which INFERRED_SYMPTOMS reads in pairs. */
type HintId =
  | "rises"
  | "oscillates"
  | "sinks"
  | "jolts"
  | "resists"
  | "strokeEnd"
  | "returns"
  | "lags"
  | "effort"
  | "travelMentioned"
  | "remainder"
  | "exhausted"
  | "bumps";

/** Classes of ambiguous words, which SUSPECTED_FAULTS reads in pairs. */
type WarningSignId =
  | "residue"
  | "slidingPart"
  | "control"
  | "lockout"
  | "noEffect"
  | "airMentioned"
  | "timeElapsed"
  | "joint"
  | "movement"
  | "age"
  | "unloaded"
  | "shortened";

/** Something stated that is not a symptom by itself. */
export type FactId = FeelFactId | SettingFactId | BikeFactId | HintId | WarningSignId;

export type ObservationId = SymptomId | FactId | FaultId;
