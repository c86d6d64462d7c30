import { hasRemainingTunes } from "@detent/domain/tune";
import { router } from "expo-router";

import { useAdapters } from "./use-app";
import { useUser } from "./use-records";

export function openTunePaywall(): void {
  router.push("/paywall?reason=tunes");
}

/** Returns a function that opens the Tune tab for a bike, or the Paywall when no tune is left. */
export function useOpenTune(): (bikeId: string) => void {
  const user = useUser();
  const { getNow } = useAdapters();
  return (bikeId) => {
    if (hasRemainingTunes(user, getNow())) router.navigate(`/tune?bikeId=${bikeId}`);
    else openTunePaywall();
  };
}
