import {
  NUMBER_LIMITS,
  removeUnstorableCharacters,
  TEXT_LIMITS,
  type Integration,
  type NumberRange,
  type Ride,
} from "../records/index.ts";

/** Replaces a provider's title that is empty, unknown or removed. */
export const UNTITLED_RIDE_TITLE = "Ride";

export type ImportSource = Integration["provider"];

export const RIDE_SOURCE_LABELS: Record<Ride["source"], string> = {
  manual: "Manual",
  strava: "Strava",
  health: "Apple Health",
};

/** The fields of a ride that its provider supplies. */
type ActivityDetails = Pick<
  Ride,
  "gearId" | "startAt" | "durationSec" | "distanceM" | "elevationM" | "title"
>;

/** A Strava activity or a Health workout, of any sport. */
export interface Activity {
  externalId: string;
  isOutdoorRide: boolean;
  details: ActivityDetails;
}

/** Providers report 0 for a quantity that was not measured. */
function normalizeMeasurement(value: number | null, { max }: NumberRange): number | null {
  return value !== null && value > 0 && value <= max ? Math.round(value) : null;
}

/** Fits the details into the limits of a ride. A recording under the minimum duration is not a ride. */
export function normalizeActivity({ externalId, isOutdoorRide, details }: Activity): Activity {
  return {
    externalId,
    isOutdoorRide: isOutdoorRide && details.durationSec >= NUMBER_LIMITS.durationSec.min,
    details: {
      ...details,
      durationSec: Math.min(Math.round(details.durationSec), NUMBER_LIMITS.durationSec.max),
      distanceM: normalizeMeasurement(details.distanceM, NUMBER_LIMITS.distanceM),
      elevationM: normalizeMeasurement(details.elevationM, NUMBER_LIMITS.elevationM),
      title: normalizeName(details.title) || UNTITLED_RIDE_TITLE,
    },
  };
}

/** Shortens first, because the cut can split a surrogate pair. */
export function normalizeName(name: string): string {
  return removeUnstorableCharacters(name.trim().slice(0, TEXT_LIMITS.name));
}
