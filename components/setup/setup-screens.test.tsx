import { buildRevertPatches } from "@detent/domain/trials";
import { act, screen } from "@testing-library/react-native";

import { pressButton, selectOption } from "@/test/app/interactions";
import { saveOnOtherDevice } from "@/test/app/other-device";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { BIKE_ID, buildRide, SHOCK_ID } from "@/test/builders/records";
import {
  buildBikeOnTrial,
  getSetup,
  LATER_ON_TRIAL_AT,
  ON_TRIAL_AT,
  PATCH_CONTEXT,
  replaceFork,
} from "@/test/builders/setup-history";
import { addTrial, buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";

const HISTORY_PATH = `/bikes/${BIKE_ID}/setups`;
const records = buildBikeOnTrial({}, [
  buildRide({ startAt: ON_TRIAL_AT, feel: 4 }),
  buildRide({ startAt: LATER_ON_TRIAL_AT, feel: 5 }),
]);
const BASELINE_PATH = `${HISTORY_PATH}/${getSetup(records, 0).id}`;

it("lists a setup with its change, ride count, status and average feel", async () => {
  await renderApp(await createSignedInDevice({ bikes: [records] }), `/bikes/${BIKE_ID}`);

  await pressButton("View setup history");

  expect(await screen.findByRole("button", { name: /^Fork HSC 5 → 7/ })).toHaveTextContent(
    /2 rides.*4\.5.*On trial/,
  );
});

it("keeps a trial that is rated better in the Garage", async () => {
  await renderApp(await createSignedInDevice({ bikes: [records] }));

  await pressButton("Better");

  expect(await screen.findByText("Active")).toBeOnTheScreen();
  expect(screen.queryByText("How was the softer fork?")).not.toBeOnTheScreen();
});

it("closes the revert offer when another device reverts the trial", async () => {
  const ride = buildRide({ startAt: ON_TRIAL_AT, outcome: "worse" });
  const worseRecords = buildBikeOnTrial({ outcome: "worse" }, [ride]);
  const device = await createSignedInDevice({ bikes: [worseRecords] });
  const { session } = await renderApp(device, `/rides/${ride.id}`);
  await pressButton("Go back a step");
  await screen.findByRole("button", { name: "Revert setup" });

  await saveOnOtherDevice(device.email, buildRevertPatches(worseRecords, PATCH_CONTEXT));
  await act(async () => session?.syncRecords());

  expect(screen.queryByRole("button", { name: "Revert setup" })).not.toBeOnTheScreen();
});

it("compares a setup with the current one as instructions", async () => {
  await renderApp(await createSignedInDevice({ bikes: [records] }), BASELINE_PATH);

  await selectOption("Compare");

  expect(await screen.findByText("2 clicks clockwise, firmer")).toBeOnTheScreen();
});

it("shares a setup under its new name", async () => {
  const device = await createSignedInDevice({ bikes: [records] });
  await renderApp(device, BASELINE_PATH);
  await pressButton("Name setup");
  await pressButton("Wet roots");
  await pressButton("Save name");
  await screen.findByRole("heading", { name: "Wet roots" });

  await pressButton("Share setup");

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Wet roots.*86 psi/s),
  );
});

it("restores only the shock values of a setup saved before the fork was replaced", async () => {
  const newForkRecords = addTrial(replaceFork(buildBikeWithBaseline()), {
    values: buildSetupValues(SHOCK_ID, { "Air pressure": 185 }),
  });
  const device = await createSignedInDevice({ bikes: [newForkRecords] });
  await renderApp(device, `${HISTORY_PATH}/${getSetup(newForkRecords, 0).id}`);

  await pressButton("Get back to this setup");
  expect(screen.getByText("Your fork is left alone")).toBeOnTheScreen();
  await pressButton("Restore setup");
  await screen.findByText("Setup restored");
  await pressButton("Back");

  expect(await screen.findByLabelText("176 psi")).toBeOnTheScreen();
  expect(screen.getByLabelText("70 psi")).toBeOnTheScreen();
});
