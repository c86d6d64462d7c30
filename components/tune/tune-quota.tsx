import {
  countRemainingTunes,
  formatTuneResetDate,
  FREE_TUNES_PER_MONTH,
} from "@detent/domain/tune";
import { formatCount } from "@detent/domain/units";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useUser } from "@/hooks/use-records";

/** Renders nothing for a subscriber. */
export function TuneQuotaBadge() {
  const remainingCount = countRemainingTunes(useUser(), useNow());
  if (remainingCount === null) return null;
  if (remainingCount === 0) return <Badge label="No tunes left" tone="warning" />;
  return <Badge label={`${formatCount(remainingCount, "tune")} left`} />;
}

/** Renders nothing for a subscriber. */
export function TuneQuotaCaption() {
  const now = useNow();
  if (countRemainingTunes(useUser(), now) === null) return null;
  return (
    <Text variant="caption" className="text-center">
      {FREE_TUNES_PER_MONTH} free tunes a month. Resets on {formatTuneResetDate(now)}.
    </Text>
  );
}
