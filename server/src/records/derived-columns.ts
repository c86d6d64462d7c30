import type { RecordsByType, RecordType, SetupActivation } from "@detent/domain/records";
import { findLastDoneAt } from "@detent/domain/service";
import { calculateSetupStatus, findSetupIdAt, sortActivations } from "@detent/domain/setup";
import { and, eq, gte, inArray } from "drizzle-orm";

import type { Queryable } from "../db/database.ts";
import { bikes } from "../db/tables/bikes.ts";
import { rides } from "../db/tables/rides.ts";
import { serviceItems, serviceLogs } from "../db/tables/service.ts";
import { setupActivations, setups } from "../db/tables/setups.ts";
import { listRecords } from "./read-records.ts";
import { scopeToUser } from "./record-tables.ts";

/** The records that one transaction created, updated or deleted. */
export type WrittenRecords = { [Type in RecordType]?: RecordsByType[Type][] };

interface UserTransaction {
  transaction: Queryable;
  userId: string;
}

/**
 * Fills bikes.currentSetupId, setups.status, rides.setupId and serviceItems.lastDoneAt for the rows
 * that `written` affects. Devices compute these themselves, so no revision changes.
 */
export async function refreshDerivedColumns(
  scope: UserTransaction,
  written: WrittenRecords,
): Promise<void> {
  const {
    setup = [],
    setupActivation = [],
    ride = [],
    serviceItem = [],
    serviceLog = [],
  } = written;
  const setupBikeIds = new Set([...setup, ...setupActivation].map(({ bikeId }) => bikeId));
  // A ride that was written twice counts in its last version only.
  const writtenRides = [...new Map(ride.map((record) => [record.id, record])).values()];

  for (const bikeId of new Set([...setupBikeIds, ...writtenRides.map((record) => record.bikeId)])) {
    const activations = sortActivations(
      await listRecords(
        scope.transaction,
        scope.userId,
        "setupActivation",
        eq(setupActivations.bikeId, bikeId),
      ),
    );
    if (setupBikeIds.has(bikeId)) await refreshSetupColumns(scope, bikeId, activations);

    const [firstNewActivation] = sortActivations(
      setupActivation.filter((record) => record.bikeId === bikeId),
    );
    const laterRides = firstNewActivation ? await listRidesSince(scope, firstNewActivation) : [];
    const affectedRides = [
      ...writtenRides.filter((record) => record.bikeId === bikeId),
      ...laterRides,
    ];
    await refreshRideSetupIds(scope, affectedRides, activations);
  }

  const serviceItemIds = [
    ...serviceItem.map(({ id }) => id),
    ...serviceLog.map((log) => log.serviceItemId),
  ];
  if (serviceItemIds.length > 0) await refreshLastDoneAt(scope, [...new Set(serviceItemIds)]);
}

function listRidesSince(
  { transaction, userId }: UserTransaction,
  { bikeId, activatedAt }: SetupActivation,
) {
  return transaction
    .select({ id: rides.id, startAt: rides.startAt })
    .from(rides)
    .where(
      scopeToUser("ride", userId, and(eq(rides.bikeId, bikeId), gte(rides.startAt, activatedAt))),
    );
}

async function refreshSetupColumns(
  { transaction, userId }: UserTransaction,
  bikeId: string,
  sortedActivations: SetupActivation[],
) {
  await transaction
    .update(bikes)
    .set({ currentSetupId: sortedActivations.at(-1)?.setupId ?? null })
    .where(scopeToUser("bike", userId, eq(bikes.id, bikeId)));

  const setupRows = await transaction
    .select({
      id: setups.id,
      source: setups.source,
      outcome: setups.outcome,
      status: setups.status,
    })
    .from(setups)
    .where(scopeToUser("setup", userId, eq(setups.bikeId, bikeId)));
  for (const setupRow of setupRows) {
    const status = calculateSetupStatus(setupRow, sortedActivations);
    if (status === setupRow.status) continue;
    await transaction
      .update(setups)
      .set({ status })
      .where(scopeToUser("setup", userId, eq(setups.id, setupRow.id)));
  }
}

async function refreshRideSetupIds(
  { transaction, userId }: UserTransaction,
  affectedRides: { id: string; startAt: string }[],
  sortedActivations: SetupActivation[],
) {
  const rideIdsBySetupId = new Map<string | null, Set<string>>();
  for (const { id, startAt } of affectedRides) {
    const setupId = findSetupIdAt(sortedActivations, startAt);
    rideIdsBySetupId.set(setupId, (rideIdsBySetupId.get(setupId) ?? new Set<string>()).add(id));
  }
  for (const [setupId, rideIds] of rideIdsBySetupId) {
    await transaction
      .update(rides)
      .set({ setupId })
      .where(scopeToUser("ride", userId, inArray(rides.id, [...rideIds])));
  }
}

async function refreshLastDoneAt(
  { transaction, userId }: UserTransaction,
  serviceItemIds: string[],
) {
  const items = await listRecords(
    transaction,
    userId,
    "serviceItem",
    inArray(serviceItems.id, serviceItemIds),
  );
  const logs = await listRecords(
    transaction,
    userId,
    "serviceLog",
    inArray(serviceLogs.serviceItemId, serviceItemIds),
  );
  for (const item of items) {
    await transaction
      .update(serviceItems)
      .set({ lastDoneAt: findLastDoneAt(item, logs) })
      .where(scopeToUser("serviceItem", userId, eq(serviceItems.id, item.id)));
  }
}
