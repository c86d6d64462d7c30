import { screen } from "@testing-library/react-native";

import { pressButton } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { buildRide, FORK_ID } from "../builders/records";
import { addTrial, buildBikeWithBaseline, buildSetupValues } from "../builders/suspension";

it("shows the setup values of each ride on a day with a setup change between them", async () => {
  const rides = [
    buildRide({ title: "Before the tune", startAt: "2026-06-01T08:00:00.000Z" }),
    buildRide({ title: "After the tune", startAt: "2026-06-01T14:00:00.000Z" }),
  ];
  const records = addTrial(buildBikeWithBaseline({ rides }), {
    createdAt: "2026-06-01T12:00:00.000Z",
    values: buildSetupValues(FORK_ID, { "Air pressure": 80, HSC: 7 }),
  });
  await renderApp(await createSignedInDevice({ bikes: [records] }));
  await pressButton(/Trail bike/);

  await pressButton(/Before the tune/);

  await screen.findByRole("heading", { name: "Setup used" });
  expect(screen.getByLabelText("86 psi")).toBeOnTheScreen();
  expect(screen.getByLabelText("High-speed compression, 5 from closed")).toBeOnTheScreen();
  expect(screen.getByLabelText("176 psi")).toBeOnTheScreen();

  await pressButton("Back");
  await pressButton(/After the tune/);

  await screen.findByRole("heading", { name: "Setup used" });
  expect(screen.getByLabelText("80 psi")).toBeOnTheScreen();
  expect(screen.getByLabelText("High-speed compression, 7 from closed")).toBeOnTheScreen();
});
