import { compilePhrases } from "../text/phrases.ts";
import type { Fact } from "../types.ts";

/** What the user says about the settings of the fork or the shock. */
export const SETTING_FACTS: readonly Fact[] = [
  {
    id: "softSpringLikely",
    phrases: compilePhrases([
      /(big|heavy|heavier|larger) (lad|guy|bloke|rider|unit|fella|girl)|clydesdale|im (heavy|big)\b/,
      /(on|off) (\w+ ){0,2}(kerb|curb|speed bump|(small|tiny|little|smallest) (drop|jump|hit|bump))|mellow/,
      /not (checked|pumped|had a pump|touched|set) ~ (pressure|air|months|ages|while|since)/,
      /im (about |nearly )?(1[0-6]\d (kg|kilo)|(2[3-9]|3\d)\d (lb|pound))/,
      /loaded (up|with)|\d+ (kg|lbs?) (extra|more)|extra (weight|\d+ (kg|lb))|panniers/,
    ]),
  },
  {
    id: "firmSpringLikely",
    phrases: compilePhrases([
      /(light|lighter|small|lightweight) (rider|lad|guy|girl)|featherweight|im (light|tiny)\b/,
      /daughter|son\b|previous owner|second ?hand|(lost|dropped|shed) (\w+ ){0,2}(weight|kg|lbs?|stone)\b/,
      /(hes|shes|owner|guy|mate) ~ heavier|borrowed|im (only )?[45]\d (kg|kilo)/,
    ]),
  },
  {
    id: "needsComfort",
    phrases: compilePhrases([
      /(love|like|keep|happy with) ~ (plush|supple|soft|feel)|(great|perfect|fine) (otherwise|everywhere)|otherwise (great|perfect|fine)/,
    ]),
  },
  {
    id: "refusesSofterSpring",
    phrases: compilePhrases([
      /(not (want|wanna)|rather not|without) ~ (softer|less (air|pressure)|more sag)/,
      /(not (want|wanna)|rather not|without) ~ (drop|lower|chang|touch) ~ (pressure|air|sag)/,
    ]),
  },
  {
    id: "refusesFirmerSpring",
    phrases: compilePhrases([
      /(not (want|wanna)|rather not|without) ~ (more (air|pressure)|add\w* (air|pressure)|less sag)/,
      /(at|on) (the |its )?max\w* (pressure|psi)|pressure ~ maxed/,
    ]),
  },
  {
    id: "springReduced",
    phrases: compilePhrases([
      /(let|took) ~ (air|psi) out(?! (of )?(the |my )?tyre)/,
      /(dropped|dropping|lowered|lowering|reduced|less|lower) (the |\d+ )?(pressure|psi|air)/,
      /(tried|went|gone|dropped) ~ (softer|plusher)|the softer i (go|run|make)/,
      /(too little|not enough) (air|pressure)/,
    ]),
  },
  {
    id: "springRaised",
    phrases: compilePhrases([
      /(added|upped|raised|increased|put) ~ (air|pressure|psi)/,
      /(fitted|went|swapped) ~ (heavier|stiffer|firmer) (spring|coil)/,
      /(so much|loads of|high|extra) (air|pressure)|pumped (it|the fork|the shock) up/,
      /over ?(did|done|inflat|pump)|too much (air|pressure)/,
    ]),
  },
  {
    id: "fewSpacers",
    phrases: compilePhrases([
      /(took|pulled|removed|taken) ~ spacer|(no|zero|0) (volume )?spacer/,
      /(no|not enough|more|lacks?) (end stroke )?(ramp|progress)|linear|(big|large|high volume) (air )?can/,
    ]),
  },
  {
    id: "manySpacers",
    phrases: compilePhrases([
      /(added|fitted|stuffed|put|full of|maxed) ~ spacer/,
      /([3-7]|three|four|five|max|too many) (volume )?spacer/,
      /wall\b|ramps? (up )?(too|so|really)|too progressive/,
    ]),
  },
  {
    id: "highPreload",
    phrases: compilePhrases([
      /(preload|collar) ~ (cranked|maxed|wound (right|all|fully))/,
      /(cranked|maxed|(loads|lots|tons) of|([4-9]|four|five|six) turns) ~ (preload|collar)/,
    ]),
  },
  {
    id: "reboundSlow",
    phrases: compilePhrases([
      /(rebound|red dial) ~ (slow|closed|wound in|all the way in|tortoise|turtle)/,
      /(slowed|closed|slow) (down )?(the |my )?rebound(?!.* still)/,
      /(run|set|running) ~ (everything|it|both) (really |fully )?slow|(added|more|lots of|loads of) rebound damping(?!.* still)/,
    ]),
  },
  {
    id: "reboundFast",
    phrases: compilePhrases([
      /(rebound|red dial) ~ (fast\b|open|all the way out|rabbit|jackalope)/,
      /(sped up|opened|fast) (the |my )?rebound(?!.* still)/,
      /(sped|speeded|opened|backed) (the |my )?rebound(?!.* still)|damping ~ (wound|backed|turned) (right )?off/,
    ]),
  },
  {
    id: "compressionOpen",
    phrases: compilePhrases([
      /(compression|blue dial) ~ (open|backed (right )?off|all the way out)/,
    ]),
  },
  {
    id: "compressionClosed",
    phrases: compilePhrases([
      /(compression|blue dial) ~ (closed|cranked|maxed|wound (right )?in|all the way in)/,
      /(closed|cranked|added|wound (in|on)) ~ compression/,
      /(lots|loads|tons|plenty) of compression/,
    ]),
  },
];
