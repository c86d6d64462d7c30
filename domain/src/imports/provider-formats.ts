import { parseISO } from "date-fns/parseISO";
import { boolean, number, object, string } from "yup";

import { idSchema, timestampSchema, utcOffsetSchema } from "../records/index.ts";
import { formatDefaultRideTitle } from "../rides/default-title.ts";
import { convertToStoredUnit } from "../units/index.ts";
import { normalizeActivity, type Activity } from "./activity.ts";

const OUTDOOR_SPORT_TYPES = [
  "Ride",
  "MountainBikeRide",
  "EMountainBikeRide",
  "GravelRide",
  "EBikeRide",
];

/** Accepts any ISO 8601 instant: Strava omits milliseconds, and Health writes offsets as +0100. */
const instantSchema = timestampSchema.transform((value: unknown) =>
  typeof value === "string" ? parseISO(value).toJSON() : value,
);

const stravaActivitySchema = object({
  id: string()
    .required()
    .matches(/^\d{1,20}$/),
  /** Exact also where `id` exceeds 2^53. */
  id_str: string()
    .nullable()
    .matches(/^\d{1,20}$/),
  name: string().nullable(),
  sport_type: string().required(),
  trainer: boolean().nullable(),
  start_date: instantSchema,
  moving_time: number().required(),
  distance: number().nullable(),
  total_elevation_gain: number().nullable(),
  gear_id: string()
    .nullable()
    .matches(/^\w{0,40}$/),
  utc_offset: utcOffsetSchema,
}).required();

export interface StravaActivity extends Activity {
  utcOffsetSec: number | null;
}

/** Returns undefined for a malformed activity. */
export function parseStravaActivity(input: unknown): StravaActivity | undefined {
  if (!stravaActivitySchema.isValidSync(input)) return undefined;
  const fields = stravaActivitySchema.cast(input);
  const activity = normalizeActivity({
    externalId: fields.id_str ?? fields.id,
    isOutdoorRide: OUTDOOR_SPORT_TYPES.includes(fields.sport_type) && !fields.trainer,
    details: {
      gearId: fields.gear_id || null,
      startAt: fields.start_date,
      durationSec: fields.moving_time,
      distanceM: fields.distance ?? null,
      elevationM: fields.total_elevation_gain ?? null,
      title: fields.name ?? "",
    },
  });
  return { ...activity, utcOffsetSec: fields.utc_offset ?? null };
}

/** A result of react-native-health's getSamples for the type Workout. */
const healthWorkoutSchema = object({
  id: idSchema.lowercase(),
  activityName: string().required(),
  start: instantSchema,
  end: instantSchema,
  /** Always miles. */
  distance: number().default(0),
  metadata: object({ HKIndoorWorkout: boolean() }).nullable(),
}).required();

/** Returns undefined for a malformed workout. Its externalId is a valid record id. */
export function parseHealthWorkout(input: unknown): Activity | undefined {
  if (!healthWorkoutSchema.isValidSync(input)) return undefined;
  const { id, activityName, start, end, distance, metadata } = healthWorkoutSchema.cast(input);
  return normalizeActivity({
    externalId: id,
    isOutdoorRide: activityName === "Cycling" && !metadata?.HKIndoorWorkout,
    details: {
      gearId: null,
      startAt: start,
      durationSec: (Date.parse(end) - Date.parse(start)) / 1000,
      distanceM: convertToStoredUnit(distance, "mi"),
      elevationM: null,
      title: formatDefaultRideTitle(start),
    },
  });
}
