import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "background-refresh";
const MINIMUM_INTERVAL_MINUTES = 120;

export interface BackgroundTaskAdapter {
  /** Call while the bundle loads: the system runs the task without mounting any component. */
  registerTask: (runTask: () => Promise<void>) => void;
}

export function createBackgroundTaskAdapter(): BackgroundTaskAdapter {
  return {
    registerTask: (runTask) => {
      defineTask(TASK_NAME, () =>
        runTask().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
