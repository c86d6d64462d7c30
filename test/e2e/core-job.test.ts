import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { Phone, PHONE_PROFILES } from "./phone";

async function addBike(phone: Phone) {
  await phone.fillField("Make", "Santa Cruz");
  await phone.fillField("Model", "Hightower");
  await phone.fillField("Year", "2023");
  await phone.pressButtons(["Next", "FOX", "36"]);
  await phone.saveScreenshot("core-add-fork");
  await phone.pressButtons(["GRIP2", "160 mm", "Next"]);
  await phone.pressButtons(["FOX", "Float X", "55 mm", "150 mm", "Next", "Save bike"]);
}

async function applyBaseline(phone: Phone) {
  await phone.fillField("Weight with gear", "80");
  await phone.pressButton("Get baseline");
  await phone.locateText("80 kg · Trail · Mixed").waitFor();
  await phone.saveScreenshot("core-baseline");
  await phone.pressButton("Apply");
}

/** Returns the first pressure on Bike Detail, which is the fork's. */
async function readForkPressure(phone: Phone): Promise<string | null> {
  await phone.locateText("Current setup").waitFor();
  return phone.page
    .getByLabel(/^\d+ psi$/)
    .filter({ visible: true })
    .first()
    .getAttribute("aria-label");
}

/** Returns the proposed change's label: "From 86 to 81 psi". */
async function requestProposal(phone: Phone): Promise<string | null> {
  await phone.openTab("Tune");
  await phone.selectOption("Harsh on small bumps");
  await phone.saveScreenshot("core-tune");
  await phone.pressButtons(["Get advice", "Not sure"]);
  return phone.page.getByLabel(/^From \d+ to/).getAttribute("aria-label");
}

async function revertAfterWorseRide(phone: Phone) {
  await phone.pressButton("Log ride");
  await phone.fillField("Duration", "1h");
  await phone.selectOption("Worse");
  await phone.pressButtons(["Save ride", "Revert setup"]);
}

it.each(PHONE_PROFILES)(
  "proposes another change after the first tune of a new bike is rated worse and reverted ($theme, $width pt)",
  async (profile) => {
    const phone = await Phone.open(profile);
    await phone.signIn(`${randomUUID()}@example.com`);

    await addBike(phone);
    await applyBaseline(phone);
    expect(await readForkPressure(phone)).toBe("86 psi");

    expect(await requestProposal(phone)).toBe("From 86 to 81 psi");
    await phone.pressButtons(["Apply", "Done"]);
    await phone.openTab("Garage");
    expect(await readForkPressure(phone)).toBe("81 psi");

    await revertAfterWorseRide(phone);
    expect(await readForkPressure(phone)).toBe("86 psi");

    expect(await requestProposal(phone)).toMatch(/from closed$/);
    await phone.locateText("Left out: less air pressure in the fork").waitFor();
    await phone.saveScreenshot("core-proposal");
    expect(phone.pageErrors).toEqual([]);
  },
);
