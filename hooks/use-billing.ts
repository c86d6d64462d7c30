import { useMemo } from "react";

import { Billing } from "@/data/billing/billing";

import { useAdapters } from "./use-app";
import { useSession } from "./use-session";

export function useBilling(): Billing {
  const session = useSession();
  const adapters = useAdapters();
  return useMemo(() => new Billing(session, adapters), [session, adapters]);
}
