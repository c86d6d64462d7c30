import { ConnectionError } from "@/data/api-client";
import type { Session, SessionAdapters, SessionCredentials } from "@/data/session";

import { openTestSession } from "../data/test-session";
import { FakeStorage } from "../fakes/storage";
import type { NetworkFault } from "./schedule";

/** The storage, clock and connection of one device. They outlast a restart of the app. */
class DeviceAdapters implements Partial<SessionAdapters> {
  readonly storage = new FakeStorage();
  clockOffsetMs = 0;
  networkFault: NetworkFault = "none";

  constructor(private readonly getTrueTimeMs: () => number) {}

  getNow = () => new Date(this.getTrueTimeMs() + this.clockOffsetMs);

  fetch: SessionAdapters["fetch"] = async (url, init) => {
    if (this.networkFault === "offline") throw new TypeError("the device is offline");
    const response = await fetch(url, init);
    if (this.networkFault === "none") return response;

    await response.text();
    if (this.networkFault === "lostResponse") throw new TypeError("the response was lost");
    return fetch(url, init);
  };
}

export interface SimulatedDevice {
  adapters: DeviceAdapters;
  session: Session;
}

/** Opens the real data layer on new adapters, and syncs it. */
export async function createSimulatedDevice(
  server: { url: string },
  credentials: SessionCredentials,
  getTrueTimeMs: () => number,
): Promise<SimulatedDevice> {
  const adapters = new DeviceAdapters(getTrueTimeMs);
  const session = await openTestSession(server, credentials, adapters);
  await session.syncRecords();
  return { adapters, session };
}

/** Rethrows every error except the network and storage faults that a schedule injects. */
export function ignoreInjectedFault(error: unknown): void {
  const isStorageFault = error instanceof Error && error.message === "storage write failed";
  if (!isStorageFault && !(error instanceof ConnectionError)) throw error;
}
