import { baselineEndpoint, type BaselineRequest } from "@detent/domain/api";
import type { User } from "@detent/domain/records";
import { findSetupValue } from "@detent/domain/setup";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";

import { BIKE_ID, FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";
import { buildTuneCount } from "@/test/builders/tune";
import { FakeAdviceModel } from "@/test/fakes/advice-model";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { consumeRateLimit, HOURLY_RATE_LIMITS } from "../http/rate-limits.ts";

const REQUEST: BaselineRequest = {
  bikeId: BIKE_ID,
  componentId: null,
  riderWeightKg: 80,
  style: "trail",
  terrain: "mixed",
};

const model = new FakeAdviceModel();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ languageModel: model, adviceTimeoutMs: 200 });
});
afterAll(() => server.close());
beforeEach(() => model.setBaselineReplies([]));

async function requestBaseline(user: Partial<User>, overrides: Partial<BaselineRequest> = {}) {
  const { api } = await createTestUser(server, { user, bikes: [buildBikeWithBaseline()] });
  const response = await api.callEndpoint(baselineEndpoint, { ...REQUEST, ...overrides });
  const values = response.baselines.flatMap((baseline) => baseline.values);
  return { ...response, forkPressure: findSetupValue(values, FORK_ID, "Air pressure") };
}

it("returns the chart's pressure from the rules when aiConsent is declined", async () => {
  const response = await requestBaseline({ aiConsent: "declined" });

  expect(response).toMatchObject({
    adviceSource: "rules",
    forkPressure: 86,
    baselines: [{ componentId: FORK_ID, sagPercent: 20 }, { componentId: SHOCK_ID }],
  });
  expect(model.baselineCalls).toEqual([]);
});

it("keeps a language model's 850 psi within 5% of the chart", async () => {
  model.setBaselineReplies(buildSetupValues(FORK_ID, { "Air pressure": 850 }));

  const { adviceSource, forkPressure } = await requestBaseline({ aiConsent: "granted" });

  expect(adviceSource).toBe("languageModel");
  expect(forkPressure).toBeLessThanOrEqual(86 * 1.05);
});

it("returns only the component of componentId", async () => {
  const { baselines } = await requestBaseline({ aiConsent: "granted" }, { componentId: SHOCK_ID });

  expect(baselines).toMatchObject([{ componentId: SHOCK_ID }]);
});

it("serves a user who has no tunes left", async () => {
  const { baselines } = await requestBaseline({ aiConsent: "granted", ...buildTuneCount(3) });

  expect(baselines).toHaveLength(2);
});

it("returns consent_required while aiConsent is null", async () => {
  await expect(requestBaseline({})).rejects.toMatchObject({ code: "consent_required" });
  expect(model.baselineCalls).toEqual([]);
});

it.each([
  ["throws", new Error("status 500")],
  ["never replies", () => new Promise<never>(() => undefined)],
])("returns advice_failed when the model %s", async (_description, reply) => {
  model.setBaselineReplies(reply);

  const response = requestBaseline({ aiConsent: "granted" });

  await expect(response).rejects.toMatchObject({ code: "advice_failed" });
});

it.each<[string, unknown]>([
  ["riderWeightKg", 0],
  ["riderWeightKg", "80"],
  ["style", "road"],
  ["terrain", undefined],
  ["bikeId", "1"],
  ["componentId", BIKE_ID],
])("returns invalid_request when %s is %j", async (field, value) => {
  const response = requestBaseline({ aiConsent: "granted" }, { [field]: value });

  await expect(response).rejects.toMatchObject({ code: "invalid_request", field });
});

it("returns not_found for another user's bike", async () => {
  await createTestUser(server, { bikes: [buildBikeWithBaseline()] });
  const { api } = await createTestUser(server);

  const response = api.callEndpoint(baselineEndpoint, REQUEST);

  await expect(response).rejects.toMatchObject({ code: "not_found" });
});

it("returns rate_limited over the hourly limit", async () => {
  const { api, user } = await createTestUser(server, { bikes: [buildBikeWithBaseline()] });
  for (let index = 0; index < HOURLY_RATE_LIMITS.advicePerUser; index++)
    await consumeRateLimit(server.dependencies, "advicePerUser", user.id);

  const response = api.callEndpoint(baselineEndpoint, REQUEST);

  await expect(response).rejects.toMatchObject({ code: "rate_limited" });
});
