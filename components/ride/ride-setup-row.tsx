import type { BikeRecords, Setup } from "@detent/domain/records";
import { calculateSetupStatus, findCurrentSetup, sortActivations } from "@detent/domain/setup";
import { formatSetupTitle } from "@detent/domain/setup-history";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { SetupStatusBadge } from "@/components/suspension/status-badges";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useUser } from "@/hooks/use-records";

interface RideSetupRowProps {
  records: BikeRecords;
  setup: Setup | undefined;
  subtitle: string;
  onPress?: (setup: Setup) => void;
}

/** Names the setup that a ride is linked to, or says that it has none. */
export function RideSetupRow({ records, setup, subtitle, onPress }: RideSetupRowProps) {
  const { unitsPressure } = useUser();
  if (!setup) {
    return (
      <Notice
        title="No setup on record"
        text="This bike had no saved setup when the ride started."
      />
    );
  }
  const status = calculateSetupStatus(setup, sortActivations(records.setupActivations));
  return (
    <Card className="py-2.5">
      <ListRow
        title={formatSetupTitle(records, setup, unitsPressure)}
        subtitle={subtitle}
        onPress={onPress && (() => onPress(setup))}
        trailing={
          <View className="flex-row items-center gap-1">
            <SetupStatusBadge status={status} isCurrent={setup === findCurrentSetup(records)} />
            {onPress && <Icon icon={ChevronRight} color="muted" />}
          </View>
        }
      />
    </Card>
  );
}
