import { CHANGE_TYPES } from "../change-types.ts";
import { compilePhrases } from "../text/phrases.ts";
import type { CandidateChange, Symptom } from "../types.ts";
import { HARSHNESS_CAUSES, KEEP_BOTTOMING_RESISTANCE } from "./shared-candidates.ts";

const SOFTEN_SPRING: CandidateChange = {
  type: "softerSpring",
  reason: "A softer spring starts moving on smaller bumps, so less of the trail reaches you.",
  companion: KEEP_BOTTOMING_RESISTANCE,
};

const REDUCE_RAMP: CandidateChange = {
  type: "lessProgression",
  when: ["travelUnused", "manySpacers"],
  unless: ["travelFull", "bottoming", "fewSpacers"],
  reason: "The spring ramps up so steeply that you ride against it with travel to spare.",
};

const REDUCE_DAMPING: readonly CandidateChange[] = [
  {
    type: "lessLsc",
    reason:
      "Less compression damping lets the wheel move for small bumps instead of passing them on.",
  },
  { type: "fasterLsr", reason: "A faster return keeps it in the soft first part of its travel." },
  { type: "lessHsc", reason: "This lets the damper open sooner on roots and square edges." },
];

export const SMALL_BUMP_HARSHNESS: Symptom = {
  id: "smallBumpHarshness",
  phrases: compilePhrases([
    /chatter|buzz|vibrat|jitter|judder|choppy|rattly|jiggl|patter|rumbl/,
    /(feel|felt|transmit)\w* (every|everything|all the)/,
    /(more|better|improve) ~ (small bump|sensitiv|supple|complian)/,
    /small bump ~ (could be better|lacking|poor|bad|terrible|rubbish)/,
    /(not|hardly) (mov|react|respond|work|do anything) ~ (small|little)/,
    /ignores ~ (small|little)/,
    /only (mov|work|react) ~ big/,
  ]),
  impliedBy: [["harshness", "smallBumps"]],
  supersededBy: ["packing", "coldWeather", "kickback"],
  questions: ["sag"],
  candidates: [
    ...HARSHNESS_CAUSES,
    { ...SOFTEN_SPRING, unless: ["sagCorrect"] },
    ...REDUCE_DAMPING,
    SOFTEN_SPRING,
  ],
  expectedFeel: "Feel for a calmer ride and more grip over roots and chatter.",
};

export const SORE_HANDS: Symptom = {
  id: "soreHands",
  end: "fork",
  otherEndSymptom: "tooFirm",
  phrases: compilePhrases([
    /ARMS ~ (hurt|ach(e|ing)|sore|numb|pain|cramp|tired|fatigue|tingl|burn)/,
    /ARMS ~ (kill|wreck|dead|done|destroy|hammer|beat|batter|pump|blow|cooked|knackered|toast|fried|shot|scream|die|dying)/,
    /(sore|numb|aching|tired|dead|kill|wreck|hurt|destroy|pain in|batter)\w* (my |the )?ARMS/,
    /armpump|claw hand|(hardly|not) hold (on|the bars)/,
  ]),
  supersededBy: ["packing", "coldWeather", "kickback", "bigHitHarshness", "bottoming"],
  questions: ["sag", "dive", "travel"],
  candidates: [
    ...HARSHNESS_CAUSES,
    {
      type: "firmerSpring",
      when: ["brakeDive", "tooSoft", "givesWay"],
      unless: ["sagShallow", "refusesFirmerSpring"],
      reason:
        "The fork rides low, where the spring is firm and your weight is on your hands. Firmer will feel softer.",
    },
    // Less air is worse for a fork that rides low, so it needs a sign that the spring is too firm.
    {
      ...SOFTEN_SPRING,
      when: ["holdsHeight", "travelUnused", "harshness", "firmSpringLikely", "springRaised"],
      unless: ["sagCorrect", "manySpacers", ...CHANGE_TYPES.softerSpring.contraindications],
    },
    REDUCE_RAMP,
    ...REDUCE_DAMPING,
    {
      type: "lessProgression",
      reason: "Less ramp takes the sting out of hits deep in the travel.",
    },
  ],
  expectedFeel: "Feel for calmer hands and a lighter grip at the end of a long descent.",
};

export const TOO_FIRM: Symptom = {
  id: "tooFirm",
  phrases: compilePhrases([
    /(feels?|seems?|way|much|got) (firmer|stiffer|harder)(?! than mine)|(firmer|stiffer) than(?! mine)|over ?sprung/,
    /(want|need|make|like) ~ (softer|plusher|smoother|more comfort)|soften/,
    /spring ~ too (heavy|strong)/,
    /(sit|rid|feel)\w* (too |really |very )(high|tall)/,
    /(lost|dropped|shed) (\w+ ){0,2}(weight|kg|lb|stone)\b|set up for ~ heavier/,
    /takes ~ (hit|whack|drop) (before|to)/,
    /(not|hardly) (make it |get it to )?(moves?|compress(es)?|budges?)\b(?! at all)/,
    /over ?inflat|too much (air|pressure)|hardly any (movement|give|travel)/,
  ]),
  impliedBy: [["harshness"], ["springRaised", "feelsWorse"]],
  supersededBy: [
    "packing",
    "coldWeather",
    "kickback",
    "bucking",
    "bottoming",
    "bigHitHarshness",
    "squareEdgeKick",
    "smallBumpHarshness",
    "soreHands",
    "brakeDive",
    "wallow",
    "tooSoft",
    "pogo",
    "noPop",
  ],
  contradictedBy: ["strokeEnd", "sinks"],
  questions: ["sag", "travel"],
  candidates: [
    ...HARSHNESS_CAUSES,
    // Harshness under braking can come from riding low, which a softer spring makes worse.
    { ...SOFTEN_SPRING, unless: ["sagCorrect", "manySpacers", "braking"] },
    REDUCE_RAMP,
    ...REDUCE_DAMPING,
    SOFTEN_SPRING,
  ],
  expectedFeel:
    "Make sure any lockout is open. Feel for a wheel that moves out of the way, and check the O-ring afterwards.",
};
