import { screen } from "@testing-library/react-native";

import { createImportDevice } from "../app/import-device";
import { pressButton } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { BIKE_ID } from "../builders/records";
import { buildRecentActivity } from "../fakes/strava-athlete";

it("imports two new rides, ignores a run and adds nothing on the next sync", async () => {
  const device = await createImportDevice();
  await renderApp(device, "/integrations");
  await pressButton("Connect with Strava");
  await screen.findByText("No new rides");
  await device.athlete.updateFields({
    activities: [
      buildRecentActivity(3, { name: "Forest loop", sport_type: "MountainBikeRide" }),
      buildRecentActivity(2, { name: "Park run", sport_type: "Run" }),
      buildRecentActivity(1, { name: "Lake loop", sport_type: "Ride" }),
    ],
  });

  await pressButton("Sync now with Strava");
  expect(await screen.findByText("2 rides imported")).toBeOnTheScreen();

  await pressButton("Sync now with Strava");
  expect(await screen.findByText("No new rides")).toBeOnTheScreen();

  await renderApp(device, `/bikes/${BIKE_ID}`);
  expect(await screen.findAllByRole("button", { name: /(Forest|Lake) loop/ })).toHaveLength(2);
  expect(screen.queryByText(/Park run/)).toBeNull();
});
