import { screen } from "@testing-library/react-native";

import { pressButton } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { requestAdvice, skipQuestions } from "../app/tune-interactions";
import { addRevertedTrial } from "../builders/advice";
import { FORK_ID } from "../builders/records";
import { buildBikeWithBaseline, buildSetupValues } from "../builders/suspension";

/** Opens the Tune tab for a bike that reverted to 86 psi after 81 psi was rated worse. */
async function openTuneAfterRevert(): Promise<void> {
  const values = buildSetupValues(FORK_ID, { "Air pressure": 81 });
  const bikes = [addRevertedTrial(buildBikeWithBaseline(), values)];
  await renderApp(await createSignedInDevice({ bikes }), "/tune");
}

it("omits a change that was rated worse from the proposal, and says why", async () => {
  await openTuneAfterRevert();

  await requestAdvice("Harsh on small bumps");
  await skipQuestions();

  expect(screen.queryByText("Fork air pressure")).not.toBeOnTheScreen();
  expect(screen.getByLabelText(/^From \d+ to \d+ from closed$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Left out: less air pressure in the fork/)).toBeOnTheScreen();
});

it("proposes the change again after it is unblocked", async () => {
  await openTuneAfterRevert();
  await pressButton("Allow Fork 86 → 81 psi");
  await pressButton("Allow it");

  await requestAdvice("Harsh on small bumps");
  await skipQuestions();

  expect(screen.getByLabelText("From 86 to 81 psi")).toBeOnTheScreen();
});
