import { formatAdjustmentSummary } from "@detent/domain/adjusters";
import {
  joinDetails,
  type BikeRecords,
  type Setup,
  type TuneSession,
} from "@detent/domain/records";
import { findOpenTrial, type BlockedChange } from "@detent/domain/setup";
import { formatSetupTitle } from "@detent/domain/setup-history";
import {
  calculateTuneStatus,
  TUNE_END_LABELS,
  type TuneHistoryEntry,
  type TuneStatus,
} from "@detent/domain/tune";
import { formatDate, formatRelativeDate } from "@detent/domain/units";
import { router } from "expo-router";
import { useState } from "react";

import { OutcomeBadge, SetupStatusBadge } from "@/components/suspension/status-badges";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { useUser } from "@/hooks/use-records";

import { openTuneChat } from "../navigation";
import { UnblockSheet } from "./unblock-sheet";

const STATUS_BADGES: Record<TuneStatus, BadgeProps> = {
  asking: { label: "Unfinished", tone: "accent" },
  failed: { label: "Failed", tone: "danger" },
  proposed: { label: "Ready", tone: "accent" },
  applied: { label: "Applied" },
  dismissed: { label: "Dismissed" },
  outdated: { label: "Not applied" },
  service: { label: "Service", tone: "warning" },
  none: { label: "No change" },
};

interface RowProps {
  records: BikeRecords;
  now: Date;
}

function TrialBadge({ records, setup }: { records: BikeRecords; setup: Setup }) {
  if (setup.outcome) return <OutcomeBadge outcome={setup.outcome} />;
  if (findOpenTrial(records) === setup) return <SetupStatusBadge status="trial" isCurrent />;
  return <Badge label="Not rated" />;
}

function TrialRow({ records, now, setup }: RowProps & { setup: Setup }) {
  const { unitsPressure } = useUser();
  const session = records.tuneSessions.find(({ id }) => id === setup.tuneSessionId);
  return (
    <ListRow
      title={formatSetupTitle(records, setup, unitsPressure)}
      subtitle={joinDetails([formatRelativeDate(setup.createdAt, now), session?.symptom])}
      trailing={<TrialBadge records={records} setup={setup} />}
      onPress={() =>
        session ? openTuneChat(session) : router.push(`/bikes/${setup.bikeId}/setups/${setup.id}`)
      }
    />
  );
}

function BlockedChangeRow({
  records,
  now,
  blockedChange,
}: RowProps & { blockedChange: BlockedChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = formatAdjustmentSummary(blockedChange, useUser().unitsPressure);
  return (
    <>
      <ListRow
        title={summary}
        subtitle={`Rode worse on ${formatDate(blockedChange.ratedAt, now)}`}
        trailing={
          <Button
            label="Allow"
            accessibilityLabel={`Allow ${summary}`}
            variant="secondary"
            size="compact"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <UnblockSheet
          records={records}
          blockedChange={blockedChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SessionRow({ records, now, session }: RowProps & { session: TuneSession }) {
  const details = [formatRelativeDate(session.createdAt, now), TUNE_END_LABELS[session.end]];
  return (
    <ListRow
      title={session.symptom}
      subtitle={joinDetails(details)}
      trailing={<Badge {...STATUS_BADGES[calculateTuneStatus(records, session)]} />}
      onPress={() => openTuneChat(session)}
    />
  );
}

export function HistoryRow({ entry, ...rowProps }: RowProps & { entry: TuneHistoryEntry }) {
  switch (entry.kind) {
    case "trial":
      return <TrialRow {...rowProps} setup={entry.setup} />;
    case "blockedChange":
      return <BlockedChangeRow {...rowProps} blockedChange={entry.blockedChange} />;
    case "session":
      return <SessionRow {...rowProps} session={entry.session} />;
  }
}
