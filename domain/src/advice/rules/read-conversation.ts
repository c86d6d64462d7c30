import type { SuspensionKind } from "../../records/index.ts";
import { NOT_SURE_REPLY, type AdviceContext } from "../model.ts";
import { BIKE_FACTS, COMPONENT_FACTS } from "./facts/index.ts";
import { FAULTS } from "./faults/index.ts";
import { findComponent, listSelectedEnds } from "./observations.ts";
import { listQuestions, type Question } from "./questions.ts";
import { readSetup } from "./read-setup.ts";
import { SYMPTOMS } from "./symptoms/index.ts";
import { classifyMeasurement, findMeasurements, findSpringChange } from "./text/measurements.ts";
import { createEndResolver, type EndResolver } from "./text/named-end.ts";
import { normalizeText } from "./text/normalize-text.ts";
import { findMentions, type Mention } from "./text/phrases.ts";
import type { ObservationId } from "./observation-ids.ts";
import type { Observation } from "./types.ts";

const UNCERTAIN_REPLY = /\b(?:not (?:sure|know|checked|measured)|no (?:idea|clue)|dunno|idk)\b/;

/** What a phrase tells the rules when the user denies it, or only fears or supposes it. */
const INDIRECT_FACTS: Record<
  "absent" | "hypothetical",
  Partial<Record<ObservationId, ObservationId>>
> = {
  absent: { bottoming: "neverBottoms", smallBumps: "needsComfort" },
  hypothetical: {
    bottoming: "needsSupport",
    brakeDive: "refusesSofterSpring",
    wallow: "refusesSofterSpring",
    harshness: "needsComfort",
  },
};

function getObservationId(id: ObservationId, { status }: Mention): ObservationId | undefined {
  // "I'm worried it's leaking" reports a fault, but "I'm worried it will bottom" is no symptom.
  if (
    status === "present" ||
    (status === "hypothetical" && FAULTS.some((fault) => fault.id === id))
  )
    return id;
  return INDIRECT_FACTS[status][id];
}

/** Reads the symptoms, facts and faults in free text. `defaultEnd` applies where it names no end. */
export function readText(
  context: AdviceContext,
  userText: string,
  defaultEnd: SuspensionKind | null = null,
): Observation[] {
  const text = normalizeText(userText);
  const resolveEnd = createEndResolver(text, context.end, defaultEnd);
  const observations: Observation[] = [];
  for (const { id, phrases } of [...SYMPTOMS, ...COMPONENT_FACTS, ...FAULTS]) {
    for (const mention of findMentions(text, phrases)) {
      const observationId = getObservationId(id, mention);
      if (observationId) observations.push({ id: observationId, end: resolveEnd(mention.index) });
    }
  }
  for (const { id, phrases } of BIKE_FACTS) {
    if (findMentions(text, phrases).some(({ status }) => status === "present"))
      observations.push({ id, end: null });
  }
  const springChange = findSpringChange(text);
  if (springChange) observations.push({ id: springChange.id, end: resolveEnd(springChange.index) });
  return [...observations, ...readMeasurements(context, text, resolveEnd)];
}

function readMeasurements(
  context: AdviceContext,
  text: string,
  resolveEnd: EndResolver,
): Observation[] {
  return findMeasurements(text).flatMap((measurement) => {
    const namedEnd = resolveEnd(measurement.index);
    return (namedEnd ? [namedEnd] : listSelectedEnds(context)).flatMap((end) => {
      const component = findComponent(context, end);
      const id = component && classifyMeasurement(measurement, component, context.style);
      return id ? [{ id, end }] : [];
    });
  });
}

function readTypedAnswers(context: AdviceContext, question: Question, text: string): Observation[] {
  if (UNCERTAIN_REPLY.test(text)) return [];
  const resolveEnd = createEndResolver(text, context.end);
  const observations = question.answers.flatMap(({ observationId: id, phrases }) => {
    const mention =
      phrases && findMentions(text, phrases).find(({ status }) => status === "present");
    if (!id || !mention) return [];
    return [{ id, end: question.end ?? resolveEnd(mention.index) }];
  });
  // Of two answers about one end the first counts: "nearly all" is not "all".
  return observations.filter(
    ({ end }, index) => observations.findIndex((other) => other.end === end) === index,
  );
}

function readReply(context: AdviceContext, question: Question, reply: string): Observation[] {
  const { answers, end, figurePrefix } = question;
  const quickReply = answers.find(({ label }) => label === reply);
  if (quickReply?.observationId)
    return [{ id: quickReply.observationId, end: quickReply.end ?? end }];

  const text = normalizeText(reply);
  const figureText = figurePrefix ? `${figurePrefix} ${text}` : "";
  return [
    ...readTypedAnswers(context, question, text),
    ...readText(context, reply, end),
    ...readMeasurements(context, figureText, createEndResolver(figureText, context.end, end)),
  ];
}

/** Returns what the setup and the user's messages say, oldest first. */
export function readConversation(context: AdviceContext): Observation[] {
  const questions = listQuestions(context);
  const statedObservations = context.messages.flatMap(({ role, text }, index) => {
    if (role !== "user" || text === NOT_SURE_REPLY) return [];
    const question = questions.find(({ id }) => id === context.messages[index - 1]?.questionId);
    return question ? readReply(context, question, text) : readText(context, text);
  });
  return [...readSetup(context), ...statedObservations];
}
