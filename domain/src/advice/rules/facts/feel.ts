import { compilePhrases } from "../text/phrases.ts";
import type { Fact } from "../types.ts";

/** How the fork or the shock moves, and on what. */
export const FEEL_FACTS: readonly Fact[] = [
  {
    id: "sagCorrect",
    phrases: compilePhrases([
      /sags? ((is|are|was|all|seems|looks|about|set) )*(right|correct|fine|ok|good|perfect)/,
      /sag ~ (spot on|bang on|on the money|in range|dialled|checks out|to spec|by the book)/,
      /(?<!(get|near|reach) (the )?)(correct|right|recommended) sag|happy with (the |my )?sag/,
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
      /when i (sit|get on).{0,32}(half ?way|past half)/,
      /(sag|sink|sit|squat) ~ (half ?way|past half)|not get (the )?sag (down|under|below)/,
      /through half (the|its) (stroke|travel) (on|in|just|before|when|sat|sitt)/,
    ]),
  },
  {
    id: "sagShallow",
    phrases: compilePhrases([
      /(too little|not enough|(hardly|not get) (any|enough)|no|zero|very little) sag/,
      /sag ~ (too little|shallow)/,
      /(hardly|not)( even)? (sags|sinks?|settles? into)\b/,
      /(hardly|not) (move|compress|budge|sag) ~ (under me|my weight|i (sit|get) on)/,
      /only (move|sink|sag|compress|drop) ~ (under me|my weight|i (sit|get) on)/,
    ]),
  },
  {
    id: "travelFull",
    phrases: compilePhrases([
      /(us(e|es|ed|ing)|get|gets|getting|hits?|hitting) (up )?(all ~ travel|full travel)/,
      /us(e|es|ed|ing) (the lot|everything|it all|all of it|every (last )?(mm|millimet|bit|inch))/,
      /(ring|(mud|dust|dirt) line.{0,24}) ~ (off the (end|shaft|shock)|(at|to) the (very )?(top|end|crown))/,
      /(blow|blew|push|knock|pop)\w* the o ring off/,
    ]),
  },
  {
    id: "harshness",
    phrases: compilePhrases([
      /harsh|jarring|jars?\b|brutal|punishing|unforgiving|uncomfortable|bone ?shak|bumpier/,
      /rougher than|jolt/,
      /stiff\b|stiffens|stiffen up|firms up|hardens|wooden|plank|brick|concrete|jackhammer/,
      /pneumatic drill/,
      /(too|rock|feels?|felt|goes|gets|really|very|so|bit|ride is) (hard|firm|solid|rough|rigid|sharp)\b/,
      /(like|into) (a|riding a) (hardtail|rigid)/,
      /(?<!can )(beat|batter|shak|rattl|hammer)\w* (me|my|the)|(beaten|beat) up/,
      /(shaken|rattled) (to|about|around)|battered|fillings/,
      /(not|no|zero|lacks?|lost) (\w+ ){0,2}(active|forgiving|comfier|plush|supple|smooth|sensitiv|complian|absorb|soak|iron|cushion|filter|give\b)/,
      /(poor|bad|terrible|rubbish|awful|garbage|crap|lacks?) (on |over )?(the )?(small|little)/,
      /(feet|ankles|legs|calves) ~ (hurt|ache|sore|killing|blown off|bounced off)/,
      /(feet|foot) ~ off the pedals|my feet off|teeth|eyeballs|blurr|spine|kidneys|pummel|pounding/,
      /a beating/,
      /(beat|knock|kick|shak)\w* the \w+ out of|refus\w* to (move|budge|compress)/,
      /like a (rock|board|rod)/,
      /(hard|firm|solid) as\b|(rough|firm|hard) (ride|over)\b/,
      /(may|might) as well (be ~ (rigid|locked|hardtail)|not (have|be))/,
      /no suspension at all|like its locked/,
      /not (great|good|happy|nice) (on|over) (the )?(small|little)/,
      /(straight|right) (up|through|into) (to )?my (ARMS|back|legs|body)/,
    ]),
  },
  {
    id: "givesWay",
    phrases: compilePhrases([
      /gives? (way|up|in)\b|caves|collaps|fold(s|ing|ed)\b|sank|sunk|crumpl|buckl|melts|disappear/,
      /vanish/,
      /(drops?|falls?|squash\w*|compress\w*|goes|sits) (right |straight |way )?(down\b(?! (, |and )?up)|away|through|too (far|much|easily))/,
      /(uses?|using|eats?|eating|takes) (up )?(most|loads|too much|so much|everything|nearly all)/,
      /not (hold|stay|stand)\w* (me |itself )?up/,
      /(half|most|all) (of )?(the|my) (fork|travel|stroke) (is |has )?(gone|goes|used)/,
      /(?<!only )(takes|uses|eats|lose) (up )?half|loses travel/,
      /swallows ~ travel|in the (bottom|second|last) (half|third)|weight transfer/,
      /through most of|falls into/,
      /overwhelmed (on|by|in)|rush\w* (to|through)|blows? through/,
    ]),
  },
  {
    id: "smallBumps",
    phrases: compilePhrases([
      /(small|little|tiny|light|fine)(er)? (\w+ )?(bump|stuff|hit|root|rock|stone|chop|ripple)/,
      /gravel|pebble|washboard|fire ?road|cobble|high frequency|off the top/,
      /initial (stroke|travel)/,
      /trail (buzz|noise)|ripple|corrugat|braking bumps|minor (bump|stuff)/,
    ]),
  },
  {
    id: "bigHits",
    phrases: compilePhrases([
      /(big|bigger|large|larger|hard|sharp|fast|heavy|speed) (\w+ )?(hit|impact|rock|root|stuff|bump|edge)/,
      /square|at pace|flat out|ledge|rock garden|chunk|landing|drops\b(?! (away|down|through))/,
      /(?<=at |high )speed\b|faster i go|charg(e|ing)\b|(go|going|ride|riding) (fast|hard)|pointy/,
      /step downs?|huck|pothole|boulder|baby ?heads|slabs?\b/,
      /(bigger|harder) (the|i) (hit|push|ride)/,
      /(rocks|roots|edges|things|stuff) (really )?(fast|hard)\b|deep (hit|compression|stroke)/,
    ]),
  },
  {
    id: "repeatedHits",
    phrases: compilePhrases([
      /(repeated|successive|consecutive|multiple|rapid|later|continuous) (\w+ )?(hit|bump|root|impact|step|ones)/,
      /in a row|succession|back to back|one after (another|the other)|with (each|every) (hit|one)/,
      /(series|string|run|sequence|flight|set|row|bunch|sections?) of (\w+ )?(hit|bump|root|rock|step)/,
      /(several|three|four|five|lots of|after a few) (hits|bumps|roots)/,
      /(second|third|fourth|2 nd|3 rd|next|after the first) (hit|one|bump|root|step)/,
      /by the (third|fourth|3 rd|4 th|last)|(end|bottom) of (a|the|each|every) (set|section)/,
      /first (few|couple|two|three)\b(?! ([cm]m|ride|push|inch))/,
      /starts (out |off )?(FINE|plush)|FINE (for|on|over) (the first|(a )?single)|single ~ (FINE|no problem)/,
      /(start ~ FINE|hits) then/,
      /thick and fast|close together|closely spaced|rapid fire|machine gun|whoops|stutter|stair(s|case)/,
      /(they|hits|bumps) (come|keep coming)|(sustained|continuous|prolonged|extended) (rough|chatter|chunk)/,
      /the longer the|long (rough|rocky|rooty|choppy) (section|bit|straight|stretch)/,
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
];
