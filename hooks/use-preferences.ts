import { useQuery, useQueryClient } from "@tanstack/react-query";

import {
  DEFAULT_PREFERENCES,
  readPreferences,
  updatePreferences,
  type Preferences,
} from "@/data/preferences";

import { useAction } from "./use-action";
import { useAdapters } from "./use-app";

const PREFERENCES_QUERY_KEY = ["preferences"];

export function usePreferences(): Preferences {
  const { storage } = useAdapters();
  const { data } = useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => readPreferences(storage),
    staleTime: Infinity,
  });
  return data ?? DEFAULT_PREFERENCES;
}

export function useUpdatePreferences() {
  const { storage } = useAdapters();
  const queryClient = useQueryClient();
  return useAction(async (changes: Partial<Preferences>) => {
    queryClient.setQueryData(PREFERENCES_QUERY_KEY, await updatePreferences(storage, changes));
  });
}
