import { screen } from "@testing-library/react-native";

import { fillField, pressButton, selectOption, toggleCheckbox } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { BIKE_ID, FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";

async function openBikeScreen(path: string): Promise<void> {
  const options = { user: { riderWeightKg: 80 }, bikes: [buildBikeWithBaseline()] };
  await renderApp(await createSignedInDevice(options), `/bikes/${BIKE_ID}/${path}`);
}

it("validates each step of Add Bike, keeps its values on Back and asks before discarding", async () => {
  await renderApp(await createSignedInDevice(), "/add-bike");
  await fillField("Make", "Cotic");
  await pressButton("Next");
  await pressButton("Next");
  expect(await screen.findByText("Pick or type the model")).toBeOnTheScreen();

  await pressButton("Back");
  expect(screen.getByLabelText("Make")).toHaveDisplayValue("Cotic");

  await pressButton("Back");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("gives an unknown replacement fork an estimate for the adjusters that were selected and counted", async () => {
  await openBikeScreen(`parts/${FORK_ID}/replace`);
  await fillField("Brand", "Intend");
  await fillField("Model", "Edge");
  await fillField("Travel", "170");
  await pressButton("Next");

  await toggleCheckbox(/^Climb switch/);
  await pressButton("Rebound range, estimated 8 clicks");
  await fillField("You counted", "22");
  for (const name of ["Confirm range", "Next", "Save fork", "Get baseline"])
    await pressButton(name);

  expect(await screen.findByText(/^An estimate from similar forks/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Rebound, 11 from closed")).toBeOnTheScreen();
  expect(screen.getByLabelText("Climb switch, Open")).toBeOnTheScreen();
  expect(screen.queryByText("Shock")).not.toBeOnTheScreen();
});

it("opens Edit setup with a spring rate after a shock is corrected to coil", async () => {
  await openBikeScreen(`parts/${SHOCK_ID}/edit`);
  await selectOption("Coil");
  await pressButton("Next");
  await screen.findByText("Your setup changes too");

  await pressButton("Save details");

  expect(await screen.findByLabelText("Shock spring rate")).toHaveAccessibilityValue({
    text: "525 lb/in",
  });
  expect(screen.queryByLabelText("Shock air pressure")).not.toBeOnTheScreen();
});

it("adds a dropper and removes the shock in Edit bike", async () => {
  await openBikeScreen("edit");
  for (const name of ["Add a part", "Dropper"]) await pressButton(name);
  await fillField("Dropper brand", "OneUp");

  for (const name of ["Next", "Save dropper", /^Shock/, "Remove", "Remove shock"])
    await pressButton(name);

  expect(await screen.findByText("OneUp")).toBeOnTheScreen();
  expect(screen.queryByText("FOX Float X")).not.toBeOnTheScreen();
});
