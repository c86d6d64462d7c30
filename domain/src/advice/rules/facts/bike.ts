import { compilePhrases } from "../text/phrases.ts";
import type { Fact } from "../types.ts";

/** Facts about the ride or the whole bike, which hold at both ends. */
export const BIKE_FACTS: readonly Fact[] = [
  {
    id: "jumps",
    phrases: compilePhrases([/JUMP|table|doubles?\b|step ups?\b|(?<!hangs )in the air/]),
  },
  {
    id: "braking",
    phrases: compilePhrases([
      /brak(e|es|ing)\b(?! bumps)|steep(?!\w* (\w+ )?climb)|chute|roll ?(in|down)s?\b|switchback/,
      /hairpin|rock roll/,
      /scrub\w* (off )?speed|slow(ing)? down (for|into)|point it down|off a step/,
    ]),
  },
  {
    id: "cornering",
    phrases: compilePhrases([
      /berm|corner|(in|into|through|flat|tight|the|mid) turns?\b|g outs?\b|compressions/,
      /(a|every|each|big) compression\b|rollers|pump ?track|pumping\b(?! (it|up))|flow trail/,
      /jump face/,
      /body (movement|weight|input)|weight shift|(shift|mov)\w* (my weight|around on)|rider input/,
    ]),
  },
  {
    id: "pedaling",
    phrases: compilePhrases([
      /pedalling|(i|and) pedal|pedal stroke|climb|uphill|sprint|out of the saddle|cranking|tarmac/,
      /(each|every) (stroke|turn of)|spin\w* (up|along)|seated|on the road/,
      /(stomp|stamp|push|mash|stand)\w* (on )?the pedals|(stomp|stamp)\w* on it|granny gear/,
      /honking|power down|accelerat/,
      /(each|every) (pedal|rev|crank)|cadence|stood up|under (power|load)|hills?\b/,
    ]),
  },
  {
    id: "feelsWorse",
    phrases: compilePhrases([
      /(got|gets|getting|ma[dk]es? it|even|now|its|feels|the) (worse|harsher)/,
      /now ~ (wrong|worse|horrible|awful|terrible|weird|rubbish)/,
    ]),
  },
  {
    id: "recentOnset",
    phrases: compilePhrases([
      /sudden|started|lately|recently(?! (servic|rebuil|bought|got|fitted))|any ?more/,
      /(?<!(im|get|getting|not) )used to|keeps (dropping|getting)|out of nowhere/,
      /(last|past) (few|couple)|(than|not as \w+ as) (it|they) (did|was|were)/,
      /(has|its|have) (gone|got (really|so|much|\w+er\b)|gotten|become|turned)|new this/,
      /was FINE (until|last|before|yesterday)/,
    ]),
  },
  {
    id: "settingsUnchanged",
    phrases: compilePhrases([
      /nothing (has |else )?changed|not (changed|touched) (anything|a thing)|changed nothing/,
      /same (settings|pressure|psi|setup|number|reading)|(settings|pressure) ~ (the same|unchanged)/,
    ]),
  },
  {
    id: "ridingChanged",
    phrases: compilePhrases([
      /(started|been|now|im) (\w+ )?(rid|hitt|jump|rac)ing/,
      /(doing|going|getting) (bigger|faster|more)/,
      /got\w* (faster|braver|heavier|lighter)/,
      /(gained|put on|lost|shed) ~ (weight|kg|lb|stone)|moved to/,
      /new (trails|bike|fork|shock)|bike ?park|alps/,
    ]),
  },
  {
    id: "hotWeather",
    phrases: compilePhrases([/heat|hot\b|scorch|[3-4]\d (c|degrees)\b/]),
  },
  {
    id: "serviceOverdue",
    phrases: compilePhrases([
      /not (been |had (a |it |them )?)?servic|no service|overdue/,
      /years? (since|without) ~ service/,
      /([4-9]|1\d|four|five|six|seven|eight|ten) years? old (?!(son|daughter|kid|boy|girl|lad|is|has|not|and)\b)/,
      /not (been )?(opened|rebuilt|apart)|not ~ (oil|seals) (done|changed)/,
      /original (oil|seals)|last servic ~ years/,
      /(years|seasons|ages) ~ (no|without a) service|(\d{3}|hundreds of) (hours|hrs)/,
      /unserviced/,
    ]),
  },
  {
    id: "tiresSuspected",
    phrases: compilePhrases([
      /tyre (are |is |feel |feels |were |was )?(rock |too |really |very |pretty )(hard|soft|low|high)/,
      /pumped (up )?(everything|(the |my |both )?tyre)/,
      /tyre ~ (3[2-9]|[4-6]\d) psi|(3[2-9]|[4-6]\d) psi ~ tyre/,
      /tyre ~ (squirm|fold|roll(s|ing)? (off|over))|burp|off the rim|sidewall/,
    ]),
  },
  {
    id: "tiresChecked",
    phrases: compilePhrases([
      /tyre (pressure )?(are |is )?(fine|ok|good|right|normal|checked|not)/,
      /(checked|air out( of)?) (the |my )?tyre/,
    ]),
  },
];
