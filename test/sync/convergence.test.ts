import type { BikeRecords } from "@detent/domain/records";
import { calculateSetupStatus, sortActivations } from "@detent/domain/setup";
import * as fc from "fast-check";
import { afterAll, beforeAll, expect, it } from "vitest";

import type { SessionCredentials } from "@/data/session";

import { buildRide } from "../builders/records";
import { buildBikeWithBaseline } from "../builders/suspension";
import { openTestSession } from "../data/test-session";
import { createTestUser, startTestServer, type TestServer } from "../server/test-server";
import { EditLog } from "./edit-log";
import { buildEditPatches } from "./edits";
import { DEVICE_COUNT, scheduleArbitrary, type Action, type Step } from "./schedule";
import {
  createSimulatedDevice,
  ignoreInjectedFault,
  type SimulatedDevice,
} from "./simulated-device";

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 20);
const SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 10_000;
const START_TIME_MS = Date.parse("2026-07-01T00:00:00.000Z");
const STEP_DURATION_MS = 1000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function runAction(
  { adapters, session }: SimulatedDevice,
  action: Action,
  editLog: EditLog,
): Promise<void> {
  switch (action.kind) {
    case "edit":
      return editLog.savePatches(
        session.store,
        buildEditPatches(session.store, action.editKind, action.recordIndex),
      );
    case "sync":
      adapters.networkFault = action.networkFault;
      return session.syncRecords();
    case "setClock":
      adapters.clockOffsetMs = action.offsetMs;
  }
}

/** Runs the steps, then syncs every device twice without faults: once to send and once to receive. */
async function runSchedule(
  credentials: SessionCredentials,
  steps: Step[],
  editLog: EditLog,
): Promise<SimulatedDevice[]> {
  let trueTimeMs = START_TIME_MS;
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () =>
      createSimulatedDevice(server, credentials, () => trueTimeMs),
    ),
  );

  for (const { deviceIndex, action, writeCountBeforeRestart } of steps) {
    const device = devices[deviceIndex];
    if (!device) throw new Error(`deviceIndex ${deviceIndex} is out of range`);
    trueTimeMs += STEP_DURATION_MS;

    device.adapters.storage.remainingWriteCount = writeCountBeforeRestart ?? Infinity;
    await runAction(device, action, editLog).catch(ignoreInjectedFault);
    device.adapters.storage.remainingWriteCount = Infinity;
    if (writeCountBeforeRestart !== null) {
      device.session = await openTestSession(server, credentials, device.adapters);
    }
  }

  for (const device of [...devices, ...devices]) {
    await runAction(device, { kind: "sync", networkFault: "none" }, editLog);
  }
  return devices;
}

function listSortedRecords({ session }: SimulatedDevice) {
  return session.store.records
    .getValue()
    .bikes.flatMap(({ bike, ...childRecords }) => [bike, ...Object.values(childRecords).flat()])
    .sort((left, right) => left.id.localeCompare(right.id));
}

function countCurrentSetups({ setups, setupActivations }: BikeRecords): number {
  const activations = sortActivations(setupActivations);
  return setups.filter((setup) =>
    ["active", "trial"].includes(calculateSetupStatus(setup, activations)),
  ).length;
}

async function checkConvergence(steps: Step[]): Promise<void> {
  const credentials = await createTestUser(server, {
    bikes: [buildBikeWithBaseline({ rides: [buildRide(), buildRide()] })],
  });
  const editLog = new EditLog();

  const devices = await runSchedule(credentials, steps, editLog);

  const newDevice = await createSimulatedDevice(server, credentials, Date.now);
  for (const device of devices) {
    expect(listSortedRecords(device)).toEqual(listSortedRecords(newDevice));
    expect(device.session.store.outbox.state.getValue()).toEqual({
      pendingMutations: [],
      rejectedMutations: [],
    });
  }
  const { store } = newDevice.session;
  expect(editLog.listWrongRecords(store)).toEqual([]);
  expect(editLog.listLostEdits(store)).toEqual([]);
  for (const bikeRecords of store.records.getValue().bikes) {
    expect(countCurrentSetups(bikeRecords)).toBeLessThanOrEqual(1);
  }
}

it(
  `converges three devices without losing an edit in ${SCHEDULE_COUNT} random schedules`,
  { timeout: SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS },
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, checkConvergence), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    }),
);
