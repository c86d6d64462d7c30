import { listInstalledSuspension, type Terrain } from "@detent/domain/records";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { useRouteBike } from "@/hooks/use-route-bike";

import { ResultStep } from "./result-step";
import { RiderStep, type BaselineResult } from "./rider-step";

export function BaselineScreen() {
  const records = useRouteBike();
  const { componentId } = useLocalSearchParams<{ componentId?: string }>();
  const [result, setResult] = useState<BaselineResult | null>(null);
  // Weight and style return to the form from the user record. Terrain is not stored.
  const [terrain, setTerrain] = useState<Terrain>("mixed");
  if (!records) return <MissingRecordScreen recordName="bike" />;

  const component = listInstalledSuspension(records.components).find(
    ({ id }) => id === componentId,
  );
  if (componentId !== undefined && !component) return <MissingRecordScreen recordName="part" />;

  if (result)
    return <ResultStep records={records} result={result} onBack={() => setResult(null)} />;
  return (
    <RiderStep
      bike={records.bike}
      component={component}
      initialTerrain={terrain}
      onResult={(newResult) => {
        setTerrain(newResult.terrain);
        setResult(newResult);
      }}
    />
  );
}
