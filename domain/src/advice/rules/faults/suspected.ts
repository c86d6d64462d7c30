import { compilePhrases } from "../text/phrases.ts";
import type { Fault } from "../types.ts";

const NOISE_RECOMMENDATION =
  "No setting cures a noise. A steady hiss as it extends is only the damper working. For anything else, check that the axles, headset and shock bolts are tight, and have a mechanic listen if it’s still there.";

/**
 * Words that often, but not always, describe a fault. The rules ask about faults, and recommend a
 * service unless the user rules them out.
 */
export const SUSPECTED_FAULTS: readonly Fault[] = [
  {
    id: "staysDown",
    phrases: compilePhrases([
      /stay\w* (down|compressed|squashed)|sits? (at|on) the (bottom|bumper|stop)/,
      /not (com|go|spring|bounc)\w* back( up| out)?( at all| ,|$)/,
      /not (return|extend)(ing)?( at all| ,|$)/,
    ]),
    // While riding, the same words describe packing.
    unless: [
      "faultsExcluded",
      "repeatedHits",
      "bumps",
      "smallBumps",
      "cornering",
      "braking",
      "reboundSlow",
      "lags",
    ],
    recommendation:
      "If it stays down with the rebound dial open and no weight on it, air is trapped inside or something is binding. Don’t open it: trapped air can injure you. Take it to a suspension mechanic.",
  },
  {
    id: "noise",
    phrases: compilePhrases([
      /wheez|honk(?!ing up)|squeak|squeal|whistl|hiss|groan|moan|fart|quack|chirp|screech/,
      /whin(e|ing)|burbl|fizz|gulp|crunch/,
      /rattl(e|es|ing)\b(?! (me|my|the|through|your)\b)|tick(s|ing)?\b|tock\b|tapping|clicking/,
      /popping (noise|sound)/,
      /(a|little|small|faint|loud|slight|metallic) (tap|click)\b(?! (of|or|more|less|faster|slower|softer|firmer|in|out|off)\b)/,
      /(taps|clicks) (when|every|as)/,
      /(?<!that )sounds? (like|wet|dry|awful|horrible|weird|odd|rough)/,
      /(little|small|faint|slight) clunk/,
    ]),
    unless: ["faultsExcluded"],
    recommendation: NOISE_RECOMMENDATION,
  },
  {
    id: "clunk",
    phrases: compilePhrases([
      /clunk|clack|(?<!trail )noises?\b|noisy|(mak|made|hear) ~ sound|\w+(ing|y) sound/,
    ]),
    unless: ["faultsExcluded", "kickback", "bottoming", "travelFull", "highPreload"],
    recommendation: NOISE_RECOMMENDATION,
  },
  {
    id: "unexplainedChange",
    phrases: compilePhrases([
      /(hours?|days?|week|rides?|laps?|miles) later/,
      /(worse|(?!after)\w+er) (every|each|by the) (ride|week|day|month)/,
      /gradually|over the (last|past) ~ (weeks|months|year|season)/,
      /(mid|halfway (a?round|through|down)( (a|the))?) (ride|run|race|lap)/,
      /(since|after) ~ (crash|stack|wash(?!board))|crashed ~ (and|now)|(jet|pressure) ?wash/,
      /ever since|since (the|a|that) (\w+ )?(bottom|landing|hit|case)/,
      /(since|after) i (rebuilt|serviced|stripped|(did|changed) the (lowers|seals|oil|air (can|shaft)))/,
      /out of (nowhere|the blue)/,
      /^sudden|(has|its|it|is|then|of a|now) sudden/,
      /suddenly (went|gone|got|feels|start|lost|became|really|\w+y\b)/,
      /some (rides|days) ~ others|randomly|one (minute|moment|second) ~ FINE/,
      /from one (run|ride|day) to the next/,
      /used to be (fine|ok)/,
      /(was|were) FINE (yesterday|last (ride|week|month|time)|this morning|until|until|then)/,
      /(went|gone|turned) ~ (half ?way|part ?way)|softer and softer|(\w+er|worse) as (i|the) ride/,
      /(pump|top)\w* ~ again/,
      /not (been|felt) (right since|the same)/,
    ]),
    impliedBy: [
      ["recentOnset", "settingsUnchanged"],
      ["feelsWorse", "settingsUnchanged"],
      ["recentOnset", "harshness"],
      ["recentOnset", "pogo"],
      ["recentOnset", "kickback"],
      ["airMentioned", "timeElapsed"],
    ],
    unless: [
      "faultsExcluded",
      "coldWeather",
      "hotWeather",
      "tiresSuspected",
      "ridingChanged",
      "springReduced",
      "springRaised",
      "reboundFast",
      "reboundSlow",
      "compressionClosed",
      "manySpacers",
      "fewSpacers",
    ],
    recommendation:
      "When the feel changes and the settings haven’t, something is usually wearing or leaking inside. Check that the lockout is open and the pressure is where you left it, then have a mechanic look at it.",
  },
  {
    id: "wornPart",
    phrases: compilePhrases([
      // These parts come up only when one is suspect, or to say that it is not.
      /(?<!(new|new \w+ and|fresh|checked|replaced|greased|single|high|from|to|against|above) (the )?)(seals?|wipers?|bush(es|ings?)|bearings?|pivots?|headset|valve|bolts?|eyelet)\b(?!( ,)? ~ (tight|new|clean|checked|done|replaced))/,
      /(?<!(new|fresh|thinner|lighter|thicker|heavier|cold|and|changed the|film of|smear of) )(oil|fluid)\b(?! (change|weight|film|flow|not|thick|(is|gets) thick))/,
      /(?<!(im|ARMS) (\w+ )?)(knackered|shagged)/,
      /(?<!not )broken(?! in)|blown(?! (off|through))|busted|kaput|warranty|rust/,
      /contaminat|swollen|bulg|notch\b|corro|milky/,
      /bubbl|water (in|got in)|wear(s|ing)? (off|through|away)|off cent|twisted|wonky|dry feel/,
      /feels? dry/,
      /side to side|(shudder|judder|rock)\w* ~ (brake|braking(?! bumps))|rocking (feel|sensation)/,
      /(gett?ing|got|is|looks) shorter|(mm|bit|little) (\w+ ){0,2}of (free )?(movement|slack)/,
      /puddle (on|under)|(sand|grit|gravel|dirt|water) (in|inside)\b(?! the (corner|turn))/,
      /stick(s|ing)\b(?! to)|stuck\b(?! (a|an|some|to|on|low|in a|with|two|\d+)\b)/,
      /even (with|at) ~ (any|no|minimum|min|little) (air|pressure)|needs? (a )?(service|rebuild)/,
      /faulty|defect|fail(ed|ing|ure)/,
      /(feels?|somethings?) loose|sloppy|(then|and) (clicks|taps)\b(?! of)/,
      /(air out|(less|more|adding) (air|pressure)|pumping it up) ~ (no difference|nothing|not (chang|help|do|mak))/,
      /(stopped|quit|no longer) (work|mov)|metal (rub|grind|scrap)/,
      /inside (the|my) (\w+ )?(fork|shock|leg|damper)/,
    ]),
    impliedBy: [
      ["residue", "slidingPart"],
      ["control", "noEffect"],
      ["lockout", "recentOnset"],
      ["springRaised", "timeElapsed"],
      ["kickback", "reboundSlow"],
      ["unloaded", "shortened"],
      ["joint", "movement"],
      ["age", "harshness"],
      ["age", "resists"],
      ["age", "pogo"],
      ["age", "recentOnset"],
    ],
    unless: ["faultsExcluded"],
    recommendation:
      "That could be a worn or failing part, and no setting makes up for one. Look for oil, play and lost air, and try each dial from end to end. Unless all of that is fine, have a mechanic check it before you tune.",
  },
];
