import type { BikeRecords } from "@detent/domain/records";
import { listComponentProgress } from "@detent/domain/service";
import { View } from "react-native";

import { useNow } from "@/hooks/use-now";

import { BikeServiceFooter } from "./bike-service-footer";
import { ComponentServiceCard } from "./component-service-card";
import { RemindersOffNotice } from "./reminders-off-notice";

/** The components of one bike, most urgent first. There are at most five, so the list is not virtualised. */
export function BikeServiceList({ records }: { records: BikeRecords }) {
  const now = useNow();
  return (
    <View className="gap-3">
      {listComponentProgress([records], now).map((componentProgress) => (
        <ComponentServiceCard
          key={componentProgress.component.id}
          componentProgress={componentProgress}
          now={now}
        />
      ))}
      {!records.bike.archived && <RemindersOffNotice />}
      <BikeServiceFooter records={records} now={now} />
    </View>
  );
}
