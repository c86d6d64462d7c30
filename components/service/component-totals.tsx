import {
  convertToDisplayHours,
  formatCost,
  sumRideSeconds,
  sumVisitCosts,
  type ServiceVisit,
} from "@detent/domain/service";

import { Card } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";

import type { RouteComponent } from "./use-route-component";

export function ComponentTotals({
  records,
  component,
  visits,
}: RouteComponent & { visits: readonly ServiceVisit[] }) {
  const riddenHours = convertToDisplayHours(sumRideSeconds(records.rides, component, null));
  const totalCost = sumVisitCosts(visits).map(formatCost).join(" + ");
  return (
    <Card className="flex-row flex-wrap gap-x-8 gap-y-2">
      <Metric label="Logged rides" value={String(riddenHours)} unit="h" variant="smallNumber" />
      <Metric
        label="Total cost"
        value={totalCost || "None"}
        variant="smallNumber"
        color={totalCost ? "foreground" : "muted"}
      />
    </Card>
  );
}
