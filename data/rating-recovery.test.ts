import { mapStravaGearEndpoint } from "@detent/domain/api";
import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from "@detent/domain/sync";
import { addHours, startOfToday, subDays } from "date-fns";
import { afterAll, beforeAll, expect, it } from "vitest";

import { buildStravaActivity } from "@/dev/server/fake-strava/activities";
import { buildRide } from "@/test/builders/records";
import { openTestSession } from "@/test/data/test-session";
import { createConnectedUser, requestImport } from "@/test/server/strava-requests";
import { fetchRecords, sendPatches } from "@/test/server/sync-requests";
import { startTestServer, type TestServer } from "@/test/server/test-server";

import { importStravaRides } from "./actions/import-actions";

const START = addHours(subDays(startOfToday(), 2), 15);
const RATING = { feel: 4, notes: "Wet roots" };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The session has RATING in its outbox, and `api` acts as another device. */
async function rateImportedRide() {
  const activities = [buildStravaActivity(START, { gear_id: "b1" })];
  const user = await createConnectedUser(server, { activities });
  const session = await openTestSession(server, user);
  await importStravaRides(session);
  const [ride] = await fetchRecords(user.api, "ride");
  const rideId = String(ride?.id);
  await session.store.savePatches([buildUpdatePatch("ride", rideId, RATING)]);
  return { ...user, session, rideId };
}

it("keeps an unsynced rating as a manual ride after Strava deletes the activity", async () => {
  const { session, api, athlete } = await rateImportedRide();
  await athlete.updateFields({ activities: [] });
  await requestImport(api);

  await session.syncRecords();

  expect(await fetchRecords(api, "ride")).toMatchObject([
    { ...RATING, source: "manual", externalId: null, title: "Ride", distanceM: null },
  ]);
});

it("keeps an unsynced rating as a manual ride after another device ignores its gear", async () => {
  const { session, api } = await rateImportedRide();
  await api.callEndpoint(mapStravaGearEndpoint, { bikeId: null, isIgnored: true }, "b1");

  await session.syncRecords();

  expect(await fetchRecords(api, "ride")).toMatchObject([{ ...RATING, source: "manual" }]);
});

it.each([0, 3])(
  "moves an unsynced rating to the manual ride that replaced its import and starts %i h later",
  async (offsetHours) => {
    const { session, api } = await rateImportedRide();
    const manualRide = buildRide({ startAt: addHours(START, offsetHours).toISOString() });
    await sendPatches(api, [buildCreatePatch("ride", manualRide)]);

    await session.syncRecords();

    expect(await fetchRecords(api, "ride")).toEqual([{ ...manualRide, ...RATING }]);
  },
);

it("does not repeat notes that the server has merged", async () => {
  const { session, api } = await rateImportedRide();
  const manualRide = buildRide({ startAt: START.toISOString(), notes: "New tyres" });
  await session.store.savePatches([buildCreatePatch("ride", manualRide)]);

  await session.syncRecords();

  expect(await fetchRecords(api, "ride")).toMatchObject([{ notes: "New tyres\n\nWet roots" }]);
});

it("does not restore a ride that the user deleted on another device", async () => {
  const { session, api, rideId } = await rateImportedRide();
  await sendPatches(api, [buildDeletePatch("ride", rideId)]);

  await session.syncRecords();

  expect(await fetchRecords(api, "ride")).toEqual([]);
});
