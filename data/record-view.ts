import {
  compareCreatedAt,
  type AccountRecords,
  type Bike,
  type BikeRecords,
  type RecordsByType,
  type RecordType,
  type SyncedRecord,
} from "@detent/domain/records";
import type { Patch } from "@detent/domain/sync";

type RecordMaps = { [Type in RecordType]: Map<string, RecordsByType[Type]> };

function createRecordMaps(): RecordMaps {
  return {
    user: new Map(),
    bike: new Map(),
    component: new Map(),
    setup: new Map(),
    setupActivation: new Map(),
    sagMeasurement: new Map(),
    tuneSession: new Map(),
    ride: new Map(),
    serviceItem: new Map(),
    serviceLog: new Map(),
    integration: new Map(),
    hiddenImport: new Map(),
  };
}

/** The records that screens show, grouped by bike. A snapshot reuses the BikeRecords of every unchanged bike. */
export class RecordView {
  private readonly records = createRecordMaps();
  private readonly recordsByBikeId = new Map<string, RecordMaps>();
  private readonly cachedBikeRecords = new Map<string, BikeRecords>();
  /** The type and id of each record deleted by a pending patch. A later create must not restore it. */
  private readonly deletedKeys = new Set<string>();

  findRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined {
    return this.records[type].get(id);
  }

  /** An undefined `record` removes the record. */
  setRecord<Type extends RecordType>(
    type: Type,
    id: string,
    record: RecordsByType[Type] | undefined,
  ): void {
    const previousRecord = this.records[type].get(id);
    if (previousRecord) this.editBikeMaps(previousRecord)?.[type].delete(id);
    if (!record) {
      this.records[type].delete(id);
      return;
    }
    this.records[type].set(id, record);
    this.editBikeMaps(record)?.[type].set(id, record);
  }

  applyPatch(patch: Patch): void {
    const { type, id } = patch;
    const record = this.findRecord(type, id);
    switch (patch.operation) {
      case "create":
        if (!record && !this.deletedKeys.has(`${type}/${id}`))
          this.setRecord(type, id, patch.fields);
        return;
      case "update":
        if (record) this.setRecord(type, id, { ...record, ...patch.fields } as SyncedRecord);
        return;
      case "delete":
        this.deletedKeys.add(`${type}/${id}`);
        this.setRecord(type, id, undefined);
    }
  }

  /** Records of a bike that is deleted or not yet received are left out. */
  buildSnapshot(userId: string): AccountRecords {
    const user = this.records.user.get(userId);
    if (!user) throw new Error(`the user record ${userId} is missing`);
    return {
      user,
      bikes: [...this.records.bike.values()]
        .sort(compareCreatedAt)
        .map((bike) => this.getBikeRecords(bike)),
      integrations: [...this.records.integration.values()],
      hiddenImports: [...this.records.hiddenImport.values()],
    };
  }

  /** Returns the maps of the record's bike, if it has one, and invalidates that bike's snapshot. */
  private editBikeMaps(record: SyncedRecord): RecordMaps | undefined {
    if (!("bikeId" in record)) return undefined;
    this.cachedBikeRecords.delete(record.bikeId);
    return this.getBikeMaps(record.bikeId);
  }

  private getBikeMaps(bikeId: string): RecordMaps {
    let bikeMaps = this.recordsByBikeId.get(bikeId);
    if (!bikeMaps) {
      bikeMaps = createRecordMaps();
      this.recordsByBikeId.set(bikeId, bikeMaps);
    }
    return bikeMaps;
  }

  private getBikeRecords(bike: Bike): BikeRecords {
    const cachedRecords = this.cachedBikeRecords.get(bike.id);
    if (cachedRecords?.bike === bike) return cachedRecords;

    const bikeMaps = this.getBikeMaps(bike.id);
    const bikeRecords: BikeRecords = {
      bike,
      components: [...bikeMaps.component.values()],
      setups: [...bikeMaps.setup.values()],
      setupActivations: [...bikeMaps.setupActivation.values()],
      sagMeasurements: [...bikeMaps.sagMeasurement.values()],
      tuneSessions: [...bikeMaps.tuneSession.values()],
      rides: [...bikeMaps.ride.values()],
      serviceItems: [...bikeMaps.serviceItem.values()],
      serviceLogs: [...bikeMaps.serviceLog.values()],
    };
    this.cachedBikeRecords.set(bike.id, bikeRecords);
    return bikeRecords;
  }
}
