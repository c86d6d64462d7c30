import { ADVICE_TIMEOUT_MS } from "@detent/domain/api";
import { OpenAI } from "openai";

import type { ReplyFormat } from "./reply-formats.ts";

export interface LanguageModelConfig {
  baseUrl: string;
  apiKey: string;
  model: string;
}

interface ChatRequest<Reply> {
  prompt: string;
  /** Sent as a JSON document in the user message. */
  data: object;
  format: ReplyFormat<Reply>;
  signal: AbortSignal;
}

/** Reasoning tokens count towards this limit. The reply itself needs about 300. */
const MAX_COMPLETION_TOKENS = 4096;
const EMAIL_ADDRESS = /[\p{L}\d._%+'-]{1,64}@[\p{L}\d.-]{1,253}\.\p{L}{2,}/gu;

/** Removes any email address that the user typed into a name, note or message. */
function serializeData(data: object): string {
  return JSON.stringify(data, (_key, value: unknown) =>
    typeof value === "string" ? value.replace(EMAIL_ADDRESS, "[email]") : value,
  );
}

export function createChatClient({ baseUrl, apiKey, model }: LanguageModelConfig) {
  const headers = { Authorization: `Bearer ${apiKey}`, "Content-Type": "application/json" };
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    // A retry waits out Retry-After even after the signal has aborted.
    maxRetries: 0,
    timeout: ADVICE_TIMEOUT_MS,
    // Overrides OPENAI_LOG, which can print request bodies.
    logLevel: "off",
    // The client adds headers from OPENAI_* variables, and no option disables OPENAI_CUSTOM_HEADERS.
    fetch: (url, init) => fetch(url, { ...init, headers }),
  });

  /** Rejects on an HTTP error, an abort, a refusal, and a reply that is truncated or invalid. */
  async function requestReply<Reply>({
    prompt,
    data,
    format,
    signal,
  }: ChatRequest<Reply>): Promise<Reply> {
    const completion = await client.chat.completions.create(
      {
        model,
        messages: [
          { role: "system", content: prompt },
          { role: "user", content: serializeData(data) },
        ],
        max_completion_tokens: MAX_COMPLETION_TOKENS,
        response_format: {
          type: "json_schema",
          json_schema: { name: format.name, strict: true, schema: format.jsonSchema },
        },
      },
      { signal },
    );

    const [choice] = completion.choices;
    if (choice?.finish_reason === "length" || choice?.finish_reason === "content_filter")
      throw new Error(`The completion ended with finish_reason ${choice.finish_reason}`);
    if (!choice?.message.content || choice.message.refusal)
      throw new Error("The completion is a refusal or has no content");
    return format.schema.validate(JSON.parse(choice.message.content), { strict: true });
  }

  return { requestReply };
}
