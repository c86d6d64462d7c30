import type { Advice, AdviceModel } from "@detent/domain/advice";
import type { Component } from "@detent/domain/records";

import { createChatClient, type LanguageModelConfig } from "./chat-client.ts";
import { buildBaselineData, buildTuneData } from "./prompt-data.ts";
import { BASELINE_PROMPT, TUNE_PROMPT } from "./prompt.ts";
import { BASELINE_REPLY_FORMAT, TUNE_REPLY_FORMAT, type TuneReply } from "./reply-formats.ts";

function findComponentId(components: readonly Component[], kind: string | null): string | null {
  return components.find((component) => component.kind === kind)?.id ?? null;
}

/** Replaces each item's component kind with its id. Drops an item whose component is not installed. */
function resolveComponents<Item extends { component: string }>(
  components: readonly Component[],
  items: readonly Item[],
) {
  return items.flatMap(({ component, ...item }) => {
    const componentId = findComponentId(components, component);
    return componentId ? [{ ...item, componentId }] : [];
  });
}

function convertTuneReply(components: readonly Component[], reply: TuneReply): Advice {
  const { kind, text } = reply;
  switch (kind) {
    case "question":
      return { kind, questionId: null, text, quickReplies: reply.quickReplies };
    case "changes":
      return {
        kind,
        changes: resolveComponents(components, reply.changes),
        expectedFeel: text,
        tradeOff: reply.tradeOff ?? "",
      };
    case "service":
      return { kind, componentId: findComponentId(components, reply.component), text };
    case "none":
      return { kind, text };
  }
}

/** Creates the AdviceModel for any provider that speaks OpenAI-compatible Chat Completions. */
export function createLanguageModel(config: LanguageModelConfig): AdviceModel {
  const { requestReply } = createChatClient(config);
  return {
    source: "languageModel",
    advise: async (context, { signal, rejectionReason }) => {
      const reply = await requestReply({
        prompt: TUNE_PROMPT,
        data: buildTuneData(context, rejectionReason),
        format: TUNE_REPLY_FORMAT,
        signal,
      });
      return convertTuneReply(context.components, reply);
    },
    generateBaseline: async (context, { signal }) => {
      const { values } = await requestReply({
        prompt: BASELINE_PROMPT,
        data: buildBaselineData(context),
        format: BASELINE_REPLY_FORMAT,
        signal,
      });
      return resolveComponents(context.components, values);
    },
  };
}
