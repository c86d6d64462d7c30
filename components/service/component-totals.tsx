import {
  convertToDisplayHours,
  formatCost,
  sumRideSeconds,
  sumVisitCosts,
  type ServiceVisit,
} from "@detent/domain/service";

import { Card } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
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
    <Columns>
      <Card className="flex-1">
        <Metric label="Logged rides" value={String(riddenHours)} unit="h" variant="smallNumber" />
      </Card>
      <Card className="flex-1">
        <Metric
          label="Total cost"
          value={totalCost || "None"}
          variant="smallNumber"
          color={totalCost ? "foreground" : "muted"}
        />
      </Card>
    </Columns>
  );
}
