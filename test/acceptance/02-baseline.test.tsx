import { screen } from "@testing-library/react-native";

import { fillField, pickValue, pressButton, selectOption } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";

it("shows an 80 kg trail baseline for a new 160 mm fork within 20 s, and activates it on Apply", async () => {
  await renderApp(await createSignedInDevice());
  await pressButton("Add your first bike");
  await fillField("Make", "Cotic");
  await fillField("Year", "2023");
  await selectOption("Hardtail");
  for (const name of ["Next", "FOX", "36", "GRIP2", "160 mm", "Next", "Save bike"])
    await pressButton(name);

  await fillField("Weight with gear", "80");
  await pickValue("Riding style", "trail");
  await pressButton("Get baseline");

  expect(await screen.findByLabelText("86 psi", {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(screen.getByLabelText("20% sag · 32 mm")).toBeOnTheScreen();
  expect(screen.getByLabelText("Low-speed rebound, 6 from closed")).toBeOnTheScreen();

  await pressButton("Apply");

  await screen.findByRole("heading", { name: "Current setup" });
  expect(screen.getByLabelText("86 psi")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^Baseline/ })).toHaveTextContent(/Active/);
});
