import { compilePhrases } from "./text/phrases.ts";
import type { BikeFactId, ComponentFactId } from "./types.ts";

export const COMPONENT_FACTS: readonly { id: ComponentFactId; phrases: RegExp }[] = [
  {
    id: "sagCorrect",
    phrases: compilePhrases([
      /sags? ((is|are|was|all|seems|looks|about|set) )*(right|correct|fine|ok|good|perfect)/,
      /sag ~ (spot on|bang on|on the money|in range|dialled|dialed|checks out|to spec|by the book)/,
      /(correct|right|recommended|proper) sag/,
    ]),
  },
  {
    id: "sagDeep",
    phrases: compilePhrases([
      /(too much|loads of|lots of|tons of|excess\w*|deep|massive) sag/,
      /sag ~ (too (much|deep|far)|loads|a lot|half|deep)/,
      /(sink|squat|drop|eat|use|sag|half) ~ (when|as|second|moment) i (sit|get|hop|climb) on/,
      /(sitting|getting|standing) on ~ (eats|uses|takes|sinks)/,
      /(half|most|through) ~ just (from |by )?(sitting|sat|standing|getting on)/,
    ]),
  },
  {
    id: "sagShallow",
    phrases: compilePhrases([
      /(too little|not enough|(hardly|barely|not get) (any|enough)|no|zero|very little) sag/,
      /sag ~ (too little|shallow)/,
      /(hardly|barely|not)( even)? (sags|sinks?|settles?)\b/,
      /(hardly|barely|not) (move|compress|budge|sag) ~ (under me|my weight|i (sit|get) on)/,
    ]),
  },
  {
    id: "travelFull",
    phrases: compilePhrases([
      /(us(e|es|ed|ing)|get|gets|getting) (up )?(all ~ travel|full travel)/,
      /us(e|es|ed|ing) (the lot|it all|all of it|every (last )?(mm|millimet|bit|inch))/,
      /o ring (is |gets |falls |pushed |right |ends up )*(off|at) the (end|top|shaft)/,
    ]),
  },
  {
    id: "harshness",
    phrases: compilePhrases([
      /harsh|jarring|jars\b|brutal|punishing|unforgiving|uncomfortable|bone ?shak|jolt/,
      /stiff\b|stiffens|firms up|hardens|wooden|plank|brick|concrete|jackhammer|pneumatic drill/,
      /(too|rock|feels?|felt|goes|gets|really|very|so|bit) (hard|firm|solid|rough|rigid)\b/,
      /like (a|riding a) (hardtail|rigid)/,
      /(beat|batter|shak|rattl|hammer)\w* (me|my|the)|(beaten|beat) up|battered|fillings/,
      /(not|never|no) (\w+ ){0,2}(plush|supple|smooth|sensitiv|complian|absorb|soak|give\b)/,
      /(poor|bad|terrible|rubbish|awful|garbage|crap|lacks?) (on |over )?(the )?(small|little)/,
      /(feet|ankles|legs|calves) ~ (hurt|ache|sore|killing|blown off|bounced off)/,
    ]),
  },
  {
    id: "smallBumps",
    phrases: compilePhrases([
      /(small|little|tiny|light|fine)(er)? (\w+ )?(bump|stuff|hit|root|rock|stone|chop|ripple)/,
      /gravel|pebble|washboard|fire ?road|cobble|high frequency|off the top|initial (stroke|travel)/,
    ]),
  },
  {
    id: "bigHits",
    phrases: compilePhrases([
      /(big|bigger|large|larger|hard|sharp|fast|heavy|speed) (\w+ )?(hit|impact|rock|stuff|bump|edge)/,
      /square edge|ledge|rock garden|chunk|landing|drops\b|at (high )?speed|faster i go|kerb|curb/,
    ]),
  },
  {
    id: "repeatedHits",
    phrases: compilePhrases([
      /(repeated|successive|consecutive|multiple|rapid|later|continuous) (\w+ )?(hit|bump|root|impact|step|ones)/,
      /in a row|in (quick )?succession|back to back|one after (another|the other)/,
      /(series|string|run|sequence|flight) of (\w+ )?(hit|bump|root|rock|step|stair)/,
      /(with|after) (each|every) (hit|one)|by the (third|fourth|3 rd|4 th|last)/,
      /after (a few|several|the first( few| couple)?) (hit|bump|root|one)/,
    ]),
  },
  {
    id: "fastImpacts",
    phrases: compilePhrases([
      /rock garden|(each|every) hit|(fast|high speed) (\w+ )?(hit|rock|impact|chunk)/,
    ]),
  },
  {
    id: "onlyLandings",
    phrases: compilePhrases([
      /to flat|flat landing|huck|overshoot|cas(e|ed|ing) (a|the)/,
      /only ~ (landing|drop|biggest|big hit)/,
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
    ]),
  },
  {
    id: "springRaised",
    phrases: compilePhrases([
      /(added|upped|raised|increased|put) ~ (air|pressure|psi)/,
      /(fitted|went|swapped) ~ (heavier|stiffer|firmer) (spring|coil)/,
    ]),
  },
  {
    id: "fewSpacers",
    phrases: compilePhrases([/(took|pulled|removed|taken) ~ spacer|(no|zero|0) (volume )?spacer/]),
  },
  {
    id: "manySpacers",
    phrases: compilePhrases([
      /(added|fitted|stuffed|full of|maxed) ~ spacer/,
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
      /(slowed|closed|slow) (down )?(the |my )?rebound/,
    ]),
  },
  {
    id: "reboundFast",
    phrases: compilePhrases([
      /(rebound|red dial) ~ (fast\b|open|all the way out|rabbit|jackalope)/,
      /(sped up|opened|fast) (the |my )?rebound/,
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
    ]),
  },
];

export const BIKE_FACTS: readonly { id: BikeFactId; phrases: RegExp }[] = [
  {
    id: "jumps",
    phrases: compilePhrases([/jump|lips?\b|take ?off|kicker|table ?top|tables|doubles|in the air/]),
  },
  {
    id: "feelsWorse",
    phrases: compilePhrases([
      /(got|gets|made it|even|now|feels|the) worse/,
      /now ~ (wrong|worse|horrible|awful|terrible|weird|rubbish)/,
    ]),
  },
  {
    id: "recentOnset",
    phrases: compilePhrases([
      /sudden|started|lately|recently|since|today|yesterday|any ?more|used to|now\b|gone|went|noise|sound/,
    ]),
  },
  {
    id: "serviceOverdue",
    phrases: compilePhrases([
      /(never|not) (been |had (a |it |them )?)?servic|no service|overdue|years? (since|without) ~ service/,
      /([4-9]|1\d|four|five|six|seven|eight|ten) (yr|year)s? old (fork|shock|bike|pike|fox|rockshox)/,
    ]),
  },
  {
    id: "tiresSuspected",
    phrases: compilePhrases([
      /tyre (are |is |feel |feels |were |was )?(rock |too |really |very |pretty )(hard|soft|low|high)/,
      /pumped (up )?(everything|(the |my |both )?tyre)/,
      /tyre ~ (3[2-9]|[4-6]\d) psi|(3[2-9]|[4-6]\d) psi ~ tyre/,
      /tyre ~ (squirm|fold|roll(s|ing)? (off|over))|burp|rim (strike|ding)|ding\w* (the|my) rim|sidewall/,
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
