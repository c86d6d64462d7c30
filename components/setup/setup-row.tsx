import type { BikeRecords } from "@detent/domain/records";
import {
  formatSetupChanges,
  formatSetupTitle,
  type SetupSummary,
} from "@detent/domain/setup-history";
import { formatCount, formatRelativeDate } from "@detent/domain/units";
import { router } from "expo-router";
import { View } from "react-native";

import { FeelScore } from "@/components/ride/feel-score";
import { joinRowDetails } from "@/components/ride/join-row-details";
import { SetupStatusBadge } from "@/components/suspension/status-badges";
import { ListRow } from "@/components/ui/list-row";
import { useUser } from "@/hooks/use-records";

interface SetupRowProps {
  records: BikeRecords;
  summary: SetupSummary;
  now: Date;
}

export function SetupRow({ records, summary, now }: SetupRowProps) {
  const { unitsPressure } = useUser();
  const { setup, status, isCurrent, lastActivatedAt, rides, averageFeel } = summary;
  const title = formatSetupTitle(records, setup, unitsPressure);
  const changesText = formatSetupChanges(records, setup, unitsPressure);
  const usageText = joinRowDetails([
    formatRelativeDate(lastActivatedAt, now),
    rides.length === 0 ? "No rides" : formatCount(rides.length, "ride"),
  ]);
  return (
    <ListRow
      title={title}
      subtitle={changesText && changesText !== title ? `${changesText}\n${usageText}` : usageText}
      trailing={
        <View className="items-end gap-0.5">
          {averageFeel !== null && <FeelScore feel={averageFeel} />}
          <SetupStatusBadge status={status} isCurrent={isCurrent} />
        </View>
      }
      onPress={() => router.push(`/bikes/${setup.bikeId}/setups/${setup.id}`)}
    />
  );
}
