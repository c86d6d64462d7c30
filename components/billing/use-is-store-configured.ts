import { useAdapters } from "@/hooks/use-app";
import { useServerConfig } from "@/hooks/use-server-config";

/** True when the server can validate a purchase from this device's store, and undefined until it has answered. */
export function useIsStoreConfigured(): boolean | undefined {
  const { storeName } = useAdapters().storeBilling;
  return useServerConfig().data?.billingStores.includes(storeName);
}
