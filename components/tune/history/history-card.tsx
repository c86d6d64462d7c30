import type { BikeRecords } from "@detent/domain/records";
import type { TuneHistoryEntry, TuneHistorySection } from "@detent/domain/tune";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { useNow } from "@/hooks/use-now";

import { HistoryRow } from "./history-row";

const PREVIEW_ROW_COUNT = 3;

export const SECTION_TITLES: Record<TuneHistorySection, string> = {
  trials: "Already tried",
  blockedChanges: "Left out of advice",
  sessions: "Past chats",
};

interface HistoryCardProps {
  records: BikeRecords;
  section: TuneHistorySection;
  entries: readonly TuneHistoryEntry[];
}

/** The newest entries of one section. The rest are in the history screen's virtualised list. */
export function HistoryCard({ records, section, entries }: HistoryCardProps) {
  const now = useNow();
  if (entries.length === 0) return null;
  return (
    <Card>
      <CardHeader title={SECTION_TITLES[section]} />
      {entries.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
        <HistoryRow key={entry.key} records={records} entry={entry} now={now} />
      ))}
      {entries.length > PREVIEW_ROW_COUNT && (
        <Button
          label={`See all ${entries.length}`}
          accessibilityLabel={`See all ${entries.length}, ${SECTION_TITLES[section]}`}
          variant="secondary"
          size="compact"
          onPress={() => router.push(`/bikes/${records.bike.id}/tunes?section=${section}`)}
        />
      )}
    </Card>
  );
}
