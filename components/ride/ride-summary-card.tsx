import { joinDetails, TERRAIN_LABELS, type Ride } from "@detent/domain/records";
import {
  formatDuration,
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

import { ELEVATION_UNITS } from "./ride-form-values";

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
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Metric label="Duration" value={formatDuration(ride.durationSec)} variant="smallNumber" />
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
