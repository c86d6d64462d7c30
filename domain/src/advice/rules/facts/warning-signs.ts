import { compilePhrases } from "../text/phrases.ts";
import type { Fact } from "../types.ts";

/** Words that are harmless alone, and suggest a fault in the pairs that SUSPECTED_FAULTS lists. */
export const WARNING_SIGN_FACTS: readonly Fact[] = [
  {
    id: "residue",
    phrases: compilePhrases([
      /(?<!the |like a )wet\b(?! (root|rock|day|trail|weather|ride|leaves|mud))|damp\b|moist/,
      /greas(y|e)\b/,
      /dribbl|drip\w*\b|trickl|seep|sweat|streak|smear|residue|muck|slim[ey]|slick|stain|mess\b/,
      /rings? of/,
      /shiny|glisten|sheen|(dust|dirt) (stuck|stick\w*|cling\w*)|tide ?mark|marks\b/,
    ]),
  },
  {
    id: "slidingPart",
    phrases: compilePhrases([
      /(?<!my )legs?\b|stanchion|shaft|lowers|(air|the) (can|sleeve)\b|(shock|damper) body/,
      /tubes?\b/,
      /top cap|(a?round|from|under|at) the (\w+ )?dial|caliper|rotor|disc\b|axle/,
      /(fork|shock) (is|was|gets) (all|always|covered)/,
    ]),
  },
  {
    id: "control",
    phrases: compilePhrases([
      /CONTROL\b|damp(er|ing)|(any|every) setting/,
      /(un)?locked|(firm|climb|pedal) mode/,
      /no (rebound|damping)\b(?! dial)/,
      /not turn the/,
    ]),
  },
  { id: "lockout", phrases: compilePhrases([/lockout|climb (switch|lever|mode)/]) },
  {
    id: "noEffect",
    phrases: compilePhrases([
      /(no|zero|any|not make a) (\w+ )?(difference|effect|change)|not (tell|notice)/,
      /nothing (happen|change|firm|lock)|[io]n (all|every|any|both) (\w+ )?(position|mode|setting)/,
      /(which|where|what|how)ever|regardless|no matter|either (way|position|direction)/,
      /both (ways|directions)/,
      /(feels?|exactly|stays?|is|at|just) the same(?! (model|bike))|as before|useless|pointless|packed (in|up)|given up/,
      /not engag/,
      /not (do|feel) (anything|a thing)|(does|do|did) nothing|min to max|end to end/,
      /comes and goes|intermittent|inconsistent/,
      /no (rebound|damping|compression)\b(?! dial)|(stopped|quit|no longer) work|died|has gone$/,
      /stays? (open|locked|active|on|firm)|flops?|jammed|not (turn|click|budge|lock)/,
      /spins\b(?! out)/,
    ]),
  },
  {
    id: "airMentioned",
    phrases: compilePhrases([
      /(?<!the )air\b|psi|pressure|(?<!arm )pump(ed)?\b(?! track)|top\w* (it |them )?(up|off)/,
      /gauge|sag ~ (grow|increas|creep|more)|inflat/,
      /not get (the )?air/,
    ]),
  },
  {
    id: "timeElapsed",
    phrases: compilePhrases([
      /(every|each) (single |other |few |couple of )?(days?|morning|week(end)?|time i (get|go|ride|check|take))\b/,
      /every time$/,
      /next (day|morning|week|ride|time)|overnight|between rides|(before|after) (every|each) ride/,
      /daily|weekly/,
      /(in|within|after|lasts|lasted) (a few|a couple of|an?|one|two|three|five|ten|\d+) (min|hour|day|week|ride|run\b|lap)/,
      /(through|during) the (day|ride)/,
      /stay in\b(?! (the|its))|creep\w* (up|down)|(needs|wants) (another|topping)/,
      /by (the time|lunch|\w+day)/,
    ]),
  },
  {
    id: "joint",
    phrases: compilePhrases([
      /lowers|link(age)?\b|swing ?arm|rear triangle|mounts?\b|hardware|steerer|head ?tube|stem\b/,
      /cups|fork legs?|dropout/,
    ]),
  },
  {
    id: "movement",
    phrases: compilePhrases([
      /(hardly |not )?mov(e|es|ing|ement)\b|wiggl|rock(s|ing)\b|wobbl|shift|loose|play\b/,
      /flex|gap\b|tight|stiff|rub/,
    ]),
  },
  {
    id: "age",
    phrases: compilePhrases([
      /([2-9]|1\d|two|three|four|five|six|seven|eight|ten|few|several|couple of|many) (years|winters|seasons|summers)/,
      /\d{4} (miles|km)|since 20\d\d|ancient|neglect|(?<!my )old (fork|shock)|been (sat|sitting|stored)/,
      /(left|sat|stood|stored) ~ (a year|months|all winter)/,
    ]),
  },
  {
    id: "unloaded",
    phrases: compilePhrases([
      /(in|on) the (garage|shed|stand|rack)|parked|at rest|unweighted|unloaded|(own|no|bikes) weight|weight of the bike/,
      /(nobody|no one|without me) on|off the bike|(get|got|step\w*|hop\w*) off\b/,
      /lean\w* (on|against)/,
      /(pull|yank|tug|stretch)\w* (it|them|on|the (wheel|fork|lowers|shock))\b|by hand/,
      /looks\b(?! like)|(by|on) (itself|its own)/,
    ]),
  },
  {
    id: "shortened",
    phrases: compilePhrases([
      /(only )?measur(es|ing)|short\b|missing|compressed|squashed|s[iau]nk|sagg?(s|ed|ing)\b/,
      /sit\w* ~ (down|low|into|in (its|the) travel)|stay\w* (down|low|in)\b/,
      /not (com|go|extend|return)\w* (back )?(out|up|fully)|more like (a )?\d|slammed/,
      /on the (bumper|stops?|bottom)\b|collapsed/,
    ]),
  },
];
