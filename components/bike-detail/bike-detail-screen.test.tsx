import { randomUUID } from "node:crypto";

import { buildDeletePatch } from "@detent/domain/sync";
import { act, screen } from "@testing-library/react-native";

import { pressButton } from "@/test/app/interactions";
import { saveOnOtherDevice } from "@/test/app/other-device";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import {
  BIKE_ID,
  buildBike,
  buildBikeRecords,
  buildRide,
  buildServiceItem,
  buildServiceLog,
} from "@/test/builders/records";
import { buildBikeWithBaseline, buildFork, buildShock } from "@/test/builders/suspension";

const BIKE_PATH = `/bikes/${BIKE_ID}`;

it("opens Baseline for an installed shock without values", async () => {
  const components = [
    buildFork(),
    buildShock({ removedAt: "2026-06-01T00:00:00.000Z" }),
    buildShock({ id: randomUUID() }),
  ];
  const device = await createSignedInDevice({ bikes: [buildBikeWithBaseline({ components })] });
  await renderApp(device, BIKE_PATH);

  await pressButton(/Set up your shock/);

  expect(await screen.findByLabelText(/^Weight with gear/)).toBeOnTheScreen();
});

it("opens a service visit from its timeline row", async () => {
  const serviceItem = buildServiceItem();
  const records = buildBikeWithBaseline({
    serviceItems: [serviceItem],
    serviceLogs: [buildServiceLog(serviceItem, { work: "New wipers" })],
  });
  await renderApp(await createSignedInDevice({ bikes: [records] }), BIKE_PATH);

  await pressButton(/Lower leg service/);

  expect(await screen.findByDisplayValue("New wipers")).toBeOnTheScreen();
});

it("marks the bike as the default in the Garage after Make default", async () => {
  const olderBike = buildBike({
    id: randomUUID(),
    name: "Hardtail",
    createdAt: "2025-01-01T00:00:00.000Z",
  });
  const bikes = [buildBikeRecords({ bike: olderBike }), buildBikeWithBaseline()];
  await renderApp(await createSignedInDevice({ bikes }), BIKE_PATH);

  await pressButton("Bike menu");
  await pressButton(/Make default/);
  await screen.findByText("Trail bike is your default bike");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /Trail bike/ })).toHaveTextContent(/Default/);
});

it("returns to a Garage without the bike after Archive", async () => {
  await renderApp(await createSignedInDevice({ bikes: [buildBikeWithBaseline()] }), BIKE_PATH);

  await pressButton("Bike menu");
  await pressButton(/Archive/);

  expect(await screen.findByText("All your bikes are archived")).toBeOnTheScreen();
});

it("deletes the bike after a confirmation that counts its records", async () => {
  const records = buildBikeWithBaseline({ rides: [buildRide(), buildRide()] });
  await renderApp(await createSignedInDevice({ bikes: [records] }), BIKE_PATH);

  await pressButton("Bike menu");
  await pressButton("Delete");
  expect(screen.getByText("2 rides")).toBeOnTheScreen();
  expect(screen.getByText("1 setup")).toBeOnTheScreen();

  await pressButton("Delete bike");
  expect(await screen.findByRole("button", { name: "Add your first bike" })).toBeOnTheScreen();
});

it("replaces the screen and its open menu when another device deletes the bike", async () => {
  const device = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
  await saveOnOtherDevice(device.email, [buildDeletePatch("bike", BIKE_ID)]);
  device.network.setOnline(false);
  await renderApp(device, BIKE_PATH);
  await pressButton("Bike menu");

  act(() => device.network.setOnline(true));

  expect(await screen.findByText("This bike is gone")).toBeOnTheScreen();
  expect(screen.queryByText("Edit bike")).not.toBeOnTheScreen();
});
