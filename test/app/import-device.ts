import type { FakeActivity } from "@/dev/server/fake-strava/activities";

import { buildBikeWithBaseline } from "../builders/suspension";
import { TestAthlete } from "../fakes/strava-athlete";
import { SUBSCRIBER_FIELDS } from "../server/test-users";
import { createSignedInDevice } from "./test-device";

/** Creates a subscriber's phone whose browser authorizes a new Strava account with `activities`. */
export async function createImportDevice(
  activities: FakeActivity[] = [],
  bikes = [buildBikeWithBaseline()],
) {
  const device = await createSignedInDevice({ user: SUBSCRIBER_FIELDS, bikes });
  const athlete = new TestAthlete(device);
  await athlete.updateFields({ activities });
  device.authBrowser.openUrl = (url) => athlete.submitConsent(url);
  return { ...device, athlete };
}
