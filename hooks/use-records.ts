import type { AccountRecords, BikeRecords, User } from "@detent/domain/records";
import { useSyncExternalStore } from "react";

import { useObservable } from "./use-observable";
import { useSession } from "./use-session";

export function useAccountRecords(): AccountRecords {
  return useObservable(useSession().store.records);
}

export function useUser(): User {
  const { records } = useSession().store;
  return useSyncExternalStore(records.subscribe, () => records.getValue().user);
}

/** The result keeps its identity until a record of that bike changes. It is undefined for a deleted bike. */
export function useBikeRecords(bikeId: string | undefined): BikeRecords | undefined {
  const { records } = useSession().store;
  return useSyncExternalStore(records.subscribe, () =>
    records.getValue().bikes.find(({ bike }) => bike.id === bikeId),
  );
}
