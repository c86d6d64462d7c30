import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { buildBikeWithBaseline } from "@/test/builders/suspension";

function FailingDateTimePicker(): never {
  throw new Error("DateTimePicker failed to render");
}

afterEach(() => jest.restoreAllMocks());

it("returns to the Garage from an unknown route", async () => {
  await renderApp(await createSignedInDevice(), "/unknown/route");

  await pressButton("Back to Detent");

  expect(await screen.findByRole("button", { name: "Add your first bike" })).toBeOnTheScreen();
});

it("returns to the Garage from a screen that throws while rendering", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const device = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
  await renderApp({ ...device, DateTimePicker: FailingDateTimePicker });
  await pressButton(/Trail bike/);
  await pressButton("Log ride");
  await pressButton(/^Date, /);

  await pressButton("Back to the garage");

  expect(await screen.findByRole("heading", { name: /garage/i })).toBeOnTheScreen();
});
