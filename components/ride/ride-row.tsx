import type { Ride } from "@detent/domain/records";
import { formatDuration, formatQuantity } from "@detent/domain/units";
import { router } from "expo-router";
import Mountain from "lucide-react-native/icons/mountain";

import { ListRow } from "@/components/ui/list-row";
import { useUser } from "@/hooks/use-records";

import { FeelScore } from "./feel-score";
import { joinRowDetails } from "./join-row-details";

/** A ride in a list. Pressing it opens Ride Detail. */
export function RideRow({ ride, dateText }: { ride: Ride; dateText: string }) {
  const { unitsDistance } = useUser();
  const distanceText = ride.distanceM ? formatQuantity(ride.distanceM, unitsDistance) : null;
  return (
    <ListRow
      icon={Mountain}
      title={ride.title}
      subtitle={joinRowDetails([dateText, formatDuration(ride.durationSec), distanceText])}
      trailing={ride.feel === null ? null : <FeelScore feel={ride.feel} />}
      onPress={() => router.push(`/rides/${ride.id}`)}
    />
  );
}
