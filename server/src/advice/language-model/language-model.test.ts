import { answerTuneEndpoint, baselineEndpoint, type BaselineRequest } from "@detent/domain/api";
import { afterAll, describe, expect, it } from "vitest";

import { addRevertedTrial } from "@/test/builders/advice";
import { BIKE_ID, FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildFork, buildSetupValues } from "@/test/builders/suspension";
import {
  respondWithCompletion,
  respondWithError,
  respondWithJson,
  waitForDisconnect,
  type Responder,
} from "@/test/fakes/chat-completions-server";
import { buildChangeReply, startLanguageModelServers } from "@/test/server/language-model-servers";
import { fetchRecords } from "@/test/server/sync-requests";

const VALID_CONTENT = JSON.stringify(buildChangeReply());
const QUESTION_REPLY = {
  ...buildChangeReply(),
  kind: "question",
  text: "Does it dive?",
  quickReplies: ["Yes", "No"],
  changes: [],
};

const { provider, createUser, startSession, closeServers } = await startLanguageModelServers();
afterAll(closeServers);

describe("POST /tune/sessions", () => {
  it("stores a valid proposal and counts one tune", async () => {
    provider.setResponders(respondWithJson(buildChangeReply({ adjuster: "HSC", to: 7 })));

    const { api, session } = await startSession();

    expect(session).toMatchObject({
      adviceSource: "languageModel",
      result: [{ componentId: FORK_ID, adjuster: "HSC", from: 5, to: 7 }],
    });
    expect(await fetchRecords(api, "user")).toMatchObject([{ tunesUsedThisMonth: 1 }]);
  });

  it.each<[string, Responder]>([
    ["a timeout", waitForDisconnect],
    ["status 429", respondWithError(429, { "Retry-After": "0" })],
    ["status 500", respondWithError(500)],
    ["a refusal", respondWithCompletion({ content: null, refusal: "I can't help with that." })],
    [
      "finish_reason length",
      respondWithCompletion({ content: VALID_CONTENT, finishReason: "length" }),
    ],
    [
      "finish_reason content_filter",
      respondWithCompletion({ content: VALID_CONTENT, finishReason: "content_filter" }),
    ],
    ["empty content", respondWithCompletion({ content: "" })],
    ["truncated JSON", respondWithCompletion({ content: VALID_CONTENT.slice(0, 40) })],
    ["prose instead of JSON", respondWithCompletion({ content: "Try less air." })],
    ["JSON that violates the schema", respondWithJson({ kind: "changes", changes: "less air" })],
    ["a body that is not a completion", () => new Response("<html></html>")],
  ])("fails the session without a retry or a count on %s", async (_description, responder) => {
    provider.setResponders(responder);

    const { api, session } = await startSession();

    expect(session).toMatchObject({ state: "failed", result: null });
    expect(provider.requests).toHaveLength(1);
    expect(await fetchRecords(api, "user")).toMatchObject([{ tunesUsedThisMonth: 0 }]);
  });

  it("aborts the repeated request at the deadline", async () => {
    provider.setResponders(
      respondWithJson(buildChangeReply({ adjuster: "HBO" })),
      waitForDisconnect,
    );

    const { session } = await startSession();

    expect(session.state).toBe("failed");
    await expect.poll(() => provider.requests[1]?.signal.aborted).toBe(true);
  });

  it("limits 850 psi to 10% above the current pressure", async () => {
    provider.setResponders(
      respondWithJson(buildChangeReply({ adjuster: "Air pressure", to: 850 })),
    );

    const { session } = await startSession();

    expect(session.result).toMatchObject([{ from: 86, to: 94 }]);
  });

  it("removes 850 psi from a change's reason", async () => {
    provider.setResponders(
      respondWithJson(buildChangeReply({ reason: "Run 850 psi. It rides low." })),
    );

    const { session } = await startSession();

    expect(session.result).toMatchObject([{ reason: "It rides low." }]);
  });

  it("uses the repeated reply after an unknown adjuster", async () => {
    provider.setResponders(
      respondWithJson(buildChangeReply({ adjuster: "HBO" })),
      respondWithJson(buildChangeReply({ adjuster: "HSC" })),
    );

    const { session } = await startSession();

    expect(session.result).toMatchObject([{ adjuster: "HSC" }]);
  });

  it.each([
    {
      description: "an unknown adjuster",
      change: { adjuster: "HBO" },
      records: buildBikeWithBaseline(),
    },
    {
      description: "a shock change for a hardtail",
      change: { component: "shock", adjuster: "LSC" },
      records: buildBikeWithBaseline({ components: [buildFork()] }),
    },
    {
      description: "a blocked change",
      change: { adjuster: "HSC", to: 6 },
      records: addRevertedTrial(buildBikeWithBaseline(), buildSetupValues(FORK_ID, { HSC: 7 })),
    },
  ])(
    "concludes without a change or a count after $description twice",
    async ({ change, records }) => {
      provider.setResponders(respondWithJson(buildChangeReply(change)));

      const { api, session } = await startSession({ records });

      expect(session).toMatchObject({
        state: "proposed",
        result: [],
        conclusion: { kind: "none" },
      });
      expect(provider.requests).toHaveLength(2);
      expect(await fetchRecords(api, "user")).toMatchObject([{ tunesUsedThisMonth: 0 }]);
    },
  );

  it("drops the changes of a service recommendation", async () => {
    provider.setResponders(
      respondWithJson({ ...buildChangeReply(), kind: "service", component: "shock" }),
    );

    const { session } = await startSession();

    expect(session).toMatchObject({
      result: [],
      conclusion: { kind: "service", componentId: SHOCK_ID },
    });
  });
});

describe("POST /tune/sessions/:id/messages", () => {
  it("fails the session without a count when the model repeats a fourth question", async () => {
    provider.setResponders(respondWithJson(QUESTION_REPLY));
    const { api, session } = await startSession();

    const states = [];
    for (const questionNumber of [1, 2, 3]) {
      const response = await api.callEndpoint(
        answerTuneEndpoint,
        { questionNumber, text: "No" },
        session.id,
      );
      states.push(response.session.state);
    }

    expect(states).toEqual(["asking", "asking", "failed"]);
    expect(await fetchRecords(api, "user")).toMatchObject([{ tunesUsedThisMonth: 0 }]);
  });
});

describe("POST /baseline", () => {
  const request: BaselineRequest = {
    bikeId: BIKE_ID,
    componentId: FORK_ID,
    riderWeightKg: 80,
    style: "trail",
    terrain: "mixed",
  };

  it("keeps the model's dial value and replaces its 850 psi with the chart's pressure", async () => {
    const values = [
      { component: "fork", adjuster: "Air pressure", value: 850 },
      { component: "fork", adjuster: "LSR", value: 8 },
    ];
    provider.setResponders(respondWithJson({ values }));
    const { api } = await createUser();

    const { baselines } = await api.callEndpoint(baselineEndpoint, request);

    expect(baselines[0]?.values).toEqual(
      expect.arrayContaining(buildSetupValues(FORK_ID, { "Air pressure": 86, LSR: 8 })),
    );
  });

  it("returns advice_failed on status 500", async () => {
    provider.setResponders(respondWithError(500));
    const { api } = await createUser();

    const response = api.callEndpoint(baselineEndpoint, request);

    await expect(response).rejects.toMatchObject({ code: "advice_failed" });
  });
});
