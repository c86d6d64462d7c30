import { randomUUID } from "node:crypto";

import type { BikeRecords } from "@detent/domain/records";
import { subDays } from "date-fns/subDays";
import { expect, it } from "vitest";

import {
  buildBike,
  buildBikeRecords,
  buildServiceItem,
  buildServiceLog,
  SHOCK_ID,
} from "../builders/records";
import { buildRidesTotaling } from "../builders/service";
import { buildBikeWithBaseline, buildFork } from "../builders/suspension";
import { Phone, PHONE_PROFILES } from "./phone";

const getTimestampDaysAgo = (dayCount: number) => subDays(new Date(), dayCount).toISOString();

/** The fork is at 45 of 50 h. */
function buildTrailBike(): BikeRecords {
  const lowerLeg = buildServiceItem({ isTypical: true });
  const fullService = buildServiceItem({
    task: "Full service",
    intervalHours: 125,
    intervalDays: 365,
  });
  const visit = {
    visitId: randomUUID(),
    doneAt: getTimestampDaysAgo(90),
    by: "shop",
    shopName: "Hillside Suspension",
    work: "New seals and bushings",
    cost: 180,
    currency: "EUR",
  } as const;
  return buildBikeWithBaseline({
    serviceItems: [
      lowerLeg,
      fullService,
      buildServiceItem({ componentId: SHOCK_ID, task: "Full service", intervalHours: 125 }),
    ],
    serviceLogs: [buildServiceLog(lowerLeg, visit), buildServiceLog(fullService, visit)],
    rides: buildRidesTotaling(45, { startAt: getTimestampDaysAgo(50) }),
  });
}

/** The brakes are 12 days overdue, and replaced an earlier pair. */
function buildHardtail(): BikeRecords {
  const bike = buildBike({ id: randomUUID(), name: "Steel hardtail for winter and bikepacking" });
  const brakeFields = { bikeId: bike.id, kind: "brakes", damper: null } as const;
  const brakes = buildFork({
    ...brakeFields,
    id: randomUUID(),
    brand: "SRAM",
    model: "Code",
    adjusters: [],
  });
  const oldBrakes = {
    ...brakes,
    id: randomUUID(),
    model: "Guide",
    removedAt: getTimestampDaysAgo(400),
  };
  const bleedFields = { bikeId: bike.id, task: "Bleed", intervalHours: null, intervalDays: 365 };
  const oldBleed = buildServiceItem({ ...bleedFields, componentId: oldBrakes.id });
  return buildBikeRecords({
    bike,
    components: [
      brakes,
      oldBrakes,
      buildFork({ id: randomUUID(), bikeId: bike.id, brand: "RockShox", model: "Pike" }),
    ],
    serviceItems: [
      oldBleed,
      buildServiceItem({
        ...bleedFields,
        componentId: brakes.id,
        initialDoneAt: getTimestampDaysAgo(377),
      }),
    ],
    serviceLogs: [buildServiceLog(oldBleed, { doneAt: getTimestampDaysAgo(600) })],
  });
}

it.each(PHONE_PROFILES)(
  "goes from a reminder to a logged service ($theme, $width pt)",
  async (profile) => {
    const phone = await Phone.open(profile);
    await phone.signInWithRecords({ bikes: [buildTrailBike(), buildHardtail()] });
    await phone.openTab("Service");
    await phone.locateText("1 overdue · 1 due soon").waitFor();
    await phone.saveScreenshot("service-reminders-off");

    await phone.pressButton("Allow notifications");
    await phone.locateText("Trail bike fork · Lower leg service: 5 h left").click();
    await phone.saveScreenshot("service-due");

    await phone.selectOption(/^Steel hardtail/);
    await phone.saveScreenshot("service-one-bike");
    await phone.pressButton(/^SRAM Guide/);
    await phone.locateText("Done by you").waitFor();
    await phone.saveScreenshot("service-replaced-part");
    await phone.pressButton("Back");

    await phone.selectOption("All bikes");
    await phone.pressButton(/^FOX 36/);
    await phone.saveScreenshot("service-part");
    await phone.pressButton(/^Full service/);
    await phone.fillField("Every (hours ridden)", "0");
    await phone.pressButton("Save task");
    await phone.locateText("Enter 1 to 5000 hours").waitFor();
    await phone.saveScreenshot("service-task-error");
    await phone.fillField("Every (hours ridden)", "100");
    await phone.pressButton("Save task");
    await phone.locateText("55 h left").waitFor();

    await phone.pressButton("Log service");
    await phone.fillField("Cost", "24,50");
    await phone.fillField("Currency", "EUR");
    await phone.saveScreenshot("service-log");
    await phone.pressButton("Save service");
    await phone.saveScreenshot("service-settings-to-restore");
    await phone.pressButton("Done");

    await phone.locateText("0 of 50 h · Last done today").waitFor();
    expect(await phone.locateText("€204.50").isVisible()).toBe(true);
    await phone.locateText("New seals and bushings").scrollIntoViewIfNeeded();
    await phone.saveScreenshot("service-history");
    expect(phone.pageErrors).toEqual([]);
  },
);
