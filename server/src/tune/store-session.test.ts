import type { Advice } from "@detent/domain/advice";
import { answerTuneEndpoint, hasApiErrorCode, startTuneEndpoint } from "@detent/domain/api";
import type { User } from "@detent/domain/records";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";

import { buildBikeWithBaseline } from "@/test/builders/suspension";
import {
  buildChangeAdvice,
  buildQuestionAdvice,
  buildStartRequest,
  buildTuneCount,
} from "@/test/builders/tune";
import { FakeAdviceModel } from "@/test/fakes/advice-model";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";
import { SUBSCRIBER_FIELDS } from "@/test/server/test-users";

import { getRecord, listRecords } from "../records/read-records.ts";

const NOW = new Date("2027-02-01T00:00:00.000Z");
const CONCURRENT_REQUEST_COUNT = 20;

const model = new FakeAdviceModel();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ languageModel: model, getNow: () => NOW });
});
afterAll(() => server.close());
beforeEach(() => model.setAdviceReplies(buildChangeAdvice()));

function createUser(usedTuneCount: number, fields: Partial<User> = {}) {
  return createTestUser(server, {
    user: { aiConsent: "granted", ...buildTuneCount(usedTuneCount, NOW), ...fields },
    bikes: [buildBikeWithBaseline()],
  });
}

async function readUsedTuneCount({ id }: User): Promise<number> {
  return (await getRecord(server.dependencies.database, id, "user", id)).tunesUsedThisMonth;
}

/** Makes every request pass the check before the model call, so that only the row lock decides. */
function deferRepliesUntilCallCount(callCount: number): void {
  const resolvers: ((advice: Advice) => void)[] = [];
  model.setAdviceReplies(
    () =>
      new Promise((resolve) => {
        if (resolvers.push(resolve) < callCount) return;
        for (const resolveReply of resolvers) resolveReply(buildChangeAdvice());
      }),
  );
}

it.each<[string, number, Advice | Error]>([
  ["a proposal with changes", 1, buildChangeAdvice()],
  ["a question", 0, buildQuestionAdvice()],
  ["a service recommendation", 0, { kind: "service", componentId: null, text: "It leaks." }],
  ["a conclusion without changes", 0, { kind: "none", text: "Check the tyres." }],
  ["a failure", 0, new Error("status 500")],
])("counts %s as %i", async (_description, expectedCount, reply) => {
  model.setAdviceReplies(reply);
  const { api, user } = await createUser(0);

  await api.callEndpoint(startTuneEndpoint, buildStartRequest());

  expect(await readUsedTuneCount(user)).toBe(expectedCount);
});

it("leaves the third tune for the retry when the model fails on it", async () => {
  model.setAdviceReplies(new Error("status 500"), buildChangeAdvice());
  const { api, user } = await createUser(2);
  const request = buildStartRequest();
  const failure = await api.callEndpoint(startTuneEndpoint, request);

  const retry = await api.callEndpoint(startTuneEndpoint, request);

  expect([failure.session.state, retry.session.state]).toEqual(["failed", "proposed"]);
  expect(await readUsedTuneCount(user)).toBe(3);
});

it("returns tune_limit_reached without a model call when tunesUsedThisMonth is 3", async () => {
  const { api } = await createUser(3);

  const response = api.callEndpoint(startTuneEndpoint, buildStartRequest());

  await expect(response).rejects.toMatchObject({ code: "tune_limit_reached" });
  expect(model.adviceCalls).toEqual([]);
});

it("returns the third tune again when its request is repeated", async () => {
  const { api } = await createUser(2);
  const request = buildStartRequest();
  const firstResponse = await api.callEndpoint(startTuneEndpoint, request);

  expect(await api.callEndpoint(startTuneEndpoint, request)).toEqual(firstResponse);
});

it("refuses an answer after another session has used the last tune", async () => {
  model.setAdviceReplies(buildQuestionAdvice(), buildChangeAdvice());
  const { api } = await createUser(2);
  const { session } = await api.callEndpoint(startTuneEndpoint, buildStartRequest());
  await api.callEndpoint(startTuneEndpoint, buildStartRequest());

  const response = api.callEndpoint(
    answerTuneEndpoint,
    { questionNumber: 1, text: "No" },
    session.id,
  );

  await expect(response).rejects.toMatchObject({ code: "tune_limit_reached" });
});

it("stores 3 of 20 concurrent tunes", async () => {
  deferRepliesUntilCallCount(CONCURRENT_REQUEST_COUNT);
  const { api, user } = await createUser(0);

  const results = await Promise.allSettled(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
      api.callEndpoint(startTuneEndpoint, buildStartRequest()),
    ),
  );

  const refusals = results.filter(
    (result) =>
      result.status === "rejected" && hasApiErrorCode(result.reason, "tune_limit_reached"),
  );
  expect(refusals).toHaveLength(17);
  expect(await listRecords(server.dependencies.database, user.id, "tuneSession")).toHaveLength(3);
  expect(await readUsedTuneCount(user)).toBe(3);
});

it("counts 20 concurrent requests with one id once", async () => {
  deferRepliesUntilCallCount(CONCURRENT_REQUEST_COUNT);
  const { api, user } = await createUser(0);
  const request = buildStartRequest();

  await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
      api.callEndpoint(startTuneEndpoint, request),
    ),
  );

  expect(await readUsedTuneCount(user)).toBe(1);
});

it("restarts the count at the first instant of a UTC month", async () => {
  const { api, user } = await createUser(3, { tuneCountMonth: "2027-01" });

  await api.callEndpoint(startTuneEndpoint, buildStartRequest());

  expect(await readUsedTuneCount(user)).toBe(1);
});

it("gives a subscriber a fourth tune", async () => {
  const { api } = await createUser(3, SUBSCRIBER_FIELDS);

  const { session } = await api.callEndpoint(startTuneEndpoint, buildStartRequest());

  expect(session.state).toBe("proposed");
});
