import { listSetupSummaries, planRestore } from "@detent/domain/setup-history";
import { formatRelativeDate } from "@detent/domain/units";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { RideRow } from "@/components/ride/ride-row";
import { CardList } from "@/components/ui/card-list";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { ScreenFooter, ScreenFrame } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useRouteBike } from "@/hooks/use-route-bike";

import { RestoreButton } from "./restore-button";
import { SetupHeader } from "./setup-header";
import { SetupSummaryCard } from "./setup-summary-card";
import { SetupValuesSection } from "./setup-values-section";

export function SetupDetailScreen() {
  const records = useRouteBike();
  const { setupId } = useLocalSearchParams<{ setupId: string }>();
  const now = useNow();
  const summary = useMemo(
    () => records && listSetupSummaries(records).find(({ setup }) => setup.id === setupId),
    [records, setupId],
  );
  if (!records || !summary) return <MissingRecordScreen recordName="setup" />;

  const { setup, rides } = summary;
  return (
    <ScreenFrame header={<SetupHeader records={records} setup={setup} />}>
      <CardList
        items={rides}
        getKey={({ id }) => id}
        renderRow={(ride) => (
          <RideRow ride={ride} dateText={formatRelativeDate(ride.startAt, now)} />
        )}
        emptyText="No rides yet. A ride shows here when it starts while this setup is on the bike."
      >
        <SetupSummaryCard records={records} summary={summary} />
        <SetupValuesSection records={records} summary={summary} />
        <Text role="heading" variant="heading" className="mt-2">
          Rides on this setup
        </Text>
      </CardList>
      {planRestore(records, setup).canRestore && (
        <ScreenFooter>
          <RestoreButton records={records} setup={setup} />
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}
