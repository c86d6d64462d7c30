import { once } from "node:events";

import { Hono } from "hono";

import { startHttpServer } from "@/server/src/http/listen";

interface ReceivedRequest {
  authorization: string | undefined;
  body: { messages: { role: string; content: string }[] };
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

export type Responder = (request: ReceivedRequest) => Response | Promise<Response>;

interface CompletionFields {
  content: string | null;
  refusal?: string;
  finishReason?: "stop" | "length" | "content_filter";
}

export function respondWithCompletion({
  content,
  refusal,
  finishReason = "stop",
}: CompletionFields): Responder {
  const message = { role: "assistant", content, refusal: refusal ?? null };
  return () =>
    Response.json({
      id: "chatcmpl-1",
      object: "chat.completion",
      created: 0,
      model: "test-model",
      choices: [{ index: 0, message, logprobs: null, finish_reason: finishReason }],
    });
}

export function respondWithJson(reply: object): Responder {
  return respondWithCompletion({ content: JSON.stringify(reply) });
}

export function respondWithError(status: number, headers: Record<string, string> = {}): Responder {
  const error = { message: `status ${status}`, type: "api_error", param: null, code: null };
  return () => Response.json({ error }, { status, headers });
}

/** Holds the request open until the client disconnects. */
export const waitForDisconnect: Responder = async ({ signal }) => {
  if (!signal.aborted) await once(signal, "abort");
  return new Response(null);
};

/** Serves POST /v1/chat/completions on a loopback port. */
export async function startChatCompletionsServer() {
  const requests: ReceivedRequest[] = [];
  let responders: Responder[] = [];

  const app = new Hono();
  app.post("/v1/chat/completions", async ({ req }) => {
    const request: ReceivedRequest = {
      authorization: req.header("Authorization"),
      signal: req.raw.signal,
      body: await req.json(),
    };
    const responder = responders[requests.length] ?? responders.at(-1) ?? respondWithError(500);
    requests.push(request);
    return responder(request);
  });
  const { port, close } = await startHttpServer(app, 0, "127.0.0.1");

  return {
    /** The variables that select this server as the language model. */
    environment: {
      LLM_BASE_URL: `http://127.0.0.1:${port}/v1`,
      LLM_API_KEY: "test-key",
      LLM_MODEL: "test-model",
    },
    requests,
    /** The responders answer in order and the last one repeats. Also clears `requests`. */
    setResponders: (...nextResponders: Responder[]) => {
      responders = nextResponders;
      requests.length = 0;
    },
    close,
  };
}
