import {
  joinDetails,
  type BikeRecords,
  type Ride,
  type SetupActivation,
} from "@detent/domain/records";
import { summarizeSetupChange, type TimelineEntry } from "@detent/domain/timeline";
import { formatDuration, formatQuantity, formatRelativeDate } from "@detent/domain/units";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { router } from "expo-router";
import Mountain from "lucide-react-native/icons/mountain";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Undo2 from "lucide-react-native/icons/undo-2";

import { SetupStatusBadge } from "@/components/suspension/status-badges";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

const ACTIVATION_ICONS = { apply: SlidersHorizontal, revert: Undo2, restore: History };

/** Returns "Today", "Yesterday" or "Thu 10 Jun". The month's heading has the year. */
function formatEntryDate(timestamp: string, now: Date): string {
  return differenceInCalendarDays(now, timestamp) <= 1
    ? formatRelativeDate(timestamp, now)
    : format(timestamp, "EEE d MMM");
}

function FeelScore({ feel }: { feel: number }) {
  return (
    <Text variant="strong" aria-label={`Felt ${feel} out of 5`}>
      {feel}
      <Text variant="caption">/5</Text>
    </Text>
  );
}

function RideEntry({ ride, dateText }: { ride: Ride; dateText: string }) {
  const { unitsDistance } = useUser();
  const distanceText = ride.distanceM ? formatQuantity(ride.distanceM, unitsDistance) : null;
  return (
    <ListRow
      icon={Mountain}
      title={ride.title || "Ride"}
      subtitle={joinDetails([dateText, formatDuration(ride.durationSec), distanceText])}
      trailing={ride.feel === null ? null : <FeelScore feel={ride.feel} />}
      onPress={() => router.push(`/rides/${ride.id}`)}
    />
  );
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

interface TimelineEntryRowProps {
  records: BikeRecords;
  entry: TimelineEntry;
  now: Date;
}

export function TimelineEntryRow({ records, entry, now }: TimelineEntryRowProps) {
  const dateText = formatEntryDate(entry.timestamp, now);
  switch (entry.kind) {
    case "ride":
      return <RideEntry ride={entry.ride} dateText={dateText} />;
    case "setup":
      return <SetupEntry records={records} activation={entry.activation} dateText={dateText} />;
  }
}
