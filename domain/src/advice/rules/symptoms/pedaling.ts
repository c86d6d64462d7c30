import { compilePhrases } from "../text/phrases.ts";
import type { Symptom } from "../types.ts";
import { CORRECT_DEEP_SAG } from "./shared-candidates.ts";

export const PEDAL_BOB: Symptom = {
  id: "pedalBob",
  phrases: compilePhrases([
    /bob(s|bing|by|bed)?\b(?! after| (\w+ ){1,3}times)|inefficient|pedals (badly|like)/,
    /(bounc|mov|pump|squat|nod|rock|pogo|up and down) ~ (pedalling|i pedal|pedal stroke|sprint|out of the saddle)/,
    /(bounc|pogo) ~ climb|(pump|mov|go|nod)\w* up and down/,
    /(sap|wast|rob|suck|eat|soak|los[ei]) ~ (power|watts|effort|my energy)/,
    /(effort|energy|power|watts) ~ (goes|going|lost|wasted|disappear)/,
    /(pedalling|i pedal|sprint|out of the saddle) ~ (bounc|pump|nod|pogo|up and down)|inchworm/,
  ]),
  impliedBy: [["pedaling", "pogo"]],
  questions: ["sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    {
      type: "closeClimbSwitch",
      reason:
        "The lever is made for this: it steadies the climbs and costs nothing on the way down.",
    },
    {
      type: "moreLsc",
      reason: "Pedalling moves the suspension slowly, and this is the damping that resists it.",
    },
    {
      type: "firmerSpring",
      reason: "Riding higher in the travel makes most bikes pedal more firmly.",
    },
    { type: "slowerLsr", reason: "A slower return stops it bouncing in time with your legs." },
  ],
  expectedFeel: "Watch it on a smooth climb: it should move less with each pedal stroke.",
};

export const PEDAL_STRIKES: Symptom = {
  id: "pedalStrikes",
  end: "shock",
  otherEndSymptom: "tooSoft",
  phrases: compilePhrases([
    /(pedal|crank|rock) ?strik|(not enough|no|more) (ground |pedal )clearance/,
    /(pedals|cranks?|chainring|bash ?guard|bottom bracket|bb|motor) ~ (HIT|drag|low)/,
    /(HIT|(tag|drag|dig|ground)\w*) (my |the |a )?(pedal|crank|chainring)/,
  ]),
  questions: ["fault", "sag"],
  candidates: [
    CORRECT_DEEP_SAG,
    {
      type: "firmerSpring",
      reason: "A firmer spring lifts the bottom bracket, and your pedals with it.",
    },
    { type: "moreLsc", reason: "This stops the back sinking as you put the power down." },
    { type: "firmerSpring", end: "fork", reason: "A fork that rides low also lowers the pedals." },
  ],
  expectedFeel: "Feel for more clearance on the rocky climb where you usually clip a pedal.",
};
