import { randomUUID } from "node:crypto";

import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  SYNC_LIMITS,
} from "@detent/domain/sync";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import {
  BIKE_ID,
  buildActivation,
  buildRide,
  buildServiceItem,
  buildServiceLog,
  buildSetup,
} from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import {
  buildMutation,
  fetchRecords,
  sendMutations,
  sendPatches,
} from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { bikes } from "../db/tables/bikes.ts";
import { rides } from "../db/tables/rides.ts";
import { serviceItems } from "../db/tables/service.ts";

const EARLIER = "2026-07-01T10:00:00.000Z";
const LATER = "2026-07-01T11:00:00.000Z";

const ride = buildRide({ title: "Original" });
const serviceItem = buildServiceItem();

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createUserWithRide() {
  const bike = buildBikeWithBaseline({ rides: [ride], serviceItems: [serviceItem] });
  return createTestUser(server, { bikes: [bike] });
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

describe("input", () => {
  it("stores SQL, markup and emoji as text", async () => {
    const { api } = await createUserWithRide();
    const notes = `'); drop table rides; -- <b>$1</b> \\ 🚵`;

    await sendPatches(api, [buildUpdatePatch("ride", ride.id, { notes })]);

    expect(await fetchRecords(api, "ride")).toMatchObject([{ notes }]);
  });

  it("names the field whose text is too long", async () => {
    const { api } = await createUserWithRide();
    const patch = buildUpdatePatch("ride", ride.id, { notes: "x".repeat(4001) });

    const { rejections } = await sendPatches(api, [patch]);

    expect(rejections).toMatchObject([{ error: { code: "invalid_request", field: "notes" } }]);
  });

  it("refuses more than patchesPerRequest patches", async () => {
    const { api } = await createUserWithRide();
    const mutations = Array.from({ length: SYNC_LIMITS.patchesPerRequest + 1 }, () =>
      buildMutation([buildDeletePatch("ride", ride.id)]),
    );

    await expect(sendMutations(api, mutations)).rejects.toMatchObject({
      code: "invalid_request",
      field: "mutations",
    });
  });

  it("refuses a body larger than requestBytes", async () => {
    const { api } = await createUserWithRide();
    const patch = buildUpdatePatch("ride", ride.id, {
      notes: "x".repeat(SYNC_LIMITS.requestBytes),
    });

    await expect(sendPatches(api, [patch])).rejects.toMatchObject({ code: "payload_too_large" });
  });

  it.each(["{", "null", "[]", '{"cursor":-1,"mutations":[]}', '{"cursor":0,"mutations":[null]}'])(
    "returns 400 for the body %s",
    async (body) => {
      const { token } = await createTestUser(server);
      const headers = { Authorization: `Bearer ${token}` };

      const response = await fetch(`${server.url}/sync`, { method: "POST", headers, body });

      expect(response.status).toBe(400);
    },
  );
});

describe("isolation between users", () => {
  it("refuses a request without a token", async () => {
    await expect(sendMutations(server.api, [])).rejects.toMatchObject({ code: "unauthorized" });
  });

  it("returns only the user's own records", async () => {
    await createUserWithRide();
    const { api, user } = await createTestUser(server);

    const { changes } = await sendMutations(api, []);

    expect(changes.map(({ id }) => id)).toEqual([user.id]);
  });

  it.each([
    buildUpdatePatch("ride", ride.id, { title: "Changed" }),
    buildCreatePatch("ride", buildRide({ bikeId: BIKE_ID })),
    buildDeletePatch("ride", ride.id),
    buildDeletePatch("bike", BIKE_ID),
  ])(
    "leaves the owner's rides unchanged by another user's $operation of a $type",
    async (patch) => {
      const owner = await createUserWithRide();
      const otherUser = await createTestUser(server);

      await sendPatches(otherUser.api, [patch]);

      expect(await fetchRecords(owner.api, "ride")).toEqual([ride]);
    },
  );

  it("rejects a ride that references another user's bike", async () => {
    await createUserWithRide();
    const { api } = await createTestUser(server);

    const { rejections } = await sendPatches(api, [
      buildCreatePatch("ride", buildRide({ bikeId: BIKE_ID })),
    ]);

    expect(rejections).toMatchObject([{ error: { code: "not_found" } }]);
  });
});

describe("derived columns", () => {
  const setup = buildSetup({ source: "manual", createdAt: "2026-05-01T00:00:00.000Z" });
  const setupPatches = [
    buildCreatePatch("setup", setup),
    buildCreatePatch("setupActivation", buildActivation(setup)),
  ];

  it("sets currentSetupId from the latest activation", async () => {
    const { api, user } = await createUserWithRide();

    await sendPatches(api, setupPatches);

    const rows = await server.dependencies.database
      .select()
      .from(bikes)
      .where(eq(bikes.userId, user.id));
    expect(rows).toMatchObject([{ currentSetupId: setup.id }]);
  });

  it("relinks a ride to an earlier activation that arrives after it", async () => {
    const { api, user } = await createUserWithRide();

    await sendPatches(api, setupPatches);

    const rows = await server.dependencies.database
      .select()
      .from(rides)
      .where(eq(rides.userId, user.id));
    expect(rows).toMatchObject([{ setupId: setup.id }]);
  });

  it("sets lastDoneAt from the latest log", async () => {
    const { api, user } = await createUserWithRide();
    const logs = [LATER, EARLIER].map((doneAt) => buildServiceLog(serviceItem, { doneAt }));

    await sendPatches(
      api,
      logs.map((log) => buildCreatePatch("serviceLog", log)),
    );

    const rows = await server.dependencies.database
      .select()
      .from(serviceItems)
      .where(eq(serviceItems.userId, user.id));
    expect(rows).toMatchObject([{ lastDoneAt: LATER }]);
  });
});
