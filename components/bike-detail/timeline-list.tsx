import { joinDetails, type BikeRecords } from "@detent/domain/records";
import type { TimelineMonth, TimelineRow } from "@detent/domain/timeline";
import { formatCount, formatDuration } from "@detent/domain/units";
import { FlashList } from "@shopify/flash-list";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CardHeader } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { SyncRefreshControl } from "@/components/ui/sync-refresh-control";
import { useNow } from "@/hooks/use-now";

import { TimelineEntryRow } from "./timeline-entry-row";

function MonthHeading({ month }: { month: TimelineMonth }) {
  const totals = [formatCount(month.rideCount, "ride"), formatDuration(month.durationSec)];
  return (
    <View className="rounded-t-2xl border-x border-t border-border bg-surface px-4 pb-1.5 pt-4">
      <CardHeader
        title={format(month.timestamp, "MMMM yyyy")}
        detail={month.rideCount > 0 ? joinDetails(totals) : undefined}
      />
    </View>
  );
}

interface TimelineListProps {
  records: BikeRecords;
  rows: readonly TimelineRow[];
  /** Scrolls with the rows. */
  header: ReactElement;
}

/** Each row draws its own part of its month's card, so that rows are virtualised one by one. */
export function TimelineList({ records, rows, header }: TimelineListProps) {
  const now = useNow();

  function renderRow({ item: row, index }: { item: TimelineRow; index: number }) {
    if (row.kind === "month") return <MonthHeading month={row} />;
    const isLastOfMonth = (rows[index + 1]?.kind ?? "month") === "month";
    return (
      <View
        className={mergeClassNames(
          "border-x border-border bg-surface px-4 py-1.5",
          isLastOfMonth && "mb-3 rounded-b-2xl border-b pb-3.5",
        )}
      >
        <TimelineEntryRow records={records} entry={row} now={now} />
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      // The default would scroll to keep the old first row in place when a ride is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 8 }}
      refreshControl={<SyncRefreshControl />}
    />
  );
}
