import type { ImportErrorCode, ImportResult } from "@detent/domain/api";
import { RIDE_SOURCE_LABELS, type StravaRemovalPreview } from "@detent/domain/imports";
import type { Integration } from "@detent/domain/records";
import { formatCount } from "@detent/domain/units";

import type { Toast } from "@/hooks/use-toast";

const HEALTH_ACCESS_STEPS =
  "To allow access, open Settings, go to Privacy & Security › Health › Detent, and turn on Workouts.";

interface ImportErrorMessage {
  title: string;
  text: string;
}

const IMPORT_ERROR_MESSAGES: Partial<Record<string, ImportErrorMessage>> = {
  access_revoked: {
    title: "Strava access was removed",
    text: "Connect again to keep importing, or disconnect to remove Strava’s rides.",
  },
  rate_limited: {
    title: "Strava is busy",
    text: "It has asked Detent to wait. Your rides will arrive by themselves.",
  },
  provider_unavailable: {
    title: "Strava isn’t answering",
    text: "No rides are lost. The next sync picks them up.",
  },
  health_unauthorized: {
    title: "Apple Health is paused",
    text: "If the workouts on this iPhone are yours, tap Sync now to import them.",
  },
  health_unreadable: { title: "Can’t read Apple Health", text: HEALTH_ACCESS_STEPS },
  health_empty: {
    title: "No rides found",
    text: `Detent may not be allowed to read your workouts. ${HEALTH_ACCESS_STEPS}`,
  },
  no_bike: { title: "Your rides need a bike", text: "Add one to your garage, then sync again." },
} satisfies Record<ImportErrorCode, ImportErrorMessage>;

/** A newer server can send a code that this version lacks. */
export function getImportErrorMessage(errorCode: string): ImportErrorMessage {
  return IMPORT_ERROR_MESSAGES[errorCode] ?? { title: "The last sync failed", text: "Try again." };
}

export function summarizeIntegrations(
  integrations: readonly Integration[],
  isSubscriber: boolean,
): string {
  const connectedNames = integrations
    .filter(({ connected }) => connected)
    .map(({ provider }) => RIDE_SOURCE_LABELS[provider]);
  if (connectedNames.length > 0 && !isSubscriber) return "Imports are paused";
  const [errorCode] = integrations.flatMap(({ lastErrorCode }) => lastErrorCode ?? []);
  if (errorCode !== undefined) return getImportErrorMessage(errorCode).title;
  if (connectedNames.length === 0) return "Bring in your rides automatically";
  return `Importing from ${connectedNames.sort().join(" and ")}`;
}

export function buildImportToast({ importedCount, errorCode }: ImportResult): Toast {
  if (errorCode !== null) return { text: getImportErrorMessage(errorCode).title, tone: "danger" };
  const text =
    importedCount === 0 ? "No new rides" : `${formatCount(importedCount, "ride")} imported`;
  return { text, tone: "success" };
}

export function describeStravaRemoval({
  deletedRideCount,
  keptRideCount,
}: StravaRemovalPreview): string {
  const deletionText =
    deletedRideCount === 0
      ? "Imports stop, and no rides are removed."
      : `This removes ${formatCount(deletedRideCount, "ride")} from Detent. Nothing changes on Strava.`;
  if (keptRideCount === 0) return deletionText;
  return `${deletionText} You keep ${formatCount(keptRideCount, "ride")} that you rated, wrote notes on or also recorded elsewhere, without Strava’s title, distance and elevation.`;
}
