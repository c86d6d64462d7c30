import { serverConfigEndpoint } from "@detent/domain/api";
import { useQuery } from "@tanstack/react-query";

import { useApp } from "./use-app";

const STALE_TIME_MS = 10 * 60_000;

export function useServerConfig() {
  const { publicApi } = useApp();
  return useQuery({
    queryKey: ["serverConfig"],
    queryFn: () => publicApi.callEndpoint(serverConfigEndpoint, {}),
    staleTime: STALE_TIME_MS,
    networkMode: "online",
    retry: true,
  });
}
