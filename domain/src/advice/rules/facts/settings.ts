import { compilePhrases } from "../text/phrases.ts";
import type { Fact } from "../types.ts";

/** What the user says about the settings of the fork or the shock. */
export const SETTING_FACTS: readonly Fact[] = [
  {
    id: "softSpringLikely",
    phrases: compilePhrases([
      /(big|heavy|heavier|larger) (lad|guy|bloke|rider|unit|fella|girl)|clydesdale/,
      /im (heavy|big)\b/,
      /(on|off) (\w+ ){0,2}(kerb|speed bump|(small|tiny|little|smallest) (drop|jump|hit|bump))/,
      /mellow/,
      /not (checked|pumped|had a pump|touched|set) ~ (pressure|air|months|ages|while|since)/,
      /im (about |nearly )?(1[0-6]\d kg|(2[3-9]|3\d)\d lb)/,
      /loaded (up|with)|\d+ (kg|lb) (extra|more)|extra (weight|\d+ (kg|lb))|panniers/,
      /(hes|shes|owner|mate) ~ lighter|e ?bike|e ?mtb|trailer|towing|(1[6-9]|2\d) (stone|st)\b/,
    ]),
  },
  {
    id: "firmSpringLikely",
    phrases: compilePhrases([
      /(light|lighter|small|lightweight) (rider|lad|guy|girl)|featherweight|im (light|tiny)\b/,
      /daughter|son\b|^kids?\b(?! saddle)|previous owner|second ?hand/,
      /(lost|dropped|shed) (\w+ ){0,2}(weight|kg|lb|stone)\b/,
      /(hes|shes|owner|guy|mate) ~ heavier|borrowed|im (only )?([45]\d kg|[6-9] ~ stone)/,
      /(is|shes|hes|weighs?|only|at) (about |only )?([2-5]\d kg|([6-9]\d|1[0-2]\d) lb)/,
      /(off|from|for) (a|an|some|my) ~ (bigger|heavier|larger)/,
      /my (\d+ year old|kids?|boy|lad|girl)\b(?! (saddle|on|in|fork|shock|bike))/,
    ]),
  },
  {
    id: "needsComfort",
    phrases: compilePhrases([
      /(love|like|keep|happy with) ~ (plush|supple|soft|feel)/,
      /FINE (otherwise|everywhere)|otherwise FINE/,
    ]),
  },
  {
    id: "refusesSofterSpring",
    phrases: compilePhrases([
      /(not want|rather not|without) ~ (softer|less (air|pressure)|more sag)/,
      /(not want|rather not|without) ~ (drop|lower|chang|touch) ~ (pressure|air|sag)/,
    ]),
  },
  {
    id: "refusesFirmerSpring",
    phrases: compilePhrases([
      /(not want|rather not|without) ~ (more (air|pressure)|add\w* (air|pressure)|less sag)/,
      /(at|on) (the |its )?max\w* (pressure|psi)|pressure ~ maxed/,
    ]),
  },
  {
    id: "springReduced",
    phrases: compilePhrases([
      /(let|took|tak) ~ (air|psi) out(?! (of )?(the |my )?tyre)/,
      /(dropp(ed|ing)|lower(ed|ing)?|reduc(ed|ing)|less) (the |\d+ )?(pressure|psi|air)/,
      /(tried|went|gone|dropped) ~ (softer|plusher)/,
      /(went|gone|dropped|took) (it )?down (to |by )?\d+|the softer i (go|run|make)/,
      /(too little|not enough) (air|pressure)/,
      /(under|below|less than) ~ (recommend|chart|sticker|table|suggest)/,
    ]),
  },
  {
    id: "springRaised",
    phrases: compilePhrases([
      /(added|upped|raised|increased) ~ (air|pressure|psi)/,
      /put ~ ((more|extra) (air|pressure|psi)|psi more)/,
      /(fitted|went|swapped) ~ (heavier|stiffer|firmer) (spring|coil)/,
      /(so much|loads of|high|extra) (air|pressure)|pumped (it|them|both|the fork|the shock) up/,
      /over ?(did|done|inflat|pump)|too much (air|pressure)/,
      /(bumped|went|gone|pumped|took) (it )?up (to |by )?\d+/,
      /(\d+|psi|way|well|im) (over|above|more than) ~ (recommend|chart|sticker|table|suggest)/,
    ]),
  },
  {
    id: "fewSpacers",
    phrases: compilePhrases([
      /(took|pulled|removed|taken) ~ spacer|(no|zero|0) (volume )?spacer/,
      /(no|not enough|more|lacks?) (end stroke )?(ramp|progress)|linear/,
      /(big|large|high volume) (air )?can/,
    ]),
  },
  {
    id: "manySpacers",
    phrases: compilePhrases([
      /(added|fitted|stuffed|stuck|chucked|threw|put|full of|maxed) ~ spacer/,
      /([3-7]|three|four|five|third|fourth|extra|max|too many) (volume )?spacer/,
      /(hit|like|into)\w* a (\w+ )?wall/,
      /spacer to [3-7]\b/,
    ]),
  },
  {
    id: "highPreload",
    phrases: compilePhrases([
      /(preload|collar) ~ (cranked|maxed|all the way in|wound (right|all|fully))/,
      /(cranked|maxed|(loads|lots|tons) of) ~ (preload|collar)/,
      /([3-9]|three|four|five|six|seven|eight) (full )?turns ~ (preload|collar|spring|coil|sag)/,
      /(preload|collar) ~ ([3-9]|three|four|five|six|seven|eight) (full )?turns/,
    ]),
  },
  {
    id: "reboundSlow",
    phrases: compilePhrases([
      /rebound ~ (slow|dial in$|closed|(wound|right|fully|all the way) (in|on)\b|maxed)/,
      /(the|full) tortoise/,
      /(slowed|closed|slow) (down )?(the |my )?rebound(?!.* still)/,
      /(run|set|running) ~ (everything|it|both) (really |fully )?slow/,
      /(added|more|lots of|loads of) rebound damping(?!.* still)/,
      /too much rebound damping/,
    ]),
  },
  {
    id: "reboundFast",
    phrases: compilePhrases([
      /rebound ~ (fast\b|open|(wound|right|fully|all the way) (out|off))/,
      /(the|full) (rabbit|hare|jackalope)/,
      /(sped|sped up|speeded|opened|backed|fast) (the |my )?rebound(?!.* still)/,
      /damping ~ (wound|backed|turned) (right )?off/,
    ]),
  },
  {
    id: "compressionOpen",
    phrases: compilePhrases([/compression ~ (open|backed (right )?off|all the way out)/]),
  },
  {
    id: "compressionClosed",
    phrases: compilePhrases([
      /compression ~ (closed|cranked|maxed|(wound|right|fully|all the way) (in|on|up)\b)/,
      /(closed|cranked|added|wound (in|on)) ~ compression/,
      /(lots|loads|tons|plenty) of compression/,
      /over ?damped|(lever|switch) ~ (on|in) (the )?(firm|climb|pedal|middle)/,
      /in (firm|climb|pedal) mode/,
    ]),
  },
];
