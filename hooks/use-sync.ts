import {
  focusManager,
  onlineManager,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { ConnectionError } from "@/data/api-client";
import type { Session } from "@/data/session";

import { useObservable } from "./use-observable";
import { useSession } from "./use-session";

const MAX_RETRY_DELAY_MS = 60_000;

/** React Query runs the sync on mount, pauses it while offline and retries it with backoff. */
function buildSyncQuery(session: Session) {
  return queryOptions({
    queryKey: ["sync", session.store.userId],
    queryFn: () => session.syncRecords().then(() => null),
    // A query restarts on invalidation only once it has data; without any it would wait out its backoff.
    initialData: null,
    networkMode: "online",
    // Both options wait out a running backoff, so useAutomaticSync restarts the query itself.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    retry: true,
    retryDelay: (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  });
}

/** Syncs after each write, on reconnect and on return to the foreground. Mount it once for a session. */
export function useAutomaticSync(): void {
  const session = useSession();
  const { refetch } = useQuery(buildSyncQuery(session));
  const latestMutationId = useObservable(session.store.outbox.state).pendingMutations.at(-1)?.id;

  useEffect(() => {
    if (latestMutationId !== undefined) void refetch();
  }, [latestMutationId, refetch]);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void refetch();
      }),
    [refetch],
  );
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void refetch();
      }),
    [refetch],
  );
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False while the device is offline or the last sync could not reach the server. */
export function useIsConnected(): boolean {
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
  const { failureReason } = useQuery({ ...buildSyncQuery(useSession()), enabled: false });
  return isOnline && !(failureReason instanceof ConnectionError);
}

/** One sync attempt on demand, for pull to refresh and retry buttons. */
export function useManualSync(): { isSyncing: boolean; startSync: () => void } {
  const session = useSession();
  const queryClient = useQueryClient();
  const { isPending, mutate } = useMutation({
    mutationFn: session.syncRecords,
    // Clears the automatic sync's failure state.
    onSuccess: () => void queryClient.invalidateQueries(buildSyncQuery(session)),
  });
  return { isSyncing: isPending, startSync: () => mutate() };
}
