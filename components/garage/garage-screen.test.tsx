import { randomUUID } from "node:crypto";

import { buildCreatePatch } from "@detent/domain/sync";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { SessionManager } from "@/data/session-manager";
import { pressButton } from "@/test/app/interactions";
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

it("waits for the first sync instead of showing the empty state", async () => {
  const device = createTestDevice();
  device.network.setOnline(false);
  await new SessionManager(device).startSession(
    await testApi.callEndpoint(createTestUserEndpoint, { bikes: [buildBikeWithBaseline()] }),
  );
  await renderApp(device);
  expect(await screen.findByText("Your garage hasn’t arrived yet")).toBeOnTheScreen();

  act(() => device.network.setOnline(true));

  expect(await screen.findByText("Trail bike")).toBeOnTheScreen();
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

it("explains a rejected change until it is dismissed", async () => {
  const { session } = await renderApp(await createSignedInDevice());
  const ride = buildRide({ title: "Quarry", bikeId: randomUUID() });
  await act(async () => session?.store.savePatches([buildCreatePatch("ride", ride)]));

  await pressButton("1 change not saved");
  expect(screen.getByText("Ride added: Quarry")).toBeOnTheScreen();
  expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();

  await pressButton("Dismiss");
  expect(await screen.findByText("All synced")).toBeOnTheScreen();
});
