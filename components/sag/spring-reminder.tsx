import { formatAdjusterSetting } from "@detent/domain/adjusters";
import type { Component, SetupValue } from "@detent/domain/records";
import { findSpringSetting } from "@detent/domain/setup";

import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

interface SpringReminderProps {
  components: readonly Component[];
  values: readonly SetupValue[];
}

/** A correction scales the setup's spring value, so the bike has to match it during the measurement. */
export function SpringReminder({ components, values }: SpringReminderProps) {
  const { unitsPressure } = useUser();
  const springTexts = components.flatMap((component) => {
    const setting = findSpringSetting(component, values);
    if (!setting) return [];
    return `${component.kind} ${formatAdjusterSetting(setting.adjuster, setting.value, unitsPressure)}`;
  });
  return (
    <Text color="muted">
      Sag is how far the bike sinks under you.
      {springTexts.length > 0 && (
        <>
          {" "}
          Start from your setup: <Text variant="strong">{springTexts.join(", ")}</Text>.
        </>
      )}
    </Text>
  );
}
