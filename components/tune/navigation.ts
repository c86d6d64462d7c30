import type { TuneSession } from "@detent/domain/records";
import { router } from "expo-router";

export function openTuneChat({ bikeId, id }: Pick<TuneSession, "bikeId" | "id">): void {
  router.push(`/bikes/${bikeId}/tunes/${id}`);
}
