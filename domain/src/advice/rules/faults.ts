import { compilePhrases } from "./text/phrases.ts";
import type { FaultId, ObservationId } from "./types.ts";

interface Fault {
  id: FaultId;
  phrases: RegExp;
  /** Sets of observations that together amount to the fault. */
  impliedBy?: readonly (readonly ObservationId[])[];
  /** Observations that explain the same words without a fault. */
  unless?: readonly ObservationId[];
  recommendation: string;
}

const WORN_PARTS_RECOMMENDATION =
  "A knock or play points to worn bushings, mounts or pivots, and no setting cures that. Check that the axles, headset and shock bolts are tight. If it’s still there, have a mechanic look before it wears further.";

/** The most dangerous fault comes first. */
export const FAULTS: readonly Fault[] = [
  {
    id: "stuckDown",
    phrases: compilePhrases([
      /(stuck|sucked|sucks|sucking) ~ (down|compressed|squashed|half|short|(in|into) (its|the) travel)/,
      /(not|never|no longer) (fully extend|extend (fully|all))/,
      /(not|never|no longer) (return|go|com|extend|get) ~ full (length|height|extension)/,
      /(compressed|squashed|short|down|sunk|travel) ~ (nobody on|unloaded|unweighted|me off|in the stand)/,
      /(compressed|squashed|short|down|sunk|travel) ~ no (one|weight|rider) on/,
      /(lost|missing) ~ (mm|inch) ~ travel|shrunk|shorter than (it|before)/,
    ]),
    recommendation:
      "If it stays short with no weight on it, air is trapped inside at high pressure. Don’t open it or unscrew the air can: it can come apart with enough force to injure you. Stop riding it and take it to a suspension mechanic.",
  },
  {
    id: "damage",
    phrases: compilePhrases([
      /(crack|bent|snapped|scratch|scor(e|ing)|goug|dent|worn) ~ (stanchion|crown|steerer|shaft|arch|lowers|coating)/,
      /(stanchion|crown|steerer|shaft|arch|spring|coating) ~ (crack|bent|snapped|scratch|scored|goug|worn|wear|broke)/,
      /(dial|lever) ~ (spins|snapped|seized|jammed|stuck|fell off)|(dial|lever) not (turn|move|click)/,
    ]),
    recommendation:
      "That’s damage, and no setting makes up for it. Have a mechanic inspect it before you ride again.",
  },
  {
    id: "oilLeak",
    phrases: compilePhrases([
      /(oil|fluid) ~ (leak|drip|run|pour|weep|seep|com(es|ing)|everywhere|all over|down|around|pool|out\b|on (the|my))/,
      /(leak|drip|weep|seep|spit|spew|puk|dump|los[eit]|wet|cover|soak|puddle|pool|ring of) ~ (oil|fluid)/,
      /oily|ooz|gunk|goo\b|foam(ing|y)|froth|weeping|seals? ~ (blown|gone|leak|split|popped)/,
      /(blown|blew|leaky|leaking) (a |the )?seal|(?<!air )leak(s|ing)\b(?! air)/,
    ]),
    recommendation:
      "Oil that runs, drips or foams means a seal has failed, and the damping goes with it. Book a service before you change any settings. Don’t ride it if oil has reached a brake.",
  },
  {
    id: "airLoss",
    phrases: compilePhrases([
      /(los(es|ing|t|e)|leak\w*) (all |its |the |about |some |like |\d+ )*(air|pressure|psi)/,
      /air ~ (leak|escap)|slow leak|(not|never) (hold|keep)\w* (its |any )?(air|pressure)/,
      /pressure (keeps |has |is )?(drop|fall|going down)|drops (about |like )?\d+ psi|deflat/,
      /(flat|soft|low|empty|down) (again|overnight|by (the )?(morning|next))/,
      /(pump|top|add\w* air|needs? air|reinflat) ~ (every|each|after one) (single |other )?(ride|day|morning|lap)/,
      /keep (having to )?(pump|topp?|add\w* air)|hiss ~ valve|valve ~ (hiss|leak|bubbl)/,
    ]),
    unless: ["coldWeather"],
    recommendation:
      "Losing air within a ride or a few days means a leaking valve or seal, so any setting would drift. Have the air spring serviced. A slightly lower reading each time you attach the pump is normal.",
  },
  {
    id: "creak",
    phrases: compilePhrases([
      /creak|cracking (noise|sound)/,
      /(tick|click|crack) ~ (crown|steerer|head tube)|(crown|steerer|csu) ~ (tick|click|nois|mov)/,
    ]),
    recommendation:
      "A creak isn’t a setting. At the front, rule out the headset, stem and axle; if it stays, it may be the crown, so have it inspected before you ride again. At the back, have the pivots and shock mounts checked.",
  },
  {
    id: "looseHeadset",
    phrases: compilePhrases([
      /headset ~ (loose|play|knock|mov|wobbl)|(loose|play|knock|movement) ~ (headset|head tube)/,
      /(hold|held|grab|with) ~ brake ~ rock(ing)? (it|the|back)|rock(ing)? (it|the bike) ~ (brake|forth)/,
    ]),
    recommendation:
      "That sounds like a loose headset or worn bushings, not a setting. Hold the front brake and rock the bike with a finger on the headset cups. Movement there means the headset needs tightening; movement lower down needs a fork service. Get it fixed before you ride.",
  },
  {
    id: "noDamping",
    phrases: compilePhrases([
      /(dial|lockout|lever|switch|rebound|compression|clicks?)\b.{0,40}\b(do|does|did|doing|changes?) (absolutely )?(nothing|nowt|sod all)/,
      /(dial|lockout|lever|switch|rebound|clicks) ~ (no|zero) (effect|difference)/,
      /(dial|lockout|lever|switch|rebound) ~ (not|stopped|no longer) (seem to )?(work|lock|do\w* anything|mak\w* any|chang\w* any)/,
      /(end to end|open (to|or|and) (fully )?closed|closed (to|or|and) (fully )?open).{0,30}(same|no (difference|change)|identical)/,
      /(same|no difference|identical) ~ (open (to|or)|wherever|whatever i do with|every click)/,
      /(no|zero|lost( all)?( its)?) (rebound )?damping|damp(er|ing) ~ (gone|blown|dead|failed|died)/,
      /(blown|blew) (the |my |a )?(damper|shock|fork|cartridge)|(not|no longer) lock(s|out)/,
    ]),
    recommendation:
      "A damping dial or lockout that does nothing from end to end means the damper has lost its oil or pressure. Clicks can’t help until it’s been serviced.",
  },
  {
    id: "squelch",
    phrases: compilePhrases([
      /squelch|slurp|gurgl|slosh|cavitat|(sucking|squish\w*|bubbl\w*) (noise|sound)/,
    ]),
    recommendation:
      "A new squelch or slurp means air has mixed with the damper’s oil, so the damping will come and go. It needs a damper service. A steady hiss as it extends is normal.",
  },
  {
    id: "play",
    phrases: compilePhrases([
      /(play|slop|wiggle) (in|at|between|when)|(has|some|of|got|free|developed|theres|feel) (play|slop)\b/,
      /(bush|bearing|pivot|mount|eyelet|hardware|axle|lowers) ~ (play\b|worn|loose|shot\b|wobbl|rock back)/,
      /(worn|loose) (bush|bearing|pivot|axle)|lift ~ (saddle|seat)/,
    ]),
    recommendation: WORN_PARTS_RECOMMENDATION,
  },
  {
    id: "knock",
    phrases: compilePhrases([/knock(s|ing)?\b(?! (me|my|it|off|out|a|some|the|\d+)\b)/]),
    unless: ["kickback"],
    recommendation: WORN_PARTS_RECOMMENDATION,
  },
  {
    id: "clunk",
    phrases: compilePhrases([/cl[uo]nk|rattl\w* (noise|sound|inside|from)|something (is )?loose/]),
    unless: ["kickback", "bottoming", "travelFull"],
    recommendation: WORN_PARTS_RECOMMENDATION,
  },
  {
    id: "friction",
    phrases: compilePhrases([
      /stiction|sticky(?! (tyre|mud|rubber|compound))|notchy|gritty|seiz|bind(s|ing)/,
      /(fork|shock|it) sticks(?! to)|(grind|scrap|grat|crunch|squeak)\w* (noise|sound|feel|when|as)/,
      /(crack|break|free) (it|them) (loose|free|off|up)|(stanchion|seals) ~ dry(?! and clean)/,
      /(stiff|tight|hard) to (swivel|rotate|pivot)|(bush|eyelet|mount) ~ too tight/,
    ]),
    impliedBy: [
      ["serviceOverdue", "harshness"],
      ["serviceOverdue", "smallBumpHarshness"],
      ["serviceOverdue", "soreHands"],
    ],
    unless: ["coldWeather"],
    recommendation:
      "That sounds like friction from dry seals, old oil or tight bushings. Softer settings would only hide it and cost you support. Have it serviced, then check your sag and tune from there.",
  },
  {
    id: "suddenChange",
    phrases: compilePhrases([
      /(suddenly|of a sudden|overnight) ~ (went|gone|got|became|turned|feels) ~ (soft|hard|stiff|solid|harsh|bouncy|pogo)/,
      /(went|gone|became|turned) (\w+ )?(soft|hard|stiff|solid|harsh|bouncy) ~ (sudden|overnight|mid ride)/,
      /changed (suddenly|overnight)/,
    ]),
    unless: ["coldWeather", "tiresSuspected"],
    recommendation:
      "When the feel changes suddenly and the settings haven’t, something has usually failed inside. Check that the lockout is open and the pressure is where you left it. If both are, have a mechanic look at it.",
  },
];
