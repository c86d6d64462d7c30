import { shouldRequestPermission } from "@detent/domain/reminders";
import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { refreshReminders } from "@/data/reminders/refresh-reminders";

import { useAdapters } from "./use-app";
import {
  useReminderStatus,
  useRequestNotificationPermission,
  type ReminderStatus,
} from "./use-reminder-status";
import { useSession } from "./use-session";
import { useToast } from "./use-toast";

/** Refreshes on mount, after each save or sync, on return to the foreground and when `status` changes. */
function useReminderRefresh(status: ReminderStatus | undefined): void {
  const session = useSession();
  const adapters = useAdapters();
  const { showToast } = useToast();

  useEffect(() => {
    const startRefresh = () =>
      void refreshReminders(session, adapters).catch(() =>
        showToast({ text: "Couldn’t update your service reminders", tone: "danger" }),
      );
    startRefresh();
    const unsubscribeFromRecords = session.store.records.subscribe(startRefresh);
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") startRefresh();
    });
    return () => {
      unsubscribeFromRecords();
      appStateSubscription.remove();
    };
  }, [session, adapters, showToast, status]);
}

function usePermissionPrompt(status: ReminderStatus | undefined): void {
  const { records, outbox } = useSession().store;
  const { mutate: requestPermission } = useRequestNotificationPermission();

  useEffect(() => {
    if (status !== "undetermined") return;
    let checkedMutation = outbox.pendingMutations.at(-1);
    return records.subscribe(() => {
      const mutation = outbox.pendingMutations.at(-1);
      if (!mutation || mutation === checkedMutation) return;
      checkedMutation = mutation;
      if (shouldRequestPermission(mutation.patches, records.getValue().bikes)) requestPermission();
    });
  }, [status, records, outbox, requestPermission]);
}

/** Keeps this device's reminders current and opens the one that is tapped. Mount it once for a session. */
export function useReminders(): void {
  const { notifications } = useAdapters();
  const status = useReminderStatus();
  useReminderRefresh(status);
  usePermissionPrompt(status);
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
}
