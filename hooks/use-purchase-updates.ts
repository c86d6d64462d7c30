import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "./use-app";
import { useBilling } from "./use-billing";
import { useSession } from "./use-session";

/**
 * Submits outstanding purchases at launch, on reconnect, on each return to the foreground and when
 * the store reports a change. Mount it once for a session.
 */
export function usePurchaseUpdates(): void {
  const { storeBilling } = useAdapters();
  const billing = useBilling();
  const { refetch } = useQuery({
    queryKey: ["outstandingPurchases", useSession().store.userId],
    queryFn: () => billing.submitOutstandingPurchases().then(() => null),
    // `refetch` restarts a running query only once it has data.
    initialData: null,
    networkMode: "online",
    refetchOnReconnect: true,
    retry: 3,
  });

  useEffect(() => {
    const subscription = storeBilling.addListener("onPurchasesChanged", () => void refetch());
    return () => subscription.remove();
  }, [storeBilling, refetch]);
}
