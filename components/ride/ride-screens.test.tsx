import { randomUUID } from "node:crypto";

import { buildDeletePatch } from "@detent/domain/sync";
import { act, screen } from "@testing-library/react-native";

import { fillField, pressButton, selectOption } from "@/test/app/interactions";
import { saveOnOtherDevice } from "@/test/app/other-device";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { BIKE_ID, buildBike, buildBikeRecords, buildRide } from "@/test/builders/records";
import { buildBikeOnTrial, ON_TRIAL_AT } from "@/test/builders/setup-history";
import { buildBikeWithBaseline } from "@/test/builders/suspension";

const ride = buildRide({ title: "Quarry", startAt: ON_TRIAL_AT });
const records = buildBikeWithBaseline({ rides: [ride] });
const BIKE_PATH = `/bikes/${BIKE_ID}`;
const RIDE_PATH = `/rides/${ride.id}`;

it("reports a failed storage write, keeps the input and saves it on retry", async () => {
  const device = await createSignedInDevice({ bikes: [records] });
  await renderApp(device, BIKE_PATH);
  await pressButton("Log ride");
  await fillField("Title", "Ridge loop");
  await fillField("Duration", "1h30");

  device.storage.remainingWriteCount = 0;
  await pressButton("Save ride");
  expect(await screen.findByText(/couldn’t be saved on this phone/)).toBeOnTheScreen();

  device.storage.remainingWriteCount = Infinity;
  await pressButton("Save ride");
  expect(await screen.findByRole("button", { name: /Ridge loop/ })).toHaveTextContent(/1 h 30 min/);
});

it("asks for no outcome when the ride came before the tune", async () => {
  const bikes = [buildBikeOnTrial({ createdAt: new Date().toISOString() })];
  await renderApp(await createSignedInDevice({ bikes }), `${BIKE_PATH}/log-ride`);
  await fillField("Duration", "1 h");
  expect(screen.getByRole("radio", { name: "Worse" })).toBeOnTheScreen();

  await selectOption("Before");

  expect(screen.getByText("Baseline")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Worse" })).not.toBeOnTheScreen();
});

it("rates and edits a saved ride", async () => {
  await renderApp(await createSignedInDevice({ bikes: [records] }), RIDE_PATH);

  await selectOption("5");
  await pressButton("Edit ride");
  await fillField("Distance", "18,4");
  await pressButton("Save ride");

  expect(await screen.findByLabelText("Distance 18.4 km")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "5" })).toBeChecked();
});

it("moves a ride to another bike, away from its setup", async () => {
  const hardtail = buildBikeRecords({ bike: buildBike({ id: randomUUID(), name: "Hardtail" }) });
  await renderApp(await createSignedInDevice({ bikes: [records, hardtail] }), RIDE_PATH);

  await pressButton("Move to another bike");
  await pressButton(/Hardtail/);

  expect(await screen.findByText("Moved to Hardtail")).toBeOnTheScreen();
  expect(screen.getByText("No setup on record")).toBeOnTheScreen();
});

it("deletes a ride from the timeline", async () => {
  await renderApp(await createSignedInDevice({ bikes: [records] }), BIKE_PATH);

  await pressButton(/Quarry/);
  await pressButton("Delete ride");
  await pressButton("Delete");

  await screen.findByText("Ride deleted");
  expect(screen.getByRole("button", { name: /^Baseline/ })).toBeOnTheScreen();
  expect(screen.queryByText("Quarry")).not.toBeOnTheScreen();
});

it("replaces the screen of a ride that another device deletes", async () => {
  const device = await createSignedInDevice({ bikes: [records] });
  const { session } = await renderApp(device, RIDE_PATH);

  await saveOnOtherDevice(device.email, [buildDeletePatch("ride", ride.id)]);
  await act(async () => session?.syncRecords());

  expect(await screen.findByText("This ride is gone")).toBeOnTheScreen();
});
