import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";

import { sendWebhookEvent, WEBHOOK_TOKEN } from "@/dev/server/fake-strava";
import { buildRecentActivity } from "@/test/fakes/strava-athlete";
import { deleteJobs, listJobs, runJobs } from "@/test/server/strava-jobs";
import {
  createConnectedUser,
  requestImport,
  type StravaTestUser,
} from "@/test/server/strava-requests";
import { fetchRecords } from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { users } from "../db/tables/users.ts";

const ACTIVITY = buildRecentActivity(1);
const OLD_ACTIVITY = buildRecentActivity(91, { id: ACTIVITY.id, name: "Renamed" });

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.dependencies.database.delete(users));
afterAll(() => server.close());

/** Creates a connected user with one activity on Strava and no queued job. */
async function createIdleUser(): Promise<StravaTestUser> {
  const user = await createConnectedUser(server, { activities: [ACTIVITY] });
  await deleteJobs(server);
  return user;
}

async function endSubscription({ user }: StravaTestUser): Promise<void> {
  const subscriptionExpiresAt = new Date().toISOString();
  await createTestUser(server, { user: { email: user.email, subscriptionExpiresAt } });
}

function sendActivityEvent(
  { athlete }: StravaTestUser,
  aspectType: "create" | "update" | "delete",
) {
  return sendWebhookEvent(server.url, {
    object_type: "activity",
    aspect_type: aspectType,
    object_id: ACTIVITY.id,
    owner_id: athlete.id,
  });
}

it("runs the first import when the app does not request it", async () => {
  const { api } = await createConnectedUser(server, { activities: [ACTIVITY] });

  await runJobs(server);

  expect(await fetchRecords(api, "ride")).toHaveLength(1);
});

describe("webhook", () => {
  const requestChallenge = (verifyToken: string) =>
    fetch(
      `${server.url}/strava/webhook/${WEBHOOK_TOKEN}?hub.verify_token=${verifyToken}&hub.challenge=abc`,
    );

  it("echoes hub.challenge", async () => {
    const response = await requestChallenge(WEBHOOK_TOKEN);

    expect(await response.json()).toEqual({ "hub.challenge": "abc" });
  });

  it("returns 401 for a wrong hub.verify_token", async () => {
    expect((await requestChallenge("wrong")).status).toBe(401);
  });

  it.each([
    ["wrong", 401],
    [WEBHOOK_TOKEN, 400],
  ])("answers an empty event at the token %s with %i", async (token, expectedStatus) => {
    const response = await fetch(`${server.url}/strava/webhook/${token}`, { method: "POST" });

    expect(response.status).toBe(expectedStatus);
  });

  it("answers before importing, and queues one job for a repeated event", async () => {
    const user = await createIdleUser();

    await sendActivityEvent(user, "create");
    const response = await sendActivityEvent(user, "create");

    expect(response.status).toBe(200);
    expect(await fetchRecords(user.api, "ride")).toEqual([]);
    expect(await listJobs(server)).toHaveLength(1);
  });

  it("imports a new activity", async () => {
    const user = await createIdleUser();

    await sendActivityEvent(user, "create");
    await runJobs(server);

    expect(await fetchRecords(user.api, "ride")).toMatchObject([{ externalId: `${ACTIVITY.id}` }]);
  });

  it("does not import an edited activity that is older than a first import", async () => {
    const user = await createIdleUser();
    await user.athlete.updateFields({ activities: [OLD_ACTIVITY] });

    await sendActivityEvent(user, "update");
    await runJobs(server);

    expect(await fetchRecords(user.api, "ride")).toEqual([]);
  });

  it("mirrors the edit of a stored activity that is older than a first import", async () => {
    const user = await createIdleUser();
    await requestImport(user.api);
    await user.athlete.updateFields({ activities: [OLD_ACTIVITY] });

    await sendActivityEvent(user, "update");
    await runJobs(server);

    expect(await fetchRecords(user.api, "ride")).toMatchObject([{ title: "Renamed" }]);
  });

  it.each([{ activities: [] }, { activities: [ACTIVITY] }])(
    "leaves $activities.length rides after a delete event, as the API reports",
    async ({ activities }) => {
      const user = await createIdleUser();
      await requestImport(user.api);
      await user.athlete.updateFields({ activities });

      await sendActivityEvent(user, "delete");
      await runJobs(server);

      expect(await fetchRecords(user.api, "ride")).toHaveLength(activities.length);
    },
  );

  it.each([false, true])(
    "sets connected to %s after a deauthorization event, as the API reports",
    async (isAuthorized) => {
      const { api, athlete } = await createIdleUser();
      await athlete.updateFields({ isAuthorized });

      await sendWebhookEvent(server.url, {
        object_type: "athlete",
        aspect_type: "update",
        object_id: athlete.id,
        owner_id: athlete.id,
        updates: { authorized: "false" },
      });
      await runJobs(server);

      expect(await fetchRecords(api, "integration")).toMatchObject([{ connected: isAuthorized }]);
    },
  );

  it("repeats a job that failed with status 500", async () => {
    const user = await createIdleUser();
    await user.athlete.updateFields({ failure: { urlPart: "/activities", status: 500 } });
    await sendActivityEvent(user, "create");
    await runJobs(server);
    expect(await listJobs(server)).toHaveLength(1);

    await user.athlete.updateFields({ failure: null });
    await runJobs(server);

    expect(await fetchRecords(user.api, "ride")).toHaveLength(1);
  });

  it("drops the job of a lapsed subscriber", async () => {
    const user = await createIdleUser();
    await endSubscription(user);

    await sendActivityEvent(user, "create");
    await runJobs(server);

    expect(await fetchRecords(user.api, "ride")).toEqual([]);
    expect(await listJobs(server)).toEqual([]);
  });
});

describe("status 429", () => {
  it.each([
    { usage: "101,500", windowMs: 15 * 60_000 },
    { usage: "5,1000", windowMs: 24 * 60 * 60_000 },
  ])("with usage $usage queues the import for the limit's reset", async ({ usage, windowMs }) => {
    const { api, athlete } = await createIdleUser();
    const headers = { "X-ReadRateLimit-Limit": "100,1000", "X-ReadRateLimit-Usage": usage };
    await athlete.updateFields({ failure: { urlPart: "/activities", status: 429, headers } });
    const startMs = Date.now();

    await requestImport(api);

    const [job] = await listJobs(server);
    const runAtMs = Number(job?.runAt);
    expect(runAtMs % windowMs).toBe(0);
    expect(runAtMs).toBeGreaterThan(startMs);
    expect(runAtMs).toBeLessThanOrEqual(Date.now() + windowMs);
  });
});

describe("daily job", () => {
  async function runDailyJob(): Promise<void> {
    const { $client } = server.dependencies.database;
    await $client.query("select graphile_worker.add_job('enqueueStravaImports')");
    await runJobs(server);
  }

  it("imports the activities whose events were missed, for every subscriber", async () => {
    const subscribers = [await createIdleUser(), await createIdleUser()];

    await runDailyJob();
    await runJobs(server);

    for (const { api } of subscribers) expect(await fetchRecords(api, "ride")).toHaveLength(1);
  });

  it("delays the import of each subscriber after the first, and skips a lapsed one", async () => {
    await createIdleUser();
    await createIdleUser();
    await endSubscription(await createIdleUser());

    await runDailyJob();

    // The first subscriber's job has run, and the second one's is not due yet.
    expect(await listJobs(server)).toHaveLength(1);
  });
});
