import { randomUUID } from "node:crypto";

import { INTEGRATION_IDS, type BikeRecords, type ServiceItem } from "@detent/domain/records";

import { seedBike } from "@/dev/server/seed-bike";
import { stravaAuthorizations, stravaConnections } from "@/server/src/db/tables/strava";
import { subscriptions } from "@/server/src/db/tables/subscriptions";
import { tombstones } from "@/server/src/db/tables/tombstones";
import type { AppDependencies } from "@/server/src/dependencies";
import { consumeRateLimit } from "@/server/src/http/rate-limits";
import { writeRecords, type RecordWriter } from "@/server/src/records/record-writer";
import { enqueueJob } from "@/server/src/strava/jobs";

import {
  BIKE_ID,
  buildActivation,
  buildBike,
  buildRide,
  buildServiceItem,
  buildServiceLog,
  buildSetup,
  buildTuneSession,
  CREATED_AT,
  FORK_ID,
} from "../builders/records";
import { buildFork } from "../builders/suspension";

function buildBikeWithAllRecordTypes(serviceItem: ServiceItem): BikeRecords {
  const setup = buildSetup();
  return {
    bike: buildBike(),
    components: [buildFork()],
    setups: [setup],
    setupActivations: [buildActivation(setup)],
    sagMeasurements: [
      {
        id: randomUUID(),
        bikeId: BIKE_ID,
        componentId: FORK_ID,
        setupId: setup.id,
        measuredAt: CREATED_AT,
        sagMm: 30,
      },
    ],
    tuneSessions: [buildTuneSession(setup)],
    rides: [buildRide()],
    serviceItems: [serviceItem],
    serviceLogs: [buildServiceLog(serviceItem)],
  };
}

async function seedImportRecords(writer: RecordWriter): Promise<void> {
  await writer.createRecords("integration", [
    {
      id: INTEGRATION_IDS.strava,
      provider: "strava",
      connected: true,
      lastSyncAt: null,
      lastErrorCode: null,
      utcOffsetSec: null,
      gearMappings: [],
    },
  ]);
  await writer.createRecords("hiddenImport", [
    {
      id: randomUUID(),
      source: "strava",
      externalId: "1",
      gearId: null,
      startAt: CREATED_AT,
      durationSec: 3600,
      reason: "deleted",
    },
  ]);
}

async function seedStravaRows(
  { database, keyring }: AppDependencies,
  userId: string,
): Promise<void> {
  const encryptedToken = await keyring.encryptText(randomUUID());
  await database.insert(stravaConnections).values({
    userId,
    athleteId: "1",
    encryptedAccessToken: encryptedToken,
    encryptedRefreshToken: encryptedToken,
    accessTokenExpiresAt: CREATED_AT,
  });
  await database
    .insert(stravaAuthorizations)
    .values({ userId, stateHash: randomUUID(), redirectUri: "detent://", expiresAt: CREATED_AT });
  await enqueueJob(database, "importStravaRides", { userId });
}

/** Gives the user a row in each table that signing in does not fill. */
export async function seedAllUserTables(
  dependencies: AppDependencies,
  userId: string,
): Promise<void> {
  const { database } = dependencies;
  const serviceItem = buildServiceItem();
  await writeRecords(database, userId, async (writer) => {
    await seedBike(writer, buildBikeWithAllRecordTypes(serviceItem));
    await seedImportRecords(writer);
  });
  await database.insert(tombstones).values({ userId, type: "ride", id: randomUUID(), revision: 1 });
  await database
    .insert(subscriptions)
    .values({ userId, store: "appStore", purchaseId: randomUUID(), checkedAt: CREATED_AT });
  await seedStravaRows(dependencies, userId);
  await consumeRateLimit(dependencies, "advicePerUser", userId);
}
