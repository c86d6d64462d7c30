import { expect, it } from "vitest";

import { buildDemoBikes } from "@/dev/server/demo-data";

import { buildBike, buildBikeRecords, buildUser } from "../builders/records";
import { buildFork } from "../builders/suspension";
import { Phone, PHONE_PROFILES } from "./phone";

const LONG_BIKE_NAME = "The old winter singlespeed that lives in the back of the shed";

async function browseBike(phone: Phone): Promise<void> {
  await phone.pressButton(/^Big bike/);
  await phone.locateText("Current setup").waitFor();
  await phone.saveScreenshot("garage-bike");
  await phone.locateText("Evening laps").evaluate((element) => element.scrollIntoView());
  await phone.saveScreenshot("garage-timeline");
  await phone.selectOption("Service");
  await phone.locateText("Lower leg service").scrollIntoViewIfNeeded();
  await phone.saveScreenshot("garage-bike-service");
  await phone.pressButton("Back");
}

async function archiveBikeOffline(phone: Phone): Promise<void> {
  await phone.pressButton(new RegExp(`^${LONG_BIKE_NAME}`));
  await phone.page.context().setOffline(true);
  await phone.saveScreenshot("garage-bike-without-setup");
  await phone.pressButton("Bike menu");
  await phone.saveScreenshot("garage-menu");
  await phone.pressButton(/^Archive /);
  await phone.pressButton("Offline, 1 change waiting");
  await phone.locateText(`Bike edited: ${LONG_BIKE_NAME}`).waitFor();
  await phone.saveScreenshot("garage-offline");
  await phone.page.context().setOffline(false);
  await phone.locateText("All synced").waitFor();
  await phone.pressButton("Done");
  await phone.pressButton(/^Archived bikes/);
  await phone.saveScreenshot("garage-archived");
  await phone.pressButton("Back");
}

async function deleteBike(phone: Phone): Promise<void> {
  await phone.pressButton(/^Hardtail/);
  await phone.pressButton("Bike menu");
  await phone.pressButton("Delete");
  await phone.locateText("8 rides").waitFor();
  await phone.saveScreenshot("garage-delete");
  await phone.pressButton("Delete bike");
  await phone.locateText("Hardtail deleted").waitFor();
}

it.each(PHONE_PROFILES)(
  "browses, archives and deletes bikes ($theme, $width pt)",
  async (profile) => {
    const now = new Date();
    const bikeWithoutSetup = buildBikeRecords({
      bike: buildBike({ name: LONG_BIKE_NAME, createdAt: now.toISOString() }),
      components: [buildFork()],
    });
    const phone = await Phone.open(profile);
    await phone.signInWithRecords({
      bikes: [...(await buildDemoBikes(buildUser(), now)), bikeWithoutSetup],
    });
    await phone.saveScreenshot("garage-home");

    await browseBike(phone);
    await archiveBikeOffline(phone);
    await deleteBike(phone);

    expect(await phone.page.getByRole("button", { name: /^Hardtail/ }).count()).toBe(0);
    expect(await phone.page.getByRole("button", { name: /^Big bike/ }).count()).toBe(1);
    expect(phone.pageErrors).toEqual([]);
  },
);
