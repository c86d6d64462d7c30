import type { SagReading } from "@detent/domain/sag";
import { findCurrentSetup } from "@detent/domain/setup";
import { router } from "expo-router";
import Ruler from "lucide-react-native/icons/ruler";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { Screen } from "@/components/ui/screen";
import { useRouteBike } from "@/hooks/use-route-bike";

import { MeasurementStep } from "./measurement-step";
import { ReadingsStep } from "./readings-step";

export function SagCheckScreen() {
  const records = useRouteBike();
  const [readings, setReadings] = useState<SagReading[] | null>(null);
  if (!records) return <MissingRecordScreen recordName="bike" />;
  if (readings)
    return (
      <ReadingsStep
        records={records}
        readings={readings}
        onMeasureAgain={() => setReadings(null)}
      />
    );

  const setup = findCurrentSetup(records);
  if (setup) return <MeasurementStep records={records} setup={setup} onSaved={setReadings} />;

  const { id, name } = records.bike;
  return (
    <Screen header={<StackHeader title="Sag check" subtitle={name} />}>
      <EmptyState
        icon={Ruler}
        title="Set the bike up first"
        text="The sag check corrects a pressure or spring, so it needs one to start from."
      >
        <Button label="Get a baseline" onPress={() => router.replace(`/bikes/${id}/baseline`)} />
      </EmptyState>
    </Screen>
  );
}
