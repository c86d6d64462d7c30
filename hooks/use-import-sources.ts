import { getIntegration, type ImportSource } from "@detent/domain/imports";

import { useAdapters } from "./use-app";
import { useAccountRecords } from "./use-records";
import { useServerConfig } from "./use-server-config";

/** Returns the sources that this device and this server have. Strava counts while the configuration is unknown. */
export function useImportSources(): ImportSource[] {
  const isStravaConfigured = useServerConfig().data?.hasStrava ?? true;
  const isStravaConnected = getIntegration(useAccountRecords(), "strava").connected;
  const { health } = useAdapters();

  const sources: ImportSource[] = [];
  if (isStravaConfigured || isStravaConnected) sources.push("strava");
  if (health) sources.push("health");
  return sources;
}
