import {
  buildAdviceContext,
  NOT_SURE_REPLY,
  requestAdvice,
  ruleBasedAdviceModel,
} from "@detent/domain/advice";
import { ADVICE_TIMEOUT_MS } from "@detent/domain/api";
import type { TuneMessage } from "@detent/domain/records";
import { buildCreatePatch, type Patch } from "@detent/domain/sync";
import {
  appendUserMessage,
  buildApplyProposalPatches,
  buildConversation,
} from "@detent/domain/tune";

import type { EventContext, TuneEvent } from "./types";

/** Answers the rule-based model's questions until it concludes. */
async function completeConversation(
  event: TuneEvent,
  messages: TuneMessage[],
  context: EventContext,
): Promise<ReturnType<typeof buildConversation>> {
  const advice = await requestAdvice(
    ruleBasedAdviceModel,
    buildAdviceContext({ ...context, end: event.end, messages }),
    AbortSignal.timeout(ADVICE_TIMEOUT_MS),
  );
  const conversation = buildConversation(messages, advice, context.now);
  if (advice.kind === "proposal") return conversation;

  const reply = advice.quickReplies.find((text) => event.replies.includes(text)) ?? NOT_SURE_REPLY;
  return completeConversation(
    event,
    appendUserMessage(conversation.messages, reply, context.now),
    context,
  );
}

/** Builds a tune session and applies its proposal. */
export async function buildTunePatches(event: TuneEvent, context: EventContext): Promise<Patch[]> {
  const { records, currentSetup, now } = context;
  const { symptom, end } = event;
  const conversation = await completeConversation(
    event,
    appendUserMessage([], symptom, now),
    context,
  );
  const session = {
    ...conversation,
    id: context.createId(),
    bikeId: records.bike.id,
    baseSetupId: currentSetup.id,
    symptom,
    end,
    adviceSource: ruleBasedAdviceModel.source,
    createdAt: now.toISOString(),
  };
  return [
    buildCreatePatch("tuneSession", session),
    ...buildApplyProposalPatches(records, session, context),
  ];
}
