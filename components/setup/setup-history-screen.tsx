import type { BikeRecords } from "@detent/domain/records";
import {
  listSetupSummaries,
  selectSetupSummaries,
  type SetupListView,
} from "@detent/domain/setup-history";
import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState } from "react";

import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card-list";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { buildOptions } from "@/components/ui/options";
import { Screen, ScreenFrame } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useNow } from "@/hooks/use-now";
import { useRouteBike } from "@/hooks/use-route-bike";

import { FeelChartCard } from "./feel-chart-card";
import { SetupRow } from "./setup-row";

const VIEW_OPTIONS = buildOptions<SetupListView>({
  recent: "Recent",
  bestFeel: "Best feel",
  named: "Named",
});

function SetupList({ records }: { records: BikeRecords }) {
  const now = useNow();
  const [view, setView] = useState<SetupListView>("recent");
  const summaries = useMemo(() => listSetupSummaries(records), [records]);
  return (
    <CardList
      items={selectSetupSummaries(summaries, view)}
      getKey={({ setup }) => setup.id}
      renderRow={(summary) => <SetupRow records={records} summary={summary} now={now} />}
      emptyText={
        view === "named"
          ? "Open a setup and give it a name, like “Bike park”, to find it here."
          : "Rate how the bike felt on a ride, and your best setups show here."
      }
    >
      <FeelChartCard records={records} />
      <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
    </CardList>
  );
}

export function SetupHistoryScreen() {
  const records = useRouteBike();
  if (!records) return <MissingRecordScreen recordName="bike" />;

  const header = <StackHeader title="Setup history" subtitle={records.bike.name} />;
  if (records.setups.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={SlidersHorizontal}
          title="No setups yet"
          text="Every setup you ride is kept here, so you can get back to a good one."
        >
          <Button
            label="Get a baseline"
            onPress={() => router.push(`/bikes/${records.bike.id}/baseline`)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <SetupList records={records} />
    </ScreenFrame>
  );
}
