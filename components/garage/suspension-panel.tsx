import type { SuspensionSummary } from "@detent/domain/garage";
import { formatSuspensionName } from "@detent/domain/records";

import { SettingMetric } from "@/components/suspension/setting-metric";
import { Panel } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

export function SuspensionPanel({ component, springSetting }: SuspensionSummary) {
  return (
    <Panel className="flex-1 justify-between gap-0">
      <Text variant="caption" numberOfLines={3}>
        {formatSuspensionName(component)}
      </Text>
      {springSetting ? (
        <SettingMetric setting={springSetting} />
      ) : (
        <Text variant="strong" color="muted" className="py-1">
          Not set
        </Text>
      )}
    </Panel>
  );
}
