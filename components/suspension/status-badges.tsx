import { OUTCOME_LABELS, type Outcome } from "@detent/domain/records";
import type { SetupStatus } from "@detent/domain/setup";

import { Badge, type BadgeProps } from "@/components/ui/badge";

const STATUS_BADGES: Record<SetupStatus, BadgeProps> = {
  active: { label: "Active", tone: "success" },
  trial: { label: "On trial", tone: "accent" },
  kept: { label: "Kept", tone: "success" },
  reverted: { label: "Reverted", tone: "danger" },
  superseded: { label: "Replaced", tone: "neutral" },
};

const OUTCOME_TONES: Record<Outcome, BadgeProps["tone"]> = {
  better: "success",
  same: "neutral",
  worse: "danger",
};

export function SetupStatusBadge({
  status,
  isCurrent,
}: {
  status: SetupStatus;
  isCurrent: boolean;
}) {
  return <Badge {...STATUS_BADGES[isCurrent && status === "kept" ? "active" : status]} />;
}

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  return <Badge label={OUTCOME_LABELS[outcome]} tone={OUTCOME_TONES[outcome]} />;
}
