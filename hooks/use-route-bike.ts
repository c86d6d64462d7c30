import type { BikeRecords } from "@detent/domain/records";
import { useLocalSearchParams } from "expo-router";

import { useBikeRecords } from "./use-records";

/** Returns the records of the route's `bikeId` parameter, or undefined for a deleted bike. */
export function useRouteBike(): BikeRecords | undefined {
  const { bikeId } = useLocalSearchParams<{ bikeId?: string }>();
  return useBikeRecords(bikeId);
}
