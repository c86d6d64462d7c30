import type { Bike } from "@detent/domain/records";
import Archive from "lucide-react-native/icons/archive";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useRestoreBike } from "@/hooks/use-restore-bike";

export function ArchivedNotice({ bike }: { bike: Bike }) {
  const restoreBike = useRestoreBike(bike);
  return (
    <Notice
      icon={Archive}
      title="This bike is archived"
      text="It keeps its history, and gets no reminders or imported rides."
    >
      <Button label="Restore to garage" size="compact" onPress={restoreBike} />
    </Notice>
  );
}
