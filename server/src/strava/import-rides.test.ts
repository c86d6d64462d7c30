import { mapStravaGearEndpoint } from "@detent/domain/api";
import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  SYNC_LIMITS,
} from "@detent/domain/sync";
import { addHours } from "date-fns";
import { eq } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";

import { mapStravaGear } from "@/data/actions/import-actions";
import { buildGearMapping, SECOND_BIKE } from "@/test/builders/imports";
import { BIKE_ID, buildBikeRecords, buildRide } from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { openTestSession } from "@/test/data/test-session";
import { buildRecentActivity } from "@/test/fakes/strava-athlete";
import { deleteJobs, runJobs } from "@/test/server/strava-jobs";
import { createConnectedUser, requestImport } from "@/test/server/strava-requests";
import { fetchRecords, sendPatches } from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { rides } from "../db/tables/rides.ts";

const TWO_BIKES = [buildBikeRecords(), buildBikeRecords({ bike: SECOND_BIKE })];
const MANY_ACTIVITIES = Array.from({ length: 450 }, (_, index) =>
  buildRecentActivity(1 + index / 6),
);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => deleteJobs(server));
afterAll(() => server.close());

/** Creates a user with two bikes and one imported ride. */
async function createUserWithRide(activity = buildRecentActivity(1, { gear_id: "b1" })) {
  const user = await createConnectedUser(server, { activities: [activity] }, TWO_BIKES);
  await requestImport(user.api);
  const [ride] = await fetchRecords(user.api, "ride");
  if (!ride) throw new Error(`activity ${activity.id} was not imported`);
  return { ...user, activity, ride };
}

describe("reading activities", () => {
  it("imports 450 activities from three pages", async () => {
    const { api } = await createConnectedUser(server, { activities: MANY_ACTIVITIES });

    expect(await requestImport(api)).toEqual({ importedCount: 450, errorCode: null });
    expect(await fetchRecords(api, "ride")).toHaveLength(450);
  });

  it("records a successful import for an empty account", async () => {
    const { api } = await createConnectedUser(server);

    expect(await requestImport(api)).toEqual({ importedCount: 0, errorCode: null });
    const [integration] = await fetchRecords(api, "integration");
    expect(integration?.lastSyncAt).toBeTypeOf("string");
  });

  it("covers 90 days in the first import", async () => {
    const activities = [buildRecentActivity(91), buildRecentActivity(89, { name: "In range" })];
    const { api } = await createConnectedUser(server, { activities });

    await requestImport(api);

    expect(await fetchRecords(api, "ride")).toMatchObject([{ title: "In range" }]);
  });

  it("imports last week's ride that was uploaded after yesterday's was imported", async () => {
    const { api, athlete, activity } = await createUserWithRide();
    await athlete.updateFields({ activities: [activity, buildRecentActivity(7)] });

    expect(await requestImport(api)).toMatchObject({ importedCount: 1 });
  });

  it("skips one malformed activity among good ones", async () => {
    const malformedActivity = buildRecentActivity(2, { moving_time: null });
    const activities = [buildRecentActivity(3), malformedActivity, buildRecentActivity(1)];
    const { api } = await createConnectedUser(server, { activities });

    expect(await requestImport(api)).toEqual({ importedCount: 2, errorCode: null });
  });

  it.each([
    [500, "provider_unavailable"],
    [429, "rate_limited"],
  ])("loses no activity after status %i on the second page", async (status, errorCode) => {
    const { api, athlete } = await createConnectedUser(server, {
      activities: MANY_ACTIVITIES,
      failure: { urlPart: "&page=2", status },
    });
    expect(await requestImport(api)).toEqual({ importedCount: 0, errorCode });

    await athlete.updateFields({ failure: null });
    await requestImport(api);

    expect(await fetchRecords(api, "ride")).toHaveLength(450);
  });

  it("keeps lastSyncAt and stores the error when an import fails", async () => {
    const { api, athlete } = await createUserWithRide();
    const [integration] = await fetchRecords(api, "integration");
    await athlete.updateFields({ failure: { urlPart: "/activities", status: 503 } });

    await requestImport(api);

    expect(await fetchRecords(api, "integration")).toEqual([
      { ...integration, lastErrorCode: "provider_unavailable" },
    ]);
  });

  it("stores each ride once when two imports run at once", async () => {
    const { api } = await createConnectedUser(server, { activities: MANY_ACTIVITIES });

    const results = await Promise.all([requestImport(api), requestImport(api)]);

    expect(results.map(({ importedCount }) => importedCount).sort()).toEqual([0, 450]);
    expect(await fetchRecords(api, "ride")).toHaveLength(450);
  });

  it("returns subscription_required after a lapse, and keeps the rides", async () => {
    const { api, user, ride } = await createUserWithRide();
    await createTestUser(server, { user: { email: user.email, isSubscriber: false } });

    await expect(requestImport(api)).rejects.toMatchObject({ code: "subscription_required" });
    expect(await fetchRecords(api, "ride")).toEqual([ride]);
  });
});

describe("stored rides", () => {
  it("links a ride to the setup that was current at its start", async () => {
    const bike = buildBikeWithBaseline();
    const activities = [buildRecentActivity(1)];
    const { api, user } = await createConnectedUser(server, { activities }, [bike]);

    await requestImport(api);

    const { database } = server.dependencies;
    const rows = await database.select().from(rides).where(eq(rides.userId, user.id));
    expect(rows).toMatchObject([{ setupId: bike.setups[0]?.id }]);
  });

  it("mirrors Strava's edits except to a field that the user edited", async () => {
    const { api, athlete, activity, ride } = await createUserWithRide();
    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { title: "My title" })]);
    await athlete.updateFields({ activities: [{ ...activity, name: "New", moving_time: 1800 }] });

    await requestImport(api);

    expect(await fetchRecords(api, "ride")).toEqual([
      { ...ride, title: "My title", durationSec: 1800 },
    ]);
  });

  it("mirrors a deletion", async () => {
    const { api, athlete } = await createUserWithRide();
    await athlete.updateFields({ activities: [] });

    await requestImport(api);

    expect(await fetchRecords(api, "ride")).toEqual([]);
  });

  it("keeps a ride whose activity has become malformed", async () => {
    const { api, athlete, activity, ride } = await createUserWithRide();
    await athlete.updateFields({ activities: [{ ...activity, moving_time: null }] });

    await requestImport(api);

    expect(await fetchRecords(api, "ride")).toEqual([ride]);
  });

  it("does not import a ride again that the user deleted", async () => {
    const { api, ride } = await createUserWithRide();
    await sendPatches(api, [buildDeletePatch("ride", ride.id)]);

    await requestImport(api);

    expect(await fetchRecords(api, "ride")).toEqual([]);
  });

  it("replaces an import with the manual ride that a device syncs later", async () => {
    const { api, ride } = await createUserWithRide();
    const manualRide = buildRide({ startAt: addHours(ride.startAt, 0.25).toISOString() });

    await sendPatches(api, [buildCreatePatch("ride", manualRide)]);

    expect(await fetchRecords(api, "ride")).toEqual([manualRide]);
  });
});

describe("gear", () => {
  it("lists a new Strava bike with its name", async () => {
    const { api } = await createUserWithRide();

    expect(await fetchRecords(api, "integration")).toMatchObject([
      { gearMappings: [buildGearMapping({ gearId: "b1", name: "Enduro bike" })] },
    ]);
  });

  it("moves earlier rides to the mapped bike", async () => {
    const { api } = await createUserWithRide();
    const target = { bikeId: SECOND_BIKE.id, isIgnored: false };

    await api.callEndpoint(mapStravaGearEndpoint, target, "b1");

    expect(await fetchRecords(api, "ride")).toMatchObject([{ bikeId: SECOND_BIKE.id }]);
  });

  it("syncs every moved ride when they fill more than one page", async () => {
    const activities = Array.from({ length: SYNC_LIMITS.recordsPerPage + 1 }, (_, index) =>
      buildRecentActivity(1 + index / 6, { gear_id: "b1" }),
    );
    const user = await createConnectedUser(server, { activities }, TWO_BIKES);
    await requestImport(user.api);
    const session = await openTestSession(server, user);
    const target = { bikeId: SECOND_BIKE.id, isIgnored: false };

    await mapStravaGear(session, "b1", target);

    const rideCounts = session.store.records.getValue().bikes.map((bike) => bike.rides.length);
    expect(rideCounts).toEqual([0, activities.length]);
  });

  it("restores an ignored ride with its details, although it predates the import window", async () => {
    const { api, ride } = await createUserWithRide(buildRecentActivity(60, { gear_id: "b1" }));
    await api.callEndpoint(mapStravaGearEndpoint, { bikeId: null, isIgnored: true }, "b1");
    expect(await fetchRecords(api, "ride")).toEqual([]);

    await api.callEndpoint(mapStravaGearEndpoint, { bikeId: BIKE_ID, isIgnored: false }, "b1");
    await runJobs(server);

    const { id, ...expectedFields } = ride;
    expect(await fetchRecords(api, "ride")).toMatchObject([expectedFields]);
  });

  it.each([
    ["b9", BIKE_ID],
    ["b1", "00000000-0000-4000-8000-0000000000ff"],
  ])("returns not_found for gear %s and bike %s", async (gearId, bikeId) => {
    const { api } = await createUserWithRide();

    const response = api.callEndpoint(mapStravaGearEndpoint, { bikeId, isIgnored: false }, gearId);

    await expect(response).rejects.toMatchObject({ code: "not_found" });
  });
});
