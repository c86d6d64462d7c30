import { NOT_SURE_REPLY } from "@detent/domain/advice";

import type { CaseValues, TuneCaseInput } from "./case-schema";

interface Question {
  questionId: string | null;
  text: string;
}

const FAULT_REPLIES = [
  { fact: "oilVisible", faultValue: true, reply: "Leaking oil" },
  { fact: "losesAir", faultValue: true, reply: "Losing air" },
  { fact: "adjustersHaveEffect", faultValue: false, reply: "Dials do nothing" },
  { fact: "suddenOnset", faultValue: true, reply: "It changed suddenly" },
];

/** Reads `forkSagPercent` or `shockSagPercent` for `end`, and otherwise `sagPercent`. */
function getFact(facts: CaseValues, name: string, end: string): unknown {
  return facts[end + name.charAt(0).toUpperCase() + name.slice(1)] ?? facts[name];
}

function findFaultReply(facts: CaseValues): string | undefined {
  const fault = FAULT_REPLIES.find(({ fact, faultValue }) => facts[fact] === faultValue);
  if (fault) return fault.reply;
  return FAULT_REPLIES.some(({ fact }) => fact in facts) ? "None of these" : undefined;
}

function findSagReply(facts: CaseValues, end: string): string | undefined {
  if (getFact(facts, "sagInRange", end) === true) return "About right";
  const sagPercent = getFact(facts, "sagPercent", end);
  return typeof sagPercent === "number" ? `${sagPercent}%` : undefined;
}

function findTravelReply(facts: CaseValues, end: string): string | undefined {
  const usedPercent = getFact(facts, "travelUsedPercent", end);
  if (typeof usedPercent === "number") return `I use ${usedPercent}% of the travel`;
  const bottomsOut = getFact(facts, "bottomsOut", end);
  if (bottomsOut === "never" || bottomsOut === false) return "It never bottoms out";
  return bottomsOut === "often" || bottomsOut === true ? "It bottoms out" : undefined;
}

/** Answers from `facts` alone. A language model's question has no id, so its text gives the topic. */
export function buildCaseReply(tuneCase: TuneCaseInput, question: Question): string {
  const facts = tuneCase.facts ?? {};
  const topic = (question.questionId ?? question.text).toLowerCase();
  const end = /fork|shock/.exec(topic)?.[0] ?? tuneCase.end ?? "both";

  if (/\bsag\b/.test(topic)) return findSagReply(facts, end) ?? NOT_SURE_REPLY;
  // Of the symptoms on offer, the facts can support only bottoming out and unused travel.
  if (/travel|bottom|^symptom$/.test(topic)) return findTravelReply(facts, end) ?? NOT_SURE_REPLY;
  if (/fault|oil|leak|los\w+ air|sudden|effect/.test(topic))
    return findFaultReply(facts) ?? NOT_SURE_REPLY;
  return NOT_SURE_REPLY;
}
