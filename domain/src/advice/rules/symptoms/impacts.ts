import { CHANGE_TYPES } from "../change-types.ts";
import { compilePhrases } from "../text/phrases.ts";
import type { CandidateChange, Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG, CORRECT_SHALLOW_SAG, OPEN_CLIMB_SWITCH } from "./shared-candidates.ts";

const OPEN_HSC: CandidateChange = {
  type: "lessHsc",
  reason:
    "The damper can’t pass oil fast enough on a sharp hit, so the force comes through to you.",
};

const REDUCE_STEEP_RAMP: CandidateChange = {
  type: "lessProgression",
  when: ["manySpacers"],
  unless: ["travelFull"],
  reason: "The spring ramps up so steeply that a big hit meets a wall before the travel is used.",
};

const SOFTEN_FIRM_SPRING: CandidateChange = {
  type: "softerSpring",
  when: ["travelUnused", "firmSpringLikely", "springRaised"],
  unless: ["sagCorrect", "compressionClosed", ...CHANGE_TYPES.softerSpring.contraindications],
  reason: "It sounds too firm for you all the way through, so the spring comes first.",
};

export const BIG_HIT_HARSHNESS: Symptom = {
  id: "bigHitHarshness",
  phrases: compilePhrases([
    /spik(e|es|ed|ing|y|ey)\b|chok(e|es|ing)\b|hydraulic lock|hydro ?lock|locks up (on|over|in)/,
    /(hit|like|into)\w* a (\w+ )?(wall|block)/,
  ]),
  impliedBy: [
    ["harshness", "bigHits"],
    ["soreHands", "bigHits"],
  ],
  supersededBy: ["packing", "bottoming", "coldWeather", "squareEdgeKick", "kickback"],
  contradictedBy: ["sinks", "givesWay"],
  questions: ["travel", "sag"],
  candidates: [
    OPEN_CLIMB_SWITCH,
    CORRECT_DEEP_SAG,
    CORRECT_SHALLOW_SAG,
    {
      type: "moreProgression",
      when: ["travelFull"],
      unless: ["manySpacers"],
      reason:
        "You’re using all the travel, so that jolt is the end of it. More ramp catches the hit sooner.",
    },
    {
      type: "moreHsc",
      when: ["travelFull"],
      reason:
        "You’re using all the travel, so that jolt is the end of it. More damping slows the hit first.",
    },
    REDUCE_STEEP_RAMP,
    SOFTEN_FIRM_SPRING,
    { ...OPEN_HSC, unless: ["travelFull"] },
    { type: "lessProgression", reason: "Less ramp lets a big hit use the end of the travel." },
    { type: "softerSpring", reason: "A softer spring gives a big hit more room." },
    {
      type: "firmerSpring",
      when: ["travelFull"],
      unless: ["sagShallow", "refusesFirmerSpring"],
      reason: "A firmer spring keeps big hits off the end of the travel.",
    },
  ],
  expectedFeel: "Big hits should feel like a push instead of a jolt.",
};

export const SQUARE_EDGE_KICK: Symptom = {
  id: "squareEdgeKick",
  end: "shock",
  otherEndSymptom: "bigHitHarshness",
  phrases: compilePhrases([
    /kick(s|ed|ing|y)\b(?! back| in\b(?! the))/,
    /(hang|hung|hook)\w* up|(snag|catch|caught|stall) ~ (square|edge|root|rock|ledge)/,
    /(hook|snag|hang)(s|ing|ging)? on|dragging an anchor|square wheel/,
  ]),
  supersededBy: ["packing", "bucking", "bottoming", "pedalStrikes", "pogo", "kickback"],
  questions: ["hitSequence", "sag"],
  candidates: [
    OPEN_CLIMB_SWITCH,
    CORRECT_DEEP_SAG,
    CORRECT_SHALLOW_SAG,
    REDUCE_STEEP_RAMP,
    SOFTEN_FIRM_SPRING,
    OPEN_HSC,
    { type: "fasterLsr", reason: "A faster return has the travel ready for the next edge." },
    { type: "softerSpring", reason: "A softer spring lets the wheel lift over the edge." },
  ],
  expectedFeel: "Feel for a back wheel that rolls over edges and keeps its speed.",
};
