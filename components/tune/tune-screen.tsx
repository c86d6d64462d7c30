import { findDefaultBike, type BikeRecords, type TuneEnd } from "@detent/domain/records";
import {
  buildTuneHistory,
  hasCurrentSettings,
  listTuneEnds,
  TUNE_END_LABELS,
  TUNE_HISTORY_SECTIONS,
} from "@detent/domain/tune";
import { router, useLocalSearchParams } from "expo-router";
import BikeIcon from "lucide-react-native/icons/bike";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { FirstSyncGuard } from "@/components/sync/first-sync-guard";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SyncRefreshControl } from "@/components/ui/sync-refresh-control";
import { useAccountRecords } from "@/hooks/use-records";

import { BikeSwitcher } from "./bike-switcher";
import { HistoryCard } from "./history/history-card";
import { ResumeCard } from "./resume-card";
import { SetupRequired } from "./setup-required";
import { SymptomForm } from "./symptom-form";
import { TuneQuotaBadge } from "./tune-quota";

const TITLE = "How did it feel?";

function BikeTunes({ records }: { records: BikeRecords }) {
  const [selectedEnd, setSelectedEnd] = useState<TuneEnd>("fork");
  const history = useMemo(() => buildTuneHistory(records), [records]);
  const ends = listTuneEnds(records.components);
  const end = ends.includes(selectedEnd) ? selectedEnd : ends[0];
  if (!end || !hasCurrentSettings(records, "both"))
    return <SetupRequired records={records} end="both" />;

  return (
    <>
      {history.resumableSession && <ResumeCard session={history.resumableSession} />}
      {ends.length > 1 && (
        <SegmentedControl
          label="Which end"
          options={ends.map((value) => ({ value, label: TUNE_END_LABELS[value] }))}
          value={end}
          onChange={setSelectedEnd}
        />
      )}
      <SymptomForm records={records} end={end} />
      {TUNE_HISTORY_SECTIONS.map((section) => (
        <HistoryCard key={section} records={records} section={section} entries={history[section]} />
      ))}
    </>
  );
}

function NoBikeScreen() {
  return (
    <Screen header={<TabHeader title={TITLE} overline="Tune" />}>
      <FirstSyncGuard>
        <EmptyState
          icon={BikeIcon}
          title="Add a bike to tune"
          text="Advice is for your own fork and shock, so Detent needs to know which you have."
        >
          <Button label="Add a bike" onPress={() => router.push("/add-bike")} />
        </EmptyState>
      </FirstSyncGuard>
    </Screen>
  );
}

/** Tunes the bike of the `bikeId` parameter, or otherwise the default bike. */
export function TuneScreen() {
  const { bikeId } = useLocalSearchParams<{ bikeId?: string }>();
  const account = useAccountRecords();
  const bikes = account.bikes.map(({ bike }) => bike).filter(({ archived }) => !archived);
  const selectedBike =
    bikes.find(({ id }) => id === bikeId) ?? findDefaultBike(account.user, bikes);
  const records = account.bikes.find(({ bike }) => bike === selectedBike);
  if (!records) return <NoBikeScreen />;

  const overline = (
    <View className="flex-row items-center justify-between gap-3">
      <BikeSwitcher
        bikes={bikes}
        selectedBike={records.bike}
        onSelect={(id) => router.setParams({ bikeId: id })}
      />
      <TuneQuotaBadge />
    </View>
  );
  return (
    <Screen
      header={<TabHeader title={TITLE} overline={overline} />}
      refreshControl={<SyncRefreshControl />}
    >
      <BikeTunes records={records} />
    </Screen>
  );
}
