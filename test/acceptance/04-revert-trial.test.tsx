import { screen } from "@testing-library/react-native";

import { fillField, pressButton, selectOption } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { BIKE_ID } from "../builders/records";
import { buildBikeWithBaseline } from "../builders/suspension";
import { addProposal } from "../builders/tune";

it("reverts an applied tune to its parent setup after a ride marked worse", async () => {
  const { records, session } = addProposal(buildBikeWithBaseline());
  const device = await createSignedInDevice({ bikes: [records] });
  await renderApp(device, `/bikes/${BIKE_ID}/tunes/${session.id}`);
  await pressButton("Apply");

  await pressButton("Log ride");
  await fillField("Duration", "1 h");
  await selectOption("Worse");
  await pressButton("Save ride");

  await screen.findByRole("heading", { name: "Go back a step?" });
  expect(screen.getByText("2 clicks clockwise, firmer")).toBeOnTheScreen();

  await pressButton("Revert setup");
  await screen.findByText("Back on your previous setup");
  await renderApp(device, `/bikes/${BIKE_ID}/setups`);

  expect(await screen.findByRole("button", { name: /^Baseline/ })).toHaveTextContent(/Active/);
  expect(screen.getByRole("button", { name: /^Fork HSC 5 → 7/ })).toHaveTextContent(/Reverted/);
});
