import { randomUUID } from "node:crypto";

import { ApiClient } from "@/data/api-client";
import { SessionManager } from "@/data/session-manager";
import { createFakeStoreBilling } from "@/dev/fakes/store-billing";
import type { Adapters } from "@/platform/adapters";
import type { SharedFile } from "@/platform/sharing";

import { createFakeAuthBrowser } from "../fakes/auth-browser";
import { FakeDateTimePicker } from "../fakes/date-time-picker";
import { createFakeImportSource } from "../fakes/import-source";
import { FakeNetwork } from "../fakes/network";
import { createFakeNotifications } from "../fakes/notifications";
import { FakeStorage } from "../fakes/storage";
import { createTestUserEndpoint, type TestUserOptions } from "../server/test-users";

declare global {
  /** Set by environment.js. */
  var nodeFetch: typeof fetch;
}

const TEST_API_URL = String(process.env.TEST_API_URL);

/** A client of the test server without a session. */
export const testApi = new ApiClient({ apiUrl: TEST_API_URL, fetch: nodeFetch });

/** Creates the adapters of one phone that talks to the test server. */
export function createTestDevice() {
  const network = new FakeNetwork(nodeFetch);
  return {
    apiUrl: TEST_API_URL,
    fetch: network.fetch,
    createId: () => randomUUID(),
    getNow: () => new Date(),
    locale: { currencyCode: "EUR", measurementSystem: "metric" },
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    network,
    appearance: { setTheme: jest.fn() },
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    sharing: {
      shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
      shareFile: jest.fn<Promise<void>, [SharedFile]>().mockResolvedValue(),
      removeSharedFiles: jest.fn(),
    },
    notifications: createFakeNotifications(),
    backgroundTask: { registerTask: jest.fn() },
    authBrowser: createFakeAuthBrowser(),
    storeBilling: createFakeStoreBilling(),
    health: createFakeImportSource(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Adapters;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Creates a phone that is signed in and synced. An email that exists signs in to that account. */
export async function createSignedInDevice(
  options: TestUserOptions = {},
): Promise<TestDevice & { email: string }> {
  const device = createTestDevice();
  const signInResponse = await testApi.callEndpoint(createTestUserEndpoint, options);
  const session = await new SessionManager(device).startSession(signInResponse);
  await session.close();
  return { ...device, email: signInResponse.user.email };
}
