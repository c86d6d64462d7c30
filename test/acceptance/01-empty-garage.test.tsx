import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { pressButton, signInWithEmail } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice, createTestDevice } from "../app/test-device";

it("shows the empty Garage when the app opens on an account without bikes", async () => {
  await renderApp(await createSignedInDevice());

  expect(await screen.findByRole("button", { name: "Add your first bike" })).toBeOnTheScreen();
});

it("shows the empty Garage after a new account closes Add Bike", async () => {
  await renderApp(createTestDevice());
  await signInWithEmail(`${randomUUID()}@example.com`);
  await screen.findByLabelText("Make");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Add your first bike" })).toBeOnTheScreen();
});
