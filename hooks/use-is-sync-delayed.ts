import { useEffect, useState } from "react";

import { useObservable } from "./use-observable";
import { useSession } from "./use-session";

/** Longer than a sync takes on a working connection. */
const SYNC_DELAY_THRESHOLD_MS = 4000;

/** True once one mutation has been at the head of the outbox for SYNC_DELAY_THRESHOLD_MS. */
export function useIsSyncDelayed(): boolean {
  const oldestMutationId = useObservable(useSession().store.outbox.state).pendingMutations[0]?.id;
  const [delayedMutationId, setDelayedMutationId] = useState<string | null>(null);

  useEffect(() => {
    if (oldestMutationId === undefined) return;
    const timeoutId = setTimeout(
      () => setDelayedMutationId(oldestMutationId),
      SYNC_DELAY_THRESHOLD_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [oldestMutationId]);

  return delayedMutationId === oldestMutationId;
}
