import { compilePhrases } from "../text/phrases.ts";
import type { Fault } from "../types.ts";

const WORN_PARTS_RECOMMENDATION =
  "A knock or play points to worn bushings, mounts or pivots, and no setting cures that. Check that the axles, headset and shock bolts are tight. If it’s still there, have a mechanic look before it wears further.";

export const WEAR_FAULTS: readonly Fault[] = [
  {
    id: "creak",
    phrases: compilePhrases([
      /creak|cracking (noise|sound)/,
      /(tick|click|crack) ~ (crown|steerer|head tube)|(crown|steerer|csu) ~ (tick|click|nois|mov)/,
    ]),
    recommendation:
      "A creak isn’t a setting. At the front, rule out the headset, stem and axle; if it stays, it may be the crown, so have it inspected before you ride again. At the back, have the pivots and shock mounts checked.",
  },
  {
    id: "looseHeadset",
    phrases: compilePhrases([
      /headset ~ (loose|play|knock|mov|wobbl)|(loose|play|knock|movement) ~ (headset|head tube)/,
      /(hold|held|grab|with) ~ brake ~ rock(ing)? (it|the|back)|rock(ing)? (it|the bike) ~ (brake|forth)/,
    ]),
    recommendation:
      "That sounds like a loose headset or worn bushings, not a setting. Hold the front brake and rock the bike with a finger on the headset cups. Movement there means the headset needs tightening; movement lower down needs a fork service. Get it fixed before you ride.",
  },
  {
    id: "play",
    phrases: compilePhrases([
      /(play|slop|wiggle) (in|at|between|when)|(has|some|of|got|free|developed|theres|feel) (play|slop)\b/,
      /(bush|bearing|pivot|mount|eyelet|hardware|axle|lowers) ~ (play\b|worn|loose|shot\b|wobbl|rock back)/,
      /(worn|loose) (bush|bearing|pivot|axle)|lift ~ (saddle|seat)/,
      /(lift|pick) ~ by the (saddle|seat)|side to side (play|movement)|(wheel|swingarm) (moves|rocks) side to side|(back and forth|fore and aft) (play|movement)/,
      /(legs?|lowers|stanchion|fork|wheel|shock) ~ (mov|rock|wobbl|wiggl|shift) ~ (back and for|fore|sideways|in the (lowers|frame))/,
      /sloppy|wags?\b|waggl/,
      /somethings? (is )?(loose|not (done up|tight))|tyre ~ rub\w* ~ (stays?|frame) ~ corner|bendy|hinge in/,
    ]),
    recommendation: WORN_PARTS_RECOMMENDATION,
  },
  {
    id: "knock",
    phrases: compilePhrases([/knock(s|ing)?\b(?! (me|my|it|off|out|a|some|the|\d+)\b)/]),
    unless: ["kickback"],
    recommendation: WORN_PARTS_RECOMMENDATION,
  },
  {
    id: "noise",
    phrases: compilePhrases([
      /cl[uo]nk|rattl\w* (noise|sound|inside|from)|something (is )?loose/,
      /noises?\b|noisy|(mak|made|hear) ~ sound|wheez|honk|squeak|squeal|whistl|hiss/,
      /sounds? (like (a|an|some)|wet|awful|horrible|weird|odd|rough)/,
    ]),
    unless: ["kickback", "bottoming", "travelFull"],
    recommendation:
      "No setting cures a noise. A steady hiss as it extends is only the damper working. For anything else, check that the axles, headset and shock bolts are tight, and have a mechanic listen if it’s still there.",
  },
  {
    id: "friction",
    phrases: compilePhrases([
      /stiction|sticky(?! (tyre|mud|rubber|compound))|notchy|gritty|seiz|bind(s|ing)/,
      /(fork|shock|it) sticks(?! to)|(grind|scrap|grat|crunch|squeak)\w* (noise|sound|feel|when|as)/,
      /(crack|break|free) (it|them) (loose|free|off|up)|(stanchion|seals) ~ dry(?! and clean)/,
      /(stiff|tight|hard) to (swivel|rotate|pivot)|(bush|eyelet|mount) ~ too tight/,
      /(shove|push|force|whack|effort) to get (it|them) (moving|going|started)|break ?away|jerky|moves in steps/,
      /even with (no|zero|all (of )?the) (air|pressure)|even (when )?(deflated|empty)/,
      /(not|never) (move|compress|budge) at all|frozen solid/,
      /full of (sand|grit|gravel|water)|sandpaper|graunch|grind(s|ing)\b(?! up)|scratchy/,
    ]),
    impliedBy: [
      ["serviceOverdue", "harshness"],
      ["serviceOverdue", "smallBumpHarshness"],
      ["serviceOverdue", "soreHands"],
    ],
    unless: ["coldWeather"],
    recommendation:
      "That sounds like friction from dry seals, old oil or tight bushings. Softer settings would only hide it and cost you support. Have it serviced, then check your sag and tune from there.",
  },
  {
    id: "wornPart",
    // These parts come up only when one is suspect, or to say that it is not.
    phrases: compilePhrases([
      /(?<!(new|fresh|checked|replaced|greased|from|to|against) (the )?)(seals?|wipers?|bush(es|ings?)|bearings?|pivots?|headset|valve core)\b(?! ~ (tight|new|clean|checked|done|replaced))/,
      /knackered|shagged|is it (broken|blown|dead)|warranty|rust|corro|milky|water (in|got in)/,
    ]),
    recommendation:
      "That sounds like a worn or failing part, which no setting makes up for. Have a mechanic check it, then tune from there.",
  },
  {
    id: "suddenChange",
    phrases: compilePhrases([
      /(suddenly|of a sudden|overnight) ~ (went|gone|got|became|turned|feels) ~ (soft|hard|stiff|solid|harsh|bouncy|pogo)/,
      /(went|gone|became|turned) (\w+ )?(soft|hard|stiff|solid|harsh|bouncy) ~ (sudden|overnight|mid ride)/,
      /changed (suddenly|overnight)/,
      /(?<!ears )(pop|bang|crack|snap) and (then |now |a hiss|it went)/,
    ]),
    impliedBy: [["recentOnset", "settingsUnchanged"]],
    unless: [
      "coldWeather",
      "hotWeather",
      "tiresSuspected",
      "softSpringLikely",
      "firmSpringLikely",
      "jumps",
    ],
    recommendation:
      "When the feel changes suddenly and the settings haven’t, something has usually failed inside. Check that the lockout is open and the pressure is where you left it. If both are, have a mechanic look at it.",
  },
];
