import { joinDetails, TERRAIN_LABELS, type Ride } from "@detent/domain/records";
import {
  ELEVATION_UNITS,
  formatMagnitude,
  formatRelativeDate,
  formatTime,
  type DisplayUnit,
} from "@detent/domain/units";
import { View } from "react-native";

import { RideSource } from "@/components/integrations/ride-source";
import { Card, CardHeader, Panel } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useUser } from "@/hooks/use-records";

/** Shows "45 min" or "1:40 h", which leaves room for three metrics on a 320 pt screen. */
function DurationMetric({ durationSec }: { durationSec: number }) {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = String(totalMinutes % 60);
  const metric =
    hours === 0
      ? { value: minutes, unit: "min" }
      : { value: `${hours}:${minutes.padStart(2, "0")}`, unit: "h" };
  return <Metric label="Duration" {...metric} variant="smallNumber" />;
}

interface LengthMetricProps {
  label: string;
  lengthM: number | null;
  unit: DisplayUnit;
}

function LengthMetric({ label, lengthM, unit }: LengthMetricProps) {
  if (lengthM === null) return null;
  return (
    <Metric
      label={label}
      value={formatMagnitude(lengthM, unit)}
      unit={unit}
      variant="smallNumber"
    />
  );
}

export function RideSummaryCard({ ride }: { ride: Ride }) {
  const { unitsDistance } = useUser();
  const now = useNow();
  return (
    <Card>
      <CardHeader
        title={formatRelativeDate(ride.startAt, now)}
        detail={joinDetails([
          formatTime(ride.startAt),
          ride.terrain && TERRAIN_LABELS[ride.terrain],
        ])}
      />
      <View className="flex-row flex-wrap gap-x-7 gap-y-2">
        <DurationMetric durationSec={ride.durationSec} />
        <LengthMetric label="Distance" lengthM={ride.distanceM} unit={unitsDistance} />
        <LengthMetric
          label="Elevation"
          lengthM={ride.elevationM}
          unit={ELEVATION_UNITS[unitsDistance]}
        />
      </View>
      {ride.notes ? (
        <Panel>
          <Text selectable>{ride.notes}</Text>
        </Panel>
      ) : null}
      <RideSource ride={ride} />
    </Card>
  );
}
