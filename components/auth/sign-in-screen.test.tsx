import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import { fillField, pressButton, signInWithEmail } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice, createTestDevice } from "@/test/app/test-device";
import { buildBikeWithBaseline } from "@/test/builders/suspension";

it("opens the Garage of an existing account whose email is typed in capitals with spaces", async () => {
  const { email } = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
  await renderApp(createTestDevice());

  await signInWithEmail(` ${email.toUpperCase()} `);

  expect(await screen.findByLabelText("Garage tab")).toBeOnTheScreen();
});

it("shows a field error for an email without a domain", async () => {
  await renderApp(createTestDevice(), "/sign-in");

  await fillField("Email", "rider@");
  await pressButton("Send code");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an email address/);
});

it("keeps a wrong code in its field and shows why it was refused", async () => {
  await renderApp(createTestDevice(), "/sign-in");
  await fillField("Email", `${randomUUID()}@example.com`);
  await pressButton("Send code");

  await fillField("Code", "000 000");
  await pressButton("Sign in");

  expect(await screen.findByRole("alert")).toHaveTextContent(/wrong or has expired/);
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("000 000");
});

it("reports a missing connection when the code is requested offline", async () => {
  const device = createTestDevice();
  await renderApp(device, "/sign-in");
  act(() => device.network.setOnline(false));

  await fillField("Email", "rider@example.com");
  await pressButton("Send code");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Needs a connection/);
});
