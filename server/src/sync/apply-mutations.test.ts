import { randomUUID } from "node:crypto";

import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from "@detent/domain/sync";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { BIKE_ID, buildBike, buildRide } from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import {
  buildMutation,
  fetchRecords,
  sendMutations,
  sendPatches,
} from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

const EARLIER = "2026-07-01T10:00:00.000Z";
const LATER = "2026-07-01T11:00:00.000Z";

const ride = buildRide({ title: "Original" });

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createUserWithRide() {
  return createTestUser(server, { bikes: [buildBikeWithBaseline({ rides: [ride] })] });
}

describe("conflicts", () => {
  it("keeps the later edit of a field when the earlier one arrives last", async () => {
    const { api } = await createUserWithRide();

    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { title: "Later" })], LATER);
    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { title: "Earlier" })], EARLIER);

    expect(await fetchRecords(api, "ride")).toMatchObject([{ title: "Later" }]);
  });

  it("merges edits of different fields", async () => {
    const { api } = await createUserWithRide();

    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { title: "Later" })], LATER);
    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { feel: 4 })], EARLIER);

    expect(await fetchRecords(api, "ride")).toMatchObject([{ title: "Later", feel: 4 }]);
  });

  it("keeps a record deleted when a later edit arrives", async () => {
    const { api } = await createUserWithRide();

    await sendPatches(api, [buildDeletePatch("ride", ride.id)], EARLIER);
    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { feel: 4 })], LATER);

    expect(await fetchRecords(api, "ride")).toEqual([]);
  });

  it("keeps a ride on its bike when it is moved to a deleted one", async () => {
    const { api } = await createUserWithRide();
    const bike = buildBike({ id: randomUUID() });
    await sendPatches(api, [buildCreatePatch("bike", bike), buildDeletePatch("bike", bike.id)]);

    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { bikeId: bike.id, feel: 4 })]);

    expect(await fetchRecords(api, "ride")).toMatchObject([{ bikeId: BIKE_ID, feel: 4 }]);
  });

  it("acknowledges the creation and the edit of a ride on a deleted bike", async () => {
    const { api } = await createUserWithRide();
    const newRide = buildRide();
    await sendPatches(api, [buildDeletePatch("bike", BIKE_ID)]);

    const { rejections } = await sendMutations(api, [
      buildMutation([buildCreatePatch("ride", newRide)]),
      buildMutation([buildUpdatePatch("ride", newRide.id, { feel: 4 })]),
    ]);

    expect(rejections).toEqual([]);
  });

  it("returns the same response for a repeated request", async () => {
    const { api } = await createUserWithRide();
    const mutations = [
      buildMutation([buildCreatePatch("ride", buildRide())]),
      buildMutation([buildUpdatePatch("ride", ride.id, { feel: 4 })]),
    ];

    const firstResponse = await sendMutations(api, mutations);

    expect(await sendMutations(api, mutations)).toEqual(firstResponse);
  });
});

describe("rejections", () => {
  const orphanPatch = buildCreatePatch("ride", buildRide({ bikeId: randomUUID() }));

  it("applies no patch of a rejected mutation", async () => {
    const { api } = await createUserWithRide();

    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { feel: 4 }), orphanPatch]);

    expect(await fetchRecords(api, "ride")).toEqual([ride]);
  });

  it("applies the mutation after a rejected one", async () => {
    const { api } = await createUserWithRide();

    await sendMutations(api, [
      buildMutation([orphanPatch]),
      buildMutation([buildUpdatePatch("ride", ride.id, { feel: 4 })]),
    ]);

    expect(await fetchRecords(api, "ride")).toMatchObject([{ feel: 4 }]);
  });

  it.each([{ isSubscriber: true }, { tunesUsedThisMonth: 0 }, { email: "other@example.com" }])(
    "rejects a device's write of %j",
    async (fields) => {
      const { api, user } = await createTestUser(server);

      const { rejections } = await sendPatches(api, [buildUpdatePatch("user", user.id, fields)]);

      expect(rejections).toMatchObject([{ error: { code: "forbidden_write" } }]);
    },
  );
});
