import type { SuspensionKind } from "../../records/index.ts";
import { NOT_SURE_REPLY, type AdviceContext } from "../model.ts";
import { BIKE_FACTS, COMPONENT_FACTS } from "./facts/index.ts";
import { FAULTS } from "./faults/index.ts";
import { findComponent, listSelectedEnds } from "./observations.ts";
import { listQuestions, type Question } from "./questions.ts";
import { readSetup } from "./read-setup.ts";
import { SYMPTOMS } from "./symptoms/index.ts";
import { classifyMeasurement, findMeasurements } from "./text/measurements.ts";
import { findNamedEnd } from "./text/named-end.ts";
import { normalizeText } from "./text/normalize-text.ts";
import { findMentions, type Mention } from "./text/phrases.ts";
import type { Observation, ObservationId } from "./types.ts";

const UNCERTAIN_REPLY = /\b(?:not (?:sure|know|checked|measured)|no (?:idea|clue)|dunno|idk)\b/;

/** What a phrase tells the rules when the user denies it or only fears it. */
const INDIRECT_FACTS: Record<"absent" | "feared", Partial<Record<ObservationId, ObservationId>>> = {
  absent: { bottoming: "neverBottoms", smallBumps: "needsComfort" },
  feared: { bottoming: "needsSupport", brakeDive: "needsSupport", harshness: "needsComfort" },
};

function getObservationId(id: ObservationId, { status }: Mention): ObservationId | undefined {
  // "I'm worried it's leaking" reports a fault, but "I'm worried it will bottom" is no symptom.
  if (status === "present" || (status === "feared" && FAULTS.some((fault) => fault.id === id)))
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
  const observations: Observation[] = [];
  for (const { id, phrases } of [...SYMPTOMS, ...COMPONENT_FACTS, ...FAULTS]) {
    for (const mention of findMentions(text, phrases)) {
      const observationId = getObservationId(id, mention);
      if (!observationId) continue;
      observations.push({
        id: observationId,
        end: findNamedEnd(text, mention.index, context.end) ?? defaultEnd,
      });
    }
  }
  for (const { id, phrases } of BIKE_FACTS) {
    if (findMentions(text, phrases).some(({ status }) => status === "present"))
      observations.push({ id, end: null });
  }
  return [...observations, ...readMeasurements(context, text, defaultEnd)];
}

function readMeasurements(
  context: AdviceContext,
  text: string,
  defaultEnd: SuspensionKind | null,
): Observation[] {
  return findMeasurements(text).flatMap((measurement) => {
    const namedEnd = findNamedEnd(text, measurement.index, context.end) ?? defaultEnd;
    return (namedEnd ? [namedEnd] : listSelectedEnds(context)).flatMap((end) => {
      const component = findComponent(context, end);
      const id = component && classifyMeasurement(measurement, component, context.style);
      return id ? [{ id, end }] : [];
    });
  });
}

function readReply(context: AdviceContext, question: Question, reply: string): Observation[] {
  const { answers, end, figurePrefix } = question;
  const quickReply = answers.find(({ label }) => label === reply);
  if (quickReply?.observationId) return [{ id: quickReply.observationId, end }];

  const text = normalizeText(reply);
  const typedAnswer = answers.find(
    ({ phrases }) =>
      phrases && findMentions(text, phrases).some(({ status }) => status === "present"),
  );
  const observationId = UNCERTAIN_REPLY.test(text) ? null : typedAnswer?.observationId;
  return [
    ...(observationId ? [{ id: observationId, end }] : []),
    ...readText(context, reply, end),
    ...(figurePrefix ? readMeasurements(context, `${figurePrefix} ${text}`, end) : []),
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
