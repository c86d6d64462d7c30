import type { Bike } from "./bike.ts";
import type { Component, ComponentKind } from "./component.ts";
import { compareTimestamps } from "./timestamps.ts";
import type { User } from "./user.ts";

interface CreatedRecord {
  id: string;
  createdAt: string;
}

/** Sort comparator, oldest first. The id breaks ties, so that every device agrees. */
export function compareCreatedAt(left: CreatedRecord, right: CreatedRecord): number {
  return compareTimestamps(left.createdAt, right.createdAt) || (left.id < right.id ? -1 : 1);
}

export function hasActiveSubscription(
  user: Pick<User, "isSubscriber" | "subscriptionExpiresAt">,
  now: Date,
): boolean {
  if (!user.isSubscriber || user.subscriptionExpiresAt === null) return false;
  return user.subscriptionExpiresAt > now.toISOString();
}

/** Returns the user's choice while that bike is unarchived, and otherwise the oldest unarchived bike. */
export function findDefaultBike(
  user: Pick<User, "defaultBikeId">,
  bikes: readonly Bike[],
): Bike | undefined {
  const unarchivedBikes = bikes.filter((bike) => !bike.archived).sort(compareCreatedAt);
  return unarchivedBikes.find((bike) => bike.id === user.defaultBikeId) ?? unarchivedBikes[0];
}

/** Two offline devices can each install a component of one kind; the newer one counts. */
export function findInstalledComponent(
  components: readonly Component[],
  kind: ComponentKind,
): Component | undefined {
  return components
    .filter((component) => component.kind === kind && component.removedAt === null)
    .sort(compareCreatedAt)
    .at(-1);
}

/** Returns the installed fork, then the installed shock. A hardtail has no shock. */
export function listInstalledSuspension(components: readonly Component[]): Component[] {
  return [
    findInstalledComponent(components, "fork"),
    findInstalledComponent(components, "shock"),
  ].filter((component) => component !== undefined);
}
