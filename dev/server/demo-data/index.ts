import type { BikeRecords, User, UserSettings } from "@detent/domain/records";
import { formatUtcMonth } from "@detent/domain/tune";
import { eq } from "drizzle-orm";

import { signInByEmail } from "@/server/src/auth/sign-in";
import { users } from "@/server/src/db/tables/users";
import type { AppDependencies } from "@/server/src/dependencies";
import { writeRecords } from "@/server/src/records/record-writer";

import { DEMO_EMAIL } from "../../endpoints";
import { seedBike } from "../seed-bike";
import { FULL_SUSPENSION_BIKE } from "./full-suspension-bike";
import { HARDTAIL_BIKE } from "./hardtail-bike";
import { replayBike } from "./replay-bike";

const DEMO_SETTINGS = { riderWeightKg: 80, style: "enduro" } satisfies Partial<UserSettings>;

/** Builds two bikes with a season that ends the day before `now`. */
export function buildDemoBikes(user: User, now: Date): Promise<BikeRecords[]> {
  return Promise.all(
    [FULL_SUSPENSION_BIKE, HARDTAIL_BIKE].map((demoBike) =>
      replayBike(demoBike, { ...user, ...DEMO_SETTINGS }, now),
    ),
  );
}

/** Creates the demo user. An existing demo user is left as it is. */
export async function seedDemoUser({ database, getNow }: AppDependencies): Promise<void> {
  if ((await database.$count(users, eq(users.email, DEMO_EMAIL))) > 0) return;

  const now = getNow();
  const { user } = await signInByEmail(database, DEMO_EMAIL, now);
  const bikes = await buildDemoBikes(user, now);
  const tuneCountMonth = formatUtcMonth(now);
  const tunesUsedThisMonth = bikes
    .flatMap(({ tuneSessions }) => tuneSessions)
    .filter(({ createdAt }) => createdAt.startsWith(tuneCountMonth)).length;

  await writeRecords(database, user.id, async (writer) => {
    await writer.updateRecord("user", user.id, {
      ...DEMO_SETTINGS,
      tuneCountMonth,
      tunesUsedThisMonth,
    });
    for (const records of bikes) await seedBike(writer, records);
  });
}
