import type { Setup } from "@detent/domain/records";
import type { SagReading } from "@detent/domain/sag";
import { buildCreatePatch } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

export function saveSagMeasurements(
  store: RecordStore,
  setup: Setup,
  readings: readonly SagReading[],
): Promise<void> {
  const { now, createId } = store.createPatchContext();
  return store.savePatches(
    readings.map(({ component, sagMm }) =>
      buildCreatePatch("sagMeasurement", {
        id: createId(),
        bikeId: setup.bikeId,
        componentId: component.id,
        setupId: setup.id,
        measuredAt: now.toISOString(),
        sagMm,
      }),
    ),
  );
}
