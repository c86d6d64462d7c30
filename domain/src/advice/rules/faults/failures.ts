import { compilePhrases } from "../text/phrases.ts";
import type { Fault } from "../types.ts";

const AIR_LOSS_RECOMMENDATION =
  "Losing air within a ride or a few days means a leaking valve or seal, so any setting would drift. Have the air spring serviced. A slightly lower reading each time you attach the pump is normal.";

export const FAILURES: readonly Fault[] = [
  {
    id: "stuckDown",
    phrases: compilePhrases([
      /(?<!like its |feels )(stuck|suck) ~ (down|compressed|squashed|half|short|(in|into) (its|the) travel)/,
      /sucked in|(suck|pull|wind)\w* (itself|themselves)/,
      /not (fully extend|extend (fully|all|the last))|only extends/,
      /not (RETURN|go|com) ~ (full (length|height|extension)|all the way)/,
      /(compressed|squashed|short|down|sunk|travel) ~ ((nobody|no (one|weight|rider)) on|unloaded|unweighted|me off|in the stand)/,
      /(down|low|short|in|travel|compressed) (even )?(when|after) (im not on|im off|i get off)/,
      /(lost|missing) ~ travel|travels? (is )?down to|shrunk|(?<!feels )shorter than (it|before)/,
      /(only (show|ha[sv]|got)|measur) ~ (stanchion|shaft)|(stanchion|shaft|travel) (is )?showing/,
      /have to pull it (back )?(out|up)|(until|unless) i (pull|lift|yank)|(pull|yank) ~ (up|out|apart) ~ (hand\b|full|extend)/,
      /not (bring|get) it (back|up)|(air|pump) ~ not (raise|lift|extend)/,
    ]),
    recommendation:
      "If it stays short with no weight on it, air is trapped inside at high pressure. Don’t open it or unscrew the air can: it can come apart with enough force to injure you. Stop riding it and take it to a suspension mechanic.",
  },
  {
    id: "damage",
    phrases: compilePhrases([
      /(crack|bent|snapped|scratch|scor(e|ing)|goug|dent|worn) ~ (stanchion|crown|steerer|shaft|arch|lowers|coating)/,
      /(stanchion|crown|steerer|shaft|arch|spring|coating) ~ (crack|bent|snapped|scratch|scored|goug|worn|wear|broke)/,
      /(dial|lever) ~ (spins|snapped|seized|jammed|stuck|fell o(ff|ut))/,
      /(dial|lever) not (turn|move|click)/,
      /(coating|anodi[sz]\w*|kashima) ~ (rub|off|flak|peel|through|gone)|bare (metal|alu)/,
      /wear marks?/,
      /(dial|lever) ~ (round and round|turns forever|came off|stripped)/,
      /(snapped|broke|cracked|bent) (the|my|a) (spring|coil|fork|shock|link|frame)/,
      /(wheel|legs?) ~ not straight|hairline|fractur/,
      /(rubbed|worn|wore) a (groove|hole|mark)/,
    ]),
    recommendation:
      "That’s damage, and no setting makes up for it. Have a mechanic inspect it before you ride again.",
  },
  {
    id: "oilLeak",
    phrases: compilePhrases([
      /(?<!(film|smear|trace) of )(oil|fluid)(?! film) ~ (leak|drip|run|pour|weep|seep|com(es|ing)|everywhere|all over|down|around|pool|out\b|on (the|my))/,
      /(leak|drip|weep|seep|spit|spew|puk|dump|los[eit]|wet|cover|soak|puddle|pool) ~ (oil|fluid|guts)/,
      /oily|ooz(?!\w* back)|gunk|goo\b|foam(ing|y)|froth|weeping/,
      /seals? ~ (blown|gone|leak|split|popped)/,
      /(blown|blew|leaky|leaking) (a |the )?seal|(?<!air )leak(s|ing)\b(?! air)/,
      /(stuff|liquid|sludge|slime|grease|water) ~ (running|dripping|coming out|pouring)/,
      /puddle under/,
    ]),
    recommendation:
      "Oil that runs, drips or foams means a seal has failed, and the damping goes with it. Book a service before you change any settings. Don’t ride it if oil has reached a brake.",
  },
  {
    id: "airLoss",
    phrases: compilePhrases([
      /(los(es|ing|t|e) all|keeps losing|leak\w*|dump\w*) (all |of |its |the )*(air|pressure)/,
      /air ~ (leak|escap|comes (straight |right )?(back )?out)|slow leak/,
      /not (hold|keep)\w* (its |any )?(air|pressure)/,
      /pressure keeps (drop|fall|going down)|keeps going (soft|flat)|deflat/,
      /(flat|soft|low|empty|down) (again|overnight|by (the )?(morning|next))/,
      /((?<!arm )pump|top\w* (it |them )?(up|off)|add\w* air|needs? air|reinflat) ~ (every|each|after one) (single |other |few |couple of )?(ride|day|morning|lap)/,
      /keep (having to )?(pump|topp?|add\w* air)|hear (the )?air|hiss ~ valve/,
      /valve ~ (hiss|leak|bubbl)/,
      /(down|dropped|drops|back) to \d+ (psi )?(after|by|within|overnight|in a)/,
      /by \w+ its (at|down to) \d+/,
      /(goes|gone|went|going) (completely |totally )?flat|soapy/,
      /(softer|lower|sink) ~ (as the ride goes|(by the end|over the course) of (a|the|each|every) ride)/,
      /ps+h+t?\b|pf+t|whoosh of air|all (the|its) air (came|went|blew)/,
      /stays (flat|empty)|not (get|take) (any )?air (in|into)\b/,
    ]),
    recommendation: AIR_LOSS_RECOMMENDATION,
  },
  {
    id: "pressureDrop",
    phrases: compilePhrases([
      /los(es|ing|t|e) (its |the |about |some |like |half |\d+ )*(air|pressure|psi)(?!.* the pump)/,
      /pressure (has |is )?(drop|fall|going down)|drops (about |like )?\d+ psi/,
      /\d\d+ (psi )?(by|after|in|within|the next|next) (the |a |an |one |two |\d )?(\w*days?|morning|end|week|rides?|hours?)\b/,
    ]),
    unless: ["coldWeather"],
    recommendation: AIR_LOSS_RECOMMENDATION,
  },
  {
    id: "noDamping",
    phrases: compilePhrases([
      /CONTROL\b.{0,40}\b(do|does|did|doing|changes?) (absolutely )?nothing/,
      /(dial|lockout|lever|switch|rebound) ~ ((no|zero) (effect|difference)|(not|stopped|no longer) (work|lock|(do|mak|chang)\w* any))/,
      /(end to (end|the other)|stop to stop|lock to lock|(whole|full|entire) range|(open|closed) (to|or|and) (fully )?(closed|open)).{0,40}(same|identical|just as|no (difference|change))/,
      /(same|no difference|identical) ~ (open (to|or)|on or off|locked or|wherever|whatever i do with|every click)/,
      /CONTROL.{0,60}(same|identical) (either way|in (every|all|both|any))/,
      /(regardless of|no matter|whatever) ~ (dial|rebound setting|clicks)/,
      /(no|zero|lost( all)?( its)?) (rebound )?damping|damp(er|ing) ~ (gone|blown|dead|failed|died)/,
      /(blown|blew) (the |my |a )?(damper|shock|fork|cartridge)/,
      /not lock(s|out)|stuck (on|in) (lock|firm|climb)/,
      /(still|even) ~ (moves|compresses|bobs|soft) ~ (when|while|fully) locked/,
      /dead (spot|zone|band|bit|patch)|(no|zero) resistance|free (TRAVEL|movement)|before the damping/,
      /rebound ~ ((fully?|all the way) (closed|slow|in)|maxed).{0,30} still ~ (pogo|bounc|fast|spring|top)/,
      /(slow|pogo|bounc|fast) ~ even ~ (wide|fully?|all the way) (open|closed|slow|in\b)/,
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
];
