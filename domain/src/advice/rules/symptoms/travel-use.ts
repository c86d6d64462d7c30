import { compilePhrases } from "../text/phrases.ts";
import type { Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG, CORRECT_SHALLOW_SAG, OPEN_CLIMB_SWITCH } from "./shared-candidates.ts";

export const BOTTOMING: Symptom = {
  id: "bottoming",
  phrases: compilePhrases([
    /bottom(s|ed|ing)\b|(?<!the |top to )bottom\b(?! bracket| of)|bottom outs?\b/,
    /(HIT|CLUNK|(find|reach|touch)\w*) ((into|off|on) )?(the )?(bottom(?! of the (hill|trail|run))|bump ?stop|end stop|bumper|stops?\b)/,
    /(to|on|onto|into) the (bumper|bump ?stop|stops)\b|(?<=keep \w+ off )the (bottom|stops?|bumper)/,
    /(HIT|find|reach|get) ~ end of (the |its |my )?(fork|shock|TRAVEL|it\b)|hits? the end\b/,
    /(blow|blew|smash|crash|slam|rip|burn|rush|plough|plow|go)\w* (straight |right )?through ~ TRAVEL/,
    /(blows?|blowing|blew) (straight |right )?through(?! the mid)|(smash|crash|slam)\w* through( ,|$)/,
    /through (it all|the lot|the whole|everything)/,
    /(runs?|running|ran) out of (TRAVEL|suspension|fork|shock)|(max|tap)\w* out/,
    /(no|zero) (TRAVEL|suspension) left|nothing (left|in reserve)/,
    /(gobbl|eat|swallow) ~ (all|whole) ~ travel|too much travel/,
    /(full travel|us\w* (up )?(all|the whole)) ~ (too (eas|often)|on (every|small|tiny|little))/,
    /(keeps?|always|constantly) ~ full (travel|compression)|(too|so) easy to (use|get|reach)/,
    /fully compress|compress\w* (fully|completely)/,
    /(CLUNK|slam|smack) ~ (drop|land|huck|flat|big hit|g out|jump)|(drop|land|huck|hit) ~ CLUNK/,
    /(CLUNK|knock) ~ full (compression|travel)|CLUNK (out|(the|my) (fork|shock))/,
    /tyre ~ (hits|buzz|rubs) ~ (saddle|frame|crown)/,
    /metal (on|to) metal|hard stop|slams? (shut|home|down)/,
    /(no|not enough|more|lacks?) (end stroke )?(ramp|progress|bottom out (resist|support|control))/,
    /too linear|(more|firmer) ~ (in reserve|end stroke|bottom out)|firmer ~ (the end|deeper in)/,
  ]),
  impliedBy: [
    ["givesWay", "bigHits"],
    ["givesWay", "travelFull"],
  ],
  supersededBy: ["packing"],
  contradictedBy: ["neverBottoms"],
  questions: ["fault", "sag", "travel"],
  candidates: [
    CORRECT_DEEP_SAG,
    {
      type: "firmerSpring",
      when: ["tooSoft", "highPreload", "softSpringLikely"],
      unless: [
        "sagCorrect",
        "sagShallow",
        "refusesFirmerSpring",
        "needsComfort",
        "smallBumpHarshness",
      ],
      reason: "It sounds too soft all the way through, so the spring comes first.",
    },
    {
      type: "moreHbo",
      when: ["onlyLandings"],
      reason: "This acts only at the very end of the travel, so the rest feels the same.",
    },
    {
      type: "moreHsc",
      when: ["fastImpacts"],
      unless: ["harshness", "travelUnused"],
      reason:
        "The damper gives way too easily on fast hits, so each takes more travel than it needs.",
    },
    {
      type: "firmerSpring",
      unless: [
        "sagCorrect",
        "travelUnused",
        "needsComfort",
        "fewSpacers",
        "springRaised",
        "harshness",
        "smallBumpHarshness",
        "soreHands",
      ],
      reason:
        "Too much sag is the usual cause, so start with the spring and measure your sag afterwards.",
    },
    {
      type: "moreProgression",
      reason: "This firms up the end of the travel and leaves sag and small bumps alone.",
    },
    { type: "moreHbo", reason: "This cushions the very end of the travel and nothing else." },
    {
      type: "moreHsc",
      reason: "More damping takes energy out of a big hit before the travel runs out.",
    },
    {
      type: "lessHsc",
      when: ["travelUnused"],
      unless: ["travelFull", "givesWay"],
      reason:
        "With travel left over it isn’t bottoming. That jolt is the damper choking on a fast hit.",
    },
    {
      type: "firmerSpring",
      when: ["bottoming"],
      unless: ["sagShallow", "refusesFirmerSpring"],
      reason: "A firmer spring keeps more travel in reserve.",
    },
  ],
  expectedFeel:
    "Feel for a soft catch on landings. Using all the travel on your biggest hit is fine.",
};

export const TOO_PROGRESSIVE: Symptom = {
  id: "tooProgressive",
  phrases: compilePhrases([
    /ramps? (up )?(way |far )?(too|so|really)|too (progressive|much ramp)/,
    // The user runs a soft spring to reach the end of the travel.
    /(run|need|use|go) ~ (soft|sag|low|psi) ~ (to|before i) (get|see|use|reach) ~ (full|whole|all|last)\b/,
  ]),
  impliedBy: [
    ["manySpacers", "feelsWorse"],
    ["manySpacers", "travelUnused"],
    ["sagDeep", "unusedTravel"],
    ["manySpacers", "noPop"],
  ],
  supersededBy: ["bottoming"],
  questions: [],
  candidates: [
    CORRECT_SHALLOW_SAG,
    {
      type: "lessProgression",
      when: ["tooProgressive"],
      reason:
        "The spring ramps up too steeply for you. This spreads it more evenly over the travel.",
      companion: {
        type: "firmerSpring",
        when: ["sagDeep"],
        unless: ["travelUnused"],
        reason: "With less ramp, you no longer need all that sag to reach the travel.",
      },
    },
    { type: "lessHsc", reason: "Less damping lets big hits go deeper." },
    { type: "lessHbo", reason: "This frees the very end of the travel." },
    { type: "softerSpring", reason: "A softer spring uses more travel everywhere." },
  ],
  expectedFeel: "It should firm up gradually as it compresses, with no wall part-way through.",
};

export const UNUSED_TRAVEL: Symptom = {
  id: "unusedTravel",
  phrases: compilePhrases([
    /(not|hardly|struggl\w*) (\w+ ){0,2}(us|get|got|reach|see|touch|achiev)(e|es|ed|ing|s|ting|n)? ~ (TRAVEL|(last|final) (\d+|inch|bit|third|quarter))/,
    /(only|hardly) (ever )?(us|get|mov|manag) ~ (half|a third|an inch|the first|\d+ (mm|inch|of|out of))/,
    /(us(e|es|ing)|only) (about |around )?half|not (\w+ ){0,2}(past|beyond|more than) (half|\d+)/,
    /(unused|spare|leftover|wasted|wasting) travel|clean stanchion/,
    /(?<!no )(TRAVEL|stanchion|shaft|mm|inch|third|quarter) ~ (unused|untouched|left|spare|on the table)/,
    /(TRAVEL|stanchion|mm|inch\w*) (that )?(i )?not (gets? |being )?(use|touch|see)/,
    /(last|final) (\d+|inch|third|quarter|bit) ~ (not|unreachable|impossible)/,
    /ring (not|only|stops|hardly)|neither o ring|(?<!out to )(use|get) more ~ travel/,
    /(nowhere near|short of) (full|bottom)|not (make|get) (it (to )?|(anywhere )?near (the )?)bottom/,
  ]),
  supersededBy: ["brakeDive", "tooSoft", "wallow", "packing", "tooProgressive"],
  questions: ["sag"],
  candidates: [
    OPEN_CLIMB_SWITCH,
    CORRECT_SHALLOW_SAG,
    {
      type: "softerSpring",
      unless: [
        "sagCorrect",
        "needsSupport",
        "needsComfort",
        "manySpacers",
        "springReduced",
        "compressionClosed",
      ],
      reason:
        "Too little sag is the usual cause, so start with the spring and measure your sag afterwards.",
    },
    {
      type: "lessHsc",
      when: ["compressionClosed"],
      reason:
        "With compression wound in, the damper holds it back on the hits that should use the travel.",
    },
    {
      type: "lessProgression",
      reason:
        "The spring ramps up too steeply for you. This frees the end of the travel at the same sag.",
    },
    { type: "lessHsc", reason: "Less damping lets big hits go deeper." },
    { type: "lessHbo", reason: "This frees the very end of the travel." },
    { type: "softerSpring", reason: "A softer spring uses more travel everywhere." },
  ],
  expectedFeel:
    "Check the O-ring after your biggest hit. On mellow trails, some travel left over is right.",
};
