import * as fc from "fast-check";

export const DEVICE_COUNT = 3;

const MAX_CLOCK_OFFSET_MS = 2 * 86_400_000;

export type NetworkFault = "none" | "offline" | "lostResponse" | "repeatedRequest";

const EDIT_KINDS = [
  "createRide",
  "editRideTitle",
  "editRideNotes",
  "deleteRide",
  "createBike",
  "renameBike",
  "applySetup",
  "applyTune",
  "restoreSetup",
] as const;
export type EditKind = (typeof EDIT_KINDS)[number] | "deleteBike";

export type Action =
  | { kind: "edit"; editKind: EditKind; recordIndex: number }
  | { kind: "sync"; networkFault: NetworkFault }
  | { kind: "setClock"; offsetMs: number };

export interface Step {
  deviceIndex: number;
  action: Action;
  /** The device restarts after this many storage writes of the action. Null for no restart. */
  writeCountBeforeRestart: number | null;
}

const editArbitrary = fc.record({
  kind: fc.constant("edit" as const),
  // Deleting a bike is rare, so that most schedules keep records to conflict over.
  editKind: fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(...EDIT_KINDS) },
    { weight: 1, arbitrary: fc.constant("deleteBike" as const) },
  ),
  recordIndex: fc.nat(2),
});

const syncArbitrary = fc.record({
  kind: fc.constant("sync" as const),
  networkFault: fc.constantFrom<NetworkFault>("none", "offline", "lostResponse", "repeatedRequest"),
});

const setClockArbitrary = fc.record({
  kind: fc.constant("setClock" as const),
  offsetMs: fc.integer({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS }),
});

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 5, arbitrary: editArbitrary },
    { weight: 4, arbitrary: syncArbitrary },
    { weight: 1, arbitrary: setClockArbitrary },
  ),
  writeCountBeforeRestart: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.nat(8) },
  ),
});

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" });
