import type { Phone } from "./phone";

/** Runs on each completed screen. A walk can save a screenshot in it. */
type ScreenListener = (screenName: string) => Promise<void>;

export async function pressButtons(phone: Phone, names: readonly string[]): Promise<void> {
  for (const name of names) await phone.pressButton(name);
}

/**
 * From the first step of Add Bike: adds a 2023 Santa Cruz Hightower with a FOX 36 GRIP2 160 mm and a
 * Float X, and applies its 80 kg trail baseline. It ends on Bike Detail.
 */
export async function addFoxBikeWithBaseline(
  phone: Phone,
  onScreen?: ScreenListener,
): Promise<void> {
  await phone.fillField("Make", "Santa Cruz");
  await phone.fillField("Model", "Hightower");
  await phone.fillField("Year", "2023");
  await onScreen?.("details");
  await pressButtons(phone, ["Next", "FOX", "36"]);
  await onScreen?.("fork");
  await pressButtons(phone, ["GRIP2", "160 mm", "Next", "FOX", "Float X", "55 mm", "150 mm"]);
  await onScreen?.("shock");
  await pressButtons(phone, ["Next", "Save bike"]);

  await phone.fillField("Weight with gear", "80");
  await onScreen?.("baseline-form");
  await phone.pressButton("Get baseline");
  await phone.locateText("Your baseline").waitFor();
  await onScreen?.("baseline");
  await phone.pressButton("Apply");
  await phone.locateText("Current setup").waitFor();
}
