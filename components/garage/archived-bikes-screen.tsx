import { formatBikeModel, joinDetails, type BikeRecords } from "@detent/domain/records";
import { formatCount } from "@detent/domain/units";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Bike from "lucide-react-native/icons/bike";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { ListRow } from "@/components/ui/list-row";
import { navigateBack } from "@/components/ui/navigation";
import { Screen } from "@/components/ui/screen";
import { useAccountRecords } from "@/hooks/use-records";
import { useRestoreBike } from "@/hooks/use-restore-bike";

function ArchivedBikeCard({ records: { bike, rides } }: { records: BikeRecords }) {
  const restoreBike = useRestoreBike(bike);
  return (
    <Card>
      <ListRow
        icon={Bike}
        title={bike.name}
        subtitle={joinDetails([formatBikeModel(bike), formatCount(rides.length, "ride")])}
        onPress={() => router.push(`/bikes/${bike.id}`)}
      />
      <Button
        label="Restore"
        accessibilityLabel={`Restore ${bike.name}`}
        icon={ArchiveRestore}
        variant="secondary"
        size="compact"
        onPress={restoreBike}
      />
    </Card>
  );
}

export function ArchivedBikesScreen() {
  const archivedBikes = useAccountRecords().bikes.filter(({ bike }) => bike.archived);
  return (
    <Screen
      header={<StackHeader title="Archived bikes" subtitle="No reminders, no imported rides" />}
    >
      {archivedBikes.map((records) => (
        <ArchivedBikeCard key={records.bike.id} records={records} />
      ))}
      {archivedBikes.length === 0 && (
        <EmptyState
          icon={Archive}
          title="Nothing archived"
          text="Archive a bike from its menu to put it away and keep its history."
        >
          <Button label="Back to garage" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
