import { compilePhrases } from "../text/phrases.ts";
import type { Fact, FactId, SymptomId } from "../types.ts";

/** Single words that are too ambiguous to count unless no symptom's own phrase matches. */
export const HINT_FACTS: readonly Fact[] = [
  {
    id: "rises",
    phrases: compilePhrases([
      /launch|spit|spat|shoot|throw|threw|fling|flung|flick|flip|fire|toss|chuck|pitch|boot|punt/,
      /springs? (up|me|back)|pops? (up|me)|push\w* (back|me)|recoil|lurch|leap|lift|airborne/,
    ]),
  },
  {
    id: "oscillates",
    phrases: compilePhrases([
      /rock(s|ing) (with|back|as|when)|rocking|wobbl|up and down|nod|unsettl|see ?saw|porpois|puls/,
      /(keeps?|always|constantly) mov|moves? (a lot|loads|about|around|with|so much|too much)|active|lively|floaty|wild/,
    ]),
  },
  {
    id: "sinks",
    phrases: compilePhrases([
      /sink|dip|squash|squeez|crush|flatten|buri|bury|slump|droop|sags|deep|(?<!too )low\b(?! speed)|slack/,
      /all the way (in|down)|right (in|down)\b|compress(es|ing|ed)|blows?\b|weak|vague|flopp/,
    ]),
  },
  {
    id: "jolts",
    phrases: compilePhrases([
      /hammer|smack|slam|bang|whack|wallop|thump|thud|crash|punch|clatter|smash|bash|slap|pound/,
    ]),
  },
  {
    id: "resists",
    phrases: compilePhrases([
      /wood|rigid|solid|stiff|firm\b|hard\b|lock(s|ed|ing)|tight|rattl|shak|bumpy|feedback|comfort/,
      /(not|barely|hardly|never) (\w+ ){0,2}(mov|budg|compress|react|do (anything|much)|take the (edge|sting))/,
      /sore|ach(e|es|ing)\b|hurt|pain|numb|fatigu|tiring/,
    ]),
  },
  {
    id: "strokeEnd",
    phrases: compilePhrases([
      /(the|its) (end|limit|stop)\b(?! of (a|the) (ride|run|day|trail))|land(s|ed|ing)?\b|drops\b|reserve/,
    ]),
  },
  {
    id: "bumps",
    phrases: compilePhrases([/bump|root|rock(s|y)?\b|hits?\b|dips?\b|rough|hole|compressions?\b/]),
  },
];

/**
 * The symptom that facts point to when the text describes none, most reliable first. The user is
 * asked to choose a symptom before one of these applies.
 */
export const FALLBACK_SYMPTOMS: readonly { facts: readonly FactId[]; id: SymptomId }[] = [
  { facts: ["sagDeep"], id: "tooSoft" },
  { facts: ["sagShallow"], id: "tooFirm" },
  { facts: ["repeatedHits"], id: "packing" },
  { facts: ["rises", "jumps"], id: "bucking" },
  { facts: ["sinks", "braking"], id: "brakeDive" },
  { facts: ["rises", "braking"], id: "pitchedForward" },
  { facts: ["travelUnused", "resists"], id: "tooFirm" },
  { facts: ["travelUnused"], id: "unusedTravel" },
  { facts: ["travelFull"], id: "bottoming" },
  { facts: ["onlyLandings"], id: "bottoming" },
  { facts: ["jolts", "strokeEnd"], id: "bottoming" },
  { facts: ["sinks", "strokeEnd"], id: "bottoming" },
  { facts: ["oscillates", "pedaling"], id: "pedalBob" },
  { facts: ["manySpacers", "resists"], id: "unusedTravel" },
  { facts: ["springRaised", "resists"], id: "tooFirm" },
  { facts: ["springReduced", "sinks"], id: "tooSoft" },
  { facts: ["reboundSlow"], id: "packing" },
  { facts: ["reboundFast"], id: "pogo" },
  { facts: ["sinks", "cornering"], id: "wallow" },
  { facts: ["givesWay"], id: "tooSoft" },
  { facts: ["resists", "bigHits"], id: "bigHitHarshness" },
  { facts: ["jolts", "bigHits"], id: "bigHitHarshness" },
  { facts: ["resists", "smallBumps"], id: "smallBumpHarshness" },
  { facts: ["jolts", "smallBumps"], id: "smallBumpHarshness" },
  { facts: ["resists", "firmSpringLikely"], id: "tooFirm" },
  { facts: ["sinks", "softSpringLikely"], id: "tooSoft" },
  { facts: ["sinks", "pedaling"], id: "wallow" },
  { facts: ["rises", "bumps"], id: "pogo" },
  { facts: ["oscillates", "bumps"], id: "pogo" },
  { facts: ["resists", "bumps"], id: "tooFirm" },
];
