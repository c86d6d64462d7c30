import { compilePhrases } from "../text/phrases.ts";
import type { Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG, CORRECT_SHALLOW_SAG, HARSHNESS_CAUSES } from "./shared-candidates.ts";

export const FRONT_WASHOUT: Symptom = {
  id: "frontWashout",
  end: "fork",
  phrases: compilePhrases([
    /(?<!(rear|back) (\w+ ){0,2})wash(y|(es|ed|ing)? (out|away|wide))/,
    /understeer|chopper|loop(s|ing)? out/,
    /front ~ (wash|slid|slip|push|drift|let(s|ting)? go|wander|light\b|lift|vague|float|plough)/,
    /(run|push|drift|go)\w* wide|(los[eit]\w*|light (at|on)|not (weight|trust|load)) the front/,
    /(no|zero|lacks?|more|not enough) front (end |wheel |tyre )?(grip|traction|bite)/,
    /front ~ (not|no) (grip|bite|hold) ~ (corner|turn)|not get the front ~ (bite|grip|turn|hook)/,
    /(go|goes|going|carry|carries) straight on|not (want to )?turn in|wheelies? (on|up|when)/,
    /not keep the front (wheel )?(down|planted)|front (wheel |end )?not stay down/,
    /front ~ (comes? up|off the ground) ~ climb/,
    /(drift|push|slid|flop) ~ flat (corner|turn)/,
  ]),
  supersededBy: ["kickback", "pogo", "packing"],
  questions: ["travel", "sag", "tires"],
  candidates: [
    { ...CORRECT_DEEP_SAG, end: "shock" },
    { ...CORRECT_SHALLOW_SAG, end: "fork" },
    { ...CORRECT_DEEP_SAG, end: "fork", unless: ["travelUnused"] },
    {
      type: "lessLsc",
      end: "fork",
      when: ["compressionClosed"],
      reason: "With compression wound in, the front tyre can’t follow the ground.",
    },
    {
      type: "moreProgression",
      end: "shock",
      when: ["travelFull", "bottoming"],
      reason:
        "The back sinks through its travel and takes weight off the front tyre. More ramp holds it up.",
      companion: {
        type: "firmerSpring",
        unless: ["sagCorrect"],
        reason: "A slightly higher back end moves weight forward.",
      },
    },
    {
      type: "moreProgression",
      end: "fork",
      when: ["travelFull", "bottoming"],
      reason:
        "The fork runs so deep that it has nothing left to grip with. More ramp keeps travel in hand.",
    },
    {
      type: "firmerSpring",
      end: "shock",
      unless: ["travelUnused", "tooFirm"],
      reason: "A low back end takes weight off the front tyre. Raising it puts the weight back.",
    },
    {
      type: "moreProgression",
      end: "shock",
      reason: "More ramp stops the back squatting in the middle of a corner.",
    },
    {
      type: "softerSpring",
      end: "fork",
      reason: "A lower front end puts more of your weight on the front tyre.",
    },
    {
      type: "lessLsc",
      end: "fork",
      reason: "This lets the fork settle into a corner and follow the ground.",
    },
    { type: "moreLsc", end: "shock", reason: "This holds the back up as you load it in a turn." },
  ],
  expectedFeel: "Feel for a front tyre that bites and holds its line on a flat corner.",
};

export const PITCHED_FORWARD: Symptom = {
  id: "pitchedForward",
  end: "fork",
  phrases: compilePhrases([
    /(THROW|(pitch|tip|push|pull)\w*) (me |my weight )?(too far )?(forward|over the front|onto (the|my))/,
    /otb|(?<!(lean|weight|chest|stay)\w* (right )?)over the (handle ?)?bars|endo(s|ed|d|ing)?\b/,
    /stink ?bug|nose (heavy|down|first|div|drop)|front heavy/,
    /too much weight on (my|the) (hands|front)/,
    /out the front door|(?<!(climb|get|lean|weight|stay|be) (right )?)over the front/,
    /front ~ too low|weight ~ too far forward/,
    /handstand|press ?ups?\b|push ?ups\b|wheelbarrow|face ?plant/,
    /(rear|back) ~ (taller|higher) than the front/,
  ]),
  supersededBy: ["brakeDive"],
  questions: ["pitchTerrain", "sag"],
  candidates: [
    {
      type: "slowerHsr",
      end: "shock",
      when: ["jumps"],
      reason: "The shock fires back off the lip and tips you forward.",
    },
    {
      type: "slowerLsr",
      end: "shock",
      when: ["jumps"],
      reason: "The shock extends too fast off the lip and tips you forward.",
    },
    { ...CORRECT_DEEP_SAG, end: "fork" },
    { ...CORRECT_SHALLOW_SAG, end: "shock" },
    {
      type: "firmerSpring",
      end: "fork",
      reason: "The front rides too low, which steepens the bike. A firmer spring holds it up.",
    },
    { type: "moreLsc", end: "fork", reason: "This slows the fork as your weight comes onto it." },
    {
      type: "slowerLsr",
      end: "shock",
      reason: "A slower return stops the back lifting as it rolls off a step or a bump.",
    },
    { type: "softerSpring", end: "shock", reason: "A lower back end moves your weight rearward." },
  ],
  expectedFeel: "You should feel centred on the bike, without having to hang off the back.",
};

export const LOW_GRIP: Symptom = {
  id: "lowGrip",
  phrases: compilePhrases([
    /skip(s|ping|py)?\b|skitt|skat(e|es|ing|ey)\b|deflect|ricochet|pinball|ping(s|ing|ed|y)?\b/,
    /(bounc|glanc|knock)\w* (me )?off|nervous|twitchy|not (hold (a|its|my) line|track)/,
    /(no|zero|poor|less|more|lacks?|los[eit]\w*|struggl\w* for|breaks?|brakes) (of |rear )?(grip|traction)/,
    /(steps?|stepping|slides?|spins?|spinning) out|wheel ?spin/,
    /skid|squirrel|not (stay|stick) ~ ground|all over the (place|shop|trail)|danc(es|ing)/,
    /not (grip|hook up|dig in)|tracks? (badly|poorly)/,
    /los\w* contact|(rear|back) ~ (drift|slid|slip|wash|breaks? (away|loose))/,
  ]),
  supersededBy: [
    "packing",
    "pogo",
    "kickback",
    "bucking",
    "frontWashout",
    "bigHitHarshness",
    "squareEdgeKick",
    "coldWeather",
  ],
  questions: ["sag", "tires"],
  candidates: [
    ...HARSHNESS_CAUSES,
    {
      type: "softerSpring",
      unless: ["sagCorrect"],
      reason: "A softer spring lets the wheel follow the ground instead of glancing off it.",
    },
    {
      type: "lessHsc",
      when: ["bigHits", "fastImpacts"],
      unless: ["bottoming", "travelFull"],
      reason: "The damper resists fast hits so much that the wheel is knocked off line.",
    },
    {
      type: "lessLsc",
      reason: "Less compression damping lets the tyre stay pressed into the ground.",
    },
    { type: "fasterLsr", reason: "A faster return puts the wheel back down after each bump." },
    { type: "lessHsc", reason: "This lets the wheel move over sharp edges instead of off them." },
  ],
  expectedFeel: "Feel for a tyre that stays on the ground and holds its line through the rough.",
};
