import type { BikeRecords } from "@detent/domain/records";
import { listServiceVisits } from "@detent/domain/service";
import Unplug from "lucide-react-native/icons/unplug";

import { Card, CardHeader, Panel } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { Footnote } from "@/components/ui/notice";
import { useAccountRecords } from "@/hooks/use-records";

const RECORD_COUNTERS: Record<string, (records: BikeRecords) => number> = {
  Bikes: () => 1,
  Setups: ({ setups }) => setups.length,
  Rides: ({ rides }) => rides.length,
  Services: (records) => listServiceVisits(records).length,
};

export function DeletionSummaryCard() {
  const { bikes } = useAccountRecords();
  return (
    <Card>
      <CardHeader title="What you’ll lose" />
      <Panel className="flex-row flex-wrap justify-between px-4">
        {Object.entries(RECORD_COUNTERS).map(([label, countRecords]) => (
          <Metric
            key={label}
            label={label}
            variant="smallNumber"
            value={String(bikes.reduce((total, records) => total + countRecords(records), 0))}
          />
        ))}
      </Panel>
      <Footnote
        icon={Unplug}
        text="Ride imports disconnect and all of your devices are signed out."
      />
    </Card>
  );
}
