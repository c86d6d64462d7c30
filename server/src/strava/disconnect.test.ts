import { deleteAccountEndpoint } from "@detent/domain/api";
import { calculateCarriedHours } from "@detent/domain/imports";
import { listServiceProgress } from "@detent/domain/service";
import { buildUpdatePatch } from "@detent/domain/sync";
import { afterAll, afterEach, beforeAll, expect, it } from "vitest";

import {
  disconnectStrava,
  importStravaRides,
  loadStravaRemovalPreview,
} from "@/data/actions/import-actions";
import type { Session } from "@/data/session";
import { buildServiceItem } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";
import { openTestSession } from "@/test/data/test-session";
import { buildRecentActivity } from "@/test/fakes/strava-athlete";
import { listTablesContaining } from "@/test/server/database-dump";
import { runJobs } from "@/test/server/strava-jobs";
import { connectAthlete, createConnectedUser } from "@/test/server/strava-requests";
import { fetchRecords } from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { users } from "../db/tables/users.ts";

const ACTIVITIES = [1, 2, 3].map((daysAgo) =>
  buildRecentActivity(daysAgo, { name: "Strava title", gear_id: "b1" }),
);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.dependencies.database.delete(users));
afterAll(() => server.close());

/** The fork has 51 h: 40 entered, 8 logged and 3 imported. One imported ride is rated. */
async function createUserWithRides() {
  const bikes = [buildTrackedBike([buildServiceItem({ priorHours: 40 })], 8)];
  const user = await createConnectedUser(server, { activities: ACTIVITIES }, bikes);
  const session = await openTestSession(server, user);
  await importStravaRides(session);
  const ratedRide = (await fetchRecords(user.api, "ride")).find(
    ({ source }) => source === "strava",
  );
  await session.store.savePatches([buildUpdatePatch("ride", ratedRide?.id ?? "", { feel: 4 })]);
  return { ...user, session };
}

/** Without `confirmedHours`, it confirms the current hours. */
async function confirmDisconnect(session: Session, confirmedHours?: number): Promise<void> {
  const preview = await loadStravaRemovalPreview(session);
  const serviceItems = preview.affectedItems.map((item) =>
    calculateCarriedHours(item, confirmedHours ?? item.hoursSinceLast),
  );
  await disconnectStrava(session, serviceItems);
}

function listServiceHours({ store }: Session): number[] {
  return store.records
    .getValue()
    .bikes.flatMap((records) => listServiceProgress(records, new Date()))
    .map(({ hoursSinceLast }) => hoursSinceLast);
}

it("revokes access at Strava", async () => {
  const { session, athlete } = await createUserWithRides();

  await confirmDisconnect(session);

  expect(await athlete.readFields()).toMatchObject({ isAuthorized: false });
});

it("leaves no title, activity id, gear name or athlete id in any table", async () => {
  const { session, athlete } = await createUserWithRides();

  await confirmDisconnect(session);

  const ids = [athlete, ...ACTIVITIES].map(({ id }) => `"${id}"`);
  const searchTexts = [...ids, "Strava title", "Enduro bike"];
  expect(await listTablesContaining(server.dependencies.database, searchTexts)).toEqual([]);
});

it("keeps a ride whose rating was not synced yet as a manual ride", async () => {
  const { session, api } = await createUserWithRides();

  await confirmDisconnect(session);

  const ratedRides = (await fetchRecords(api, "ride")).filter(({ feel }) => feel === 4);
  expect(ratedRides).toMatchObject([{ source: "manual", distanceM: null, elevationM: null }]);
});

it.each([
  [undefined, 51],
  [20, 20],
])(
  "with confirmedHours %s leaves the service item at %i h",
  async (confirmedHours, expectedHours) => {
    const { session } = await createUserWithRides();

    await confirmDisconnect(session, confirmedHours);

    expect(listServiceHours(session)).toEqual([expectedHours]);
  },
);

it("counts no hour twice after connecting again", async () => {
  const user = await createUserWithRides();
  await confirmDisconnect(user.session);

  await connectAthlete(user);
  await importStravaRides(user.session);

  expect(listServiceHours(user.session)).toEqual([51]);
});

it("needs no subscription", async () => {
  const { session, api, user } = await createUserWithRides();
  await createTestUser(server, { user: { email: user.email, isSubscriber: false } });

  await confirmDisconnect(session);

  expect(await fetchRecords(api, "integration")).toMatchObject([{ connected: false }]);
});

it("repeats a revocation that Strava failed", async () => {
  const { session, athlete } = await createUserWithRides();
  await athlete.updateFields({ failure: { urlPart: "/revoke", status: 503 } });
  await confirmDisconnect(session);
  expect(await athlete.updateFields({ failure: null })).toMatchObject({ isAuthorized: true });

  await runJobs(server);

  expect(await athlete.readFields()).toMatchObject({ isAuthorized: false });
});

it("revokes access when the account is deleted", async () => {
  const { api, athlete } = await createUserWithRides();

  await api.callEndpoint(deleteAccountEndpoint, {});

  expect(await athlete.readFields()).toMatchObject({ isAuthorized: false });
});
