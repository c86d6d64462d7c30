import { countQuestions, type ValidatedAdvice } from "../advice/index.ts";
import type { TuneMessage, TuneSession } from "../records/index.ts";

type Conversation = Pick<TuneSession, "state" | "messages" | "result" | "conclusion">;

/** True until the session has a conclusion or is dismissed. */
export function isConversationOpen({ state }: Pick<TuneSession, "state">): boolean {
  return state === "asking" || state === "failed";
}

/**
 * True while the user's message for `questionNumber` has no reply, so that it may be sent or
 * retried. Number 0 is the symptom.
 */
export function acceptsUserMessage(session: TuneSession, questionNumber: number): boolean {
  return isConversationOpen(session) && countQuestions(session.messages) === questionNumber;
}

/** Appends the user's message. It replaces the last one when that got no reply. */
export function appendUserMessage(
  messages: readonly TuneMessage[],
  text: string,
  now: Date,
): TuneMessage[] {
  const earlierMessages = messages.at(-1)?.role === "user" ? messages.slice(0, -1) : messages;
  return [
    ...earlierMessages,
    { role: "user", text, at: now.toISOString(), questionId: null, quickReplies: [] },
  ];
}

/** Returns the conversation after the model's reply to `messages`. `advice` is null for a failure. */
export function buildConversation(
  messages: TuneMessage[],
  advice: ValidatedAdvice | null,
  now: Date,
): Conversation {
  if (!advice) return { state: "failed", messages, result: null, conclusion: null };
  if (advice.kind === "proposal")
    return { state: "proposed", messages, result: advice.result, conclusion: advice.conclusion };

  const { text, questionId, quickReplies } = advice;
  const at = now.toISOString();
  const question: TuneMessage = { role: "assistant", text, at, questionId, quickReplies };
  return { state: "asking", messages: [...messages, question], result: null, conclusion: null };
}
