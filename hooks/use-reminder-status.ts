import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { NotificationPermission } from "@/platform/notifications";

import { useAction } from "./use-action";
import { useAdapters } from "./use-app";
import { usePreferences, useUpdatePreferences } from "./use-preferences";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

/** "disabled" is the app's own switch. Reminders are sent only while the status is "granted". */
export type ReminderStatus = NotificationPermission | "disabled";

/** Undefined until the permission has been read. It is read again on each return to the foreground. */
export function useReminderStatus(): ReminderStatus | undefined {
  const { notifications } = useAdapters();
  const { areRemindersEnabled } = usePreferences();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifications.getPermission,
  });
  return areRemindersEnabled ? permission : "disabled";
}

/** Shows the system prompt, unless the user has already answered it. */
export function useRequestNotificationPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  return useAction(async () => {
    await notifications.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  });
}

/** Enabling reminders also requests the permission that they need. */
export function useSetRemindersEnabled(): (areRemindersEnabled: boolean) => void {
  const updatePreferences = useUpdatePreferences();
  const requestPermission = useRequestNotificationPermission();
  return (areRemindersEnabled) => {
    updatePreferences.mutate({ areRemindersEnabled });
    if (areRemindersEnabled) requestPermission.mutate();
  };
}
