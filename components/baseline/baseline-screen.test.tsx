import type { ApiErrorCode } from "@detent/domain/api";
import { screen } from "@testing-library/react-native";

import type { Adapters } from "@/platform/adapters";
import { fillField, pressButton } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { BIKE_ID, buildBikeRecords, FORK_ID } from "@/test/builders/records";
import { buildBikeOnTrial } from "@/test/builders/setup-history";
import { buildFork, buildSetupValues } from "@/test/builders/suspension";

const BASELINE_PATH = `/bikes/${BIKE_ID}/baseline`;
const HARDTAIL = buildBikeRecords({ components: [buildFork()] });

/** Returns a fetch that answers the first baseline request with the error `code`. */
function stubFirstBaselineError(fetch: Adapters["fetch"], code: ApiErrorCode): Adapters["fetch"] {
  let isStubbed = false;
  return async (url, init) => {
    if (isStubbed || !url.endsWith("/baseline")) return fetch(url, init);
    isStubbed = true;
    return new Response(JSON.stringify({ error: { code, message: code } }), { status: 400 });
  };
}

async function requestBaselineWithError(code: ApiErrorCode) {
  const device = await createSignedInDevice({ bikes: [HARDTAIL] });
  const { session } = await renderApp(
    { ...device, fetch: stubFirstBaselineError(device.fetch, code) },
    BASELINE_PATH,
  );
  await fillField("Weight with gear", "80,5");
  await pressButton("Get baseline");
  return session;
}

it("takes the weight in lb and shows the pressure in bar", async () => {
  const user = { unitsWeight: "lb", unitsPressure: "bar" } as const;
  await renderApp(await createSignedInDevice({ user, bikes: [HARDTAIL] }), BASELINE_PATH);

  await fillField("Weight with gear", "176");
  await pressButton("Get baseline");

  expect(await screen.findByLabelText("5.93 bar")).toBeOnTheScreen();
});

it("warns about the open trial and the spacer that a new baseline removes", async () => {
  const bike = buildBikeOnTrial({ values: buildSetupValues(FORK_ID, { "Volume spacers": 2 }) });
  const device = await createSignedInDevice({ user: { riderWeightKg: 80 }, bikes: [bike] });
  await renderApp(device, BASELINE_PATH);

  await pressButton("Get baseline");

  expect(await screen.findByText(/^Release all the air/)).toBeOnTheScreen();
  expect(screen.getByText(/ends the trial/)).toBeOnTheScreen();
});

it("keeps a weight typed as 80,5 for the retry after advice_failed", async () => {
  await requestBaselineWithError("advice_failed");

  await pressButton("Try again");

  expect(await screen.findByText("80.5 kg · Trail · Mixed")).toBeOnTheScreen();
});

it("stores aiConsent and repeats the request after consent_required", async () => {
  const session = await requestBaselineWithError("consent_required");

  await pressButton("Use built-in rules");

  expect(await screen.findByLabelText("86 psi")).toBeOnTheScreen();
  expect(session?.store.records.getValue().user.aiConsent).toBe("declined");
});

it("disables the baseline offline, and saves the current settings instead", async () => {
  const device = await createSignedInDevice({ bikes: [HARDTAIL] });
  device.network.setOnline(false);
  await renderApp(device, BASELINE_PATH);
  expect(screen.getByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Get baseline" })).toBeDisabled();

  await pressButton("Enter my current settings");
  await fillField("Fork air pressure in psi", "78");
  await pressButton("Increase Fork air pressure");
  await pressButton("Save setup");

  expect(await screen.findByLabelText("79 psi")).toBeOnTheScreen();
  expect(device.haptics.playTick).toHaveBeenCalledTimes(1);
});
