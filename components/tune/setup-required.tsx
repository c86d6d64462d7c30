import type { BikeRecords, TuneEnd } from "@detent/domain/records";
import { listEndComponents } from "@detent/domain/tune";
import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

/** Shown while `end` has no current settings to tune from. */
export function SetupRequired({ records, end }: { records: BikeRecords; end: TuneEnd }) {
  const bikePath = `/bikes/${records.bike.id}`;
  const [component] = end === "both" ? [] : listEndComponents(records.components, end);
  const baselineQuery = component ? `?componentId=${component.id}` : "";
  return (
    <EmptyState
      icon={Gauge}
      title={`Set up the ${component?.kind ?? "suspension"} first`}
      text="A tune starts from where your knobs are now. A baseline takes a few seconds."
    >
      <Button
        label="Get a baseline"
        onPress={() => router.push(`${bikePath}/baseline${baselineQuery}`)}
      />
      <Button
        label="Enter my current settings"
        variant="secondary"
        onPress={() => router.push(`${bikePath}/edit-setup`)}
      />
    </EmptyState>
  );
}
