import { buildTuneHistory, TUNE_HISTORY_SECTIONS } from "@detent/domain/tune";
import { FlashList } from "@shopify/flash-list";
import { useLocalSearchParams } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { ScreenFrame } from "@/components/ui/screen";
import { useNow } from "@/hooks/use-now";
import { useRouteBike } from "@/hooks/use-route-bike";

import { SECTION_TITLES } from "./history-card";
import { HistoryRow } from "./history-row";

export function TuneHistoryScreen() {
  const parameters = useLocalSearchParams<{ section?: string }>();
  const records = useRouteBike();
  const history = useMemo(() => records && buildTuneHistory(records), [records]);
  const insets = useSafeAreaInsets();
  const now = useNow();
  if (!records || !history) return <MissingRecordScreen recordName="bike" />;

  const section = TUNE_HISTORY_SECTIONS.find((name) => name === parameters.section) ?? "trials";
  return (
    <ScreenFrame
      header={<StackHeader title={SECTION_TITLES[section]} subtitle={records.bike.name} />}
    >
      <FlashList
        data={history[section]}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <Card className="mb-2 py-3">
            <HistoryRow records={records} entry={item} now={now} />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState icon={History} title="Nothing here" text="Go back to start a tune." />
        }
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 12 }}
      />
    </ScreenFrame>
  );
}
