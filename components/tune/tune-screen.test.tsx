import type { BikeRecords } from "@detent/domain/records";
import { act, screen } from "@testing-library/react-native";

import type { Adapters } from "@/platform/adapters";
import { fillField, pressButton } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { requestAdvice, skipQuestions } from "@/test/app/tune-interactions";
import { BIKE_ID, FORK_ID } from "@/test/builders/records";
import { buildBikeOnTrial } from "@/test/builders/setup-history";
import { addTrial, buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";
import { addProposal } from "@/test/builders/tune";

async function openScreen(records: BikeRecords, path = "/tune") {
  const device = await createSignedInDevice({ bikes: [records] });
  await renderApp(device, path);
  return device;
}

/** Returns a fetch whose first tune request reaches the server and then fails. */
function dropFirstTuneResponse(fetch: Adapters["fetch"]): Adapters["fetch"] {
  let isDropped = false;
  return async (url, init) => {
    const response = await fetch(url, init);
    if (isDropped || !url.endsWith("/tune/sessions")) return response;
    isDropped = true;
    throw new TypeError("Network request failed");
  };
}

it("resumes a chat after a restart and applies its proposal with haptics", async () => {
  const device = await openScreen(buildBikeWithBaseline());
  await requestAdvice("Harsh on small bumps");
  await screen.findByRole("button", { name: "Measure my sag" });

  await renderApp(device, "/tune");
  await pressButton(/^Continue your tune/);
  await skipQuestions();
  await pressButton("Apply");

  expect(await screen.findByText("Applied. Now ride it")).toBeOnTheScreen();
  expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it("keeps a described fault while offline, then recommends a service without counting a tune", async () => {
  const device = await openScreen(buildBikeWithBaseline());
  act(() => device.network.setOnline(false));
  await fillField("In your own words", "Oil is leaking down the stanchion");
  expect(screen.getByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Get advice" })).toBeDisabled();

  act(() => device.network.setOnline(true));
  await pressButton("Get advice");

  expect(await screen.findByText("See a mechanic")).toBeOnTheScreen();
  expect(screen.getByText("3 tunes left")).toBeOnTheScreen();
});

it("creates one session when a request is repeated after its response was lost", async () => {
  const device = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
  const { session } = await renderApp(
    { ...device, fetch: dropFirstTuneResponse(device.fetch) },
    "/tune",
  );
  await requestAdvice("Harsh on small bumps");
  await screen.findByText(/^Needs a connection/);

  await pressButton("Get advice");

  await screen.findByLabelText("You: Harsh on small bumps");
  expect(session?.store.records.getValue().bikes[0]?.tuneSessions).toHaveLength(1);
});

it("retries a failed session", async () => {
  const { records, session } = addProposal(buildBikeWithBaseline(), {
    state: "failed",
    result: null,
    conclusion: null,
  });
  await openScreen(records, `/bikes/${BIKE_ID}/tunes/${session.id}`);
  expect(screen.getByText("The advice didn’t come through")).toBeOnTheScreen();

  await pressButton("Try again");
  await skipQuestions();

  expect(screen.getByText("2 tunes left")).toBeOnTheScreen();
});

it("offers no Apply for a proposal whose base setup is no longer current", async () => {
  const { records, session } = addProposal(buildBikeWithBaseline());
  const changedRecords = addTrial(records, { values: buildSetupValues(FORK_ID, { LSC: 12 }) });

  await openScreen(changedRecords, `/bikes/${BIKE_ID}/tunes/${session.id}`);

  expect(screen.getByText("Your setup has changed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply" })).not.toBeOnTheScreen();
});

it("lists a dismissed proposal as a past chat and not as a trial", async () => {
  await openScreen(addProposal(buildBikeWithBaseline()).records);
  await pressButton(/^Your advice is ready/);

  await pressButton("Dismiss");

  await screen.findByText("Past chats");
  expect(screen.getByText("Dismissed")).toBeOnTheScreen();
  expect(screen.queryByText("Already tried")).not.toBeOnTheScreen();
});

it("syncs a trial's outcome and its revert before it requests advice", async () => {
  await openScreen(buildBikeOnTrial({ values: buildSetupValues(FORK_ID, { "Air pressure": 81 }) }));
  await requestAdvice("Harsh on small bumps");

  await pressButton("Worse");
  await pressButton("Revert setup");
  await skipQuestions();

  expect(screen.getByText(/^Left out: less air pressure/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Apply" })).toBeEnabled();
});
