import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import { answerTuneEndpoint, startTuneEndpoint, type StartTuneRequest } from "@detent/domain/api";
import type { BikeRecords, User } from "@detent/domain/records";
import { syncEndpoint } from "@detent/domain/sync";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { BIKE_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildFork, buildShock } from "@/test/builders/suspension";
import { buildChangeAdvice, buildQuestionAdvice, buildStartRequest } from "@/test/builders/tune";
import { FakeAdviceModel } from "@/test/fakes/advice-model";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { consumeRateLimit, HOURLY_RATE_LIMITS } from "../http/rate-limits.ts";
import { writeRecords } from "../records/record-writer.ts";

const ADVICE_TIMEOUT_MS = 1000;
const FIRST_ANSWER = { questionNumber: 1, text: "No" };

const model = new FakeAdviceModel();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ languageModel: model, adviceTimeoutMs: ADVICE_TIMEOUT_MS });
});
afterAll(() => server.close());
beforeEach(() => model.setAdviceReplies(buildChangeAdvice()));

function createUser(user: Partial<User> = {}, records: Partial<BikeRecords> = {}) {
  return createTestUser(server, {
    user: { aiConsent: "granted", ...user },
    bikes: [buildBikeWithBaseline(records)],
  });
}

async function startSession(userFields: Partial<User> = {}) {
  const { api, user } = await createUser(userFields);
  const { session } = await api.callEndpoint(startTuneEndpoint, buildStartRequest());
  return { api, user, session };
}

describe("POST /tune/sessions", () => {
  it("stores the session that it returns", async () => {
    const { api, session } = await startSession();

    const { changes } = await api.callEndpoint(syncEndpoint, { cursor: 0, mutations: [] });

    expect(session).toMatchObject({ state: "proposed", result: [{ from: 5, to: 7 }] });
    expect(changes).toContainEqual({ type: "tuneSession", id: session.id, record: session });
  });

  it("limits a proposal of 850 psi to 10% above the current pressure", async () => {
    model.setAdviceReplies(buildChangeAdvice({ adjuster: "Air pressure", to: 850 }));

    const { session } = await startSession();

    expect(session.result).toMatchObject([{ from: 86, to: 94 }]);
  });

  it("returns the stored session for a repeated id without calling the model", async () => {
    const { api, session } = await startSession();

    const response = await api.callEndpoint(
      startTuneEndpoint,
      buildStartRequest({ id: session.id }),
    );

    expect(response.session).toEqual(session);
    expect(model.adviceCalls).toHaveLength(1);
  });

  it.each<[string, string, object]>([
    ["symptom", "blank", { symptom: " \n" }],
    ["symptom", "1,001 characters", { symptom: "a".repeat(1001) }],
    ["symptom", "text with NUL", { symptom: "harsh\0" }],
    ["symptom", "missing", { symptom: undefined }],
    ["end", "unknown", { end: "rear" }],
    ["id", "not a UUID", { id: "1" }],
    ["bikeId", "a number", { bikeId: 1 }],
  ])("returns invalid_request when %s is %s", async (field, _description, fields) => {
    const { api } = await createUser();

    const response = api.callEndpoint(startTuneEndpoint, buildStartRequest(fields));

    await expect(response).rejects.toMatchObject({ code: "invalid_request", field });
  });

  it.each<[string, string, Partial<BikeRecords>, Partial<StartTuneRequest>]>([
    ["invalid_request", "the shock of a hardtail", { components: [buildFork()] }, { end: "shock" }],
    ["setup_required", "a bike without a setup", { setups: [], setupActivations: [] }, {}],
    [
      "setup_required",
      "a replacement fork without values",
      { components: [buildFork({ id: randomUUID() }), buildShock()] },
      {},
    ],
  ])("returns %s for %s", async (code, _description, records, request) => {
    const { api } = await createUser({}, records);

    const response = api.callEndpoint(startTuneEndpoint, buildStartRequest(request));

    await expect(response).rejects.toMatchObject({ code });
  });

  it("returns not_found for another user's bike", async () => {
    await createUser();
    const { api } = await createTestUser(server);

    const response = api.callEndpoint(startTuneEndpoint, buildStartRequest());

    await expect(response).rejects.toMatchObject({ code: "not_found", field: "bikeId" });
  });

  it("returns not_found when the bike is deleted during the model call", async () => {
    const { api, user } = await createUser();
    model.setAdviceReplies(async () => {
      const { database } = server.dependencies;
      await writeRecords(database, user.id, (writer) => writer.deleteRecord("bike", BIKE_ID));
      return buildChangeAdvice();
    });

    const response = api.callEndpoint(startTuneEndpoint, buildStartRequest());

    await expect(response).rejects.toMatchObject({ code: "not_found" });
  });

  it("returns rate_limited over the hourly limit", async () => {
    const { api, user } = await createUser();
    for (let index = 0; index < HOURLY_RATE_LIMITS.advicePerUser; index++)
      await consumeRateLimit(server.dependencies, "advicePerUser", user.id);

    const response = api.callEndpoint(startTuneEndpoint, buildStartRequest());

    await expect(response).rejects.toMatchObject({ code: "rate_limited" });
  });
});

describe("POST /tune/sessions/:id/messages", () => {
  beforeEach(() => model.setAdviceReplies(buildQuestionAdvice(), buildChangeAdvice()));

  it("appends the answer and concludes", async () => {
    const { api, session } = await startSession();

    const response = await api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, session.id);

    expect(response.session).toMatchObject({
      state: "proposed",
      messages: [{ text: session.symptom }, { quickReplies: ["No", "Not sure"] }, { text: "No" }],
    });
  });

  it("does not apply a repeated answer to the next question", async () => {
    model.setAdviceReplies(buildQuestionAdvice());
    const { api, session } = await startSession();
    const firstResponse = await api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, session.id);

    const secondResponse = await api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, session.id);

    expect(secondResponse).toEqual(firstResponse);
  });

  it("discards the reply when the session is dismissed during the model call", async () => {
    const { api, user, session } = await startSession();
    model.setAdviceReplies(async () => {
      await writeRecords(server.dependencies.database, user.id, (writer) =>
        writer.updateRecord("tuneSession", session.id, { state: "dismissed" }),
      );
      return buildChangeAdvice();
    });

    const response = await api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, session.id);

    expect(response.session).toMatchObject({ state: "dismissed", result: null });
  });

  it.each([
    [{ text: "" }, "invalid_request", "text"],
    [{ questionNumber: 4 }, "invalid_request", "questionNumber"],
    [{ questionNumber: 2 }, "invalid_state", "questionNumber"],
  ])("rejects %j with %s", async (fields, code, field) => {
    const { api, session } = await startSession();

    const response = api.callEndpoint(
      answerTuneEndpoint,
      { ...FIRST_ANSWER, ...fields },
      session.id,
    );

    await expect(response).rejects.toMatchObject({ code, field });
  });

  it("returns invalid_request when the path's id is not a UUID", async () => {
    const { api } = await createUser();

    const response = api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, "latest");

    await expect(response).rejects.toMatchObject({ code: "invalid_request", field: "id" });
  });

  it("returns not_found for another user's session", async () => {
    const { session } = await startSession();
    const { api } = await createUser();

    const response = api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, session.id);

    await expect(response).rejects.toMatchObject({ code: "not_found" });
  });
});

describe("the model call", () => {
  it.each([
    ["granted", "languageModel", 1],
    ["declined", "rules", 0],
  ] as const)("with aiConsent %s uses %s", async (aiConsent, adviceSource, callCount) => {
    const { session } = await startSession({ aiConsent });

    expect(session.adviceSource).toBe(adviceSource);
    expect(model.adviceCalls).toHaveLength(callCount);
  });

  it("returns consent_required while aiConsent is null", async () => {
    await expect(startSession({ aiConsent: null })).rejects.toMatchObject({
      code: "consent_required",
    });
    expect(model.adviceCalls).toEqual([]);
  });

  it("holds no database connection", async () => {
    const pool = server.dependencies.database.$client;
    const busyConnectionCounts: number[] = [];
    model.setAdviceReplies(() => {
      busyConnectionCounts.push(pool.totalCount - pool.idleCount);
      return Promise.resolve(buildChangeAdvice());
    });

    await startSession();

    expect(busyConnectionCounts).toEqual([0]);
  });

  it("has one deadline for a request and its repeat", async () => {
    const replyDelayMs = 0.6 * ADVICE_TIMEOUT_MS;
    model.setAdviceReplies(
      () => delay(replyDelayMs, buildChangeAdvice({ adjuster: "Unknown" })),
      () => delay(replyDelayMs, buildChangeAdvice()),
    );

    const { session } = await startSession();

    expect(session.state).toBe("failed");
    expect(model.adviceCalls.map(({ signal }) => signal.aborted)).toEqual([true, true]);
  });

  it("is retried by repeating the answer that failed", async () => {
    model.setAdviceReplies(buildQuestionAdvice(), new Error("status 500"), buildChangeAdvice());
    const { api, session } = await startSession();
    const failure = await api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, session.id);

    const retry = await api.callEndpoint(answerTuneEndpoint, FIRST_ANSWER, session.id);

    expect([failure.session.state, retry.session.state]).toEqual(["failed", "proposed"]);
    expect(retry.session.messages).toHaveLength(3);
  });
});
