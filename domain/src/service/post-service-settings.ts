import { findCurrentSetup, listAdjusterSettings, type AdjusterSetting } from "../setup/index.ts";
import { resolveServiceTimestamp } from "./service-date.ts";
import type { VisitTarget } from "./visit-patches.ts";

/**
 * Lists the current settings to restore on a fork or shock serviced on `date`. The list is empty
 * for an edited visit, and once the bike has been ridden or its setup changed since.
 */
export function listPostServiceSettings(
  { records, component, originalVisit }: VisitTarget,
  date: Date,
  now: Date,
): AdjusterSetting[] {
  const doneAt = resolveServiceTimestamp(date, now);
  const hasLaterUse =
    records.rides.some(({ startAt }) => startAt >= doneAt) ||
    records.setupActivations.some(({ activatedAt }) => activatedAt > doneAt);
  if (originalVisit || hasLaterUse) return [];
  return listAdjusterSettings(component, findCurrentSetup(records)?.values ?? []);
}
