import { COMPONENT_KIND_LABELS } from "@detent/domain/records";
import {
  classifySag,
  type SagCorrection,
  type SagReading,
  type SagVerdict,
} from "@detent/domain/sag";
import { formatNumber } from "@detent/domain/units";
import type { ReactNode } from "react";

import { AdjustmentPanel } from "@/components/suspension/adjustment-panel";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import { Card, CardHeader } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";

import { SagGauge } from "./sag-gauge";

const VERDICT_BADGES: Record<SagVerdict, BadgeProps> = {
  tooLittle: { label: "Too little sag", tone: "warning" },
  onTarget: { label: "On target", tone: "success" },
  tooMuch: { label: "Too much sag", tone: "warning" },
};

function describeCorrection(correction: SagCorrection): string {
  switch (correction.kind) {
    case "onTarget":
      return "The spring is right. Leave it as it is.";
    case "missingValue":
      return "Enter its pressure or spring in Edit setup to get a correction.";
    case "atLimit":
      return correction.adjuster.isEstimate
        ? "The spring is at its estimated limit. Check the maker’s limit, and correct it in Edit setup."
        : "The spring is at its limit. Ask a suspension shop about another one.";
    case "change":
      if (correction.isPartial) return "This goes part of the way. Measure again afterwards.";
      return correction.adjustment.adjuster.unit === "psi"
        ? "Bounce it a few times to settle the air, then measure again."
        : "Measure again once the new spring is fitted.";
  }
}

export function ReadingCard({ reading, children }: { reading: SagReading; children?: ReactNode }) {
  const { component, sagMm, sagPercent, targetPercent, correction } = reading;
  return (
    <Card>
      <CardHeader title={COMPONENT_KIND_LABELS[component.kind]}>
        <Badge {...VERDICT_BADGES[classifySag(sagPercent, targetPercent)]} />
      </CardHeader>
      <Metric variant="hero" value={`${sagPercent}%`} unit={`sag · ${formatNumber(sagMm, 1)} mm`} />
      <SagGauge {...reading} />
      {correction.kind === "change" && (
        <AdjustmentPanel adjustment={correction.adjustment} isAtLimit={correction.isAtLimit} />
      )}
      <Text variant="caption">{describeCorrection(correction)}</Text>
      {children}
    </Card>
  );
}
