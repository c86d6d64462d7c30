import { screen } from "@testing-library/react-native";

import { openTab, selectOption } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { requestAdvice, skipQuestions } from "../app/tune-interactions";
import { buildAirAdjuster, buildBikeWithBaseline, buildFork } from "../builders/suspension";

it("proposes a fork change for harshness on small bumps after at most 3 follow-ups", async () => {
  await renderApp(await createSignedInDevice({ bikes: [buildBikeWithBaseline()] }));
  await openTab("Tune");
  await selectOption("Fork");

  await requestAdvice("Harsh on small bumps");
  const questionCount = await skipQuestions();

  expect(questionCount).toBeLessThanOrEqual(3);
  expect(screen.getByText("Fork air pressure")).toBeOnTheScreen();
  expect(screen.getByLabelText("From 86 to 81 psi")).toBeOnTheScreen();
});

it("clamps the change to an adjuster min of 83 psi and flags it", async () => {
  const components = [buildFork({ adjusters: [buildAirAdjuster({ min: 83 })] })];
  await renderApp(
    await createSignedInDevice({ bikes: [buildBikeWithBaseline({ components })] }),
    "/tune",
  );

  await requestAdvice("Harsh on small bumps");
  await skipQuestions();

  expect(screen.getByLabelText("From 86 to 83 psi")).toBeOnTheScreen();
  expect(screen.getByText("At limit")).toBeOnTheScreen();
});
