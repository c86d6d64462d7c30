import { FAST_REBOUND, LOW_SUPPORT } from "../change-types.ts";
import { compilePhrases } from "../text/phrases.ts";
import type { Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG } from "./shared-candidates.ts";

export const PACKING: Symptom = {
  id: "packing",
  phrases: compilePhrases([
    /pack(s|ed|ing)? (down|up|in|out)\b|(?<!bike )packing|(it|fork|shock|rear|front) packs/,
    /ratchet|hunker|stacks? up|(jack|work)\w* (itself |its way )?down/,
    /FIRMER and FIRMER|progressively (FIRMER|worse)|sinks? (further|more) (and|with)/,
    /(FIRMER|worse) ~ (the (longer|further|more hits)|(with|after) (each|every))/,
    /(not|no time to) (\w+ ){0,2}(recover|(com|get)\w* back( up|$| ,)|RETURN ~ (in time|between|before|fast))/,
    /stay\w* (buried|down|low|deep|compressed|squashed|there)|not keep (up|pace)/,
    /not drops? into the (gaps|holes|dips)/,
    /first ~ FINE( ,)? (then|but|by)/,
    /(chatter|braking bumps|washboard|stutter) ~ (goes|gets|turns) (stiff|hard|solid|rigid)/,
    /(less and less|no) (travel|suspension) (left )?(by|after)/,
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
    /(feels?|felt|is|its|bit|so|totally|gone|goes|and) dead\b|^dead\b(?! sailor| ARMS)/,
    /lifeless|sluggish|lethargic|laz(y|ily)|dull\b|boring|muted|no fun|over ?damped|too planted/,
    /treacle|molasses|syrup|slow motion|wet (sponge|blanket)/,
    /(no|zero|lacks?|lost|more|want|not (get )?(any|much|enough)) (its |the |all |of |some |a bit )*(pop|life|energy|return)\b/,
    /no spring|not (pop|poppy|playful|lively)\b|more (playful|lively)|poppier|livelier/,
    /((glued|stuck|sticks|nailed) to|hugs) the (ground|trail)/,
    /(hard|not|struggl\w*) (to )?(bunny ?hop|get ~ (off the ground|airborne|front (wheel )?up))/,
    /not get (any )?air(?! to| in)|not (hop|manual|boost|pump\b)|nothing back/,
    /(slow|ages|forever) to (RETURN|rebound)|rebound ~ too slow|RETURN ~ slowly/,
    /faster than (the \w+|it) (can )?RETURN|not (drop|follow) ~ fast enough/,
    /(ooz|creep|crawl|eas(e|ing))\w* (its way )?back|(feels?|felt) (\w+ )?slow\b/,
    /(swallow|absorb|soak|eat|kill) ~ (lips?|take ?offs?|pop|pump|preload|i put in|my input)\b/,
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
  // Thick oil explains none of these.
  supersededBy: [...LOW_SUPPORT, ...FAST_REBOUND, "pedalBob", "travelFull"],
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
