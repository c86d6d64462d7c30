import { expect, it } from "vitest";

import { buildBikeWithBaseline } from "../builders/suspension";
import { Phone, PHONE_PROFILES } from "./phone";

async function installUnknownFork(phone: Phone) {
  await phone.pressButtons([/Trail bike/, "Bike menu", "Edit bike", /^Fork/, /^Replace/]);
  await phone.fillField("Brand", "Intend Bicycle Components");
  await phone.fillField("Model", "Edge New Age Blackline");
  await phone.fillField("Travel", "170");
  await phone.pressButton("Next");
  await phone.page.getByRole("checkbox", { name: /^Climb switch/ }).click();
  await phone.saveScreenshot("bike-adjusters");
  await phone.pressButton(/^Rebound range/);
  await phone.selectOption("Turns");
  await phone.fillField("You counted", "3,5");
  await phone.saveScreenshot("bike-adjuster-range");
  await phone.pressButtons(["Confirm range", "Next", "Save fork", "Get baseline"]);
  await phone.locateText("An estimate from similar forks").waitFor();
  await phone.saveScreenshot("bike-baseline-estimate");
}

async function correctSag(phone: Phone) {
  await phone.pressButton("Check sag after applying");
  await phone.fillField("Fork sag", "39");
  await phone.saveScreenshot("bike-sag-steps");
  await phone.pressButton("See my sag");
  await phone.locateText(/^Pump up to [\d.]+ bar/).waitFor();
  await phone.saveScreenshot("bike-sag-result");
  await phone.pressButtons(["Apply", "Done", "Back"]);
}

async function editSetup(phone: Phone) {
  await phone.pressButtons(["Edit setup", "Increase Fork rebound"]);
  await phone.saveScreenshot("bike-edit-setup");
  await phone.pressButton("Save setup");
  await phone.locateText("Fork rebound 1.75 → 2").waitFor();
}

it.each(PHONE_PROFILES)(
  "installs an unknown fork, corrects its sag in bar and edits its setup ($theme, $width pt)",
  async (profile) => {
    const phone = await Phone.open(profile);
    await phone.signInWithRecords({
      user: { riderWeightKg: 80, unitsPressure: "bar" },
      bikes: [buildBikeWithBaseline()],
    });

    await installUnknownFork(phone);
    await correctSag(phone);
    await editSetup(phone);

    expect(phone.pageErrors).toEqual([]);
  },
);
