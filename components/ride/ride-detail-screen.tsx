import { findSetupAt } from "@detent/domain/setup";
import { planRestore } from "@detent/domain/setup-history";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";

import { RestoreButton } from "@/components/setup/restore-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { Screen } from "@/components/ui/screen";
import { useRouteRide } from "@/hooks/use-route-ride";

import { DeleteRideRow } from "./delete-ride-row";
import { MoveRideRow } from "./move-ride-row";
import { RideRatingCard } from "./ride-rating-card";
import { RideSetupSection } from "./ride-setup-section";
import { RideSummaryCard } from "./ride-summary-card";

export function RideDetailScreen() {
  const rideRecords = useRouteRide();
  if (!rideRecords) return <MissingRecordScreen recordName="ride" />;

  const { ride, records } = rideRecords;
  const setup = findSetupAt(records, ride.startAt);
  const canRestore = setup !== undefined && planRestore(records, setup).canRestore;
  return (
    <Screen
      header={
        <StackHeader title={ride.title} subtitle={records.bike.name}>
          <Button
            label="Edit ride"
            icon={Pencil}
            variant="secondary"
            size="icon"
            onPress={() => router.push(`/rides/${ride.id}/edit`)}
          />
        </StackHeader>
      }
      footer={canRestore && <RestoreButton records={records} setup={setup} />}
    >
      <RideSummaryCard ride={ride} />
      <RideRatingCard ride={ride} records={records} />
      <RideSetupSection ride={ride} records={records} />
      <Card className="mt-2">
        <MoveRideRow ride={ride} />
        <DeleteRideRow ride={ride} />
      </Card>
    </Screen>
  );
}
