import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { expect, it, vi } from "vitest";

import { createBackgroundTaskAdapter } from "./background-task";

const defineTask = vi.hoisted(() =>
  vi.fn<(name: string, runTask: () => Promise<number>) => void>(),
);
vi.mock("expo-task-manager", () => ({ defineTask }));
vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: vi.fn(),
}));

it("registers the task that it defines", () => {
  createBackgroundTaskAdapter().registerTask(() => Promise.resolve());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall?.[0], {
    minimumInterval: 120,
  });
});

it.each([
  ["Success", () => Promise.resolve()],
  ["Failed", () => Promise.reject(new Error("sync failed"))],
] as const)("reports %s to the system", async (result, runTask) => {
  createBackgroundTaskAdapter().registerTask(runTask);

  expect(await defineTask.mock.lastCall?.[1]()).toBe(BackgroundTaskResult[result]);
});
