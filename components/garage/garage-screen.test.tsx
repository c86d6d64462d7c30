import { randomUUID } from "node:crypto";

import { buildCreatePatch, SYNC_LIMITS } from "@detent/domain/sync";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { SessionManager } from "@/data/session-manager";
import { pressButton, signInWithEmail } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice, createTestDevice, testApi } from "@/test/app/test-device";
import { buildBike, buildBikeRecords, buildRide, buildServiceItem } from "@/test/builders/records";
import { buildBikeWithBaseline, buildFork } from "@/test/builders/suspension";
import { createTestUserEndpoint } from "@/test/server/test-users";

it("starts offline with the stored setup, hours and due service", async () => {
  const records = buildBikeWithBaseline({
    rides: [buildRide({ startAt: new Date().toISOString(), durationSec: 7200 })],
    serviceItems: [buildServiceItem({ intervalHours: 50, priorHours: 44 })],
  });
  const device = await createSignedInDevice({ bikes: [records] });
  device.network.setOnline(false);

  await renderApp(device);

  expect(await screen.findByRole("button", { name: "Offline" })).toBeOnTheScreen();
  expect(screen.getByLabelText("86 psi")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Last 8 weeks: 2 h ridden/)).toBeOnTheScreen();
  expect(screen.getByText("Fork · Lower leg service: 4 h left")).toBeOnTheScreen();
});

it.each(["/", "/service"])("shows no empty state at %s before the first sync", async (path) => {
  const device = createTestDevice();
  device.network.setOnline(false);
  await new SessionManager(device).startSession(
    await testApi.callEndpoint(createTestUserEndpoint, { bikes: [buildBikeWithBaseline()] }),
  );
  await renderApp(device, path);
  expect(await screen.findByText("Your garage hasn’t arrived yet")).toBeOnTheScreen();

  act(() => device.network.setOnline(true));

  expect(await screen.findByText(/^FOX 36/i)).toBeOnTheScreen();
});

it("does not open Add Bike when the first sync fails after its first page", async () => {
  const rides = Array.from({ length: SYNC_LIMITS.recordsPerPage }, () => buildRide());
  const { user } = await testApi.callEndpoint(createTestUserEndpoint, {
    bikes: [buildBikeWithBaseline({ rides })],
  });
  const device = createTestDevice();
  const fetchOneSyncPage: typeof device.fetch = async (url, init) => {
    const response = await device.fetch(url, init);
    if (url.endsWith("/sync")) device.network.setOnline(false);
    return response;
  };
  await renderApp({ ...device, fetch: fetchOneSyncPage });

  await signInWithEmail(user.email);

  expect(await screen.findByText("Your garage hasn’t arrived yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Make")).not.toBeOnTheScreen();
});

it("syncs on reconnect without waiting for the backoff of a failed sync", async () => {
  const device = await createSignedInDevice();
  const failingFetch = jest.fn().mockRejectedValue(new TypeError("Network request failed"));
  await renderApp({ ...device, fetch: failingFetch });
  await screen.findByRole("button", { name: "Offline" });
  act(() => device.network.setOnline(false));
  failingFetch.mockClear();

  act(() => device.network.setOnline(true));
  await act(() => Promise.resolve());

  expect(failingFetch).toHaveBeenCalledWith(`${device.apiUrl}/sync`, expect.anything());
});

it("fetches a bike from another device on pull to refresh", async () => {
  const device = await createSignedInDevice();
  const { session } = await renderApp(device);
  await act(async () => session?.syncRecords());
  await createSignedInDevice({ user: { email: device.email }, bikes: [buildBikeWithBaseline()] });

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("Trail bike")).toBeOnTheScreen();
});

it("opens Baseline from the card of a bike without a setup", async () => {
  const records = buildBikeRecords({ components: [buildFork()] });
  await renderApp(await createSignedInDevice({ bikes: [records] }));

  await pressButton("Get a baseline for Trail bike");

  expect(await screen.findByLabelText(/^Weight with gear/)).toBeOnTheScreen();
});

it("restores an archived bike", async () => {
  const records = buildBikeWithBaseline({ bike: buildBike({ archived: true }) });
  await renderApp(await createSignedInDevice({ bikes: [records] }));

  await pressButton(/Archived bikes/);
  await pressButton("Restore Trail bike");
  await pressButton("Back to garage");

  expect(await screen.findByLabelText("86 psi")).toBeOnTheScreen();
});

it("shows a pending change only after its sync is delayed", async () => {
  const device = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
  const fetchUntilAborted: typeof device.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => {
      signal?.throwIfAborted();
      signal?.addEventListener("abort", reject);
    });
  const { session } = await renderApp({ ...device, fetch: fetchUntilAborted });

  await act(async () => session?.store.savePatches([buildCreatePatch("ride", buildRide())]));

  expect(screen.queryByText("1 waiting")).not.toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: "Syncing, 1 change waiting" }),
  ).toBeOnTheScreen();
});

it("explains a rejected change until it is discarded", async () => {
  const { session } = await renderApp(await createSignedInDevice());
  const ride = buildRide({ title: "Quarry", bikeId: randomUUID() });
  await act(async () => session?.store.savePatches([buildCreatePatch("ride", ride)]));

  await pressButton("1 change not saved");
  expect(screen.getByText("Ride added: Quarry")).toBeOnTheScreen();
  expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();

  await pressButton("Discard");
  expect(await screen.findByText("All synced")).toBeOnTheScreen();
});
