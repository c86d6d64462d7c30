import { formatNumber } from "@detent/domain/units";

import { Text } from "@/components/ui/text";

/** A ride's feel, or a setup's average, at the end of a row. */
export function FeelScore({ feel }: { feel: number }) {
  const feelText = formatNumber(feel, 1);
  return (
    <Text variant="strong" aria-label={`Felt ${feelText} out of 5`}>
      {feelText}
      <Text variant="caption">/5</Text>
    </Text>
  );
}
