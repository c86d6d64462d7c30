import { hasActiveSubscription } from "@detent/domain/records";
import { useQuery } from "@tanstack/react-query";

import { importHealthRides } from "@/data/health/import-health-rides";

import { useAdapters } from "./use-app";
import { useUser } from "./use-records";
import { useSession } from "./use-session";

/**
 * Imports from Apple Health at launch, on each return to the foreground, and when a sync brings a
 * renewed subscription. Mount it once for a session.
 */
export function useHealthImport(): void {
  const session = useSession();
  const adapters = useAdapters();
  const user = useUser();
  useQuery({
    queryKey: ["healthImport", user.id],
    queryFn: () => importHealthRides(session, adapters),
    enabled: hasActiveSubscription(user, adapters.getNow()),
  });
}
