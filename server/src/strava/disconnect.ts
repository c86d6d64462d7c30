import { randomUUID } from "node:crypto";

import type { CarriedHours } from "@detent/domain/api";
import { buildDisconnectedIntegration, buildStravaRemovalPatches } from "@detent/domain/imports";
import { eq } from "drizzle-orm";

import type { AppDependencies } from "../dependencies.ts";
import { listRideLogEntries, loadRideLog } from "../imports/load-ride-log.ts";
import { writeImportPatches } from "../imports/store-imports.ts";
import { writeRecords } from "../records/record-writer.ts";
import { revokeStravaAccess } from "./revoke-access.ts";

/** Removes Strava's data and stores the hours that replace it in one transaction, then revokes access. */
export async function disconnectStrava(
  dependencies: AppDependencies,
  userId: string,
  serviceItems: CarriedHours[],
): Promise<void> {
  const priorHoursAt = dependencies.getNow().toISOString();
  await writeRecords(dependencies.database, userId, async (writer) => {
    const stravaEntries = await listRideLogEntries(writer.transaction, userId, (table) =>
      eq(table.source, "strava"),
    );
    const log = await loadRideLog(writer, stravaEntries);
    await writeImportPatches(writer, buildStravaRemovalPatches(log, randomUUID));

    for (const { id, priorHours } of serviceItems) {
      await writer.updateRecord("serviceItem", id, { priorHours, priorHoursAt });
    }
    const integration = buildDisconnectedIntegration("strava");
    await writer.updateRecord("integration", integration.id, integration);
  });
  await revokeStravaAccess(dependencies, userId);
}
