import { randomUUID } from "node:crypto";

import type { BikeRecords } from "@detent/domain/records";
import { subMinutes } from "date-fns/subMinutes";
import { expect, it } from "vitest";

import { BIKE_ID, buildBike, buildBikeRecords, buildRide, SHOCK_ID } from "../builders/records";
import { buildBikeOnTrial, replaceFork } from "../builders/setup-history";
import { addTrial, buildSetupValues } from "../builders/suspension";
import { Phone, PHONE_PROFILES } from "./phone";

const BEST_RIDE_TITLE = "Bike park day with the whole Thursday night crew, top to bottom";

/** A ride every four days across a kept tune and a fork replacement, and a tune applied 30 minutes ago. */
function buildBikeWithHistory(): BikeRecords {
  const rides = [2, 3, 3, 4, 3, 4, 5, 4, 2, 3, 3, 4, 3, 4].map((feel, index) =>
    buildRide({
      feel,
      title: feel === 5 ? BEST_RIDE_TITLE : "Evening laps",
      startAt: new Date(Date.UTC(2026, 0, 1 + 4 * index, 15)).toISOString(),
      durationSec: 6000,
      distanceM: 18_400,
      elevationM: 1240,
      terrain: "rocky",
      notes: "Dry and fast. Calm through the rock garden.",
    }),
  );
  return addTrial(replaceFork(buildBikeOnTrial({ outcome: "better" }, rides)), {
    values: buildSetupValues(SHOCK_ID, { Rebound: 6 }),
    createdAt: subMinutes(new Date(), 30).toISOString(),
  });
}

async function logWorseRide(phone: Phone) {
  await phone.page.goto(`/bikes/${BIKE_ID}/log-ride`);
  await phone.fillField("Duration", "1h30");
  await phone.selectOption("Worse");
  await phone.selectOption("2");
  await phone.locateText("That’s 1 h 30 min").waitFor();
  await phone.saveScreenshot("rides-log");
  await phone.pressButton("Save ride");
  await phone.locateText("2 clicks anticlockwise, faster").waitFor();
  await phone.saveScreenshot("rides-revert-offer");
  await phone.pressButton("Ride it once more");
  await phone.locateText("This tune rode worse").waitFor();
  await phone.saveScreenshot("rides-revert-declined");
}

async function restoreBestSetup(phone: Phone) {
  await phone.page.goto(`/bikes/${BIKE_ID}/setups`);
  await phone.locateText("Feel over time").waitFor();
  await phone.saveScreenshot("rides-setup-history");
  await phone.locateText(BEST_RIDE_TITLE).click();
  await phone.saveScreenshot("rides-detail");
  await phone.pressButton(/Name, compare or share/);
  await phone.pressButton("Name setup");
  await phone.pressButton("Bike park");
  await phone.saveScreenshot("rides-setup-name");
  await phone.pressButton("Save name");
  await phone.saveScreenshot("rides-setup-detail");
  await phone.pressButton("Get back to this setup");
  await phone.locateText("Your fork is left alone").waitFor();
  await phone.saveScreenshot("rides-setup-restore");
  await phone.pressButton("Restore setup");
  await phone.locateText("Setup restored").waitFor();
}

it.each(PHONE_PROFILES)(
  "logs a worse ride, then restores the setup of the best ride ($theme, $width pt)",
  async (profile) => {
    const phone = await Phone.open(profile);
    const otherBike = buildBikeRecords({ bike: buildBike({ id: randomUUID(), name: "Hardtail" }) });
    await phone.signInWithRecords({ bikes: [buildBikeWithHistory(), otherBike] });
    await phone.locateText("Hardtail").waitFor();

    await logWorseRide(phone);
    await restoreBestSetup(phone);

    await phone.page.goto(`/bikes/${BIKE_ID}`);
    await phone.locateText("Current setup").waitFor();
    expect(await phone.page.getByLabel("Rebound, 8 from closed").count()).toBe(1);
    expect(phone.pageErrors).toEqual([]);
  },
);
