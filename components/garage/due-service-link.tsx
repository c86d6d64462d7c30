import { COMPONENT_KIND_LABELS, joinDetails } from "@detent/domain/records";
import { formatTaskStatus, type ServiceProgress } from "@detent/domain/service";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Wrench from "lucide-react-native/icons/wrench";
import { Pressable } from "react-native";

import { openComponent } from "@/components/service/navigation";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

/** Names the first of `dueService` and opens its component. */
export function DueServiceLink({ dueService }: { dueService: readonly ServiceProgress[] }) {
  const [progress] = dueService;
  if (!progress) return null;
  const { component, status } = progress;
  const color = status === "overdue" ? "danger" : "warning";
  return (
    <Pressable
      role="link"
      onPress={() => openComponent(component)}
      className="-my-2 min-h-11 flex-row items-center gap-2 active:opacity-70"
    >
      <Icon icon={Wrench} color={color} size={16} />
      <Text variant="label" color={color} className="flex-1">
        {joinDetails([
          COMPONENT_KIND_LABELS[component.kind],
          formatTaskStatus(progress),
          dueService.length > 1 ? `${dueService.length - 1} more due` : null,
        ])}
      </Text>
      <Icon icon={ChevronRight} color="muted" size={16} />
    </Pressable>
  );
}
