import type { BikeRecords, Ride, ServiceItem } from "@detent/domain/records";
import {
  listServiceProgress,
  SECONDS_PER_HOUR,
  type ServiceProgress,
  type VisitInput,
} from "@detent/domain/service";

import { buildRide } from "./records";
import { buildBikeWithBaseline } from "./suspension";

const MAX_RIDE_HOURS = 5;

/** Builds rides of at most 5 h that add up to `totalHours`. */
export function buildRidesTotaling(totalHours: number, overrides: Partial<Ride> = {}): Ride[] {
  return Array.from({ length: Math.ceil(totalHours / MAX_RIDE_HOURS) }, (_, index) => {
    const hours = Math.min(MAX_RIDE_HOURS, totalHours - index * MAX_RIDE_HOURS);
    return buildRide({ durationSec: Math.round(hours * SECONDS_PER_HOUR), ...overrides });
  });
}

/** A bike with a baseline, `serviceItems` and `riddenHours` of rides on 1 June 2026. */
export function buildTrackedBike(
  serviceItems: ServiceItem[],
  riddenHours = 0,
  overrides: Partial<BikeRecords> = {},
): BikeRecords {
  return buildBikeWithBaseline({
    serviceItems,
    rides: buildRidesTotaling(riddenHours),
    ...overrides,
  });
}

export function buildVisitInput(
  serviceItems: readonly ServiceItem[],
  date: Date,
  overrides: Partial<VisitInput> = {},
): VisitInput {
  return {
    serviceItemIds: serviceItems.map(({ id }) => id),
    hasOtherWork: false,
    date,
    work: "",
    by: "self",
    shopName: "",
    cost: null,
    currency: "EUR",
    ...overrides,
  };
}

/** Returns the progress of the bike's most urgent service item. */
export function getFirstProgress(records: BikeRecords, now: Date): ServiceProgress {
  const [progress] = listServiceProgress(records, now);
  if (!progress) throw new Error("records must have a service item on an installed component");
  return progress;
}
