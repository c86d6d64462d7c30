import { joinDetails } from "@detent/domain/records";
import {
  countServiceStatuses,
  listComponentProgress,
  type ComponentProgress,
} from "@detent/domain/service";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Wrench from "lucide-react-native/icons/wrench";
import { useState } from "react";
import { View } from "react-native";

import { FirstSyncGuard } from "@/components/sync/first-sync-guard";
import { SyncStatus } from "@/components/sync/sync-status";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { Screen, ScreenFrame } from "@/components/ui/screen";
import { SyncRefreshControl } from "@/components/ui/sync-refresh-control";
import { useNow } from "@/hooks/use-now";
import { useAccountRecords } from "@/hooks/use-records";

import { BikeFilter } from "./bike-filter";
import { BikeServiceFooter } from "./bike-service-footer";
import { ComponentServiceCard } from "./component-service-card";
import { RemindersOffNotice } from "./reminders-off-notice";

/** Returns "1 overdue · 1 due soon". */
function formatDueSummary(componentProgressList: readonly ComponentProgress[]): string {
  const progressList = componentProgressList.flatMap((entry) => entry.progressList);
  if (progressList.length === 0) return "Nothing tracked yet";
  const { overdue, dueSoon } = countServiceStatuses(progressList);
  const summary = joinDetails([
    overdue > 0 ? `${overdue} overdue` : null,
    dueSoon > 0 ? `${dueSoon} due soon` : null,
  ]);
  return summary || "All up to date";
}

export function ServiceScreen() {
  const bikes = useAccountRecords().bikes.filter(({ bike }) => !bike.archived);
  const now = useNow();
  const [selectedBikeId, setSelectedBikeId] = useState<string | null>(null);
  const selectedRecords = bikes.find(
    ({ bike }) => bike.id === selectedBikeId || bikes.length === 1,
  );
  const componentProgressList = listComponentProgress(
    selectedRecords ? [selectedRecords] : bikes,
    now,
  );
  const header = (
    <TabHeader overline={formatDueSummary(componentProgressList)} title="Service due">
      <SyncStatus />
    </TabHeader>
  );

  if (bikes.length === 0) {
    return (
      <Screen header={header} refreshControl={<SyncRefreshControl />}>
        <FirstSyncGuard>
          <EmptyState
            icon={Wrench}
            title="No parts to look after yet"
            text="Add a bike, and Detent counts the hours on its fork, shock, dropper, brakes and drivetrain."
          >
            <Button label="Add a bike" icon={Plus} onPress={() => router.push("/add-bike")} />
          </EmptyState>
        </FirstSyncGuard>
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      {bikes.length > 1 && (
        <BikeFilter
          bikes={bikes.map(({ bike }) => bike)}
          selectedBikeId={selectedRecords?.bike.id ?? null}
          onChange={setSelectedBikeId}
        />
      )}
      <FlashList
        // A new filter starts at the top of its list.
        key={selectedRecords?.bike.id}
        data={componentProgressList}
        keyExtractor={({ component }) => component.id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ComponentServiceCard
              componentProgress={item}
              now={now}
              isBikeNameShown={!selectedRecords}
            />
          </View>
        )}
        ListHeaderComponent={<RemindersOffNotice className="pb-3" />}
        ListFooterComponent={
          selectedRecords && <BikeServiceFooter records={selectedRecords} now={now} />
        }
        refreshControl={<SyncRefreshControl />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 20 }}
      />
    </ScreenFrame>
  );
}
