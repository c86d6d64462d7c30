import { startTuneEndpoint, type StartTuneRequest } from "@detent/domain/api";
import type { BikeRecords, User } from "@detent/domain/records";

import type { TuneReply } from "@/server/src/advice/language-model/reply-formats";
import { loadLanguageModel } from "@/server/src/advice/load-language-model";

import { buildBikeWithBaseline } from "../builders/suspension";
import { buildStartRequest } from "../builders/tune";
import { startChatCompletionsServer } from "../fakes/chat-completions-server";
import { createTestUser, startTestServer } from "./test-server";

const ADVICE_TIMEOUT_MS = 1500;

interface UserOptions {
  user?: Partial<User>;
  records?: BikeRecords;
}

/** A reply that is valid for the bike of `buildBikeWithBaseline`. */
export function buildChangeReply(change: Partial<TuneReply["changes"][number]> = {}): TuneReply {
  return {
    kind: "changes",
    text: "Feel for calmer hands.",
    quickReplies: [],
    changes: [{ component: "fork", adjuster: "HSC", to: 7, reason: "It opens sooner.", ...change }],
    tradeOff: null,
    component: null,
  };
}

/** Starts the app with its production language model adapter and a local provider for it. */
export async function startLanguageModelServers() {
  const provider = await startChatCompletionsServer();
  const server = await startTestServer({
    languageModel: loadLanguageModel(provider.environment),
    adviceTimeoutMs: ADVICE_TIMEOUT_MS,
  });

  function createUser({ user, records = buildBikeWithBaseline() }: UserOptions = {}) {
    return createTestUser(server, { user: { aiConsent: "granted", ...user }, bikes: [records] });
  }

  async function startSession(options: UserOptions = {}, request: Partial<StartTuneRequest> = {}) {
    const { api } = await createUser(options);
    const { session } = await api.callEndpoint(startTuneEndpoint, buildStartRequest(request));
    return { api, session };
  }

  async function closeServers() {
    await Promise.all([server.close(), provider.close()]);
  }

  return { provider, createUser, startSession, closeServers };
}
