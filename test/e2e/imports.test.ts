import { randomInt } from "node:crypto";

import { expect, it } from "vitest";

import { SECOND_BIKE } from "../builders/imports";
import { buildBikeRecords, buildServiceItem, SHOCK_ID } from "../builders/records";
import { buildTrackedBike } from "../builders/service";
import { SUBSCRIBER_FIELDS } from "../server/test-users";
import { Phone, PHONE_PROFILES } from "./phone";

/** A new athlete has six rides of 2.25 h on "Enduro bike" and six of 1 h on "Road bike". */
async function connectStrava(phone: Phone): Promise<void> {
  const popupEvent = phone.page.waitForEvent("popup");
  await phone.pressButton("Connect with Strava");
  const popup = await popupEvent;
  await popup.getByLabel("Athlete number").fill(String(randomInt(1, 2 ** 31)));
  await popup.getByRole("button", { name: "Authorize" }).click();
  await phone.locateText("12 rides imported").waitFor();
}

async function ignoreRoadBike(phone: Phone): Promise<void> {
  await phone.pressButton(/^Road bike/);
  await phone.selectOption("Don’t import");
  await phone.saveScreenshot("imports-gear");
  await phone.pressButton("Save");
  await phone.page.getByLabel("Imported 6 rides").waitFor();
  await phone.saveScreenshot("imports-connected");
}

async function disconnectStrava(phone: Phone): Promise<void> {
  await phone.pressButton("Disconnect Strava");
  await phone.locateText(/^This removes 6 rides/).waitFor();
  await phone.saveScreenshot("imports-disconnect");
  await phone.pressButton("Confirm and disconnect");
  await phone.locateText("Connect with Strava").waitFor();
}

it.each(PHONE_PROFILES)(
  "connects Strava, ignores a bike and keeps the service hours on disconnect ($theme, $width pt)",
  async (profile) => {
    const bike = buildTrackedBike([
      buildServiceItem({ intervalHours: 50 }),
      buildServiceItem({ task: "Full service", intervalHours: 125 }),
      buildServiceItem({ task: "Air can service", intervalHours: 100, componentId: SHOCK_ID }),
    ]);
    const phone = await Phone.open(profile);
    await phone.signInWithRecords({
      user: SUBSCRIBER_FIELDS,
      bikes: [bike, buildBikeRecords({ bike: SECOND_BIKE })],
    });
    await phone.openTab("Settings");
    await phone.pressButton(/^Integrations/);
    await phone.saveScreenshot("imports-off");

    await connectStrava(phone);
    await ignoreRoadBike(phone);
    await disconnectStrava(phone);
    await phone.pressButton("Back");
    await phone.openTab("Service");

    expect(await phone.locateText(/ of 50 h/).innerText()).toMatch(/^13\.5 of 50 h/);
    expect(phone.pageErrors).toEqual([]);
  },
);
