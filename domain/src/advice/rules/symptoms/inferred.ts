import type { FactId, SymptomId } from "../observation-ids.ts";

/**
 * The symptom that facts point to when no symptom's phrase matches, most reliable first. Each row
 * needs a measurement, a stated setting or a behavior with its situation, and applies only after the user
 * was asked to choose a symptom.
 */
export const INFERRED_SYMPTOMS: readonly { facts: readonly FactId[]; id: SymptomId }[] = [
  { facts: ["springRaised", "needsSupport"], id: "bottoming" },
  { facts: ["sagDeep", "travelUnused"], id: "tooProgressive" },
  { facts: ["sagDeep"], id: "tooSoft" },
  { facts: ["sagShallow"], id: "tooFirm" },
  { facts: ["needsComfort", "needsSupport"], id: "bottoming" },
  { facts: ["highPreload"], id: "tooSoft" },
  { facts: ["repeatedHits", "lags"], id: "packing" },
  { facts: ["returns", "lags"], id: "noPop" },
  { facts: ["rises", "jumps"], id: "bucking" },
  { facts: ["sinks", "braking"], id: "brakeDive" },
  { facts: ["oscillates", "braking"], id: "brakeDive" },
  { facts: ["travelUnused", "resists"], id: "tooFirm" },
  { facts: ["travelUnused"], id: "unusedTravel" },
  { facts: ["travelFull"], id: "bottoming" },
  { facts: ["repeatedHits", "sinks"], id: "packing" },
  { facts: ["repeatedHits", "resists"], id: "packing" },
  { facts: ["repeatedHits", "exhausted"], id: "packing" },
  { facts: ["rises", "strokeEnd"], id: "pogo" },
  { facts: ["onlyLandings", "jolts"], id: "bottoming" },
  { facts: ["jolts", "strokeEnd"], id: "bottoming" },
  { facts: ["exhausted", "strokeEnd"], id: "bottoming" },
  { facts: ["travelMentioned", "remainder"], id: "unusedTravel" },
  { facts: ["travelMentioned", "exhausted"], id: "bottoming" },
  { facts: ["oscillates", "pedaling"], id: "pedalBob" },
  { facts: ["effort", "pedaling"], id: "pedalBob" },
  { facts: ["springRaised", "resists"], id: "tooFirm" },
  { facts: ["compressionClosed", "resists"], id: "tooFirm" },
  { facts: ["springReduced", "sinks"], id: "tooSoft" },
  { facts: ["reboundSlow"], id: "packing" },
  { facts: ["reboundFast"], id: "pogo" },
  { facts: ["sinks", "cornering"], id: "wallow" },
  { facts: ["sinks", "cornering"], id: "brakeDive" },
  { facts: ["givesWay", "travelMentioned"], id: "tooSoft" },
  { facts: ["givesWay", "sinks"], id: "tooSoft" },
  { facts: ["resists", "bigHits"], id: "bigHitHarshness" },
  { facts: ["jolts", "bigHits"], id: "bigHitHarshness" },
  { facts: ["resists", "smallBumps"], id: "smallBumpHarshness" },
  { facts: ["resists", "firmSpringLikely"], id: "tooFirm" },
  { facts: ["sinks", "pedaling"], id: "wallow" },
  { facts: ["rises", "bumps"], id: "pogo" },
  { facts: ["lags", "bumps"], id: "packing" },
  { facts: ["rises", "springRaised"], id: "pogo" },
  // Once the spring is known to be right, the situation alone points to one damping adjuster.
  { facts: ["sagCorrect", "repeatedHits"], id: "packing" },
  { facts: ["sagCorrect", "braking"], id: "brakeDive" },
];
