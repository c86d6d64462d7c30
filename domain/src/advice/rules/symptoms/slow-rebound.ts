import { compilePhrases } from "../text/phrases.ts";
import type { Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG } from "./shared-candidates.ts";

export const PACKING: Symptom = {
  id: "packing",
  phrases: compilePhrases([
    /pack(s|ed|ing)? (down|up|in|out)\b|(?<!bike )packing|(it|fork|shock|rear|front) packs/,
    /(ratchet|jack|work)\w* (itself |its way )?down|stacks? up/,
    /(lower|harder|harsher|stiffer|deeper|firmer) and (lower|harder|harsher|stiffer|deeper|firmer)/,
    /(lower|harder|harsher|stiffer|deeper|firmer|worse) ~ (the (longer|further|more hits)|(with|after) (each|every))/,
    /progressively (lower|harder|harsher|stiffer|worse)/,
    /(not|never|no time to) (\w+ ){0,2}(recover|(com|get)\w* back( up|$| ,| in time)|(return|extend)\w* (again |fully )?(in time|between|before|fast|quick))/,
    /stay\w* (buried|down|low|deep|compressed|squashed)|not keep (up|pace)/,
    /(not|never) drops? into the (gaps|holes|dips)/,
    /first ~ (fine|ok|good|great|smooth)( ,)? (then|but|by)/,
    /(chatter|braking bumps|washboard|stutter) ~ (goes|gets|turns) (stiff|hard|solid|rigid)/,
    /(less and less|no) (travel|suspension) (left )?(by|after)|hunker/,
    /sinks? (further|more) (and|with)/,
    /stay\w* there|ratchet|not (spring|bounce|come) back (up )?(fast|quick|in time|between|before)/,
    /(end|bottom) of (a|the|each|every) (set|section) ~ no \w+ left/,
    /(gets?|getting) (shorter|lower) and (firmer|harder|stiffer|harsher)/,
    /not get back ~ (quick|fast)\w* enough/,
  ]),
  impliedBy: [
    ["repeatedHits", "harshness"],
    ["repeatedHits", "squareEdgeKick"],
    ["repeatedHits", "bigHitHarshness"],
    ["repeatedHits", "tooSoft"],
    ["repeatedHits", "wallow"],
    ["repeatedHits", "soreHands"],
    ["reboundSlow", "tooSoft"],
    ["reboundSlow", "harshness", "bumps"],
    ["repeatedHits", "smallBumpHarshness"],
    ["repeatedHits", "givesWay"],
    ["lags", "givesWay"],
    ["repeatedHits", "bottoming"],
  ],
  questions: [],
  candidates: [
    {
      type: "fasterHsr",
      when: ["bigHits"],
      unless: ["bucking", "reboundSlow"],
      reason: "It isn’t getting back from deep in the travel before the next big hit arrives.",
      companion: {
        type: "fasterLsr",
        stepSize: "minimum",
        reason: "The two rebound circuits overlap, so this one follows by a click.",
      },
    },
    {
      type: "fasterLsr",
      reason: "It can’t extend between hits, so each one starts lower, where the spring is firmer.",
    },
    { type: "fasterHsr", reason: "This speeds up the return from deep in the travel." },
    { type: "firmerSpring", reason: "A firmer spring rides higher and pushes back sooner." },
  ],
  expectedFeel: "The last hit of a rough section should feel like the first.",
};

export const NO_POP: Symptom = {
  id: "noPop",
  phrases: compilePhrases([
    /(feels?|felt|is|its|bit|so|totally|gone|goes|and) dead\b|^dead\b(?! sailor| arms| hands)/,
    /lifeless|sluggish|lethargic|laz(y|ily)|dull\b|over ?damped|treacle|molasses|syrup/,
    /wet (sponge|blanket)/,
    /(no|zero|lacks?|lost|more|not (get )?(any|much|enough)) (its |the |all |of )*(pop|life|energy|return)\b/,
    /no spring|not (pop|poppy|playful|lively)\b|more (playful|lively)|poppier|livelier/,
    /((glued|stuck|sticks|nailed) to|hugs) the ground/,
    /(hard|not|struggl\w*) (to )?(bunny ?hop|get ~ (off the ground|airborne))/,
    /(slow|ages|forever) to (return|come back|extend|rebound|recover)/,
    /(faster|quicker) than (the \w+|it) (can )?(com\w* back|return|extend)/,
    /rebound ~ too slow|(return|com\w* back|extend) ~ slowly/,
    /(ooz|creep|crawl|eas(e|ing))\w* (its way )?back|slow motion|boring|muted|no fun/,
    /not get (any )?air(?! to| in)|not (hop|manual|boost|pump)/,
    /(swallow|absorb|soak|eat|kill) ~ (lips?|take ?offs?|pop|pump|preload)\b/,
    /(feels?|felt) (\w+ )?slow\b/,
    /(absorb|swallow|soak|eat) ~ (i put in|my input)/,
    /(not|never) (drop|extend|return|follow) ~ (quick|fast)\w* enough/,
    /want (some |a bit of )?(pop|life)\b|too planted/,
    /gives? (me )?nothing back|constipated|not get the front (wheel )?up/,
  ]),
  impliedBy: [["reboundSlow", "feelsWorse"]],
  supersededBy: ["coldWeather"],
  questions: ["sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    { type: "fasterLsr", reason: "Rebound damping is soaking up the energy you put in." },
    { type: "firmerSpring", reason: "A firmer spring gives you more to push against." },
    { type: "moreLsc", reason: "More support turns a pump into speed instead of travel." },
    { type: "fasterHsr", reason: "This gives back more when you load it hard into a lip." },
  ],
  expectedFeel: "Feel for a bike that comes up with you when you pump or hop.",
};

export const COLD_WEATHER: Symptom = {
  id: "coldWeather",
  phrases: compilePhrases([
    /freezing|frosty?\b|frozen|sub ?zero|(below|around|about) zero|minus \d|snow|chilly|baltic/,
    /cold(er)?\b|(in|since|for) (the )?winter|winter (ride|riding|temp)|temp\w* (has |have )?dropp/,
    /[0-5] (c|degrees|deg)\b/,
    /[1-3]\d (f|fahrenheit)\b|icy\b/,
    /(^|its )winter|wintry/,
  ]),
  supersededBy: ["bottoming", "tooSoft", "pogo", "pedalStrikes", "wallow", "brakeDive"],
  questions: ["sag"],
  candidates: [
    {
      type: "firmerSpring",
      when: ["sagDeep"],
      reason: "Air loses pressure in the cold. Set your sag at the temperature you ride in.",
    },
    {
      type: "fasterLsr",
      reason: "Cold oil is thicker, so the same clicks give more damping.",
      companion: {
        type: "lessLsc",
        reason: "Compression thickens up in the cold just as rebound does.",
      },
    },
    { type: "lessLsc", reason: "Cold oil is thicker, so the same clicks give more damping." },
    { type: "lessHsc", reason: "This lets thick oil through sooner on sharp hits." },
  ],
  expectedFeel:
    "It should feel closer to a warm day. Go back to your old setup when the weather turns.",
};
