import { compilePhrases } from "../text/phrases.ts";
import type { Fault } from "../types.ts";

const AIR_LOSS_RECOMMENDATION =
  "Losing air within a ride or a few days means a leaking valve or seal, so any setting would drift. Have the air spring serviced. A slightly lower reading each time you attach the pump is normal.";

export const FAILURES: readonly Fault[] = [
  {
    id: "stuckDown",
    phrases: compilePhrases([
      /(?<!like its |feels )(stuck|sucked|sucks|sucking) ~ (down|compressed|squashed|half|short|(in|into) (its|the) travel)/,
      /(not|never|no longer) (fully extend|extend (fully|all|the last))|only extends/,
      /have to pull it (back )?(out|up)/,
      /(not|never|no longer) (return|go|com|extend|get) ~ full (length|height|extension)/,
      /(compressed|squashed|short|down|sunk|travel) ~ (nobody on|unloaded|unweighted|me off|in the stand)/,
      /(compressed|squashed|short|down|sunk|travel) ~ no (one|weight|rider) on/,
      /(lost|missing) ~ travel|travels? (is )?down to|shrunk|(?<!feels )shorter than (it|before)/,
      /(only (show|ha[sv]|got)|measur) ~ (stanchion|shaft)|(stanchion|shaft|travel) (is )?showing/,
      /(pull|yank) (it|them|the \w+) (back )?(up|out|apart) ~ (hand|full|extend)/,
      /(down|low|short|in|travel|compressed) (even )?(when|after) (im not on|im off|i get off)/,
      /(not|never|no longer) (com|go|return|spring)\w* (back )?all the way|pull ~ out by hand/,
      /(not|never) (bring|get) it (back|up)|(air|pump) ~ not (raise|lift|extend)/,
      /sits? (at|on) the (bottom|bumper|stop)/,
      /sucked in|suck down/,
      /(suck|pull)\w* (itself|themselves)/,
      /stays ~ (til|till|until|unless) i (pull|lift|yank)/,
    ]),
    recommendation:
      "If it stays short with no weight on it, air is trapped inside at high pressure. Don’t open it or unscrew the air can: it can come apart with enough force to injure you. Stop riding it and take it to a suspension mechanic.",
  },
  {
    id: "damage",
    phrases: compilePhrases([
      /(crack|bent|snapped|scratch|scor(e|ing)|goug|dent|worn) ~ (stanchion|crown|steerer|shaft|arch|lowers|coating)/,
      /(stanchion|crown|steerer|shaft|arch|spring|coating) ~ (crack|bent|snapped|scratch|scored|goug|worn|wear|broke)/,
      /(dial|lever) ~ (spins|snapped|seized|jammed|stuck|fell off)/,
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
      /(not|never) (hold|keep)\w* (its |any )?(air|pressure)/,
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
      /\d\d+ (psi )?(by|after|within|the next|next) (the |a |an |one |two |\d )?(\w*days?|morning|end|week|rides?|hours?)\b/,
    ]),
    unless: ["coldWeather"],
    recommendation: AIR_LOSS_RECOMMENDATION,
  },
  {
    id: "noDamping",
    phrases: compilePhrases([
      /(dial|lockout|lever|switch|rebound|compression|clicks?)\b.{0,40}\b(do|does|did|doing|changes?) (absolutely )?nothing/,
      /(dial|lockout|lever|switch|rebound|clicks) ~ (no|zero) (effect|difference)/,
      /(dial|lockout|lever|switch|rebound) ~ (not|stopped|no longer) (seem to )?(work|lock|do\w* anything|mak\w* any|chang\w* any)/,
      /(end to end|open (to|or|and) (fully )?closed|closed (to|or|and) (fully )?open).{0,30}(same|no (difference|change)|identical)/,
      /(same|no difference|identical) ~ (open (to|or)|wherever|whatever i do with|every click)/,
      /(no|zero|lost( all)?( its)?) (rebound )?damping/,
      /damp(er|ing) ~ (gone|blown|dead|failed|died)/,
      /(blown|blew) (the |my |a )?(damper|shock|fork|cartridge)|(not|no longer) lock(s|out)/,
      /(one end to the other|stop to stop|lock to lock|(whole|full|entire) range).{0,40}(same|just as|no (difference|change))/,
      /(regardless of|no matter|whatever) ~ (dial|rebound setting|clicks)/,
      /stuck (on|in) (lock|firm|climb)/,
      /(lockout|lever|switch|dial).{0,60}(same|identical) (either way|in (every|all|both|any)|on or off|locked or)/,
      /dead (spot|zone|band|bit|patch)|(no|zero) resistance|free (stroke|travel|movement)/,
      /before the damping/,
      /(still|even) ~ (moves|compresses|bobs|soft) ~ (when|while|fully) locked/,
      /rebound ~ (fully (closed|slow|in)|all the way (in|closed|slow)|full slow|maxed).{0,30} still ~ (pogo|bounc|fast|spring|top)/,
      /slow even ~ (wide|fully) open/,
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
