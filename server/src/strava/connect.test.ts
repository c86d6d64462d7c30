import { authorizeStravaEndpoint, connectStravaEndpoint } from "@detent/domain/api";
import { addMinutes } from "date-fns";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";

import { formatToken } from "@/dev/server/fake-strava/athletes";
import { buildRecentActivity } from "@/test/fakes/strava-athlete";
import { listTablesContaining } from "@/test/server/database-dump";
import {
  connectAthlete,
  createConnectedUser,
  createStravaUser,
  requestImport,
  requestStravaGrant,
} from "@/test/server/strava-requests";
import { fetchRecords } from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

const getNow = vi.fn(() => new Date());
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ getNow });
});
afterEach(() => getNow.mockReset());
afterAll(() => server.close());

describe("authorization", () => {
  it("returns subscription_required for a free user", async () => {
    const { api } = await createTestUser(server);

    const response = api.callEndpoint(authorizeStravaEndpoint, { redirectUri: "detent://auth" });

    await expect(response).rejects.toMatchObject({ code: "subscription_required" });
  });

  it("rejects a redirectUri outside the app", async () => {
    const { api } = await createStravaUser(server);

    const response = api.callEndpoint(authorizeStravaEndpoint, { redirectUri: server.url });

    await expect(response).rejects.toMatchObject({ field: "redirectUri" });
  });

  it("answers a callback with an unknown state with a page for the browser", async () => {
    const response = await fetch(`${server.url}/strava/callback?code=1&state=unknown`);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain("This link has expired");
  });
});

describe("connection", () => {
  const STATE_ERROR = { code: "invalid_grant", field: "state" };

  it.each(["activity:read_all", "activity:read"])("accepts the scope %s", async (activityScope) => {
    const user = await createStravaUser(server);
    const grant = await requestStravaGrant(user, { activityScope });

    await user.api.callEndpoint(connectStravaEndpoint, grant);

    expect(await fetchRecords(user.api, "integration")).toMatchObject([{ connected: true }]);
  });

  it("rejects a grant without an activity scope", async () => {
    const user = await createStravaUser(server);
    const grant = await requestStravaGrant(user, { activityScope: "" });

    const response = user.api.callEndpoint(connectStravaEndpoint, grant);

    await expect(response).rejects.toMatchObject({ code: "invalid_grant", field: "scope" });
  });

  it("rejects a state that was used", async () => {
    const user = await createStravaUser(server);
    const grant = await requestStravaGrant(user);
    await user.api.callEndpoint(connectStravaEndpoint, grant);

    const response = user.api.callEndpoint(connectStravaEndpoint, grant);

    await expect(response).rejects.toMatchObject(STATE_ERROR);
  });

  it("rejects another user's state", async () => {
    const grant = await requestStravaGrant(await createStravaUser(server));
    const otherUser = await createStravaUser(server);

    const response = otherUser.api.callEndpoint(connectStravaEndpoint, grant);

    await expect(response).rejects.toMatchObject(STATE_ERROR);
  });

  it("rejects a state after 15 minutes", async () => {
    const user = await createStravaUser(server);
    const grant = await requestStravaGrant(user);
    getNow.mockReturnValue(addMinutes(new Date(), 15));

    const response = user.api.callEndpoint(connectStravaEndpoint, grant);

    await expect(response).rejects.toMatchObject(STATE_ERROR);
  });

  it("returns invalid_grant for a code that Strava rejects", async () => {
    const user = await createStravaUser(server);
    const grant = await requestStravaGrant(user);

    const response = user.api.callEndpoint(connectStravaEndpoint, { ...grant, code: "wrong" });

    await expect(response).rejects.toMatchObject({ code: "invalid_grant", field: "code" });
  });

  it("returns provider_unavailable when the code exchange fails", async () => {
    const user = await createStravaUser(server, { failure: { urlPart: "/token", status: 500 } });

    await expect(connectAthlete(user)).rejects.toMatchObject({ code: "provider_unavailable" });
  });

  it("rejects a second athlete until the first is disconnected", async () => {
    const { api } = await createConnectedUser(server);
    const { athlete } = await createStravaUser(server);

    await expect(connectAthlete({ api, athlete })).rejects.toMatchObject({ code: "invalid_state" });
  });
});

describe("tokens", () => {
  const activities = [buildRecentActivity(1)];

  it("appear in plain text in no table, and so in no synced record", async () => {
    const { athlete } = await createConnectedUser(server);

    const fields = await athlete.readFields();
    const tokens = [formatToken("access", fields), formatToken("refresh", fields)];
    expect(await listTablesContaining(server.dependencies.database, tokens)).toEqual([]);
  });

  it("are refreshed before expires_at", async () => {
    const { api, athlete } = await createConnectedUser(server, { tokenLifetimeSec: 60 });
    const { tokenVersion } = await athlete.updateFields({ tokenLifetimeSec: 21_600 });

    await requestImport(api);

    expect(await athlete.readFields()).toMatchObject({ tokenVersion: tokenVersion + 1 });
  });

  it("are refreshed when Strava rejects an expired access token", async () => {
    const { api, athlete } = await createConnectedUser(server, { activities });
    await athlete.updateFields({ isAccessTokenExpired: true });

    expect(await requestImport(api)).toEqual({ importedCount: 1, errorCode: null });
  });

  it("are refreshed once by concurrent imports", async () => {
    const { api, athlete } = await createConnectedUser(server);
    const { tokenVersion } = await athlete.updateFields({ isAccessTokenExpired: true });

    const results = await Promise.all([api, api, api, api].map(requestImport));

    expect(results.map(({ errorCode }) => errorCode)).toEqual([null, null, null, null]);
    expect(await athlete.readFields()).toMatchObject({ tokenVersion: tokenVersion + 1 });
  });

  it("that are revoked disconnect the integration and leave its rides", async () => {
    const { api, athlete } = await createConnectedUser(server, { activities });
    await requestImport(api);
    await athlete.updateFields({ isAuthorized: false });

    await requestImport(api);

    expect(await fetchRecords(api, "integration")).toMatchObject([
      { connected: false, lastErrorCode: "access_revoked" },
    ]);
    expect(await fetchRecords(api, "ride")).toHaveLength(1);
  });

  it("are replaced by connecting again after a revocation", async () => {
    const user = await createConnectedUser(server, { activities });
    await user.athlete.updateFields({ isAuthorized: false });
    await requestImport(user.api);

    await connectAthlete(user);

    expect(await requestImport(user.api)).toEqual({ importedCount: 1, errorCode: null });
  });
});
