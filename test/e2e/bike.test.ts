import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { buildBikeWithBaseline } from "../builders/suspension";
import { addFoxBikeWithBaseline, pressButtons } from "./bike-steps";
import { Phone, PHONE_PROFILES } from "./phone";

async function toggleCheckbox(phone: Phone, name: RegExp): Promise<void> {
  await phone.page.getByRole("checkbox", { name }).click();
}

describe.each(PHONE_PROFILES)("$theme, $width pt", (profile) => {
  it("adds a catalogue bike, applies its baseline and corrects the sag", async () => {
    const phone = await Phone.open(profile);
    await phone.signIn(`${randomUUID()}@example.com`);

    await addFoxBikeWithBaseline(phone, (screenName) => phone.saveScreenshot(`bike-${screenName}`));
    await phone.page.getByLabel("86 psi").filter({ visible: true }).first().waitFor();

    await pressButtons(phone, ["Bike menu", "Check sag"]);
    await phone.fillField("Fork sag", "33");
    await phone.fillField("Shock sag", "17,5");
    await phone.saveScreenshot("bike-sag-steps");
    await phone.pressButton("See my sag");
    await phone.locateText("Too much sag").waitFor();
    await phone.saveScreenshot("bike-sag-result");
    await pressButtons(phone, ["Apply", "Done"]);
    await phone.locateText("Current setup").waitFor();

    await phone.pressButton("Back");
    await phone.locateText("Your garage").waitFor();
    expect(phone.pageErrors).toEqual([]);
  });

  it("sets up a Charger 3 and a coil shock in bar and lb", async () => {
    const phone = await Phone.open(profile);
    await phone.signInWithRecords({ user: { unitsPressure: "bar", unitsWeight: "lb" } });

    await phone.fillField("Make", "Canyon");
    await phone.fillField("Year", "2023");
    await pressButtons(phone, ["Next", "RockShox", "ZEB", "Charger 3 RC2", "170 mm", "Next"]);
    await pressButtons(phone, ["Cane Creek", "Kitsuma Coil", "65 mm", "160 mm", "Next"]);
    await toggleCheckbox(phone, /Brakes/);
    await phone.saveScreenshot("bike-other-parts");
    await phone.pressButton("Save bike");
    await phone.fillField("Weight with gear", "185");
    await phone.page.getByLabel("Riding style").selectOption("enduro");
    await phone.pressButton("Get baseline");
    await phone.locateText("185 lb · Enduro · Mixed").waitFor();
    await phone.saveScreenshot("bike-baseline-coil");

    await pressButtons(phone, ["Apply", "Edit setup", "Increase Fork low-speed compression"]);
    await phone.saveScreenshot("bike-edit-setup-fork");
    await phone.pressButton("Increase Shock spring rate");
    await phone.saveScreenshot("bike-edit-setup-coil");
    await phone.selectOption("Climb");
    await phone.saveScreenshot("bike-edit-setup-lever");
    await phone.pressButton("Save setup");

    await phone.page.getByRole("button", { name: "Climb switch, Climb" }).waitFor();
    expect(phone.pageErrors).toEqual([]);
  });

  it("replaces the fork with an unknown one and counts its clicks", async () => {
    const phone = await Phone.open(profile);
    const records = buildBikeWithBaseline();
    await phone.signInWithRecords({ user: { riderWeightKg: 80 }, bikes: [records] });

    await phone.page.goto(`/bikes/${records.bike.id}/edit`);
    await phone.locateText("Parts").waitFor();
    await phone.saveScreenshot("bike-edit");
    await phone.pressButton(/^Fork/);
    await phone.pressButton(/^Replace/);
    await phone.fillField("Brand", "Intend Bicycle Components");
    await phone.fillField("Model", "Edge New Age Blackline");
    await phone.fillField("Travel", "170");
    await phone.pressButton("Next");
    await toggleCheckbox(phone, /^Compression/);
    await phone.saveScreenshot("bike-knobs");
    await phone.pressButton(/^Rebound range/);
    await phone.fillField("You counted", "22");
    await phone.saveScreenshot("bike-count-clicks");
    await pressButtons(phone, ["Confirm range", "Next"]);
    await phone.saveScreenshot("bike-part-service");
    await pressButtons(phone, ["Save fork", "Get baseline"]);
    await phone.locateText("An estimate from similar forks").waitFor();
    await phone.saveScreenshot("bike-baseline-estimate");
    await phone.pressButton("Apply");

    await phone.locateText("Current setup").waitFor();
    await phone.page.getByLabel("176 psi").filter({ visible: true }).first().waitFor();
    expect(phone.pageErrors).toEqual([]);
  });
});
