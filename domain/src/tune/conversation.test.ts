import { expect, it } from "vitest";

import { buildSetup, buildTuneSession, CREATED_AT } from "@/test/builders/records";

import type { TuneMessage } from "../records/index.ts";
import { acceptsUserMessage, appendUserMessage } from "./index.ts";

const NOW = new Date(CREATED_AT);
const SESSION = buildTuneSession(buildSetup(), { symptom: "Harsh" });
const QUESTION: TuneMessage = {
  role: "assistant",
  text: "Does it bottom?",
  at: CREATED_AT,
  questionId: null,
  quickReplies: [],
};
const MESSAGES = [...SESSION.messages, QUESTION];

it("replaces a user message that got no reply", () => {
  const unansweredMessages = appendUserMessage(MESSAGES, "Yes", NOW);

  const messages = appendUserMessage(unansweredMessages, "No", NOW);

  expect(messages.map(({ text }) => text)).toEqual(["Harsh", "Does it bottom?", "No"]);
});

it.each([
  [true, "asking", 1],
  [true, "failed", 1],
  [false, "asking", 0],
  [false, "dismissed", 1],
] as const)(
  "acceptsUserMessage is %s after one question in state %s for questionNumber %d",
  (expected, state, questionNumber) => {
    const session = { ...SESSION, state, messages: MESSAGES };

    expect(acceptsUserMessage(session, questionNumber)).toBe(expected);
  },
);
