import { screen } from "@testing-library/react-native";

import { fillField, openTab, pressButton, toggleCheckbox } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { requestAdvice, skipQuestions } from "@/test/app/tune-interactions";
import { BIKE_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildFork, buildShock } from "@/test/builders/suspension";

const SAG_CHECK_PATH = `/bikes/${BIKE_ID}/sag-check`;

it("applies only the selected correction while offline", async () => {
  const device = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
  device.network.setOnline(false);
  await renderApp(device, SAG_CHECK_PATH);
  await fillField("Fork sag", "36");
  await fillField("Shock sag", "17,5");
  await pressButton("See my sag");
  expect(await screen.findByLabelText("22.5% sag · 36 mm")).toBeOnTheScreen();

  await toggleCheckbox("Change the shock");
  await pressButton("Apply");
  await pressButton("Done");

  expect(await screen.findByLabelText("97 psi")).toBeOnTheScreen();
  expect(screen.getByLabelText("176 psi")).toBeOnTheScreen();
});

it("requires no measurement of a shock without strokeMm", async () => {
  const bike = buildBikeWithBaseline({ components: [buildFork(), buildShock({ strokeMm: null })] });
  await renderApp(await createSignedInDevice({ bikes: [bike] }), SAG_CHECK_PATH);

  await pressButton("See my sag");

  expect(await screen.findAllByText("Enter a measurement")).toHaveLength(1);
});

it("omits the sag question from the next tune after a measurement", async () => {
  await renderApp(await createSignedInDevice({ bikes: [buildBikeWithBaseline()] }), SAG_CHECK_PATH);
  await fillField("Fork sag", "32");
  await pressButton("See my sag");
  await pressButton("Done");

  await openTab("Tune");
  await requestAdvice("Harsh on small bumps");
  await skipQuestions();

  expect(screen.queryByText(/^How much sag/)).not.toBeOnTheScreen();
});
