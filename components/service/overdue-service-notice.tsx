import { COMPONENT_KIND_LABELS, type BikeRecords } from "@detent/domain/records";
import { formatTaskStatus, listComponentProgress } from "@detent/domain/service";
import Wrench from "lucide-react-native/icons/wrench";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useNow } from "@/hooks/use-now";

import { openComponent } from "./navigation";

interface OverdueServiceNoticeProps {
  records: BikeRecords;
  componentIds: readonly string[];
}

/** One notice for each of the given components that has an overdue task. */
export function OverdueServiceNotice({ records, componentIds }: OverdueServiceNoticeProps) {
  return listComponentProgress([records], useNow()).map(
    ({ component, progressList: [progress] }) => {
      if (progress?.status !== "overdue" || !componentIds.includes(component.id)) return null;
      return (
        <Notice
          key={component.id}
          tone="warning"
          icon={Wrench}
          title={`${COMPONENT_KIND_LABELS[component.kind]} service is overdue`}
          text={`${formatTaskStatus(progress)}. Old oil and dry seals can feel like a setup problem.`}
        >
          <Button
            label={`View ${component.kind} service`}
            variant="secondary"
            size="compact"
            onPress={() => openComponent(component)}
          />
        </Notice>
      );
    },
  );
}
