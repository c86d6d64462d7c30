import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { BIKE_ID } from "../builders/records";
import { buildBikeWithBaseline } from "../builders/suspension";
import { buildTuneCount } from "../builders/tune";

async function openBikeDetail(tunesUsedThisMonth: number): Promise<void> {
  const device = await createSignedInDevice({
    user: buildTuneCount(tunesUsedThisMonth),
    bikes: [buildBikeWithBaseline()],
  });
  await renderApp(device, `/bikes/${BIKE_ID}`);
}

/** Queries by label, because the Tune tab has the same role and text. */
function pressTuneButton(): Promise<void> {
  return fireEventAsync.press(screen.getByLabelText("Tune"));
}

it("opens the Paywall from Tune when tunesUsedThisMonth is 3", async () => {
  await openBikeDetail(3);

  await pressTuneButton();

  expect(await screen.findByText(/used this month’s 3 free tunes/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Subscribe for €34.99 a year" })).toBeEnabled();
});

it("opens the Tune tab when tunesUsedThisMonth is 2", async () => {
  await openBikeDetail(2);

  await pressTuneButton();

  expect(await screen.findByText("1 tune left")).toBeOnTheScreen();
});
