import { act, screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { buildBikeWithBaseline } from "../builders/suspension";

it("keeps a ride logged offline across a restart, and syncs it to a second device on reconnect", async () => {
  const firstDevice = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
  const secondDevice = await createSignedInDevice({ user: { email: firstDevice.email } });
  firstDevice.network.setOnline(false);
  await renderApp(firstDevice);

  await pressButton(/Trail bike/);
  await pressButton("Log ride");
  await fillField("Title", "Ridge loop");
  await fillField("Duration", "1 h");
  await pressButton("Save ride");
  await screen.findByRole("button", { name: /Ridge loop/ });

  await renderApp(firstDevice);
  await pressButton(/Trail bike/);
  expect(await screen.findByRole("button", { name: /Ridge loop/ })).toBeOnTheScreen();

  await pressButton("Offline, 1 change waiting");
  act(() => firstDevice.network.setOnline(true));
  await screen.findByText("All synced");

  await renderApp(secondDevice);
  await pressButton(/Trail bike/);
  expect(await screen.findByRole("button", { name: /Ridge loop/ })).toBeOnTheScreen();
});
