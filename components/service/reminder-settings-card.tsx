import { REMINDER_PERCENT } from "@detent/domain/service";
import Bell from "lucide-react-native/icons/bell";

import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Switch } from "@/components/ui/switch";
import { useReminderStatus, useSetRemindersEnabled } from "@/hooks/use-reminder-status";

import { RemindersOffNotice } from "./reminders-off-notice";

export function ReminderSettingsCard() {
  const isEnabled = useReminderStatus() !== "disabled";
  const setRemindersEnabled = useSetRemindersEnabled();
  return (
    <Card>
      <CardHeader title="Notifications" />
      <ListRow
        icon={Bell}
        title="Service reminders"
        subtitle={`Once, at ${REMINDER_PERCENT}% of each interval`}
        trailing={
          <Switch label="Service reminders" isOn={isEnabled} onChange={setRemindersEnabled} />
        }
      />
      {isEnabled && <RemindersOffNotice />}
    </Card>
  );
}
