import { readFile } from "node:fs/promises";

import { expect, it } from "vitest";

import { buildRide } from "../builders/records";
import { buildBikeWithBaseline } from "../builders/suspension";
import { Phone, PHONE_PROFILES } from "./phone";
import { seedPreviewUser } from "./seed-user";

async function signInWithProvider(phone: Phone, label: string, email: string): Promise<void> {
  const popupPromise = phone.page.waitForEvent("popup");
  await phone.pressButton(`Continue with ${label}`);
  const popup = await popupPromise;
  await popup.getByLabel("Email").fill(email);
  await popup.getByRole("button", { name: "Continue" }).click();
}

it.each(PHONE_PROFILES)(
  "signs in with a provider, subscribes, exports and deletes the account ($theme, $width pt)",
  async (profile) => {
    const email = await seedPreviewUser({
      user: { riderWeightKg: 80 },
      bikes: [buildBikeWithBaseline({ rides: [buildRide({ title: "Evening laps" })] })],
    });
    const phone = await Phone.open(profile);
    await signInWithProvider(phone, "Apple", email);
    await phone.openTab("Settings");
    await phone.saveScreenshot("account-settings");

    await phone.pressButton("Get Detent Pro");
    await phone.saveScreenshot("account-paywall");
    await phone.pressButton("Subscribe for €34.99 a year");
    await phone.locateText("Manage subscription").waitFor();

    await phone.pressButton("Delete account");
    await phone.saveScreenshot("account-deletion");
    const downloadPromise = phone.page.waitForEvent("download");
    await phone.pressButton(/^Rides/);
    const download = await downloadPromise;
    expect(await readFile(await download.path(), "utf8")).toContain("Evening laps");

    await phone.fillField("Type DELETE to confirm", "DELETE");
    await phone.pressButton("Delete my account");
    await signInWithProvider(phone, "Google", email);

    await phone.page.waitForURL("/add-bike");
    expect(phone.pageErrors).toEqual([]);
  },
);
