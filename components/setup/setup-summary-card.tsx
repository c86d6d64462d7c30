import { formatAdjustmentSummary } from "@detent/domain/adjusters";
import { OUTCOME_LABELS, type BikeRecords, type Setup } from "@detent/domain/records";
import { diffSetupFromParent } from "@detent/domain/setup";
import type { SetupSummary } from "@detent/domain/setup-history";
import { formatNumber, formatRelativeDate } from "@detent/domain/units";
import { View } from "react-native";

import { SetupStatusBadge } from "@/components/suspension/status-badges";
import { Card, CardHeader, Panel } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useUser } from "@/hooks/use-records";

import { TrialPrompt } from "./trial-prompt";

function ChangesPanel({ records, setup }: { records: BikeRecords; setup: Setup }) {
  const { unitsPressure } = useUser();
  const adjustments = diffSetupFromParent(records, setup);
  const tuneSession = records.tuneSessions.find(({ id }) => id === setup.tuneSessionId);
  if (adjustments.length === 0) return null;
  return (
    <Panel className="gap-0.5">
      <Text variant="caption" numberOfLines={3}>
        {tuneSession ? `Tuned for “${tuneSession.symptom}”` : "Changed from the setup before"}
      </Text>
      {adjustments.map((adjustment) => (
        <Text key={`${adjustment.component.id}/${adjustment.adjuster.name}`} variant="strong">
          {formatAdjustmentSummary(adjustment, unitsPressure)}
        </Text>
      ))}
    </Panel>
  );
}

interface SetupSummaryCardProps {
  records: BikeRecords;
  summary: SetupSummary;
}

export function SetupSummaryCard({ records, summary }: SetupSummaryCardProps) {
  const now = useNow();
  const { setup, status, isCurrent, rides, averageFeel } = summary;
  return (
    <Card>
      <CardHeader title={formatRelativeDate(setup.createdAt, now)}>
        <SetupStatusBadge status={status} isCurrent={isCurrent} />
      </CardHeader>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Metric label="Rides" value={String(rides.length)} variant="smallNumber" />
        {averageFeel !== null && (
          <Metric
            label="Average feel"
            value={formatNumber(averageFeel, 1)}
            unit="of 5"
            variant="smallNumber"
          />
        )}
        {setup.outcome !== null && (
          <Metric label="Rode" value={OUTCOME_LABELS[setup.outcome]} variant="smallNumber" />
        )}
      </View>
      <ChangesPanel records={records} setup={setup} />
      {isCurrent && <TrialPrompt records={records} />}
    </Card>
  );
}
