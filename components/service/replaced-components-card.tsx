import {
  COMPONENT_KIND_LABELS,
  formatComponentName,
  joinDetails,
  type Component,
} from "@detent/domain/records";
import { formatDate } from "@detent/domain/units";
import Archive from "lucide-react-native/icons/archive";

import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";

import { openComponent } from "./navigation";

interface ReplacedComponentsCardProps {
  components: readonly Component[];
  now: Date;
}

export function ReplacedComponentsCard({ components, now }: ReplacedComponentsCardProps) {
  if (components.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Replaced parts" />
      {components.map((component) => (
        <ListRow
          key={component.id}
          icon={Archive}
          title={formatComponentName(component)}
          subtitle={joinDetails([
            COMPONENT_KIND_LABELS[component.kind],
            component.removedAt && `Removed ${formatDate(component.removedAt, now)}`,
          ])}
          onPress={() => openComponent(component)}
        />
      ))}
    </Card>
  );
}
