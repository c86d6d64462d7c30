import type { StoreName } from "@detent/domain/api";
import { idSchema } from "@detent/domain/records";
import { and, eq, lte, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { subscriptions } from "../db/tables/subscriptions.ts";
import { users } from "../db/tables/users.ts";
import type { AppDependencies } from "../dependencies.ts";
import { writeRecords } from "../records/record-writer.ts";
import { isUnexpired, type StoreSubscription } from "./store.ts";

type SubscriptionDependencies = Pick<AppDependencies, "database" | "getNow">;

interface CheckedSubscription extends StoreSubscription {
  store: StoreName;
  checkedAt: string;
}

function matchPurchase(store: StoreName, purchaseId: string) {
  return and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));
}

async function findOwnerId(
  database: Database,
  store: StoreName,
  purchaseId: string,
): Promise<string | undefined> {
  const [row] = await database.select().from(subscriptions).where(matchPurchase(store, purchaseId));
  return row?.userId;
}

/** Returns `accountId` while that user exists. */
async function findPurchaserId(
  database: Database,
  accountId: string | undefined,
): Promise<string | undefined> {
  if (!idSchema.isValidSync(accountId)) return undefined;
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.id, accountId));
  return user?.id;
}

/** Ends the purchase that a paid subscription replaces, and returns its owner's id. */
async function endReplacedPurchase(
  database: Database,
  { store, replacedPurchaseId, expiresAt, checkedAt }: CheckedSubscription,
): Promise<string | undefined> {
  if (!replacedPurchaseId || !expiresAt) return undefined;
  const [row] = await database
    .update(subscriptions)
    .set({ expiresAt: null, checkedAt })
    .where(matchPurchase(store, replacedPurchaseId))
    .returning();
  return row?.userId;
}

/** Copies the user's subscription with the latest expiry to the synced user record. */
function refreshSubscriberFields(
  { database, getNow }: SubscriptionDependencies,
  userId: string,
): Promise<void> {
  return writeRecords(database, userId, async (writer) => {
    const [latest] = await writer.transaction
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId))
      .orderBy(sql`${subscriptions.expiresAt} desc nulls last`)
      .limit(1);
    const expiresAt = latest?.expiresAt ?? null;
    await writer.updateRecord("user", userId, {
      isSubscriber: isUnexpired(expiresAt, getNow()),
      subscriptionExpiresAt: expiresAt,
      subscriptionStore: latest?.store ?? null,
    });
  });
}

/**
 * Stores the subscription for its owner and returns the owner's id. The owner is the user who paid
 * in the app, or else the user who already holds it or the purchase it replaces, or else `claimantId`.
 */
export async function saveSubscription(
  dependencies: SubscriptionDependencies,
  subscription: CheckedSubscription,
  claimantId?: string,
): Promise<string | undefined> {
  const { database } = dependencies;
  const { store, purchaseId, expiresAt, checkedAt } = subscription;
  const purchaserId = await findPurchaserId(database, subscription.accountId);
  const previousOwnerId = await findOwnerId(database, store, purchaseId);
  const replacedOwnerId = await endReplacedPurchase(database, subscription);
  const userId = purchaserId ?? previousOwnerId ?? replacedOwnerId ?? claimantId;
  if (!userId) return undefined;

  await database
    .insert(subscriptions)
    .values({ store, purchaseId, userId, expiresAt, checkedAt })
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.purchaseId],
      // Apple keeps purchaseId when one Apple Account subscribes again for another user. Drizzle skips undefined.
      set: { userId: purchaserId, expiresAt, checkedAt },
      setWhere: lte(subscriptions.checkedAt, checkedAt),
    });
  // A concurrent claimant can have inserted the row first.
  const ownerId = await findOwnerId(database, store, purchaseId);

  for (const affectedUserId of new Set([previousOwnerId, replacedOwnerId, ownerId])) {
    if (affectedUserId) await refreshSubscriberFields(dependencies, affectedUserId);
  }
  return ownerId;
}
