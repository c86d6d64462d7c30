import { buildCreatePatch } from "@detent/domain/sync";
import { act, screen, waitFor } from "@testing-library/react-native";

import { openTab, pressButton } from "../app/interactions";
import { saveOnOtherDevice } from "../app/other-device";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { buildServiceItem } from "../builders/records";
import { buildRidesTotaling, buildTrackedBike } from "../builders/service";

const PROGRESS_LABEL = "Lower leg service progress";

it("resets the progress to 0 and re-arms the reminder when a service is logged", async () => {
  const records = buildTrackedBike([buildServiceItem({ intervalHours: 50 })], 45);
  const device = await createSignedInDevice({ bikes: [records] });
  const { session } = await renderApp(device);
  await openTab("Service");
  expect(await screen.findByLabelText(PROGRESS_LABEL)).toHaveAccessibilityValue({ now: 90 });
  expect(device.notifications.delivered).toHaveLength(1);

  await pressButton("Log service for FOX 36");
  await pressButton("Save service");
  await pressButton("Done");

  expect(await screen.findByText("0 of 50 h · Last done today")).toBeOnTheScreen();
  expect(screen.getByLabelText(PROGRESS_LABEL)).toHaveAccessibilityValue({ now: 0 });

  const laterRides = buildRidesTotaling(45, { startAt: new Date().toISOString() });
  await saveOnOtherDevice(
    device.email,
    laterRides.map((ride) => buildCreatePatch("ride", ride)),
  );
  await act(async () => session?.syncRecords());

  await waitFor(() => expect(device.notifications.delivered).toHaveLength(2));
});
