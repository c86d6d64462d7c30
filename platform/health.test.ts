import { beforeEach, expect, it, vi } from "vitest";

import { createHealthSource } from "./health";

type NativeMethod = (options: object, callback: (error: unknown, result?: unknown) => void) => void;

const FROM = "2026-06-01T00:00:00.000Z";
const TO = "2026-07-01T00:00:00.000Z";

const { platform, healthKit } = vi.hoisted(() => ({
  platform: { OS: "ios" },
  healthKit: { initHealthKit: vi.fn<NativeMethod>(), getSamples: vi.fn<NativeMethod>() },
}));

vi.mock("react-native", () => ({
  Platform: platform,
  // In bridgeless mode, a native module has its methods on its prototype.
  NativeModules: { AppleHealthKit: Object.create(healthKit) as object },
}));

beforeEach(() => {
  platform.OS = "ios";
});

it("returns null on Android", () => {
  platform.OS = "android";

  expect(createHealthSource()).toBeNull();
});

it("requests read access to workouts only", async () => {
  healthKit.initHealthKit.mockImplementation((_options, callback) => callback(null, true));

  expect(await createHealthSource()?.requestAuthorization()).toBe(true);
  expect(healthKit.initHealthKit.mock.lastCall?.[0]).toEqual({
    permissions: { read: ["Workout"], write: [] },
  });
});

it("resolves to false when the authorization request fails", async () => {
  healthKit.initHealthKit.mockImplementation((_options, callback) => callback("unavailable"));

  expect(await createHealthSource()?.requestAuthorization()).toBe(false);
});

it("lists the samples of type Workout between the timestamps", async () => {
  healthKit.getSamples.mockImplementation((_options, callback) => callback(null, [{ id: "1" }]));

  expect(await createHealthSource()?.listWorkouts(FROM, TO)).toEqual([{ id: "1" }]);
  expect(healthKit.getSamples.mock.lastCall?.[0]).toEqual({
    type: "Workout",
    startDate: FROM,
    endDate: TO,
  });
});

it("rejects when the query fails", async () => {
  healthKit.getSamples.mockImplementation((_options, callback) => callback("locked"));

  await expect(createHealthSource()?.listWorkouts(FROM, TO)).rejects.toThrow("getSamples failed");
});
