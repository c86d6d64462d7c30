import { REMINDER_PERCENT, type ServiceProgress, type ServiceStatus } from "@detent/domain/service";
import * as ProgressPrimitive from "@rn-primitives/progress";
import { View } from "react-native";

import { mergeClassNames } from "@/components/ui/class-names";

const INDICATOR_CLASS_NAMES: Record<ServiceStatus, string> = {
  ok: "bg-success",
  dueSoon: "bg-warning",
  overdue: "bg-danger",
};

/** The used share of an interval, with a mark at the reminder threshold. */
export function ServiceProgressBar({ progress }: { progress: ServiceProgress }) {
  const percent = Math.min(100, Math.round(progress.fraction * 100));
  return (
    <View className="h-3.5 justify-center">
      <ProgressPrimitive.Root
        aria-label={`${progress.serviceItem.task} progress`}
        value={percent}
        className="h-2 overflow-hidden rounded-full bg-border"
      >
        <ProgressPrimitive.Indicator
          className={mergeClassNames("h-full rounded-full", INDICATOR_CLASS_NAMES[progress.status])}
          style={{ width: `${percent}%` }}
        />
      </ProgressPrimitive.Root>
      <View
        className="absolute h-full w-0.5 rounded-full bg-muted"
        style={{ left: `${REMINDER_PERCENT}%` }}
      />
    </View>
  );
}
