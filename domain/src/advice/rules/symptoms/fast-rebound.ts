import { compilePhrases } from "../text/phrases.ts";
import type { CandidateChange, Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG, CORRECT_SHALLOW_SAG } from "./shared-candidates.ts";

const MATCH_LSR_TO_HSR: CandidateChange = {
  type: "slowerLsr",
  stepSize: "minimum",
  reason: "The two rebound circuits overlap, so this one follows by a click.",
};

const SLOW_DEEP_RETURN: CandidateChange = {
  type: "slowerHsr",
  when: ["bigHits"],
  unless: ["packing", "reboundFast"],
  reason: "It’s coming back too fast from deep in the travel, where the spring pushes hardest.",
  companion: MATCH_LSR_TO_HSR,
};

const SETTLE_SPRING: CandidateChange = {
  type: "slowerLsr",
  reason: "There’s too little rebound damping to settle the spring after a bump.",
};

export const BUCKING: Symptom = {
  id: "bucking",
  end: "shock",
  phrases: compilePhrases([
    /buck(s|ed|ing|y|aroo)?\b|catapult|eject|donkey kick|bronco|dead sailor/,
    /(back|rear|tail) ~ (flick|kick|pop|spring|fl[iy]|fir(e|ing))\w* (me )?(up|high|over|forward)/,
    /(back|rear|tail) ~ (overtak|comes? up|over my head)/,
    /(kick|pitch|throw|launch|send|fling|chuck) ~ (off|on) ~ (jump|lip|take ?off|kicker)/,
    /(saddle|seat) ~ (smack|hit|slap|kick|whack)\w* (me|my)/,
    /(back|rear|tail) ~ (pass me|past me|higher than|lifts|goes (up|high)|in the air|flip)/,
    /front wheel first|land\w* (on the |on my )?nose|rotat\w* (me )?forward|lawn dart/,
    /land\w* (on )?(the |my )?front wheel|(saddle|seat) ~ (arse|ass|bum|butt|backside)\b/,
  ]),
  impliedBy: [
    ["pitchedForward", "jumps"],
    ["squareEdgeKick", "jumps"],
    ["kickback", "jumps"],
  ],
  questions: ["travel", "sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    {
      type: "firmerSpring",
      when: ["bottoming", "travelFull"],
      unless: ["sagShallow", "sagCorrect", "refusesFirmerSpring"],
      reason:
        "It runs out of travel on the lip and fires back. A firmer spring keeps it off the stop.",
      companion: {
        type: "slowerLsr",
        stepSize: "minimum",
        reason: "Slightly slower rebound keeps the firmer spring in check.",
      },
    },
    {
      type: "slowerHsr",
      reason: "A lip loads the shock deep, and it’s coming back from there too fast.",
      companion: MATCH_LSR_TO_HSR,
    },
    {
      type: "slowerLsr",
      reason: "The shock extends too fast as you leave the lip, which lifts the back wheel.",
    },
    CORRECT_SHALLOW_SAG,
    {
      type: "firmerSpring",
      reason: "Riding higher on the take-off leaves less travel to spring back from.",
    },
  ],
  expectedFeel: "Feel for a level bike in the air. Start on a small jump you know.",
};

export const KICKBACK: Symptom = {
  id: "kickback",
  phrases: compilePhrases([
    /top(s|ped|ping)? out|(?<!pedal )kick(s|ed|ing)? ?back/,
    /(punch|fir(e|ing)|snap|shoot|slam|ping|fl[iy]|jump|springs|pops)\w* (straight |right )?back/,
    /(spring|com|bounc|return|rebound|extend) ~ (too (fast|quick|hard)|so (fast|quick|hard)|violent)/,
    /(cl[uoa]nk|knock|thunk|bang|tap) ~ (extend|extension|unweight|(lift|pull) ~ front|leaves the ground)/,
    /(fork|front|bars) ~ (buck|back (up )?at me|into my (hands|face))/,
    /(spit|shoot|fir(e|ing)|launch|throw|spring|rocket)\w* (me )?(straight |right )?(back )?up\b/,
    /diving board|springboard/,
    /(kick|launch|bounc|throw|lift|pop|ping)\w* (me )?(right )?(off|out of) (the|my) (saddle|seat)/,
    /(rip|tear|yank|push|blow|bounc)\w* (my )?hands off|kicks my hands|recoil/,
    /(spit|kick|fir(e|ing)) ~ bars ~ my hands/,
    /(shov|push|punch|throw|fir(e|ing))\w* (me|my \w+|the bars) back|back at (me|my)\b/,
    /(fork|shock|its) (is )?too (quick|fast)/,
    /(cl[uoa]nk|knock|thunk|bang|tap) ~ (the top\b|manual|wheelie)/,
    /(manual|wheelie) ~ (cl[uoa]nk|thunk)/,
    /wheel (hops|jumps|bounces|lifts|leaves) (off )?the ground/,
  ]),
  supersededBy: ["bucking"],
  questions: ["fault", "sag"],
  candidates: [
    {
      type: "lessPreload",
      when: ["highPreload"],
      unless: ["sagDeep"],
      reason:
        "That much preload slams it into full extension. If sag is then too deep, you need a firmer spring.",
    },
    CORRECT_SHALLOW_SAG,
    SLOW_DEEP_RETURN,
    { type: "slowerLsr", reason: "The spring is extending faster than the damper controls it." },
    {
      type: "slowerHsr",
      reason: "This calms the return from deep in the travel, where the spring pushes hardest.",
    },
    { type: "lessPreload", reason: "Less preload means less force as it reaches full extension." },
    { type: "softerSpring", reason: "A softer spring pushes back less hard." },
  ],
  expectedFeel: "Feel for a quiet return, with the wheel staying on the ground after a hit.",
};

export const POGO: Symptom = {
  id: "pogo",
  phrases: compilePhrases([
    /pogo|boing|trampolin|springy|space ?hopper|kangaroo|oscillat|yo yo/,
    /(?<!have to )bounc(y|ier|iness|es|ing|e)\b(?! (my \w+ )?off| on it\b| (\w+ ){0,3}(pedal|sprint|climb))/,
    /under ?damped|too (lively|poppy|much (energy|pop))|(not|never) settl\w* (down|after)/,
    /ages to settle/,
    /rebound ~ too (fast|quick)|keeps (on )?(moving|going|bobbing) after/,
    /(?<!bunny )hop(s|ping) (about|around|over|all)|basketball|(rubber|beach) ball|jack in the box/,
    /(com\w* back|returns?|rebounds) (way |much )?(quicker|faster) than|second bounce/,
    /(not|never) (settle\b(?! into)|calm down)|keeps (on )?(wobbl|rock|nodd)/,
    /overshoots|(up|down) , (up|down) , (up|down)/,
    /(not enough|too little|needs? more) rebound damping/,
    /(return|extend|com\w* back)\w* (up )?(really|very) (fast|quick)/,
    /bob ~ times/,
  ]),
  impliedBy: [
    ["reboundFast", "feelsWorse"],
    ["reboundFast", "lowGrip"],
    ["reboundFast", "frontWashout"],
  ],
  questions: ["fault", "sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    { ...CORRECT_SHALLOW_SAG, companion: { ...SETTLE_SPRING, stepSize: "minimum" } },
    SLOW_DEEP_RETURN,
    SETTLE_SPRING,
    { type: "slowerHsr", reason: "This calms the return after bigger hits." },
  ],
  expectedFeel: "Ride off a kerb: it should compress, come back once and settle.",
  recommendationAtLimit:
    "There’s no more rebound damping to add. If it still bounces, the damper has lost its oil or needs a firmer tune for your weight. Have a suspension mechanic check it.",
};
