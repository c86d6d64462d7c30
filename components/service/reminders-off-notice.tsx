import BellOff from "lucide-react-native/icons/bell-off";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import {
  useReminderStatus,
  useSetRemindersEnabled,
  type ReminderStatus,
} from "@/hooks/use-reminder-status";

const NOTICE_TEXTS: Record<
  Exclude<ReminderStatus, "granted">,
  { text: string; buttonLabel: string }
> = {
  disabled: {
    text: "You won’t be told when a part is nearly due.",
    buttonLabel: "Turn on reminders",
  },
  undetermined: {
    text: "Allow notifications to hear when a part is nearly due.",
    buttonLabel: "Allow notifications",
  },
  denied: {
    text: "Notifications for Detent are switched off in your phone’s settings.",
    buttonLabel: "Open system settings",
  },
};

/** Says why no reminder will arrive, with the action that changes it. It is absent while reminders work. */
export function RemindersOffNotice({ className }: { className?: string }) {
  const status = useReminderStatus();
  const setRemindersEnabled = useSetRemindersEnabled();
  const openSystemSettings = useAction(useAdapters().notifications.openSystemSettings);
  if (status === undefined || status === "granted") return null;

  const { text, buttonLabel } = NOTICE_TEXTS[status];
  return (
    <View className={className}>
      <Notice icon={BellOff} title="Reminders are off" text={text}>
        <Button
          label={buttonLabel}
          variant="secondary"
          size="compact"
          onPress={() =>
            status === "denied" ? openSystemSettings.mutate() : setRemindersEnabled(true)
          }
        />
      </Notice>
    </View>
  );
}
