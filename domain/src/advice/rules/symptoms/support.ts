import { compilePhrases } from "../text/phrases.ts";
import type { Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG } from "./shared-candidates.ts";

export const BRAKE_DIVE: Symptom = {
  id: "brakeDive",
  end: "fork",
  otherEndSymptom: "wallow",
  phrases: compilePhrases([
    /(?<!nose )div(e|es|ed|ing|ey|y)\b(?! board)|dove\b|nose div ~ (brak|steep)/,
    /(SINK|dip|duck|drop|compress|travel) ~ (brakes?\b|braking(?! bumps))/,
    /(brakes?|braking)\b ~ (SINK|dip|drops?\b|eats|uses)/,
    /(fork|front) ~ (fold|collaps|plung|tuck|sank|caves|buckl)/,
    /(low|deep|sink) ~ (on|in|down) (the )?steep/,
    /jack ?knif|(head angle|geometry|geo) ~ (steep|vertical)|tucks? under/,
    /(stand|ride|sit|stay) (up )?(taller|higher)/,
  ]),
  impliedBy: [
    ["braking", "givesWay"],
    ["braking", "tooSoft"],
    ["cornering", "givesWay"],
  ],
  questions: ["sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    {
      type: "moreLsc",
      when: ["sagCorrect", "sagShallow", "compressionOpen", "travelUnused"],
      unless: ["compressionClosed", "smallBumpHarshness", "soreHands"],
      reason: "Braking pushes the fork down slowly, and this is the damping that resists it.",
    },
    {
      type: "firmerSpring",
      reason: "A firmer spring holds the front higher, in the supple part of its travel.",
    },
    { type: "moreLsc", reason: "This slows the fork as your weight moves forward." },
    {
      type: "moreProgression",
      when: ["bottoming", "travelFull"],
      reason: "More ramp catches it before the travel runs out.",
    },
    {
      type: "fasterLsr",
      reason: "A faster return keeps the front higher between bumps while you brake.",
    },
  ],
  expectedFeel: "Feel for a front end that stays up when you brake into a steep corner.",
};

export const WALLOW: Symptom = {
  id: "wallow",
  end: "shock",
  otherEndSymptom: "brakeDive",
  phrases: compilePhrases([
    /wallow|hammock|sofa|couch|water ?bed|mattress|boat|barge|cadillac|armchair|squat|unsupport/,
    /(no|zero|lacks?|lacking|more|not (enough|much)|poor|little) (of |any |in )?(mid ?stroke |mid )?(support|platform)/,
    /(no|through the|soft|weak|lacks?) mid(dle\b| ?TRAVEL|$)|nothing to push (against|off|on)/,
    /(SINK|squish|fall|mush|gives? way) ~ (berm|corner|turn|compression|g out|pump|middle)/,
    /(nothing|hole|hollow|dead|falls?) (in|through) the mid|trap ?door/,
    /mid ?stroke ~ (soft|weak|lack|missing|non ?existent|vague|hollow)/,
  ]),
  impliedBy: [
    ["cornering", "givesWay"],
    ["cornering", "tooSoft"],
    ["pedaling", "givesWay"],
    ["pedaling", "tooSoft"],
  ],
  questions: ["sag", "travel"],
  candidates: [
    CORRECT_DEEP_SAG,
    {
      type: "moreLsc",
      when: ["sagCorrect", "sagShallow", "compressionOpen"],
      unless: ["compressionClosed", "manySpacers"],
      reason:
        "Berms and compressions load the shock slowly, and this is the damping that holds it up.",
    },
    {
      type: "firmerSpring",
      reason: "Support in the middle of the travel comes mostly from the spring.",
      companion: {
        type: "lessProgression",
        when: ["neverBottoms", "travelUnused", "manySpacers"],
        unless: ["bottoming", "travelFull"],
        reason: "Less ramp keeps the end of the travel within reach of the firmer spring.",
      },
    },
    { type: "moreLsc", reason: "This gives you something to push against in berms." },
    {
      type: "moreProgression",
      when: ["bottoming", "travelFull"],
      reason: "More ramp catches it before the travel runs out.",
    },
  ],
  expectedFeel: "Feel for a back end that holds its height in berms and pushes you out of them.",
};

export const TOO_SOFT: Symptom = {
  id: "tooSoft",
  phrases: compilePhrases([
    /soft\b(?! (tyre|ground|dirt|soil|loam|mud|sand|snow|trail|compound|(at|off) the top))|squish/,
    /squidg|mush|spong|soggy|saggy|marshmallow|under ?sprung/,
    /(feels?|seems?|way|much|got) softer(?! than mine)|softer than(?! mine)|spring ~ too (light|weak)/,
    /(goes down|compresses|moves) (way |far )?too eas/,
    /(?<!only )sink(s|ing)\b|(?<!only )sagging|(sit|rid)\w* (\w+ ){0,2}(low|lower|deep|deeper)\b/,
    /(firm|stiffen) (it|them|things|the \w+) up|(want|need|make) ~ (firmer|stiffer|it (stiff|firm|hard)\b)/,
    /(gained|put on) ~ (weight|kg|lb|stone)|heav(y|ier) (pack|backpack)/,
    /(kids?|child|baby|shotgun) saddle|bike ?packing|luggage/,
    /low ?rider|slammed\b|noodl|pillow|bean ?bag/,
    /like ~ (a flat|flat (rear |back |front )?tyre|puncture)|too plush/,
    /(feels?|gets|getting) (\w+ ){0,2}low\b(?! speed)/,
    /under ?inflat|(not enough|too little) (air|pressure)|too much give/,
    /not (hold|take|support) my weight/,
    /(always|too|really|very) deep|overwhelmed(?! (on|by|in))/,
  ]),
  impliedBy: [
    ["springReduced", "feelsWorse"],
    ["springReduced", "givesWay"],
    ["givesWay", "harshness"],
  ],
  supersededBy: ["packing"],
  questions: ["fault", "sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    { type: "firmerSpring", reason: "The spring is what holds you up, so start there." },
    {
      type: "moreLsc",
      unless: ["sagShallow"],
      reason: "This firms up the feel without changing your sag.",
    },
    {
      type: "moreProgression",
      unless: ["sagShallow"],
      reason: "This firms up the second half of the travel.",
    },
  ],
  expectedFeel:
    "Feel for a bike that rides higher and steers more precisely. Check your sag again.",
};
