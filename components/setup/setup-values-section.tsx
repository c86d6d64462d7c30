import type { BikeRecords } from "@detent/domain/records";
import { listSetupComponents, planRestore, type SetupSummary } from "@detent/domain/setup-history";
import { useState } from "react";

import { Card, CardHeader } from "@/components/ui/card";
import { buildOptions } from "@/components/ui/options";
import { SegmentedControl } from "@/components/ui/segmented-control";

import { SetupComparison } from "./setup-comparison";
import { SetupValueCards } from "./setup-value-cards";

const VIEW_LABELS = { values: "Values", comparison: "Compare" };

interface SetupValuesSectionProps {
  records: BikeRecords;
  summary: SetupSummary;
}

/** A setup's values, or their comparison with the current setup. */
export function SetupValuesSection({
  records,
  summary: { setup, isCurrent },
}: SetupValuesSectionProps) {
  const [view, setView] = useState<keyof typeof VIEW_LABELS>("values");
  return (
    <>
      {!isCurrent && (
        <SegmentedControl
          label="Show"
          options={buildOptions(VIEW_LABELS)}
          value={view}
          onChange={setView}
        />
      )}
      {isCurrent || view === "values" ? (
        <SetupValueCards
          components={listSetupComponents(records.components, setup)}
          setup={setup}
        />
      ) : (
        <Card>
          <CardHeader title="Knobs to turn" detail="From your current setup" />
          <SetupComparison plan={planRestore(records, setup)} />
        </Card>
      )}
    </>
  );
}
