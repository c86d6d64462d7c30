import { joinDetails, type BikeRecords } from "@detent/domain/records";
import {
  buildFeelChartPage,
  findBestFeelPoint,
  formatSetupTitle,
  type FeelPoint,
} from "@detent/domain/setup-history";
import { formatDate, formatRelativeDate } from "@detent/domain/units";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo, useState } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { Button } from "@/components/ui/button";
import { Card, Panel } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useUser } from "@/hooks/use-records";

import { FeelPlot, SetupChangeLine } from "./feel-plot";

interface ChartHeaderProps {
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
}

function ChartHeader({ pageIndex, pageCount, onPageChange }: ChartHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text role="heading" variant="heading">
          Feel over time
        </Text>
        <View aria-hidden className="flex-row items-center gap-1.5">
          <Svg width={4} height={15}>
            <SetupChangeLine x="50%" />
          </Svg>
          <Text variant="caption" className="shrink">
            Setup change
          </Text>
        </View>
      </View>
      {pageCount > 1 && (
        <>
          <Button
            label="Earlier rides"
            icon={ChevronLeft}
            variant="secondary"
            size="icon"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onPageChange(pageIndex + 1)}
          />
          <Button
            label="Later rides"
            icon={ChevronRight}
            variant="secondary"
            size="icon"
            isDisabled={pageIndex === 0}
            onPress={() => onPageChange(pageIndex - 1)}
          />
        </>
      )}
    </View>
  );
}

interface SelectedRideProps {
  records: BikeRecords;
  point: FeelPoint;
  now: Date;
}

function SelectedRide({ records, point: { ride, setupId }, now }: SelectedRideProps) {
  const { unitsPressure } = useUser();
  const setup = records.setups.find(({ id }) => id === setupId);
  return (
    <Panel className="py-2">
      <ListRow
        title={ride.title}
        subtitle={joinDetails([
          formatRelativeDate(ride.startAt, now),
          setup && formatSetupTitle(records, setup, unitsPressure),
        ])}
        onPress={() => router.push(`/rides/${ride.id}`)}
      />
    </Panel>
  );
}

/** One page of rated rides, with the best one selected. Renders nothing until a ride has a feel. */
export function FeelChartCard({ records }: { records: BikeRecords }) {
  const now = useNow();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [selectedRideId, setSelectedRideId] = useState<string>();
  const { points, pageIndex, pageCount } = useMemo(
    () => buildFeelChartPage(records, requestedPageIndex),
    [records, requestedPageIndex],
  );
  const selectedPoint =
    points.find(({ ride }) => ride.id === selectedRideId) ?? findBestFeelPoint(points);
  if (!selectedPoint) return null;

  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  return (
    <Card>
      <ChartHeader
        pageIndex={pageIndex}
        pageCount={pageCount}
        onPageChange={setRequestedPageIndex}
      />
      <View>
        <FeelPlot
          points={points}
          selectedRideId={selectedPoint.ride.id}
          now={now}
          onSelect={setSelectedRideId}
        />
        <View aria-hidden className="flex-row flex-wrap justify-between gap-x-3 pl-4">
          {endPoints.map(({ ride }) => (
            <Text key={ride.id} variant="caption">
              {formatDate(ride.startAt, now)}
            </Text>
          ))}
        </View>
      </View>
      <SelectedRide records={records} point={selectedPoint} now={now} />
    </Card>
  );
}
