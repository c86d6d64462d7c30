import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { Phone, PHONE_PROFILES } from "./phone";

it.each(PHONE_PROFILES)(
  "opens Add Bike after a new account signs in ($theme, $width pt)",
  async (profile) => {
    const phone = await Phone.open(profile);
    await phone.locateText("Get the clicks.").waitFor();
    await phone.saveScreenshot("auth-welcome");

    await phone.signIn(`${randomUUID()}@example.com`);

    await phone.page.waitForURL("/add-bike");
    expect(phone.pageErrors).toEqual([]);
  },
);
