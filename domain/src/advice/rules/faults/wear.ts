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
      /(hold|held|grab|with) ~ brake ~ rock(ing)? (it|the|back)/,
      /rock(ing)? (it|the bike) ~ (brake|forth)/,
      /brake (on|held|locked).{0,40}\b(shifts|moves|rocks|clicks) at/,
    ]),
    recommendation:
      "That sounds like a loose headset or worn bushings, not a setting. Hold the front brake and rock the bike with a finger on the headset cups. Movement there means the headset needs tightening; movement lower down needs a fork service. Get it fixed before you ride.",
  },
  {
    id: "play",
    phrases: compilePhrases([
      /(play|slop|wiggle) (in|at|between|when)/,
      /(has|some|of|got|free|developed|theres|feel) (play|slop)\b/,
      /(bush|bearing|pivot|mount|eyelet|hardware|axle|lowers) ~ (play\b|worn|loose|shot\b|wobbl|rock back)/,
      /(worn|loose) (bush|bearing|pivot|axle)|lift ~ saddle/,
      /(lift|pick) ~ by the saddle/,
      /(lift|pick)\w* (up )?the (bike|back|rear) ~ (clunk|click|drops)/,
      /side to side (play|movement)|(wheel|swingarm) (moves|rocks) side to side/,
      /back and forth (play|movement)/,
      /(legs?|lowers|stanchion|fork|wheel|shock) ~ (mov|rock|wobbl|wiggl|shift) ~ (back and forth|sideways|in the (lowers|frame))/,
      /wags?\b|waggl/,
      /somethings? (is )?(loose|not (done up|tight))|tyre ~ rub\w* ~ (stays?|frame) ~ corner/,
      /(?<=can )(rattle|wiggle|rock|shake|move) the ~ (wheel|lowers|legs|swing ?arm)/,
      /mm ~ before the (shock|fork) ~ (does|moves|starts|engages)/,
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
    id: "friction",
    phrases: compilePhrases([
      /stiction|unstick|sticky(?! (tyre|mud|rubber|compound))|notchy|gritty|bind(s|ing)/,
      /(?<!(hands|fingers|arms|legs) (\w+ )?)seiz/,
      /(fork|shock|it) sticks(?! to)/,
      /(grind|scrap|grat|crunch|squeak)\w* (noise|sound|feel|when|as)/,
      /(crack|break|free) (it|them) (loose|free|off|up)|(stanchion|seals) ~ dry(?! and clean)/,
      /(stiff|tight|hard) to (swivel|rotate|pivot)|(bush|eyelet|mount) ~ too tight/,
      /(shove|push|force|whack|effort) to get (it|them) (moving|going|started)|break ?away/,
      /jerk(y|s)|(moves|goes) in (steps|stages)/,
      /even ~ ((no|zero) (air|pressure)|(air|pressure) ~ out|deflated|empty)/,
      /not (move|compress|budge) at all|(frozen|locked|seized|jammed) solid/,
      /full of (sand|grit|gravel|water)|sandpaper|graunch|grind(s|ing)\b(?! up)|scratchy/,
      /(takes|needs) a (\w+ )?(shove|push|tug|thump) (before|to)|stick slip/,
      /(then|and) (goes|moves|drops|lets go) (all at once|in one go)/,
    ]),
    impliedBy: [
      ["serviceOverdue", "harshness"],
      ["serviceOverdue", "smallBumpHarshness"],
      ["serviceOverdue", "soreHands"],
      ["serviceOverdue", "resists"],
      ["serviceOverdue", "noPop"],
      ["serviceOverdue", "pogo"],
      ["serviceOverdue", "recentOnset"],
    ],
    unless: ["coldWeather"],
    recommendation:
      "That sounds like friction from dry seals, old oil or tight bushings. Softer settings would only hide it and cost you support. Have it serviced, then check your sag and tune from there.",
  },
  {
    id: "suddenChange",
    phrases: compilePhrases([
      /(suddenly|of a sudden|overnight) ~ (went|gone|got|became|turned|feels) ~ (soft|hard|stiff|solid|harsh|bouncy|pogo)/,
      /(went|gone|became|turned) (\w+ )?(soft|hard|stiff|solid|harsh|bouncy) ~ (sudden|overnight|mid ride)/,
      /changed (suddenly|overnight)|with a (pop|bang|hiss)\b(?= ,)/,
      /(?<!ears )(pop|bang|crack|snap) (and (then |a hiss|it went)|(\w+ ){0,3}and now )/,
      /heard? (a|it|something) (\w+ )?(pop|crack|snap|ping|go( bang|$))/,
      /something (went|let go|popped|snapped|gave)/,
    ]),
    unless: ["coldWeather", "hotWeather", "tiresSuspected"],
    recommendation:
      "When the feel changes suddenly and the settings haven’t, something has usually failed inside. Check that the lockout is open and the pressure is where you left it. If both are, have a mechanic look at it.",
  },
];
