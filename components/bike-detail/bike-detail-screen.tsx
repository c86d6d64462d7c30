import { summarizeCurrentSetup } from "@detent/domain/garage";
import { formatBikeModel, type BikeRecords } from "@detent/domain/records";
import { buildTimeline } from "@detent/domain/timeline";
import Mountain from "lucide-react-native/icons/mountain";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { BikeServiceList } from "@/components/service/bike-service-list";
import { TrialPrompt } from "@/components/setup/trial-prompt";
import { SyncStatus } from "@/components/sync/sync-status";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { buildOptions } from "@/components/ui/options";
import { ScreenFrame } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useRouteBike } from "@/hooks/use-route-bike";

import { ArchivedNotice } from "./archived-notice";
import { BikeActions } from "./bike-actions";
import { BikeMenu } from "./bike-menu";
import { CurrentSetupCard } from "./current-setup-card";
import { TimelineList } from "./timeline-list";

const TAB_LABELS = { timeline: "Timeline", service: "Service" };

function EmptyTimeline() {
  return (
    <Card>
      <EmptyState
        icon={Mountain}
        title="Nothing here yet"
        text="Log a ride. It shows here beside your setup changes and service."
      />
    </Card>
  );
}

function BikeDetail({ records }: { records: BikeRecords }) {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>("timeline");
  const timelineRows = useMemo(() => buildTimeline(records), [records]);
  const currentSetup = summarizeCurrentSetup(records);
  const hasSetup = currentSetup.status !== null;
  const { bike } = records;

  return (
    <ScreenFrame
      header={
        <StackHeader title={bike.name} subtitle={formatBikeModel(bike)}>
          <SyncStatus />
          <BikeMenu records={records} hasSetup={hasSetup} />
        </StackHeader>
      }
    >
      <TimelineList
        records={records}
        rows={tab === "timeline" ? timelineRows : []}
        header={
          <View className="gap-3 pb-3">
            {bike.archived && <ArchivedNotice bike={bike} />}
            <CurrentSetupCard bikeId={bike.id} currentSetup={currentSetup}>
              {!bike.archived && <TrialPrompt records={records} />}
            </CurrentSetupCard>
            {!bike.archived && <BikeActions bikeId={bike.id} hasSetup={hasSetup} />}
            <SegmentedControl
              label="Show"
              options={buildOptions(TAB_LABELS)}
              value={tab}
              onChange={setTab}
            />
            {tab === "timeline" && timelineRows.length === 0 && <EmptyTimeline />}
            {tab === "service" && <BikeServiceList records={records} />}
          </View>
        }
      />
    </ScreenFrame>
  );
}

export function BikeDetailScreen() {
  const records = useRouteBike();
  return records ? <BikeDetail records={records} /> : <MissingRecordScreen recordName="bike" />;
}
