import { ApiError, serverConfigEndpoint } from "@detent/domain/api";
import { useQuery } from "@tanstack/react-query";

import { loadPlanProducts } from "@/data/billing/plans";
import { useApp } from "@/hooks/use-app";

/** Loads the store's prices. It fails when the server could not validate a purchase from this store. */
export function usePlanProducts(isEnabled: boolean) {
  const { adapters, publicApi } = useApp();
  const { storeName } = adapters.storeBilling;
  return useQuery({
    queryKey: ["planProducts"],
    queryFn: async () => {
      const { billingStores } = await publicApi.callEndpoint(serverConfigEndpoint, {});
      if (!billingStores.includes(storeName)) {
        throw new ApiError("provider_not_configured", `store ${storeName} is not configured`);
      }
      return loadPlanProducts(adapters.storeBilling);
    },
    enabled: isEnabled,
  });
}
