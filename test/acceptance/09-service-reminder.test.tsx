import { act, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { BIKE_ID, buildServiceItem } from "../builders/records";
import { buildTrackedBike } from "../builders/service";

async function logOneHourRide(): Promise<void> {
  await pressButton("Log ride");
  await fillField("Duration", "1 h");
  await pressButton("Save ride");
  await screen.findByText("Ride saved");
}

it("sends one reminder when a 1 h ride follows 44 h of a 50 h interval", async () => {
  const records = buildTrackedBike([buildServiceItem({ intervalHours: 50 })], 44);
  const device = await createSignedInDevice({ bikes: [records] });
  const { delivered, presentedIds } = device.notifications;
  await renderApp(device, `/bikes/${BIKE_ID}`);
  expect(delivered).toEqual([]);

  await logOneHourRide();

  await waitFor(() =>
    expect(delivered).toMatchObject([
      { title: "Trail bike: fork service", body: "Lower leg service: 5 h left" },
    ]),
  );

  presentedIds.clear();
  const { session } = await renderApp(device, `/bikes/${BIKE_ID}`);
  await logOneHourRide();
  await act(async () => session?.reminderQueue.waitUntilIdle());

  expect(delivered).toHaveLength(1);
});
