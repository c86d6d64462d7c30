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

const SOFTEN_AND_SETTLE_SPRING: CandidateChange = {
  ...CORRECT_SHALLOW_SAG,
  companion: { ...SETTLE_SPRING, stepSize: "minimum" },
};

export const BUCKING: Symptom = {
  id: "bucking",
  end: "shock",
  phrases: compilePhrases([
    /buck(s|ed|ing|y|aroo)?\b|catapult|eject|donkey kick|bronco|dead sailor|lawn dart/,
    /REAR ~ (THROW|pop\w*|spring\w*|fl[iy]\w*) (me )?(up|high|over|forward)/,
    /REAR ~ (overtak|pas[st] me|comes? up|goes (up|high)|higher than|lifts|in the air|flip|over my head)/,
    /(THROW|pitch) ~ (off|on) ~ JUMP|JUMP ~ THROW me/,
    /front wheel first|land\w* (on )?(the |my )?(nose|front wheel)|rotat\w* (me )?forward/,
    /saddle ~ ((HIT|THROW) (me|my)|(arse|ass|bum|butt|backside)\b)/,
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
    /top(s|ped|ping)? out|(?<!pedal )kick(s|ed|ing)? ?back|recoil|diving board|springboard/,
    /(?<!pedal )(THROW|(snap|slam|ping|fl[iy]|jump)\w*|springs|pops) (me |my \w+ |the bars )?(straight |right )?back/,
    /(THROW|spring\w*) (me )?(straight |right )?(back )?up\b/,
    /(RETURN|rebound|spring|bounc|com) ~ ((too|so) (fast|hard)|violent)/,
    /(fork|shock|front|REAR|its) (is )?(way |far )?too fast/,
    /(fork|front|bars) ~ (buck|into my (hands|face))|back (up )?at (me|my)\b/,
    /(THROW|bounc|lift|pop|ping) ~ (off|out( of)?) (the|my) saddle/,
    /(THROW|rip|tear|yank|blow|bounc) ~ (hands off|bars ~ my hands)|kicks my hands/,
    /(CLUNK|knock|tap) ~ (exten[ds]|unweight|(lift|pull) ~ front|leaves the ground|the top\b|manual|wheelie)/,
    /(manual|wheelie) ~ clunk/,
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
    SOFTEN_AND_SETTLE_SPRING,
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
    /pogo|boing|trampolin|springy|space ?hopper|kangaroo|oscillat|yo yo|overshoots/,
    /(basket|rubber |beach )ball|jack in the box|(up|down) , (up|down) , (up|down)/,
    /(?<!have to )bounc(y|ier|iness|es|ing|e)\b(?! (my \w+ )?off| on it\b| (\w+ ){0,3}(pedal|sprint|climb))/,
    /(?<!bunny )hop(s|ping) (about|around|over|all)/,
    /under ?damped|too (lively|poppy|much (energy|pop))/,
    /(not|ages to) (settl\w*\b(?! into)|calm down)|bob ~ times/,
    /keeps (on )?((moving|going|bobbing) after|wobbl|rock|nodd)/,
    /(RETURN|rebound) ~ ((too|really|very) fast|faster than)/,
    /(not enough|too little|needs? more) rebound damping/,
  ]),
  impliedBy: [
    ["reboundFast", "feelsWorse"],
    ["reboundFast", "lowGrip"],
    ["reboundFast", "frontWashout"],
  ],
  contradictedBy: ["sinks", "lags"],
  questions: ["fault", "sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    SOFTEN_AND_SETTLE_SPRING,
    SLOW_DEEP_RETURN,
    SETTLE_SPRING,
    { type: "slowerHsr", reason: "This calms the return after bigger hits." },
  ],
  expectedFeel: "Ride off a kerb: it should compress, come back once and settle.",
  recommendationAtLimit:
    "There’s no more rebound damping to add. If it still bounces, the damper has lost its oil or needs a firmer tune for your weight. Have a suspension mechanic check it.",
};
