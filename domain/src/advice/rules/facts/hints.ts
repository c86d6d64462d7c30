import { compilePhrases } from "../text/phrases.ts";
import type { Fact } from "../types.ts";

/** Single words that are too ambiguous to count unless no symptom's own phrase matches. */
export const HINT_FACTS: readonly Fact[] = [
  {
    id: "rises",
    phrases: compilePhrases([
      /THROW|flip|pitch|boot|punt|airborne/,
      /springs? (up|me|back)|pops? (up|me)|push\w* (back|me)|recoil|unloads|lurch|leap|lift/,
      /hops?\b|hopping|jumps (up|off|about|around)|leav\w* the ground|sends? me/,
      /spring(s|ing)\b|stands? ~ up|upright|pings? me|bounc/,
    ]),
  },
  {
    id: "oscillates",
    phrases: compilePhrases([
      /rock(s|ing) (with|back|as|when)|rocking|wobbl|up and down|nod|unsettl|see ?saw|porpois/,
      /pitches|uncontroll|puls|cycling|yo ?yo/,
      /(keeps?|always|constantly) mov|moves? (a lot|loads|about|around|with|so much|too much)/,
      /active|lively|floaty|wild/,
      /in and out|back and forth|busy|restless|hyper|jiggl|wav(es|y)/,
      /(bike|it) rocks|(calm|settle) down|to settle|ride it out|hobby ?horse|seasick|undulat/,
      /mov\w* (constantly|all the time)/,
    ]),
  },
  {
    id: "sinks",
    phrases: compilePhrases([
      /(?<!only )sink|(?<!(a|the|every|each|in|of) )dip|squash|squeez|crush|flatten|buri|bury/,
      /slump|droop|sags(?! (is|right|fine|ok|spot))|deep(?! (hit|compression))/,
      /low\b(?! (speed|pressure|psi|end))|slack/,
      /all the way (in|down)|right (in|down)\b|compress(es|ing|ed)|weak|flopp/,
      /tuck|duck|plung|plummet|swallow|bow(s|ing)\b|kneel/,
      /(is|its|sits|almost|nearly|practically) on the ground|by my (knees|ankles)|keeps going/,
      /runs? away|falls? away|dumps?\b|lower\b(?! (leg|pressure|psi|the|back))|sat (back|in)/,
      /sits (in|back|down)/,
    ]),
  },
  {
    id: "jolts",
    phrases: compilePhrases([
      /hammer|smack|slam|bang|whack|wallop|thump|thud|crash|punch|clatter|smash|bash|slap|pound/,
      /a shock\b|shock ?wave|impact|sting|zing|jab|crack(s|ed)?\b|thwack|donk|sledge/,
    ]),
  },
  {
    id: "resists",
    phrases: compilePhrases([
      /wood|rigid|solid|stiff|firm\b|hard\b|lock(s|ed|ing)|tight|rattl|shak|bumpy|feedback|comfort/,
      /(not|hardly) (\w+ ){0,2}(mov|budg|compress|react|do (anything|much)|take the (edge|sting))/,
      /sore|ach(e|es|ing)\b|hurt|pain|numb|fatigu|tiring/,
      /hardly (\w+ )?(twitch|work|does|flinch|shift|dent)/,
      /rough\b(?! (stuff|section|ground|trail))/,
      /not get ~ to (do|move|work|compress)/,
      /like (riding )?an? (\w+ )?(gate|girder|pole|bar|beam|log|rock|bmx|road bike|cart|trolley)/,
      /fights?\b|unyield|reluctant|stubborn|jarr|abus|brutal|worn out|exhaust/,
    ]),
  },
  {
    id: "strokeEnd",
    phrases: compilePhrases([
      /(the|its) (end|limit|stop)\b(?! of (a|the) (ride|run|day|trail))|land(s|ed|ing)?\b|drops\b/,
      /reserve/,
      /bump(er| ?stop)|the (stops|bottom|crown)\b(?! of| bracket)|anything big/,
      /(big|bigger|heavy) (one|compression|send)|gap jump|huck|send(s|ing)? it|g outs?/,
    ]),
  },
  {
    id: "returns",
    phrases: compilePhrases([
      /rebound|return|extend|extension|recover|(com|spring|get|pop)\w* back/,
    ]),
  },
  {
    id: "lags",
    phrases: compilePhrases([
      /slow(er|ly)?\b(?! (speed|tech|corner|down|it|steep|stuff|rock|climb))|lag|delay|late\b|slug/,
      /(takes?|took) (ages|forever|a (second|while|week)|its time)|hangs?\b/,
      /(a|two|three|\d|full|couple of) (second|sec)s?\b|honey|glue|custard|porridge|tar\b|thick\b/,
      /tortoise|tortoise|asleep|sleepy|not quite/,
    ]),
  },
  {
    id: "effort",
    phrases: compilePhrases([/effort|energy|power|watts|hard work|slog|efficien/]),
  },
  {
    id: "travelMentioned",
    phrases: compilePhrases([/travel|(?<!pedal )stroke|ring\b|stanchion/]),
  },
  {
    id: "remainder",
    phrases: compilePhrases([
      /spare|left over|leftover|shy\b|short\b|gap\b|only (ever )?(get|see|us|go|reach|mov)/,
      /not (been|gets?|goes|gone|seen|reach)/,
    ]),
  },
  {
    id: "exhausted",
    phrases: compilePhrases([
      /it all|all (of )?(it|the(?! time)|its|my)|whole|the lot|gone\b|used up|no \w+ left/,
      /(?<!the )runs? out/,
      /everything|straight (to|through)|on the (stops|bumper)|maxe?[sd]|every (last )?(mm|bit)/,
    ]),
  },
  {
    id: "bumps",
    phrases: compilePhrases([
      /bump(?!er)|root|rock(s|y)?\b|hits?\b|dips?\b|rough|hole|compressions\b|whoop|edge|stone/,
      /kerb|steps?\b/,
    ]),
  },
];
