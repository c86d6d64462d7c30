import { buildDeletePatch } from "@detent/domain/sync";
import { act, screen } from "@testing-library/react-native";

import {
  fillField,
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
} from "@/test/app/interactions";
import { saveOnOtherDevice } from "@/test/app/other-device";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import {
  BIKE_ID,
  buildServiceItem,
  buildServiceLog,
  FORK_ID,
  SHOCK_ID,
} from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";

const FORK_PATH = `/bikes/${BIKE_ID}/parts/${FORK_ID}`;
const lowerLeg = buildServiceItem();
const fullService = buildServiceItem({ task: "Full service", intervalHours: 125 });
const dueBike = buildTrackedBike([lowerLeg, fullService], 45);
const serviceLog = buildServiceLog(lowerLeg, {
  doneAt: "2026-06-10T12:00:00.000Z",
  work: "New wipers",
});
const servicedBike = { ...dueBike, serviceLogs: [serviceLog] };

it("lists the most urgent component first and counts the due tasks on the tab", async () => {
  const airCan = buildServiceItem({
    componentId: SHOCK_ID,
    task: "Air can service",
    intervalHours: 40,
  });
  const records = buildTrackedBike([lowerLeg, airCan], 45);

  await renderApp(await createSignedInDevice({ bikes: [records] }), "/service");

  const [firstCard, secondCard] = await screen.findAllByRole("button", { name: /^FOX/ });
  expect(firstCard).toHaveTextContent(/Float X.*5 h overdue/);
  expect(secondCard).toHaveTextContent(/36.*5 h left/);
  expect(screen.getByLabelText("Service tab, 2 due")).toBeOnTheScreen();
});

it("logs a full service with its included task offline, then shows the settings to restore", async () => {
  const device = await createSignedInDevice({
    bikes: [buildTrackedBike([lowerLeg, fullService], 10)],
  });
  device.network.setOnline(false);
  await renderApp(device, FORK_PATH);

  await pressButton("Log service");
  await toggleCheckbox(/^Full service/);
  await selectOption("A shop");
  await fillField("Shop name", "Hillside");
  await fillField("Cost", "180");
  await pressButton("Save service");
  expect(await screen.findByLabelText("86 psi")).toBeOnTheScreen();

  await pressButton("Done");
  const visitRow = await screen.findByRole("button", { name: /^Lower leg service, Full service/ });
  expect(visitRow).toHaveTextContent(/Today · Hillside/);
  expect(screen.getByLabelText(/^Total cost .*180/)).toBeOnTheScreen();
});

it("shows field errors for a future date and a negative cost", async () => {
  await renderApp(await createSignedInDevice({ bikes: [dueBike] }), `${FORK_PATH}/log-service`);

  await pickDateTime("Date", new Date("2999-01-01"));
  await fillField("Cost", "-5");
  await pressButton("Save service");

  expect(await screen.findByRole("alert", { name: /^Enter 0 to/ })).toBeOnTheScreen();
  expect(screen.getByRole("alert", { name: "Pick today or an earlier date" })).toBeOnTheScreen();
});

it("reports a failed storage write and keeps the visit's input", async () => {
  const device = await createSignedInDevice({ bikes: [dueBike] });
  await renderApp(device, `${FORK_PATH}/log-service`);
  await fillField("Work done", "New wipers");
  device.storage.remainingWriteCount = 0;

  await pressButton("Save service");

  expect(await screen.findByText(/couldn’t be saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Work done")).toHaveDisplayValue("New wipers");
});

it("restores the previous progress when a visit is deleted", async () => {
  await renderApp(await createSignedInDevice({ bikes: [servicedBike] }), FORK_PATH);

  await pressButton(/New wipers/);
  await pressButton("Delete service");
  await pressButton("Delete");

  expect(await screen.findByText("45 of 50 h · No service logged")).toBeOnTheScreen();
});

it("replaces the form of a visit that another device deletes", async () => {
  const device = await createSignedInDevice({ bikes: [servicedBike] });
  const { session } = await renderApp(device, FORK_PATH);
  await pressButton(/New wipers/);

  await saveOnOtherDevice(device.email, [buildDeletePatch("serviceLog", serviceLog.id)]);
  await act(async () => session?.syncRecords());

  expect(await screen.findByText("This service is gone")).toBeOnTheScreen();
});

it("adds a task from a preset with its hours so far", async () => {
  await renderApp(await createSignedInDevice({ bikes: [buildTrackedBike([], 10)] }), FORK_PATH);

  await pressButton("Add task");
  await pressButton("Lower leg service");
  await fillField("Hours so far", "30");
  await pressButton("Save task");

  expect(await screen.findByText("20 h left")).toBeOnTheScreen();
  expect(screen.getByText("Every 50 h (typical)")).toBeOnTheScreen();
});

it("removes a task and keeps its visit in the history", async () => {
  await renderApp(await createSignedInDevice({ bikes: [servicedBike] }), FORK_PATH);

  await pressButton(/Every 50 h/);
  await pressButton("Remove task");
  await pressButton("Remove");

  expect(await screen.findByRole("button", { name: /New wipers/ })).toBeOnTheScreen();
  expect(screen.queryByText("Every 50 h")).not.toBeOnTheScreen();
});
