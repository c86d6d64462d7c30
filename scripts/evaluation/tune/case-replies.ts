import { NOT_SURE_REPLY } from "@detent/domain/advice";
import type { SuspensionKind } from "@detent/domain/records";

import { listCaseEnds, type CaseValues, type TuneCaseInput } from "./case-schema";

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
function getFact(facts: CaseValues, name: string, end: SuspensionKind): unknown {
  return facts[end + name.charAt(0).toUpperCase() + name.slice(1)] ?? facts[name];
}

function findFaultReply(facts: CaseValues): string | undefined {
  const fault = FAULT_REPLIES.find(({ fact, faultValue }) => facts[fact] === faultValue);
  if (fault) return fault.reply;
  // "No visible oil" alone does not rule out the other faults.
  return FAULT_REPLIES.every(({ fact }) => fact in facts) ? "None of these" : undefined;
}

function findSagReply(facts: CaseValues, end: SuspensionKind): string | undefined {
  if (getFact(facts, "sagInRange", end) === true) return `The ${end} sag is about right.`;
  const sagPercent = getFact(facts, "sagPercent", end);
  return typeof sagPercent === "number" ? `The ${end} sag is ${sagPercent}%.` : undefined;
}

function findTravelReply(facts: CaseValues, end: SuspensionKind): string | undefined {
  const usedPercent = getFact(facts, "travelUsedPercent", end);
  if (typeof usedPercent === "number") return `The ${end} uses ${usedPercent}% of its travel.`;
  const bottomsOut = getFact(facts, "bottomsOut", end);
  if (bottomsOut === "never" || bottomsOut === false) return `The ${end} never bottoms out.`;
  return bottomsOut === "often" || bottomsOut === true ? `The ${end} bottoms out.` : undefined;
}

/** Returns the ends that the question names, or else those that the case is about. */
function listQuestionEnds({ end, facts }: TuneCaseInput, topic: string): SuspensionKind[] {
  const installedEnds = listCaseEnds(facts);
  const namedEnds = installedEnds.filter((kind) => topic.includes(kind));
  if (namedEnds.length > 0) return namedEnds;
  return end === "fork" || end === "shock" ? [end] : installedEnds;
}

/** Answers from `facts` alone. A language model's question has no id, so its text gives the topic. */
export function buildCaseReply(tuneCase: TuneCaseInput, question: Question): string {
  const facts = tuneCase.facts ?? {};
  const topic = (question.questionId ?? question.text).toLowerCase();
  const joinReplies = (findReply: typeof findSagReply) =>
    listQuestionEnds(tuneCase, topic)
      .flatMap((end) => findReply(facts, end) ?? [])
      .join(" ") || NOT_SURE_REPLY;

  if (/\bsag\b/.test(topic)) return joinReplies(findSagReply);
  // Of the symptoms on offer, the facts can support only bottoming out and unused travel.
  if (/travel|bottom|^symptom$/.test(topic)) return joinReplies(findTravelReply);
  if (/fault|oil|leak|los\w+ air|sudden|effect/.test(topic))
    return findFaultReply(facts) ?? NOT_SURE_REPLY;
  return NOT_SURE_REPLY;
}
