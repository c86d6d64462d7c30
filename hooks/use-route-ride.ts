import type { BikeRecords, Ride } from "@detent/domain/records";
import { useLocalSearchParams } from "expo-router";
import { useSyncExternalStore } from "react";

import { useBikeRecords } from "./use-records";
import { useSession } from "./use-session";

export interface RideRecords {
  ride: Ride;
  /** The records of the ride's bike. */
  records: BikeRecords;
}

/** Returns the ride of the route's `rideId` parameter, or undefined when it or its bike is deleted. */
export function useRouteRide(): RideRecords | undefined {
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const { store } = useSession();
  const ride = useSyncExternalStore(store.records.subscribe, () =>
    store.findRecord("ride", rideId),
  );
  const records = useBikeRecords(ride?.bikeId);
  return ride && records && { ride, records };
}
