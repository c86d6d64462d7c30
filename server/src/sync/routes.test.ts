import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  SYNC_LIMITS,
} from "@detent/domain/sync";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { BIKE_ID, buildRide } from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import {
  buildMutation,
  fetchRecords,
  sendMutations,
  sendPatches,
} from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

const ride = buildRide({ title: "Original" });

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createUserWithRide() {
  return createTestUser(server, { bikes: [buildBikeWithBaseline({ rides: [ride] })] });
}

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
