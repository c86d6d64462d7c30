import {
  NUMBER_LIMITS,
  TEXT_LIMITS,
  type BikeRecords,
  type NumberRange,
  type Outcome,
  type Ride,
  type Terrain,
} from "@detent/domain/records";
import {
  calculateDefaultStart,
  formatDefaultRideTitle,
  parseDurationInput,
  type DefaultStart,
  type RideDetails,
} from "@detent/domain/rides";
import {
  ELEVATION_UNITS,
  formatDuration,
  type DisplayUnit,
  type DistanceUnit,
} from "@detent/domain/units";
import { date, object, string } from "yup";

import {
  convertRangeToDisplayUnit,
  createNumberInputSchema,
  createTextInputSchema,
  formatQuantityInput,
  readQuantityInput,
} from "@/components/ui/form/input-schemas";

const DURATION_RANGE = NUMBER_LIMITS.durationSec;

export interface RideFormValues {
  title: string;
  duration: string;
  /** Null while the start follows the duration. */
  pickedStart: Date | null;
  /** The answer to the before-or-after questions. See `calculateDefaultStart`. */
  beforeAt: string | null;
  distance: string;
  elevation: string;
  terrain: Terrain | "none";
  feel: number | null;
  outcome: Outcome | null;
  notes: string;
}

/** Returns the values of an empty form, or those of `ride`. */
export function buildRideFormValues(unit: DistanceUnit, ride?: Ride): RideFormValues {
  return {
    title: ride?.title ?? "",
    duration: ride ? formatDuration(ride.durationSec) : "",
    pickedStart: ride ? new Date(ride.startAt) : null,
    beforeAt: null,
    distance: formatQuantityInput(ride?.distanceM ?? null, unit),
    elevation: formatQuantityInput(ride?.elevationM ?? null, ELEVATION_UNITS[unit]),
    terrain: ride?.terrain ?? "none",
    feel: ride?.feel ?? null,
    outcome: null,
    notes: ride?.notes ?? "",
  };
}

/** Returns the seconds in `input`, or null when it is invalid or out of range. */
export function readDurationInput(input: string): number | null {
  const durationSec = parseDurationInput(input) ?? 0;
  return durationSec >= DURATION_RANGE.min && durationSec <= DURATION_RANGE.max
    ? durationSec
    : null;
}

function findDurationError(input: string): string | undefined {
  if (input.trim() === "") return "Enter how long you rode";
  if (parseDurationInput(input) === null) return "Type it like 1:30, 1.5 h or 45 min";
  if (readDurationInput(input) !== null) return undefined;
  return `Enter ${formatDuration(DURATION_RANGE.min)} to ${formatDuration(DURATION_RANGE.max)}`;
}

function createLengthSchema(range: NumberRange, unit: DisplayUnit) {
  return createNumberInputSchema({
    range: convertRangeToDisplayUnit(range, unit),
    unitLabel: unit,
  });
}

export function createRideFormSchema(unit: DistanceUnit, getNow: () => Date, ride?: Ride) {
  return object({
    title: createTextInputSchema(TEXT_LIMITS.name),
    duration: string().test("duration", (input, context) => {
      const message = findDurationError(input ?? "");
      return message === undefined || context.createError({ message });
    }),
    // An untouched start is valid even when another device's clock put it in the future.
    pickedStart: date()
      .nullable()
      .test(
        "past",
        "That’s in the future. Pick an earlier day or time",
        (start) => !start || start <= getNow() || start.toISOString() === ride?.startAt,
      ),
    distance: createLengthSchema(NUMBER_LIMITS.distanceM, unit),
    elevation: createLengthSchema(NUMBER_LIMITS.elevationM, ELEVATION_UNITS[unit]),
    notes: createTextInputSchema(TEXT_LIMITS.notes),
  });
}

/** A picked start is final: no event moves it, and no question is asked. */
export function resolveRideStart(
  records: BikeRecords,
  { pickedStart, duration, beforeAt }: RideFormValues,
  now: Date,
): DefaultStart {
  if (pickedStart) return { startAt: pickedStart.toISOString(), questions: [] };
  const durationSec = readDurationInput(duration) ?? 0;
  return calculateDefaultStart(records, { now, durationSec, beforeAt });
}

/** Converts validated values to stored units. An untouched field returns the exact value of `ride`. */
export function readRideFormValues(
  values: RideFormValues,
  { startAt, unit, ride }: { startAt: string; unit: DistanceUnit; ride?: Ride },
): RideDetails {
  const isDurationUntouched = ride && values.duration === formatDuration(ride.durationSec);
  const title = values.title === ride?.title ? ride.title : values.title.trim();
  return {
    title: title || formatDefaultRideTitle(startAt),
    startAt,
    durationSec: isDurationUntouched ? ride.durationSec : (readDurationInput(values.duration) ?? 0),
    distanceM: readQuantityInput(values.distance, unit, ride?.distanceM ?? null),
    elevationM: readQuantityInput(
      values.elevation,
      ELEVATION_UNITS[unit],
      ride?.elevationM ?? null,
    ),
    terrain: values.terrain === "none" ? null : values.terrain,
    feel: values.feel,
    notes: values.notes.trim(),
  };
}
