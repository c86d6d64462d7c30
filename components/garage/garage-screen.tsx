import { summarizeGarage } from "@detent/domain/garage";
import { formatCount } from "@detent/domain/units";
import { format } from "date-fns/format";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Bike from "lucide-react-native/icons/bike";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { ServiceStatCard } from "@/components/service/service-stat-card";
import { FirstSyncGuard } from "@/components/sync/first-sync-guard";
import { SyncStatus } from "@/components/sync/sync-status";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SyncRefreshControl } from "@/components/ui/sync-refresh-control";
import { useNow } from "@/hooks/use-now";
import { useAccountRecords } from "@/hooks/use-records";

import { BikeCard } from "./bike-card";
import { WeeklyHoursCard } from "./weekly-hours-card";

function openAddBike(): void {
  router.push("/add-bike");
}

function EmptyGarage({ hasArchivedBikes }: { hasArchivedBikes: boolean }) {
  return (
    <FirstSyncGuard>
      <EmptyState
        icon={Bike}
        title={hasArchivedBikes ? "All your bikes are archived" : "No bikes yet"}
        text="Tell Detent which fork and shock you ride, and get a setup to start from."
      >
        <Button
          label={hasArchivedBikes ? "Add a bike" : "Add your first bike"}
          icon={Plus}
          onPress={openAddBike}
        />
      </EmptyState>
    </FirstSyncGuard>
  );
}

export function GarageScreen() {
  const now = useNow();
  const { bikes, archivedBikeCount, weeklyDurationsSec } = summarizeGarage(
    useAccountRecords(),
    now,
  );

  return (
    <Screen
      header={
        <TabHeader overline={format(now, "EEEE d MMMM")} title="Your garage">
          <SyncStatus />
          <Button
            label="Add bike"
            icon={Plus}
            variant="secondary"
            size="icon"
            onPress={openAddBike}
          />
        </TabHeader>
      }
      refreshControl={<SyncRefreshControl />}
    >
      {bikes.length === 0 ? (
        <EmptyGarage hasArchivedBikes={archivedBikeCount > 0} />
      ) : (
        <Columns>
          <View className="flex-[7]">
            <WeeklyHoursCard durationsSec={weeklyDurationsSec} />
          </View>
          <View className="flex-[5]">
            <ServiceStatCard />
          </View>
        </Columns>
      )}
      {bikes.map((summary) => (
        <BikeCard key={summary.records.bike.id} {...summary} />
      ))}
      {archivedBikeCount > 0 && (
        <Card className="py-3">
          <ListRow
            icon={Archive}
            title="Archived bikes"
            subtitle={formatCount(archivedBikeCount, "bike")}
            onPress={() => router.push("/archived-bikes")}
          />
        </Card>
      )}
    </Screen>
  );
}
