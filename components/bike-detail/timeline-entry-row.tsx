import {
  COMPONENT_KIND_LABELS,
  joinDetails,
  type BikeRecords,
  type SetupActivation,
} from "@detent/domain/records";
import { formatDoneBy, formatVisitTasks, type ServiceVisit } from "@detent/domain/service";
import { summarizeSetupChange, type TimelineEntry } from "@detent/domain/timeline";
import { formatRelativeDate } from "@detent/domain/units";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { router } from "expo-router";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Undo2 from "lucide-react-native/icons/undo-2";
import Wrench from "lucide-react-native/icons/wrench";

import { RideRow } from "@/components/ride/ride-row";
import { openLogService } from "@/components/service/navigation";
import { SetupStatusBadge } from "@/components/suspension/status-badges";
import { ListRow } from "@/components/ui/list-row";
import { useUser } from "@/hooks/use-records";

const ACTIVATION_ICONS = { apply: SlidersHorizontal, revert: Undo2, restore: History };

/** Returns "Today", "Yesterday" or "Thu 10 Jun". The month's heading has the year. */
function formatEntryDate(timestamp: string, now: Date): string {
  return differenceInCalendarDays(now, timestamp) <= 1
    ? formatRelativeDate(timestamp, now)
    : format(timestamp, "EEE d MMM");
}

interface SetupEntryProps {
  records: BikeRecords;
  activation: SetupActivation;
  dateText: string;
}

function SetupEntry({ records, activation, dateText }: SetupEntryProps) {
  const summary = summarizeSetupChange(records, activation, useUser().unitsPressure);
  if (!summary) return null;
  const { title, detail, status, isCurrent } = summary;
  return (
    <ListRow
      icon={ACTIVATION_ICONS[activation.reason]}
      iconColor="accent-text"
      title={title}
      subtitle={joinDetails([dateText, detail])}
      trailing={status && <SetupStatusBadge status={status} isCurrent={isCurrent} />}
      onPress={() => router.push(`/bikes/${activation.bikeId}/setups/${activation.setupId}`)}
    />
  );
}

function ServiceEntry({ visit, dateText }: { visit: ServiceVisit; dateText: string }) {
  return (
    <ListRow
      icon={Wrench}
      title={formatVisitTasks(visit)}
      subtitle={joinDetails([
        dateText,
        COMPONENT_KIND_LABELS[visit.component.kind],
        formatDoneBy(visit),
      ])}
      trailing={null}
      onPress={() => openLogService(visit.component, visit.id)}
    />
  );
}

interface TimelineEntryRowProps {
  records: BikeRecords;
  entry: TimelineEntry;
  now: Date;
}

export function TimelineEntryRow({ records, entry, now }: TimelineEntryRowProps) {
  const dateText = formatEntryDate(entry.timestamp, now);
  switch (entry.kind) {
    case "ride":
      return <RideRow ride={entry.ride} dateText={dateText} />;
    case "setup":
      return <SetupEntry records={records} activation={entry.activation} dateText={dateText} />;
    case "service":
      return <ServiceEntry visit={entry.visit} dateText={dateText} />;
  }
}
