import { randomUUID } from "node:crypto";

import { ApiError, type GearTarget } from "@detent/domain/api";
import { buildGearMappingPatches, listCreatedRides } from "@detent/domain/imports";
import { INTEGRATION_IDS } from "@detent/domain/records";
import { subSeconds } from "date-fns";
import { eq } from "drizzle-orm";

import { listRideLogEntries, loadRideLog } from "../imports/load-ride-log.ts";
import { loadBikeAssignment, writeImportPatches } from "../imports/store-imports.ts";
import { getRecord } from "../records/read-records.ts";
import type { RecordWriter } from "../records/record-writer.ts";
import { enqueueJob } from "./jobs.ts";

/** Sets where the rides of `gearId` go, and reassigns its earlier rides. */
export async function mapGear(
  writer: RecordWriter,
  gearId: string,
  { bikeId, isIgnored }: GearTarget,
): Promise<void> {
  const { transaction, userId } = writer;
  const integration = await getRecord(transaction, userId, "integration", INTEGRATION_IDS.strava);
  if (!integration.gearMappings.some((mapping) => mapping.gearId === gearId)) {
    throw new ApiError("not_found", "the integration has no gear with this id", "id");
  }
  if (bikeId !== null) await getRecord(transaction, userId, "bike", bikeId);

  const gearMappings = integration.gearMappings.map((mapping) =>
    mapping.gearId === gearId ? { ...mapping, bikeId, isIgnored } : mapping,
  );
  await writer.updateRecord("integration", integration.id, { gearMappings });

  const gearEntries = await listRideLogEntries(transaction, userId, (table) =>
    eq(table.gearId, gearId),
  );
  const log = await loadRideLog(writer, gearEntries);
  const assignment = await loadBikeAssignment(writer, gearMappings);
  const patches = buildGearMappingPatches(gearId, log, assignment, randomUUID);
  await writeImportPatches(writer, patches);

  // A hidden import has no title, distance or elevation, so restored rides are read from Strava again.
  const [firstRestoredAt] = listCreatedRides(patches)
    .map(({ startAt }) => startAt)
    .sort();
  if (firstRestoredAt === undefined) return;
  const startedAfter = subSeconds(firstRestoredAt, 1).toISOString();
  await enqueueJob(transaction, "importStravaRides", { userId, startedAfter });
}
