import { router } from "expo-router";

/**
 * Closes the screens above the tabs and shows Bike Detail. `childPath`, such as "baseline", opens
 * that screen of the bike on top, so that going back from it returns to Bike Detail.
 */
export function returnToBike(bikeId: string, childPath?: string): void {
  router.dismissTo(`/bikes/${bikeId}`, { withAnchor: true });
  if (childPath !== undefined) router.push(`/bikes/${bikeId}/${childPath}`);
}
