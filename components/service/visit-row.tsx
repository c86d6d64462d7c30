import { joinDetails } from "@detent/domain/records";
import {
  formatCost,
  formatDoneBy,
  formatVisitTasks,
  sumVisitCosts,
  type ServiceVisit,
} from "@detent/domain/service";
import { formatRelativeDate } from "@detent/domain/units";
import Store from "lucide-react-native/icons/store";
import Wrench from "lucide-react-native/icons/wrench";

import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";

import { openLogService } from "./navigation";

export function VisitRow({ visit, now }: { visit: ServiceVisit; now: Date }) {
  const [cost] = sumVisitCosts([visit]);
  const details = joinDetails([formatRelativeDate(visit.doneAt, now), formatDoneBy(visit)]);
  return (
    <ListRow
      icon={visit.by === "shop" ? Store : Wrench}
      title={formatVisitTasks(visit)}
      subtitle={`${details}\n${visit.work}`.trim()}
      trailing={cost && <Text variant="strong">{formatCost(cost)}</Text>}
      onPress={() => openLogService(visit.component, visit.id)}
    />
  );
}
