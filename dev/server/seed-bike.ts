import type { BikeRecords } from "@detent/domain/records";

import type { RecordWriter } from "@/server/src/records/record-writer";

/** Stores a bike with all of its records. `records.setups` must list each parent before its children. */
export async function seedBike(writer: RecordWriter, records: BikeRecords): Promise<void> {
  await writer.createRecords("bike", [records.bike]);
  await writer.createRecords("component", records.components);
  // Setups and tune sessions reference each other, so the setups get their link afterwards.
  await writer.createRecords(
    "setup",
    records.setups.map((setup) => ({ ...setup, tuneSessionId: null })),
  );
  await writer.createRecords("tuneSession", records.tuneSessions);
  for (const { id, tuneSessionId } of records.setups) {
    if (tuneSessionId !== null) await writer.updateRecord("setup", id, { tuneSessionId });
  }
  await writer.createRecords("setupActivation", records.setupActivations);
  await writer.createRecords("sagMeasurement", records.sagMeasurements);
  await writer.createRecords("ride", records.rides);
  await writer.createRecords("serviceItem", records.serviceItems);
  await writer.createRecords("serviceLog", records.serviceLogs);
}
