import { compilePhrases } from "../text/phrases.ts";
import type { Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG, CORRECT_SHALLOW_SAG, OPEN_CLIMB_SWITCH } from "./shared-candidates.ts";

export const BOTTOMING: Symptom = {
  id: "bottoming",
  phrases: compilePhrases([
    /bottom(s|ed|ing)\b|(?<!the |top to )bottom\b(?! bracket| of)|bottom outs?\b/,
    /(hit|find|slam|smash|reach|smack|bang|clang|touch)\w* (the |(into|off|on) the )?(bottom(?! of the (hill|trail|run))|bump ?stop|end stop|bumper|stops?\b)/,
    /(hit|slam|smash|smack) ~ end of (the |its )?(travel|stroke)/,
    /(blow|blew|smash|crash|slam|rip|burn|rush|plough|plow|go)\w* (straight |right )?through ~ (travel|stroke)/,
    /(blows?|blowing|blew) (straight |right )?through(?! the mid)/,
    /(smash|crash|slam)\w* through( ,|$)/,
    /(run|runs|running|ran) out of (travel|stroke|suspension|fork|shock)|(max|tap)\w* out/,
    /(gobbl|eat|swallow) ~ (all|whole) ~ travel|too much travel/,
    /full travel (too|on (every|small|tiny))/,
    /(cl[auo]n[kg]|bang|thud|thunk|slam|smack) ~ (drop|land|huck|flat|big hit|g out|jump)/,
    /(drop|land|huck|hit) ~ (cl[auo]n[kg]|bangs|thud|thunk)|(clanks?|bangs?) out/,
    /clan[kg]ed (the|my) (fork|shock)/,
    /metal (on|to) metal/,
    /(no|not enough|more|lacks?) (end stroke )?(ramp|progress|bottom out (resist|support|control))/,
    /too linear/,
    /(no|zero) (travel|suspension|stroke) left|nothing (left|in reserve)/,
    /tyre ~ (hits|buzz\w*|rubs) ~ (seat|saddle|frame|crown)/,
    /(too easy|too easily|so easy) to (use|get|reach)|hard stop|slams? (shut|home|down)/,
    /more ~ (in reserve|end stroke|bottom out)|hits? the end\b/,
    /(find|reach|get\w* to)\w* the end of (the |its |my )?(fork|shock|travel|stroke|it)/,
    /through (it all|the lot|the whole|everything)/,
    /us\w* (up )?(all|the whole) ~ on (every|small|tiny|little)/,
    /(to|on|onto|into) the (bumper|bump ?stop|stops)\b/,
    /(?<=keep \w+ off )the (bottom|stops?|bumper)/,
    /(cl[auo]n[kg]|bang|thud|knock) ~ full (compression|travel)/,
    /firmer ~ (the end|end stroke|deeper in)/,
    /(keeps?|always|constantly) (hit|reach|us|gett)\w* full (travel|compression)/,
    /fully compress|compress\w* (fully|completely)/,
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
      unless: ["sagCorrect", "sagShallow", "refusesFirmerSpring", "needsComfort"],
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
        "unusedTravel",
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
      when: ["travelUnused", "unusedTravel"],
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
    ["manySpacers", "unusedTravel"],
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
    /(not|never|barely|hardly|rarely|struggl\w*) (\w+ ){0,2}(us|get|got|reach|see|achiev)(e|es|ed|ing|s|ting|n)? ~ (travel|stroke)/,
    /(only|barely) (ever )?(us|get) ~ (half|the first|\d+ (mm )?(of|out of)|\d+ mm)/,
    /(unused|spare|leftover|wasted|wasting) travel|(nowhere near|short of) (full|bottom)/,
    /(?<!no )(travel|stanchion|shaft|stroke|mm|inch|third|quarter) ~ (unused|untouched|left|spare|on the table)/,
    /(travel|stanchion|stroke|mm|inch\w*) (that )?(i )?(never|not) (gets? |being )?(use|touch|see)/,
    /(not|never) (us|touch|get|see|reach) ~ (last|final) (\d+|inch|bit|third|quarter)/,
    /ring (never|not|only|stops|barely|hardly)|neither o ring|(use|get) more ~ travel/,
    /(us(e|es|ing)|only) (about |around )?half/,
    /(not|never) (\w+ ){0,2}(past|beyond|more than) (half|\d+)/,
    /not (make|get) (it (to )?|(anywhere )?near (the )?)bottom/,
    /(last|final) (\d+|inch|third|quarter|bit) ~ (never|not|unreachable|impossible)/,
    /clean stanchion/,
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
